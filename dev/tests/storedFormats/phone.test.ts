import { unpackDetails } from '@alun/core';
import { expect, it } from 'vitest';
import { listFavourites } from '@/storage/favourites';
import { getForecastCache } from '@/storage/forecastCache';
import { getMapSummaryCache } from '@/storage/mapSummaryCache';
import { isSessionLogged, openTransferLog } from '@/sync/watch/transferLog';
import { MARKUP_NOTE } from '../accountData/exportReader';
import { createMemoryStore } from '../support/memoryStore';
import { createTestPhone } from '../support/testPhone';
import { records, savedAt, userId } from './fixtures/phone-v1.json';

it('opens every version 1 phone record', async () => {
  const store = createMemoryStore(
    new Map(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])),
  );
  const phone = await createTestPhone({
    store,
    userId,
    isOnline: false,
    clock: { getTime: () => savedAt },
  });
  const {
    storage,
    manager: { device },
  } = phone;

  expect(await phone.readSessions()).toMatchObject([
    {
      id: 'reviewed',
      syncState: 'uploaded',
      rating: 4,
      note: MARKUP_NOTE,
      waveCount: 1,
      measuredWaterTempC: 27,
      conditionsSnapshot: { spotId: 'uluwatu' },
    },
    { id: 'queued', syncState: 'failed', isUploadPending: true, waveCount: 2 },
  ]);
  const { rides, strokes } = unpackDetails(await storage.sessions.readDetails('reviewed'));
  expect(rides[0].points[0]).toEqual({ t: 0, lat: -8.8135, lon: 115.0845, speedKmh: 18 });
  expect(strokes).toHaveLength(100);
  expect(['deleted', 'erased'].map((id) => storage.sessions.isDeleted(id))).toEqual([true, true]);
  expect(phone.health.workouts).toMatchObject([{ sessionId: 'queued' }]);

  expect(listFavourites(storage.favourites.getState())).toMatchObject([
    { spotId: 'uluwatu' },
    { spotId: 'keramas' },
  ]);
  expect(storage.settings.getState().settings.heightUnit).toBe('ft');
  expect(storage.profile.getState().entitlement.plan).toBe('pro');
  expect(storage.billing.getState()).toMatchObject({
    purchases: [{ planId: 'yearly' }],
    pendingReceipts: { length: 1 },
  });
  expect(storage.sync.getState().hasFullHistory).toBe(true);
  expect(device.preferences.getState().language).toBe('id');
  expect(isSessionLogged(await openTransferLog(device.records), 'deleted')).toBe(true);

  await getForecastCache(storage).loadForecasts(['uluwatu']);
  await getMapSummaryCache(device.records).loadSummary();
  expect(getForecastCache(storage).getForecast('uluwatu')).toBeDefined();
  expect(device.records.hasRecord('mapSummary')).toBe(true);
  for (const { records: recordStore } of [storage, device]) {
    expect([
      ...recordStore.unreadableNames.getState(),
      ...recordStore.listNames('unreadable/'),
    ]).toEqual([]);
  }
});
