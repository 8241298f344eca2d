import { readFile } from 'node:fs/promises';
import { sumValues, type PredictionInterval } from '@alun/core';
import { z } from 'zod';
import { parseCsvTable } from '../csvTable';
import { parseIsoTime } from '../isoTime';

/** One line of the report. */
export interface Score {
  measure: string;
  sampleCount: number;
  model: string;
  baseline?: string;
}

export const numberCellSchema = z.string().min(1).pipe(z.coerce.number());
export const timeCellSchema = z.string().transform(parseIsoTime).pipe(z.number());

export async function readSeries<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  const { header, rows } = parseCsvTable(
    await readFile(filePath, 'utf8'),
    Object.keys(schema.shape),
  );
  if (rows.length === 0) throw new Error('no rows follow the header');
  return rows.map(({ lineNumber, cells }) => {
    const result = schema.safeParse(
      Object.fromEntries(header.cells.map((column, index) => [column, cells[index]])),
    );
    if (!result.success) throw new Error(`line ${lineNumber}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

export function computeMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

export function formatMae(errors: readonly number[], decimalCount: number = 3): string {
  return computeMean(errors.map(Math.abs)).toFixed(decimalCount);
}

export function formatPercentage(outcomes: readonly boolean[]): string {
  return `${(100 * computeMean(outcomes.map(Number))).toFixed(1)}%`;
}

export function isInsideInterval(value: number, interval: PredictionInterval | null): boolean {
  return interval !== null && value >= interval.low && value <= interval.high;
}
