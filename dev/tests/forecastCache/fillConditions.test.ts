import { BUNDLED_SPOTS, DAY_MS, HOUR_MS } from '@alun/core';
import { beforeEach, expect, test } from 'vitest';
import { changeSessionSpot, deleteSession } from '@/storage/sessions/editSession';
import { readSession } from '@/storage/sessions/readSessions';
import { downloadForecasts } from '@/sync/downloadForecasts';
import { fillConditions } from '@/sync/fillConditions';
import { recordSession } from '../support/testPhone';
import { createCacheFixture, grantPro, NOW, PAST_WAVE_HEIGHT_M } from './cacheFixture';

/** A one-hour session from 06:40 has its midpoint in the 07:00 hour. */
const SESSION = { id: 'morning', startedAt: Date.parse('2025-07-15T06:40+08:00') };
const EXPECTED_TIME = Date.parse('2025-07-15T07:00+08:00');
const MEDEWI = BUNDLED_SPOTS.find(({ id }) => id === 'medewi');
let clock, faults, server, openAccount, account, storage;

beforeEach(async () => {
  ({ clock, faults, server, openAccount } = createCacheFixture());
  account = await openAccount('user-1');
  storage = account.storage;
  await recordSession(storage, SESSION);
});

const listPendingIds = () => storage.sessions.listRelatedIds('pendingConditions');
const readConditions = async () => (await readSession(storage, SESSION.id)).conditionsSnapshot;

test('uses the cache offline, and keeps the entry of an uncached session', async () => {
  await downloadForecasts(account, ['uluwatu']);
  await recordSession(storage, { id: 'last-month', startedAt: NOW - 30 * DAY_MS });
  faults.isOffline = true;
  await expect(fillConditions(account)).rejects.toMatchObject({ reason: 'offline' });
  expect(await readConditions()).toMatchObject({ time: EXPECTED_TIME, waveHeightM: 1.5 });
  expect(listPendingIds()).toEqual(['last-month']);
});

test('requests uncached hours in batches of 50 and changes no edit timestamp', async () => {
  await grantPro(storage);
  for (let dayIndex = 1; dayIndex <= 50; dayIndex += 1)
    await recordSession(storage, { id: `day-${dayIndex}`, startedAt: NOW - dayIndex * DAY_MS });
  const { updatedAt, correctionsUpdatedAt } = await readSession(storage, SESSION.id);
  await fillConditions(account);
  expect(server.requests.map(({ queries }) => queries.length)).toEqual([50, 1]);
  expect(await readSession(storage, SESSION.id)).toMatchObject({
    updatedAt,
    correctionsUpdatedAt,
    conditionsSnapshot: { time: EXPECTED_TIME, waveHeightM: PAST_WAVE_HEIGHT_M },
  });
  expect(listPendingIds()).toEqual([]);
});

test.each([[[]], [['uluwatu']]])(
  'keeps the entry when the spot changes during the request (unknown spots: %j)',
  async (unknownSpotIds) => {
    clock.now += 2 * DAY_MS;
    server.unknownSpotIds = unknownSpotIds;
    server.beforeResponse = () => changeSessionSpot(storage, SESSION.id, MEDEWI);
    await fillConditions(account);
    expect(await readConditions()).toBeNull();
    await fillConditions(account);
    expect(await readConditions()).toMatchObject({ spotId: 'medewi' });
    expect(listPendingIds()).toEqual([]);
  },
);

test('does not restore a session that is deleted during the request', async () => {
  server.beforeResponse = () => deleteSession(storage, SESSION.id);
  await fillConditions(account);
  expect(await readSession(storage, SESSION.id)).toBeNull();
  expect(listPendingIds()).toEqual([]);
});

test('removes the entry of a session whose spot was cleared, without a request', async () => {
  await changeSessionSpot(storage, SESSION.id, null);
  await fillConditions(account);
  expect([listPendingIds(), server.requests]).toEqual([[], []]);
});

test('stops requesting an unknown spot once clock skew cannot explain the null', async () => {
  server.unknownSpotIds = ['uluwatu'];
  await fillConditions(account);
  expect(listPendingIds()).toEqual([SESSION.id]);
  clock.now += DAY_MS;
  await fillConditions(account);
  expect(listPendingIds()).toEqual([]);
  expect(await readConditions()).toBeNull();
});

test('waits for the hour of a session that is dated in the future', async () => {
  await downloadForecasts(account, ['uluwatu']);
  await recordSession(storage, { id: 'future', startedAt: NOW + 5 * HOUR_MS });
  await fillConditions(account);
  expect(listPendingIds()).toEqual(['future']);
});

test('keeps the entry when the conditions cannot be written', async () => {
  faults.isStorageFull = true;
  await expect(fillConditions(account)).rejects.toMatchObject({ reason: 'storageWriteFailed' });
  expect(listPendingIds()).toEqual([SESSION.id]);
});
