import { z } from 'zod';
import { idSchema } from '../api';
import { clampValue, HOUR_MS, timestampSchema } from '../common';
import { getHourStart, type TimeRange } from '../spots';
import { dataSourceSchema, type ForecastHour } from './forecastHour';
import { countPackedHours, packedHoursSchema, slicePackedHours, unpackHour } from './packedHours';
import type { TideSample } from './tide';
import { waterClimatologySchema } from './waterTemperature';

/** A spot's forecast as Firestore stores it, the callables send it and the phone caches it. */
export const packedForecastSchema = z.object({
  spotId: idSchema,
  /** When the server computed the forecast. */
  fetchedAt: timestampSchema,
  /** The time of the first row of `packedHours`, which are consecutive hours. */
  startTime: timestampSchema,
  packedHours: packedHoursSchema,
  /** The levels one hour before the first row and after the last, which complete the tide curve. */
  precedingSeaLevelM: z.number().nullable(),
  followingSeaLevelM: z.number().nullable(),
  tideStation: z.object({ name: z.string(), distanceKm: z.number() }).nullable(),
  waterClimatology: waterClimatologySchema.nullable(),
  /** The operator's reading that corrected the water temperature at `fetchedAt`. */
  latestWaterReading: z.object({ time: timestampSchema, dataSource: dataSourceSchema }).nullable(),
});
export type PackedForecast = z.infer<typeof packedForecastSchema>;

export interface SpotForecast extends Pick<
  PackedForecast,
  'spotId' | 'fetchedAt' | 'tideStation' | 'waterClimatology' | 'latestWaterReading'
> {
  hours: ForecastHour[];
  /** The levels of `hours` and one more at each end: the input of the tide functions. */
  tideSamples: TideSample[];
}

/** Returns the end of the last hour. From then on the forecast has nothing current. */
export function getForecastEndTime({ startTime, packedHours }: PackedForecast): number {
  return startTime + countPackedHours(packedHours) * HOUR_MS;
}

/** Decodes only the hour that contains `time`. Returns null outside the forecast. */
export function decodeForecastHour(forecast: PackedForecast, time: number): ForecastHour | null {
  const { spotId, fetchedAt, startTime, packedHours } = forecast;
  const index = Math.floor((time - startTime) / HOUR_MS);
  return unpackHour(packedHours, index, { spotId, fetchedAt, time: getHourStart(time) });
}

/** Returns the level at the whole hour `time`, which can be one hour outside the rows. */
export function decodeSeaLevel(forecast: PackedForecast, time: number): number | null {
  if (time === forecast.startTime - HOUR_MS) return forecast.precedingSeaLevelM;
  if (time === getForecastEndTime(forecast)) return forecast.followingSeaLevelM;
  return decodeForecastHour(forecast, time)?.seaLevelM ?? null;
}

/** Keeps the hours within `range`, whose bounds are whole hours, without decoding them. */
export function sliceForecast(forecast: PackedForecast, range: TimeRange): PackedForecast {
  const startTime = clampValue(range.startTime, forecast.startTime, getForecastEndTime(forecast));
  const endTime = clampValue(range.endTime, startTime, getForecastEndTime(forecast));
  return {
    ...forecast,
    startTime,
    packedHours: slicePackedHours(
      forecast.packedHours,
      (startTime - forecast.startTime) / HOUR_MS,
      (endTime - forecast.startTime) / HOUR_MS,
    ),
    precedingSeaLevelM: decodeSeaLevel(forecast, startTime - HOUR_MS),
    followingSeaLevelM: decodeSeaLevel(forecast, endTime),
  };
}

export function decodeForecast(forecast: PackedForecast): SpotForecast {
  const { startTime, packedHours, precedingSeaLevelM, followingSeaLevelM, ...metadata } = forecast;
  const hours = Array.from({ length: countPackedHours(packedHours) }, (_, index) =>
    decodeForecastHour(forecast, startTime + index * HOUR_MS),
  ).filter((hour) => hour !== null);
  const tideSamples = [
    { time: startTime - HOUR_MS, seaLevelM: precedingSeaLevelM },
    ...hours,
    { time: getForecastEndTime(forecast), seaLevelM: followingSeaLevelM },
  ].flatMap(({ time, seaLevelM }) => (seaLevelM === null ? [] : { time, seaLevelM }));
  return { ...metadata, hours, tideSamples };
}
