import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import {
  DATA_SOURCES,
  type DataSource,
  type ForecastHour,
  type PredictionInterval,
} from './forecastHour';

/** An unsigned fixed-point field: `(value - minimum) * scale`, with all bits set for null. */
interface FieldFormat {
  byteCount: 1 | 2;
  scale: number;
  minimum: number;
}

const TENTHS: FieldFormat = { byteCount: 1, scale: 10, minimum: 0 };
const UINT8: FieldFormat = { byteCount: 1, scale: 1, minimum: 0 };
const BEARING: FieldFormat = { byteCount: 2, scale: 1, minimum: 0 };
const HUNDREDTHS: FieldFormat = { byteCount: 2, scale: 100, minimum: -10 };
const TEMPERATURE_BOUND: FieldFormat = { byteCount: 1, scale: 10, minimum: 14 };
const NULL_VALUES = { 1: 0xff, 2: 0xffff };

/** A multiple of 3, so each row is a whole number of base64 characters and can be sliced as text. */
const ROW_BYTE_COUNT = 18;
const ROW_LENGTH = (ROW_BYTE_COUNT / 3) * 4;
const SOURCE_BIT_COUNT = 2;

/** ForecastHour rows in base64, without `spotId`, `time` and `fetchedAt`. */
export const packedHoursSchema = z
  .string()
  .refine((rows) => rows.length % ROW_LENGTH === 0, `length must be a multiple of ${ROW_LENGTH}`);

export function countPackedHours(packedHours: string): number {
  return packedHours.length / ROW_LENGTH;
}

export function slicePackedHours(packedHours: string, start: number, end: number): string {
  return packedHours.slice(start * ROW_LENGTH, end * ROW_LENGTH);
}

function encodeSource(source: DataSource | null, index: number): number {
  return DATA_SOURCES.indexOf(source ?? 'climatology') << (index * SOURCE_BIT_COUNT);
}

function decodeSource(sourceBits: number, index: number, value: number | null): DataSource | null {
  const source = DATA_SOURCES[(sourceBits >> (index * SOURCE_BIT_COUNT)) % 2 ** SOURCE_BIT_COUNT];
  return value === null ? null : (source ?? null);
}

/** Throws a RangeError for a value that its field cannot hold. */
export function packHours(hours: readonly ForecastHour[]): string {
  const view = new DataView(new ArrayBuffer(hours.length * ROW_BYTE_COUNT));
  let offset = 0;
  const writeField = (format: FieldFormat, value: number | null = null): void => {
    const nullValue = NULL_VALUES[format.byteCount];
    const encoded =
      value === null ? nullValue : Math.round((value - format.minimum) * format.scale);
    if (value !== null && !(encoded >= 0 && encoded < nullValue)) {
      throw new RangeError(`value ${value} overflows the field at byte ${offset % ROW_BYTE_COUNT}`);
    }
    if (format.byteCount === 1) view.setUint8(offset, encoded);
    else view.setUint16(offset, encoded);
    offset += format.byteCount;
  };
  const writeInterval = (format: FieldFormat, interval: PredictionInterval | null): void => {
    writeField(format, interval?.low);
    writeField(format, interval?.high);
  };
  for (const hour of hours) {
    writeField(TENTHS, hour.waveHeightM);
    writeInterval(TENTHS, hour.waveHeightIntervalM);
    writeField(TENTHS, hour.wavePeriodS);
    writeField(BEARING, hour.swellDirDeg);
    writeField(UINT8, hour.windSpeedKmh);
    writeInterval(UINT8, hour.windSpeedIntervalKmh);
    writeField(BEARING, hour.windDirDeg);
    writeField(HUNDREDTHS, hour.seaLevelM);
    writeField(HUNDREDTHS, hour.waterTempC);
    writeInterval(TEMPERATURE_BOUND, hour.waterTempIntervalC);
    writeField(
      UINT8,
      encodeSource(hour.waveSource, 0) |
        encodeSource(hour.windSource, 1) |
        encodeSource(hour.waterTempSource, 2),
    );
  }
  return fromByteArray(new Uint8Array(view.buffer));
}

/** Decodes only the row at `index`. Returns null when there is no such row. */
export function unpackHour(
  packedHours: string,
  index: number,
  { spotId, time, fetchedAt }: Pick<ForecastHour, 'spotId' | 'time' | 'fetchedAt'>,
): ForecastHour | null {
  if (index < 0 || index >= countPackedHours(packedHours)) return null;
  const view = new DataView(toByteArray(slicePackedHours(packedHours, index, index + 1)).buffer);
  let offset = 0;
  const readField = ({ byteCount, scale, minimum }: FieldFormat): number | null => {
    const encoded = byteCount === 1 ? view.getUint8(offset) : view.getUint16(offset);
    offset += byteCount;
    return encoded === NULL_VALUES[byteCount] ? null : (encoded + minimum * scale) / scale;
  };
  const readInterval = (format: FieldFormat): PredictionInterval | null => {
    const [low, high] = [readField(format), readField(format)];
    return low === null || high === null ? null : { low, high };
  };
  const values = {
    waveHeightM: readField(TENTHS),
    waveHeightIntervalM: readInterval(TENTHS),
    wavePeriodS: readField(TENTHS),
    swellDirDeg: readField(BEARING),
    windSpeedKmh: readField(UINT8),
    windSpeedIntervalKmh: readInterval(UINT8),
    windDirDeg: readField(BEARING),
    seaLevelM: readField(HUNDREDTHS),
    waterTempC: readField(HUNDREDTHS),
    waterTempIntervalC: readInterval(TEMPERATURE_BOUND),
  };
  const sourceBits = view.getUint8(offset);
  return {
    spotId,
    time,
    fetchedAt,
    ...values,
    waveSource: decodeSource(sourceBits, 0, values.waveHeightM),
    windSource: decodeSource(sourceBits, 1, values.windSpeedKmh),
    waterTempSource: decodeSource(sourceBits, 2, values.waterTempC),
  };
}
