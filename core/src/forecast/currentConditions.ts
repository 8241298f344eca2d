import { HOUR_MS } from '../common';
import { getHourStart, type Spot } from '../spots';
import type { ForecastHour } from './forecastHour';
import type { MapSummary } from './mapSummary';
import { unpackHour } from './packedHours';
import { rateConditions, type SurfRating } from './rating';
import { decodeForecastHour, decodeSeaLevel, type PackedForecast } from './spotForecast';
import { getTideTrend, interpolateSeaLevel, type TideTrend } from './tide';
import { classifyWind, type WindCondition } from './wind';

/** What a Home card, a map pin and the map's preview show. */
export interface CurrentConditions {
  hour: ForecastHour;
  rating: SurfRating | null;
  windCondition: WindCondition | null;
  tideTrend: TideTrend | null;
  /** Interpolated to the current time, unlike `hour.seaLevelM`. */
  seaLevelM: number | null;
}

function createConditions(
  hour: ForecastHour | null,
  facingDeg: number,
  now: number,
  getSeaLevel: (time: number) => number | null,
): CurrentConditions | null {
  if (hour === null) return null;
  const tideSamples = [getHourStart(now), getHourStart(now) + HOUR_MS].flatMap((time) => {
    const seaLevelM = getSeaLevel(time);
    return seaLevelM === null ? [] : { time, seaLevelM };
  });
  return {
    hour,
    rating: rateConditions(hour, facingDeg),
    windCondition: classifyWind(hour, facingDeg),
    tideTrend: getTideTrend(tideSamples, now),
    seaLevelM: interpolateSeaLevel(tideSamples, now),
  };
}

/** Returns null when `forecast` does not cover `now`. */
export function getForecastConditions(
  forecast: PackedForecast,
  { facingDeg }: Pick<Spot, 'facingDeg'>,
  now: number,
): CurrentConditions | null {
  return createConditions(decodeForecastHour(forecast, now), facingDeg, now, (time) =>
    decodeSeaLevel(forecast, time),
  );
}

/** Returns null when `summary` does not cover the spot or `now`. */
export function getSummaryConditions(
  { fetchedAt, sampleTimes, endTime, spots, seaLevelsByStation }: MapSummary,
  { id: spotId, facingDeg }: Pick<Spot, 'id' | 'facingDeg'>,
  now: number,
): CurrentConditions | null {
  const entry = spots[spotId];
  const index = sampleTimes.filter((sampleTime) => sampleTime <= now).length - 1;
  const [startTime, time] = [sampleTimes[0], sampleTimes[index]];
  if (entry === undefined || startTime === undefined || time === undefined || now >= endTime) {
    return null;
  }
  const seaLevelsM = entry.tideStationId === null ? [] : seaLevelsByStation[entry.tideStationId];
  return createConditions(
    unpackHour(entry.packedHours, index, { spotId, time, fetchedAt }),
    facingDeg,
    now,
    (hourStart) => seaLevelsM?.[(hourStart - startTime) / HOUR_MS] ?? null,
  );
}
