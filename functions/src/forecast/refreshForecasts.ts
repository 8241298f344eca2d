import {
  computeDistanceM,
  DAY_MS,
  getHourStart,
  packHours,
  PLAN_LIMITS,
  type TimeRange,
} from '@alun/core';
import { createCatalogue, readCatalogue } from '../spots/catalogue';
import type { ModelSpot } from '../spots/modelSpot';
import { readAllSpots } from '../spots/spotStore';
import { createMapSummary } from './createMapSummary';
import type { ForecastContext } from './forecastContext';
import { deleteForecasts, writeForecasts, type StoredForecast } from './forecastStore';
import { writeMapSummary } from './mapSummaryStore';
import { createForecastModel, type ModelOutput } from './model/forecastModel';
import { createWaterClimatology } from './model/waterClimatology';
import { findAnomaly } from './model/waterModel';
import { readOverrides } from './overrides/readOverrides';

/** Covers today in every time zone, and the whole Pro horizon for a day after the refresh. */
function getRefreshRange(now: number): TimeRange {
  return {
    startTime: getHourStart(now) - DAY_MS,
    endTime: getHourStart(now) + (PLAN_LIMITS.pro.forecastDayCount + 1) * DAY_MS,
  };
}

function createStoredForecast(
  spot: ModelSpot,
  { hours, tideStation, waterCell, waterAnomalies }: ModelOutput,
  now: number,
): StoredForecast {
  const anomaly = findAnomaly(waterAnomalies, now);
  return {
    spotId: spot.id,
    timeZone: spot.timeZone,
    fetchedAt: now,
    startTime: getRefreshRange(now).startTime,
    packedHours: packHours(hours),
    precedingSeaLevelM: null,
    followingSeaLevelM: null,
    tideStation: tideStation && {
      name: tideStation.name,
      distanceKm: Math.round(computeDistanceM(spot, tideStation) / 1000),
    },
    waterClimatology: waterCell && createWaterClimatology(waterCell),
    latestWaterReading: anomaly && { time: anomaly.time, dataSource: anomaly.dataSource },
  };
}

/**
 * Recomputes the forecast of every active spot, the map summary and the catalogue, and returns the
 * number of forecasts. Nothing is written until all are computed, and each document is replaced
 * whole, so a failure leaves the previous forecasts readable.
 */
export async function refreshForecasts(context: ForecastContext): Promise<number> {
  const { firestore, clock } = context;
  const now = clock.getTime();
  const range = getRefreshRange(now);
  const [spotsById, overrides, previousCatalogue] = await Promise.all([
    readAllSpots(firestore),
    readOverrides(context, range),
    readCatalogue(firestore),
  ]);
  const validSpots = [...spotsById.values()].filter((spot) => spot !== null);
  if (validSpots.length === 0) {
    throw new Error('the spots collection has no valid document; run `npm run seed-spots`');
  }

  const model = createForecastModel(range, overrides, now);
  const results: { spot: ModelSpot; forecast: StoredForecast }[] = [];
  for (const spot of validSpots.filter(({ active }) => active)) {
    const output = await model.forecastSpot(spot);
    results.push({ spot, forecast: createStoredForecast(spot, output, now) });
  }
  const previousSpots = previousCatalogue?.spots ?? [];
  const catalogue = createCatalogue(spotsById, previousSpots);
  const summary = createMapSummary(results, now);
  const activeIds = new Set(catalogue.spots.filter(({ active }) => active).map(({ id }) => id));
  const removedSpots = previousSpots.filter(({ id, active }) => active && !activeIds.has(id));

  await writeForecasts(
    firestore,
    results.map(({ forecast }) => forecast),
  );
  await deleteForecasts(
    firestore,
    removedSpots.map(({ id }) => id),
  );
  // The catalogue is written last: a retry derives removedSpots from the previous one.
  await writeMapSummary(firestore, summary, catalogue);
  return results.length;
}
