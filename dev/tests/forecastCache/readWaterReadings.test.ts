import { HOUR_MS } from '@alun/core';
import { beforeAll, expect, test } from 'vitest';
import { readWaterReadings } from '@/storage/sessions/readWaterReadings';
import { recordSession } from '../support/testPhone';
import { createCacheFixture, NOW } from './cacheFixture';

const { store, openAccount } = createCacheFixture();
let storage;

// 2,000 sessions, newest first. Odd indexes have a reading, and only the oldest is at Medewi.
beforeAll(async () => {
  ({ storage } = await openAccount());
  await recordSession(storage, { id: 'session-0', startedAt: NOW });
  const record = await storage.sessions.readSession('session-0');
  const records = Array.from({ length: 2000 }, (_record, index) => ({
    ...record,
    session: {
      ...record.session,
      id: `session-${index}`,
      spotId: index === 1999 ? 'medewi' : 'uluwatu',
      startedAt: NOW - index * 8 * HOUR_MS,
      endedAt: NOW - index * 8 * HOUR_MS + HOUR_MS,
      measuredWaterTempC: index % 2 === 1 ? 27.5 : null,
    },
  }));
  await storage.sessions.runUpdate(() => storage.sessions.writeSessions(records));
});

test('returns the newest 10 readings after reading one page of 2,000 sessions', async () => {
  store.readCount = 0;
  const readings = await readWaterReadings(storage, 'uluwatu', Infinity);
  expect(readings.map(({ sessionId }) => sessionId)).toEqual(
    [1, 3, 5, 7, 9, 11, 13, 15, 17, 19].map((index) => `session-${index}`),
  );
  expect(store.readCount).toBe(100);
});

test('finds a reading in the oldest session', async () => {
  expect(await readWaterReadings(storage, 'medewi', Infinity)).toEqual([
    {
      sessionId: 'session-1999',
      time: NOW - 1999 * 8 * HOUR_MS,
      measuredTempC: 27.5,
      forecastTempC: null,
    },
  ]);
});

test('ignores the sessions that the free plan hides', async () => {
  expect(await readWaterReadings(storage, 'uluwatu', 10)).toHaveLength(5);
});
