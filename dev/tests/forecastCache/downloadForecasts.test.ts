import { BUNDLED_SPOTS, countPackedHours, DAY_MS, HOUR_MS } from '@alun/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { downloadForecasts } from '@/sync/downloadForecasts';
import { createCacheFixture, grantPro, NOW } from './cacheFixture';

const SPOT_IDS = BUNDLED_SPOTS.map(({ id }) => id);
let clock, faults, store, server, openAccount, account;

beforeEach(async () => {
  ({ clock, faults, store, server, openAccount } = createCacheFixture());
  account = await openAccount();
});

function countCachedDays({ cache }, spotId = 'uluwatu') {
  return countPackedHours(cache.getForecast(spotId)?.packedHours ?? '') / 24;
}

test('concurrent callers share one request for 50 spots', async () => {
  const spotIds = SPOT_IDS.slice(0, 50);
  await Promise.all([spotIds, spotIds, [spotIds[7]]].map((ids) => downloadForecasts(account, ids)));
  expect(server.requests).toEqual([{ spotIds }]);
});

test('splits more than 60 spots into batches', async () => {
  await downloadForecasts(account, SPOT_IDS.slice(0, 61));
  expect(server.requests.map(({ spotIds }) => spotIds.length)).toEqual([60, 1]);
});

test('requests only the spots that are not fresh after a restart', async () => {
  await downloadForecasts(account, ['uluwatu']);
  await downloadForecasts(await openAccount(), ['uluwatu', 'medewi']);
  expect(server.requests).toEqual([{ spotIds: ['uluwatu'] }, { spotIds: ['medewi'] }]);
});

test.each([
  [3 * HOUR_MS - 1, 1],
  [3 * HOUR_MS, 2],
  [-3 * HOUR_MS, 2],
])('at a cache age of %i ms the request count is %i', async (ageMs, expectedCount) => {
  await downloadForecasts(account, ['uluwatu']);
  clock.now += ageMs;
  await downloadForecasts(account, ['uluwatu']);
  expect(server.requests).toHaveLength(expectedCount);
});

test('downloads the new last day after midnight at the spot', async () => {
  for (const time of [
    '2025-07-15T23:30+08:00',
    '2025-07-15T23:59+08:00',
    '2025-07-16T00:00+08:00',
  ]) {
    clock.now = Date.parse(time);
    await downloadForecasts(account, ['uluwatu']);
  }
  expect(server.requests).toHaveLength(2);
});

test('keeps a stale forecast across a restart while offline', async () => {
  await downloadForecasts(account, ['uluwatu']);
  clock.now += 6 * DAY_MS;
  faults.isOffline = true;
  const restarted = await openAccount();
  await expect(downloadForecasts(restarted, ['uluwatu'])).rejects.toMatchObject({
    reason: 'offline',
  });
  expect(restarted.cache.getForecast('uluwatu').fetchedAt).toBe(NOW);
});

test('removes a record once it has no future hour, and no earlier', async () => {
  await downloadForecasts(account, ['uluwatu']);
  clock.now = Date.parse('2025-07-21T23:59+08:00');
  await downloadForecasts(await openAccount(), ['medewi']);
  expect(store.entries.has('alun/guest/forecast/uluwatu')).toBe(true);
  clock.now = Date.parse('2025-07-22T00:00+08:00');
  await downloadForecasts(await openAccount(), ['balian']);
  expect([...store.entries.keys()]).toEqual([
    'alun/guest/forecast/medewi',
    'alun/guest/forecast/balian',
  ]);
});

test('does not share forecasts between accounts', async () => {
  await downloadForecasts(await openAccount('user-1'), ['uluwatu']);
  const other = await openAccount('user-2');
  await other.cache.loadForecasts(['uluwatu']);
  expect(other.cache.getForecast('uluwatu')).toBeUndefined();
});

test('an upgrade does not wait for an earlier request, whose late response is discarded', async () => {
  let releaseResponse;
  server.beforeResponse = () => new Promise((resolve) => (releaseResponse = resolve));
  const freeDownload = downloadForecasts(account, ['uluwatu']);
  await vi.waitFor(() => expect(server.requests).toHaveLength(1));

  Object.assign(server, { dayCount: 16, beforeResponse: async () => {} });
  await grantPro(account.storage);
  await downloadForecasts(account, ['uluwatu']);
  releaseResponse();
  await freeDownload;
  expect(countCachedDays(account)).toBe(16);
});

test('replaces a corrupt record and keeps the others', async () => {
  await downloadForecasts(account, ['uluwatu', 'medewi']);
  store.entries.set('alun/guest/forecast/uluwatu', '{"schemaVersion":1,"val');
  const restarted = await openAccount();
  await downloadForecasts(restarted, ['uluwatu', 'medewi']);
  expect(server.requests[1]).toEqual({ spotIds: ['uluwatu'] });
  expect([countCachedDays(restarted), countCachedDays(restarted, 'medewi')]).toEqual([7, 7]);
  expect(restarted.storage.records.unreadableNames.getState()).toEqual([]);
});

test('with full storage it reports the failure, serves from memory and writes on the next run', async () => {
  faults.isStorageFull = true;
  await expect(downloadForecasts(account, ['uluwatu'])).rejects.toMatchObject({
    reason: 'storageWriteFailed',
  });
  expect(countCachedDays(account)).toBe(7);
  faults.isStorageFull = false;
  await downloadForecasts(account, ['uluwatu']);
  expect(store.entries.has('alun/guest/forecast/uluwatu')).toBe(true);
});
