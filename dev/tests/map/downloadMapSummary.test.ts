import { BUNDLED_SPOTS, HOUR_MS } from '@alun/core';
import { expect, test, vi } from 'vitest';
import { openDeviceStorage } from '@/storage/deviceStorage';
import { getMapSummaryCache } from '@/storage/mapSummaryCache';
import { downloadMapSummary } from '@/sync/downloadMapSummary';
import { createMemoryStore } from '../support/memoryStore';

const NOW = Date.UTC(2026, 6, 1);
const SUMMARY = {
  fetchedAt: NOW,
  sampleTimes: [NOW],
  endTime: NOW + HOUR_MS,
  spots: {},
  seaLevelsByStation: {},
};
const CATALOGUE = { version: 'v2', spots: [{ ...BUNDLED_SPOTS[0], active: false }] };

async function launchDevice(store = createMemoryStore()) {
  const device = await openDeviceStorage(store, await store.getAllKeys());
  const callOperation = vi.fn(async (_contract, { catalogueVersion }) => ({
    summary: SUMMARY,
    catalogue: catalogueVersion === CATALOGUE.version ? null : CATALOGUE,
  }));
  return {
    store,
    device,
    callOperation,
    getSummary: getMapSummaryCache(device.records).summary.getState,
    downloadAt: (now) => downloadMapSummary(device, { callOperation }, { getTime: () => now }),
  };
}

async function relaunchWithCache() {
  const { store, downloadAt } = await launchDevice();
  await downloadAt(NOW);
  return launchDevice(store);
}

test('replaces the bundled catalogue, and then sends its version', async () => {
  const { device, callOperation, downloadAt } = await relaunchWithCache();
  await downloadAt(NOW + 3 * HOUR_MS);
  expect(callOperation.mock.calls[0][1]).toEqual({ catalogueVersion: 'v2' });
  expect(device.catalogue.getState()).toEqual(CATALOGUE);
});

test.each([
  [3 * HOUR_MS - 1, 0],
  [3 * HOUR_MS, 1],
  [-3 * HOUR_MS, 1],
])('at a cache age of %d ms sends %d requests', async (ageMs, requestCount) => {
  const { callOperation, getSummary, downloadAt } = await relaunchWithCache();
  expect(getSummary()).toBeNull();
  await downloadAt(NOW + ageMs);
  expect(callOperation).toHaveBeenCalledTimes(requestCount);
  expect(getSummary()).toEqual(SUMMARY);
});

test('keeps a stale summary when the request fails', async () => {
  const { callOperation, getSummary, downloadAt } = await relaunchWithCache();
  callOperation.mockRejectedValue(new Error('unreachable'));
  await expect(downloadAt(NOW + 48 * HOUR_MS)).rejects.toThrow('unreachable');
  expect(getSummary()).toEqual(SUMMARY);
});

test('replaces a corrupt record without keeping a copy', async () => {
  const entries = new Map([['alun/device/mapSummary', '{"schemaVersion":']]);
  const { getSummary, downloadAt } = await launchDevice(createMemoryStore(entries));
  await downloadAt(NOW);
  expect(getSummary()).toEqual(SUMMARY);
  expect([...entries.keys()].sort()).toEqual(['alun/device/catalogue', 'alun/device/mapSummary']);
});

test('serves the summary from memory when storage is full, and retries the write', async () => {
  const beforeWrite = vi.fn(() => {
    throw new Error('database or disk is full');
  });
  const store = createMemoryStore(new Map(), beforeWrite);
  const { getSummary, downloadAt } = await launchDevice(store);
  await expect(downloadAt(NOW)).rejects.toMatchObject({ reason: 'storageWriteFailed' });
  expect(getSummary()).toEqual(SUMMARY);
  beforeWrite.mockImplementation(() => {});
  await downloadAt(NOW);
  expect(store.entries.size).toBe(2);
});
