/// <reference lib="es2023.array" />
import { DAY_MS, HOUR_MS, interpolateLinear, type DataSource } from '@alun/core';
import { computeSpreadFactor } from './statistics';

/** Consecutive rows of a node at most this far apart cover the hours between them. */
export const MAX_ROW_GAP_MS = 12 * HOUR_MS;
/** Gives autocorrelations of 0.61 after one day and 0.37 after two, for waves and wind alike. */
const DECAY_TIME_CONSTANT_MS = 2 * DAY_MS;
export const MAX_DECAY_AGE_MS = 5 * DECAY_TIME_CONSTANT_MS;

interface SeriesRow {
  time: number;
  isSample: boolean;
}

interface NodeEstimate<Key extends string> {
  values: Record<Key, number>;
  dataSource: DataSource;
  /** Scales the climatological interval; null where the rows give the value directly. */
  spreadFactor: number | null;
}

/** Returns the rows on both sides of `time` (one row twice at its own time), if they cover it. */
export function findCoveringRows<Row extends SeriesRow>(
  sortedRows: readonly Row[],
  time: number,
): [Row, Row] | null {
  const index = sortedRows.findLastIndex((row) => row.time <= time);
  const [previous, next] = [sortedRows[index], sortedRows[index + 1]];
  if (previous === undefined) return null;
  if (previous.time === time) return [previous, previous];
  return next !== undefined && next.time - previous.time <= MAX_ROW_GAP_MS
    ? [previous, next]
    : null;
}

function mapValues<Key extends string>(
  values: Record<Key, number>,
  transformValue: (value: number, key: Key) => number,
): Record<Key, number> {
  const result = { ...values };
  for (const key in result) result[key] = transformValue(values[key], key);
  return result;
}

/**
 * Interpolates the operator's rows where they cover `time`. Elsewhere it returns the climatology
 * plus the decayed anomaly of the last earlier row.
 */
export function estimateNodeValues<Row extends SeriesRow, Key extends string>(
  time: number,
  sortedRows: readonly Row[],
  getRowValues: (row: Row) => Record<Key, number>,
  getClimatology: (time: number) => Record<Key, number>,
): NodeEstimate<Key> {
  const coveringRows = findCoveringRows(sortedRows, time);
  if (coveringRows !== null) {
    const [start, end] = coveringRows;
    const fraction = start === end ? 0 : (time - start.time) / (end.time - start.time);
    const endValues = getRowValues(end);
    return {
      values: mapValues(getRowValues(start), (value, key) =>
        interpolateLinear(value, endValues[key], fraction),
      ),
      dataSource: start.isSample || end.isSample ? 'sample' : 'forecast',
      spreadFactor: null,
    };
  }
  const lastRow = sortedRows.findLast((row) => row.time < time);
  if (lastRow === undefined || time - lastRow.time > MAX_DECAY_AGE_MS) {
    return { values: getClimatology(time), dataSource: 'climatology', spreadFactor: 1 };
  }
  const correlation = Math.exp((lastRow.time - time) / DECAY_TIME_CONSTANT_MS);
  const [rowValues, rowClimatology] = [getRowValues(lastRow), getClimatology(lastRow.time)];
  return {
    values: mapValues(
      getClimatology(time),
      (value, key) => value + correlation * (rowValues[key] - rowClimatology[key]),
    ),
    dataSource: 'climatology',
    spreadFactor: computeSpreadFactor(correlation),
  };
}
