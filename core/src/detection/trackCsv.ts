import Papa from 'papaparse';
import type { MotionSample, TrackSample } from './samples';

const MISSING_VALUE_PATTERN = /^(|-|na|n\/a|#n\/a|nan|null|none)$/i;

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
  valueColumns: readonly string[],
  createSample: (timeS: number, readCell: (column: string) => number | null) => Sample,
): Sample[] {
  const [header = [], ...rows] = Papa.parse<string[]>(text).data;
  const columns = header.map((name) => name.trim().toLowerCase());
  const missingColumn = ['time_s', ...valueColumns].find((column) => !columns.includes(column));
  if (missingColumn !== undefined) throw new Error(`the CSV header has no ${missingColumn} column`);
  const samples: Sample[] = [];
  rows.forEach((row, rowIndex) => {
    const readCell = (column: string): number | null => {
      const cell = row[columns.indexOf(column)]?.trim() ?? '';
      if (MISSING_VALUE_PATTERN.test(cell)) return null;
      const value = Number(cell);
      if (Number.isFinite(value)) return value;
      throw new Error(`line ${rowIndex + 2}: ${column} value "${cell}" is not a number`);
    };
    const timeS = readCell('time_s');
    if (timeS !== null) samples.push(createSample(timeS, readCell));
  });
  return samples.sort((left, right) => left.timeS - right.timeS);
}
