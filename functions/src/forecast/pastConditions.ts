import { getHourStart, HOUR_MS, type ForecastHour } from '@alun/core';
import { readSpots } from '../spots/spotStore';
import type { ForecastContext } from './forecastContext';
import { createForecastModel } from './model/forecastModel';
import type { ForecastOverride } from './overrides/forecastOverride';
import { formatMonth } from './overrides/overrideDocuments';
import { readOverrides } from './overrides/readOverrides';

/** Runs the model for each query's hour. Future hours are null, so no horizon can be bypassed. */
export async function computePastConditions(
  context: ForecastContext,
  queries: readonly { spotId: string; time: number }[],
): Promise<(ForecastHour | null)[]> {
  const now = context.clock.getTime();
  const spotsById = await readSpots(
    context.firestore,
    queries.map(({ spotId }) => spotId),
  );
  const overrideRequests = new Map<string, Promise<ForecastOverride[]>>();
  return Promise.all(
    queries.map(async ({ spotId, time }) => {
      const spot = spotsById.get(spotId);
      const startTime = getHourStart(time);
      if (!spot || startTime > now) return null;
      const range = { startTime, endTime: startTime + HOUR_MS };
      const requestKey = `${spotId} ${formatMonth(startTime)}`;
      const request = overrideRequests.get(requestKey) ?? readOverrides(context, range, spot);
      overrideRequests.set(requestKey, request);
      const { hours } = await createForecastModel(range, await request, now).forecastSpot(spot);
      return hours[0] ?? null;
    }),
  );
}
