import {
  decodeSeaLevel,
  getHourStart,
  HOUR_MS,
  slicePackedHours,
  type MapSummary,
  type PackedForecast,
} from '@alun/core';
import type { ModelSpot } from '../spots/modelSpot';
import { listTimes } from './model/forecastModel';

/** Longer than the refresh interval plus the cache lifetime, so an online map is always hourly. */
const HOURLY_DURATION_MS = 12 * HOUR_MS;
const SPARSE_STEP_MS = 3 * HOUR_MS;
/** Shorter than the free horizon, of which at least six days always remain. */
const TOTAL_DURATION_MS = 102 * HOUR_MS;

/** Copies rows from the spots' forecasts, so a pin and the spot's screen show the same values. */
export function createMapSummary(
  results: readonly { spot: ModelSpot; forecast: PackedForecast }[],
  now: number,
): MapSummary {
  // The previous hour is included for a phone whose clock is behind the server's.
  const startTime = getHourStart(now) - HOUR_MS;
  const sparseStartTime = startTime + HOURLY_DURATION_MS;
  const endTime = startTime + TOTAL_DURATION_MS;
  const summary: MapSummary = {
    fetchedAt: now,
    sampleTimes: [
      ...listTimes({ startTime, endTime: sparseStartTime }),
      ...listTimes({ startTime: sparseStartTime, endTime }, SPARSE_STEP_MS),
    ],
    endTime,
    spots: {},
    seaLevelsByStation: {},
  };
  const tideTimes = [...listTimes({ startTime, endTime }), endTime];
  for (const { spot, forecast } of results) {
    const rows = summary.sampleTimes.map((time) => {
      const index = (time - forecast.startTime) / HOUR_MS;
      return slicePackedHours(forecast.packedHours, index, index + 1);
    });
    summary.spots[spot.id] = { packedHours: rows.join(''), tideStationId: spot.tideStationId };
    if (spot.tideStationId !== null) {
      summary.seaLevelsByStation[spot.tideStationId] ??= tideTimes.flatMap(
        (time) => decodeSeaLevel(forecast, time) ?? [],
      );
    }
  }
  return summary;
}
