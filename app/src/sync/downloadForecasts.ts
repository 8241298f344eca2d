import { getEffectivePlan, PLAN_LIMITS } from '@alun/core';
import type { ApiClient } from '@/api/apiClient';
import { fetchForecasts } from '@/api/forecast';
import { getForecastCache } from '@/storage/forecastCache';
import type { SyncContext } from './syncContext';

/** The requests in flight, by day count and spot: one sent before an upgrade is not reused after it. */
const requestsByClient = new WeakMap<ApiClient, Map<string, Promise<void>>>();

/**
 * Loads the spots' cached forecasts, then downloads the missing and stale ones together. A spot
 * that is already being downloaded is not requested again.
 */
export async function downloadForecasts(
  { storage, api }: SyncContext,
  spotIds: readonly string[],
): Promise<void> {
  const cache = getForecastCache(storage);
  await cache.loadForecasts(spotIds);

  const plan = getEffectivePlan(storage.profile.getState().entitlement, storage.clock.getTime());
  const dayCount = PLAN_LIMITS[plan].forecastDayCount;
  const requests = requestsByClient.get(api) ?? new Map<string, Promise<void>>();
  requestsByClient.set(api, requests);
  const getRequestKey = (spotId: string): string => `${dayCount}/${spotId}`;

  const staleIds = [...new Set(spotIds)].filter((spotId) => !cache.isFresh(spotId, dayCount));
  const unrequestedIds = staleIds.filter((spotId) => !requests.has(getRequestKey(spotId)));
  if (unrequestedIds.length > 0) {
    const keys = unrequestedIds.map(getRequestKey);
    const request = fetchForecasts(api, unrequestedIds)
      .then((forecasts) =>
        // A late 7-day response must not replace the 16 days that arrived in the meantime.
        cache.storeForecasts(forecasts.filter(({ spotId }) => !cache.isFresh(spotId, dayCount))),
      )
      .finally(() => keys.forEach((key) => requests.delete(key)));
    for (const key of keys) requests.set(key, request);
  }
  await Promise.all(staleIds.map((spotId) => requests.get(getRequestKey(spotId))));
}
