import type { ForecastContext } from '../forecastContext';
import { groupByKey } from '../collections';
import { findCoveringRows } from '../model/nodeSeries';
import { createOverrideSchema, getOverrideKey, type ForecastOverride } from './forecastOverride';
import {
  formatMonth,
  getSeriesId,
  listAffectedMonths,
  overrideDocumentSchema,
  OVERRIDES_COLLECTION,
} from './overrideDocuments';

/** Keeps a document under Firestore's 1 MiB limit. Only water readings can reach it. */
const MAX_DOCUMENT_ROW_COUNT = 10_000;

/**
 * Stores `overrides`, one transaction per document; repeating a call changes nothing. A wave or
 * wind series replaces every stored row in the hours that it covers, so a 6-hourly model run is
 * not interleaved with the hourly run that it supersedes.
 */
export async function writeOverrides(
  { firestore, clock }: ForecastContext,
  overrides: readonly ForecastOverride[],
): Promise<void> {
  const rowSchema = createOverrideSchema(clock.getTime());
  const sortedRows = overrides.toSorted((left, right) => left.time - right.time);
  const writeSeries = async (seriesId: string, series: ForecastOverride[]): Promise<void> => {
    const keys = new Set(series.map(getOverrideKey));
    const isRetained = (storedRow: unknown): boolean => {
      const { data: row } = rowSchema.safeParse(storedRow);
      if (row === undefined) return true;
      if (row.kind === 'water') return !keys.has(getOverrideKey(row));
      return findCoveringRows(series, row.time) === null;
    };
    for (const [month, newRows] of groupByKey(series, ({ time }) => formatMonth(time))) {
      const reference = firestore.collection(OVERRIDES_COLLECTION).doc(`${seriesId}_${month}`);
      await firestore.runTransaction(async (transaction) => {
        const stored = overrideDocumentSchema.safeParse((await transaction.get(reference)).data());
        const rows = [...(stored.data?.rows.filter(isRetained) ?? []), ...newRows];
        if (rows.length > MAX_DOCUMENT_ROW_COUNT) {
          throw new RangeError(
            `${reference.path} row count ${rows.length} exceeds MAX_DOCUMENT_ROW_COUNT (${MAX_DOCUMENT_ROW_COUNT})`,
          );
        }
        const affectedMonths = listAffectedMonths(newRows[0]);
        transaction.set(reference, { schemaVersion: 1, seriesId, affectedMonths, rows });
      });
    }
  };
  await Promise.all(
    [...groupByKey(sortedRows, getSeriesId)].map(([seriesId, series]) =>
      writeSeries(seriesId, series),
    ),
  );
}
