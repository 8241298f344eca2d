import { isDeepStrictEqual } from 'node:util';
import {
  createOverrideSchema,
  getOverrideKey,
  type ForecastOverride,
} from '@alun/functions/src/forecast/overrides/forecastOverride';
import type { z } from 'zod';
import { normalizeColumnName, parseCsvTable, type CsvRow } from './csvTable';
import { parseIsoTime } from './isoTime';

const MAX_REPORTED_ERROR_COUNT = 20;
const TIME_COLUMN = 'timeUtc';
const NUMBER_COLUMNS = [
  'lat',
  'lon',
  'waveHeightM',
  'wavePeriodS',
  'swellDirDeg',
  'windSpeedKmh',
  'windDirDeg',
  'waterTempC',
];
const COLUMNS = ['kind', TIME_COLUMN, 'nodeId', ...NUMBER_COLUMNS];

interface Cell {
  column: string;
  text: string;
}

/** No valid value reaches 1,000, so a comma is always a decimal separator. */
function parseDecimal(text: string): number | null {
  const normalized = text.replace(',', '.').replace('\u2212', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(normalized) ? Number(normalized) : null;
}

function getFieldName(column: string): string {
  return column === TIME_COLUMN ? 'time' : column;
}

function parseCell({ column, text }: Cell): unknown {
  if (column === TIME_COLUMN) return parseIsoTime(text);
  return NUMBER_COLUMNS.includes(column) ? parseDecimal(text) : text.toLowerCase();
}

function describeIssue({ column, text }: Cell, issue: z.core.$ZodIssue): string {
  if (text === '') return 'a value is required';
  if (issue.code !== 'invalid_type') return `"${text}": ${issue.message}`;
  return column === TIME_COLUMN
    ? `"${text}" is not a year-first time such as 2027-07-01T06:00Z`
    : `"${text}" is not a number`;
}

function findColumnIndexes({ lineNumber, cells }: CsvRow): Map<string, number> {
  const names = cells.map(normalizeColumnName);
  return new Map(
    COLUMNS.map((column) => {
      const name = normalizeColumnName(column);
      if (names.indexOf(name) !== names.lastIndexOf(name)) {
        throw new Error(`line ${lineNumber}, column ${column}: the column appears twice`);
      }
      return [column, names.indexOf(name)];
    }),
  );
}

function parseRow(
  cells: readonly Cell[],
  schema: z.ZodType<ForecastOverride>,
): { row?: ForecastOverride; problems: string[] } {
  const { data: row, error } = schema.safeParse(
    Object.fromEntries(cells.map((cell) => [getFieldName(cell.column), parseCell(cell)])),
  );
  const problems = cells.flatMap((cell) => {
    const field = getFieldName(cell.column);
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (issue) return `column ${cell.column}: ${describeIssue(cell, issue)}`;
    // A value that the row's kind does not use would otherwise be dropped silently.
    return row !== undefined && cell.text !== '' && !(field in row)
      ? `column ${cell.column}: "${cell.text}" must be empty in a ${row.kind} row`
      : [];
  });
  return { row, problems };
}

/** Throws one error that lists each problem with its line and column. */
export function parseConditionsCsv(text: string, now: number): ForecastOverride[] {
  const { header, rows } = parseCsvTable(text, ['kind', TIME_COLUMN]);
  if (rows.length === 0) throw new Error(`no rows follow the header on line ${header.lineNumber}`);
  const columnIndexes = [...findColumnIndexes(header)];
  const schema = createOverrideSchema(now);
  const entries = new Map<string, { lineNumber: number; row: ForecastOverride }>();
  const errors: string[] = [];

  for (const { lineNumber, cells } of rows) {
    const { row, problems } = parseRow(
      columnIndexes.map(([column, index]) => ({ column, text: cells[index] ?? '' })),
      schema,
    );
    if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
      problems.push(`column ${header.cells.length + 1}: more cells than the header has columns`);
    }
    const earlier = row && entries.get(getOverrideKey(row));
    if (earlier && !isDeepStrictEqual(earlier.row, row)) {
      problems.push(
        `column ${TIME_COLUMN}: line ${earlier.lineNumber} has other values for this time and location`,
      );
    } else if (row) {
      entries.set(getOverrideKey(row), { lineNumber, row });
    }
    errors.push(...problems.map((problem) => `line ${lineNumber}, ${problem}`));
    if (errors.length >= MAX_REPORTED_ERROR_COUNT) {
      errors.push(`validation stopped after ${errors.length} errors`);
      break;
    }
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return [...entries.values()].map(({ row }) => row);
}
