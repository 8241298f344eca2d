import type { TimeRange } from '@alun/core';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import type { ModelSpot } from '../../spots/modelSpot';
import type { ForecastContext } from '../forecastContext';
import { createOverrideSchema, type ForecastOverride } from './forecastOverride';
import {
  listMonths,
  listSeriesIds,
  overrideDocumentSchema,
  OVERRIDES_COLLECTION,
} from './overrideDocuments';

function parseOrWarn<Value>(schema: z.ZodType<Value>, data: unknown, path: string): Value | null {
  const result = schema.safeParse(data);
  if (!result.success) warn(`Skipped malformed ${path}: ${z.prettifyError(result.error)}`);
  return result.data ?? null;
}

/** Reads the rows that can affect `range`, at `spot` or everywhere. Malformed rows are logged. */
export async function readOverrides(
  { firestore, clock }: ForecastContext,
  range: TimeRange,
  spot?: ModelSpot,
): Promise<ForecastOverride[]> {
  const monthQuery = firestore
    .collection(OVERRIDES_COLLECTION)
    .where('affectedMonths', 'array-contains-any', listMonths(range));
  const query = spot ? monthQuery.where('seriesId', 'in', listSeriesIds(spot)) : monthQuery;
  const rowSchema = createOverrideSchema(clock.getTime());
  return (await query.get()).docs.flatMap((snapshot) => {
    const { path } = snapshot.ref;
    const rows = parseOrWarn(overrideDocumentSchema, snapshot.data(), path)?.rows ?? [];
    return rows.flatMap(
      (row, index) => parseOrWarn(rowSchema, row, `${path} rows[${index}]`) ?? [],
    );
  });
}
