import { ApiError, DEFAULT_SETTINGS, getLocalDayStart } from '@alun/core';
import { createApiClient } from '@/api/apiClient';
import { openAccountStorage } from '@/storage/accountStorage';
import { getForecastCache } from '@/storage/forecastCache';
import { createMemoryStore } from '../support/memoryStore';
import { createHour, createPackedForecast } from './forecastFixtures';

export const NOW = Date.parse('2025-07-15T10:20+08:00');
export const PAST_WAVE_HEIGHT_M = 3;

/** A phone's storage and a fake forecast callable that records its requests. */
export function createCacheFixture() {
  const clock = { now: NOW, getTime: () => clock.now };
  const faults = { isOffline: false, isStorageFull: false };
  const store = createMemoryStore(new Map(), () => {
    if (faults.isStorageFull) throw new Error('storage is full');
  });
  const server = { requests: [], dayCount: 7, unknownSpotIds: [], beforeResponse: async () => {} };
  const isKnown = (spotId) => !server.unknownSpotIds.includes(spotId);
  const handlers = {
    getSpotForecasts: ({ spotIds }) => ({
      forecasts: spotIds.filter(isKnown).map((spotId) =>
        createPackedForecast({
          spotId,
          startTime: getLocalDayStart(clock.now, 'Asia/Makassar'),
          dayCount: server.dayCount,
          fetchedAt: clock.now,
        }),
      ),
    }),
    getPastConditions: ({ queries }) => ({
      conditions: queries.map(({ spotId, time }) =>
        isKnown(spotId) ? createHour(spotId, time, { waveHeightM: PAST_WAVE_HEIGHT_M }) : null,
      ),
    }),
  };

  async function sendRequest(_callable, { operation, input }) {
    if (faults.isOffline) throw new ApiError('unavailable', 'offline', 'no connection');
    server.requests.push(input);
    const response = handlers[operation](input);
    await server.beforeResponse();
    return response;
  }

  /** Each call is a new launch of the app over the same store. */
  async function openAccount(userId = null) {
    const keys = await store.getAllKeys();
    const storage = await openAccountStorage({
      store,
      keys,
      clock,
      userId,
      initialSettings: DEFAULT_SETTINGS,
    });
    return { storage, api: createApiClient(sendRequest, userId), cache: getForecastCache(storage) };
  }

  return { clock, faults, store, server, openAccount };
}

export function grantPro(storage) {
  return storage.profile.updateState((profile) => ({
    ...profile,
    entitlement: { plan: 'pro', planExpiresAt: Date.parse('2030-01-01') },
  }));
}
