import { z } from 'zod';
import { idSchema } from '../api';
import { timestampSchema } from '../common';
import { bearingSchema, getHourStart } from '../spots';

/**
 * The input behind a value. The order is part of the packed format.
 * - `climatology`: a seasonal estimate, including one that still decays from an operator row.
 * - `forecast`: an operator's wave or wind series.
 * - `measured`: an operator's recent water temperature reading.
 * - `sample`: an operator row that is marked as sample data.
 */
export const DATA_SOURCES = ['climatology', 'forecast', 'measured', 'sample'] as const;
export const dataSourceSchema = z.enum(DATA_SOURCES);
export type DataSource = z.infer<typeof dataSourceSchema>;

/** The 10th to 90th percentile, in the unit of its quantity. */
const predictionIntervalSchema = z.object({ low: z.number(), high: z.number() });
export type PredictionInterval = z.infer<typeof predictionIntervalSchema>;

/**
 * The conditions at `time`, a whole hour. A quantity and its source are null when the spot has no
 * data for it. An interval is null where an operator's series gives the value directly.
 */
export const forecastHourSchema = z.object({
  spotId: idSchema,
  time: timestampSchema,
  waveHeightM: z.number().nullable(),
  wavePeriodS: z.number().nullable(),
  swellDirDeg: bearingSchema.nullable(),
  windSpeedKmh: z.number().nullable(),
  windDirDeg: bearingSchema.nullable(),
  /** Above lowest astronomical tide. */
  seaLevelM: z.number().nullable(),
  waterTempC: z.number().nullable(),
  fetchedAt: timestampSchema,
  waveSource: dataSourceSchema.nullable(),
  windSource: dataSourceSchema.nullable(),
  waterTempSource: dataSourceSchema.nullable(),
  waveHeightIntervalM: predictionIntervalSchema.nullable(),
  windSpeedIntervalKmh: predictionIntervalSchema.nullable(),
  waterTempIntervalC: predictionIntervalSchema.nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

/** Returns the row whose hour contains `time`, so an expired row is never taken as current. */
export function findForecastHour(
  hours: readonly ForecastHour[],
  time: number,
): ForecastHour | null {
  const hourStart = getHourStart(time);
  return hours.find((hour) => hour.time === hourStart) ?? null;
}
