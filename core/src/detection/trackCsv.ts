import Papa from 'papaparse';
import type { MotionSample, TrackSample } from './samples';

const TIME_COLUMN = 'time_s';
const MISSING_VALUE_PATTERN = /^(|-|na|#?n\/a|nan|null|none)$/i;

type CellReader = (column: string) => number | null;

/** Reads `time_s,lat,lon[,speed_mps,accuracy_m]`. Returns the samples in time order. */
export function parseTrackCsv(text: string): TrackSample[] {
  return parseTimeSeries(text, ['lat', 'lon'], (timeS, readCell) => ({
    timeS,
    lat: readCell('lat'),
    lon: readCell('lon'),
    speedMps: readCell('speed_mps'),
    accuracyM: readCell('accuracy_m'),
  }));
}

/** Reads `time_s,x_mps2,y_mps2,z_mps2`. Returns the samples in time order. */
export function parseMotionCsv(text: string): MotionSample[] {
  return parseTimeSeries(text, ['x_mps2', 'y_mps2', 'z_mps2'], (timeS, readCell) => ({
    timeS,
    xMps2: readCell('x_mps2') ?? NaN,
    yMps2: readCell('y_mps2') ?? NaN,
    zMps2: readCell('z_mps2') ?? NaN,
  }));
}

function parseTimeSeries<Sample extends { timeS: number }>(
  text: string,
  requiredColumns: readonly string[],
  createSample: (timeS: number, readCell: CellReader) => Sample,
): Sample[] {
  const { columns, rows, delimiter, firstLineNumber } = parseTable(text, [
    TIME_COLUMN,
    ...requiredColumns,
  ]);
  const samples = rows.flatMap((row, rowIndex) => {
    if (row[0]?.startsWith('#') || row.every((cell) => cell.trim() === '')) return [];
    const lineNumber = firstLineNumber + rowIndex;
    if (row.slice(columns.length).some((cell) => cell.trim() !== '')) {
      throw new Error(`line ${lineNumber}: ${row.length} values for ${columns.length} columns`);
    }
    const readCell: CellReader = (column) => {
      const cell = row[columns.indexOf(column)]?.trim() ?? '';
      if (MISSING_VALUE_PATTERN.test(cell)) return null;
      // Spreadsheets use a semicolon delimiter in the locales that have a decimal comma.
      const value = Number(delimiter === ';' ? cell.replace(',', '.') : cell);
      if (Number.isFinite(value)) return value;
      throw new Error(`line ${lineNumber}: ${column} value "${cell.slice(0, 40)}" is not a number`);
    };
    const timeS = readCell(TIME_COLUMN);
    return timeS === null ? [] : [createSample(timeS, readCell)];
  });
  if (samples.length === 0) throw new Error(`no row has a ${TIME_COLUMN} value`);
  return samples.sort((left, right) => left.timeS - right.timeS);
}

interface Table {
  columns: string[];
  rows: string[][];
  delimiter: string;
  firstLineNumber: number;
}

/** Parses `text` from the first line that names `requiredColumns`, which skips any title lines. */
function parseTable(text: string, requiredColumns: readonly string[]): Table {
  const lines = text.split(/\r\n?|\n/);
  for (const [lineIndex, line] of lines.entries()) {
    if (!normalizeName(line).includes(TIME_COLUMN)) continue;
    const {
      data,
      meta: { delimiter },
    } = Papa.parse<string[]>(line);
    const columns = data.flat().map(normalizeName);
    if (!requiredColumns.every((column) => columns.includes(column))) continue;
    const rows = Papa.parse<string[]>(lines.slice(lineIndex + 1).join('\n'), { delimiter }).data;
    return { columns, rows, delimiter, firstLineNumber: lineIndex + 2 };
  }
  throw new Error(`expected a UTF-8 CSV header with the columns ${requiredColumns.join(', ')}`);
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase().replaceAll(' ', '_');
}
