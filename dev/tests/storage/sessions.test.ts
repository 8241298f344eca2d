import { BUNDLED_SPOTS, DAY_MS } from '@alun/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addFavourite, listFavourites } from '@/storage/favourites';
import { moveGuestData } from '@/storage/moveGuestData';
import {
  changeSessionSpot,
  correctRide,
  deleteSession,
  updateReview,
} from '@/storage/sessions/editSession';
import { listSessions } from '@/storage/sessions/readSessions';
import { previewRetention } from '@/storage/sessions/retention';
import { updateSettings } from '@/storage/settings';
import { createMemoryStore } from '../support/memoryStore';
import { createTestPhone } from '../support/testPhone';

const NOW = Date.UTC(2027, 0, 7);
const clock = { getTime: () => NOW };
const createPhone = (options = {}) => createTestPhone({ clock, isOnline: false, ...options });
const createOptions = (dayIndex) => ({
  id: `day-${dayIndex}`,
  startedAt: NOW - (100 - dayIndex) * DAY_MS,
});
const findSummaryKey = (phone, id) =>
  [...phone.store.entries.keys()].find((key) => key.includes('/session/') && key.endsWith(id));

async function recordDays(phone, firstDayIndex, lastDayIndex) {
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1)
    await phone.recordSession(createOptions(dayIndex));
}

function setEntitlement(phone, plan, planExpiresAt) {
  return phone.storage.profile.updateState((profile) => ({
    ...profile,
    isDownloaded: true,
    entitlement: { plan, planExpiresAt },
  }));
}

describe('free retention', () => {
  it('keeps the newest 10 in any arrival order, as previewRetention predicts', async () => {
    const dayIndexes = fc.uniqueArray(fc.integer({ min: 0, max: 99 }), {
      minLength: 9,
      maxLength: 16,
    });
    const property = fc.asyncProperty(dayIndexes, async (days) => {
      const phone = await createPhone();
      for (const { id, startedAt } of days.map(createOptions)) {
        const previousIds = await phone.listSessionIds();
        const preview = await previewRetention(phone.storage, startedAt);
        await phone.recordSession({ id, startedAt });
        const ids = await phone.listSessionIds();
        expect(preview.isTooOld).toBe(!ids.includes(id));
        expect(preview.removedSessions.map((session) => session.id)).toEqual(
          previousIds.filter((other) => !ids.includes(other)),
        );
      }
      const expectedIds = days
        .toSorted((left, right) => right - left)
        .slice(0, 10)
        .map((day) => `day-${day}`);
      expect((await phone.readSessions()).map(({ id }) => id)).toEqual(expectedIds);
      expect(phone.storage.sessions.listRelatedIds('sessionDetails').sort()).toEqual(
        expectedIds.sort(),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('hides but keeps a session whose upload is pending', async () => {
    const phone = await createPhone({ userId: 'user' });
    await setEntitlement(phone, 'free', null);
    await recordDays(phone, 1, 2);
    await updateReview(phone.storage, 'day-1', { rating: 4 });
    await recordDays(phone, 3, 12);
    expect(await listSessions(phone.storage, 50)).toMatchObject({
      sessions: { length: 10 },
      hiddenCount: 1,
      hasMore: false,
    });
    expect((await phone.readSessions()).at(-1)).toMatchObject({
      id: 'day-1',
      isUploadPending: true,
    });
  });

  it('prunes nothing before the plan of a signed-in account is known', async () => {
    const phone = await createPhone({ userId: 'user' });
    await recordDays(phone, 1, 12);
    expect(await phone.readSessions()).toHaveLength(12);
  });
});

describe('saveSession', () => {
  it('neither overwrites an edit nor restores a deleted session on a repeated transfer', async () => {
    const phone = await createPhone();
    await recordDays(phone, 1, 2);
    await updateReview(phone.storage, 'day-1', { note: 'Glassy' });
    await deleteSession(phone.storage, 'day-2');
    await phone.restartApp();
    expect((await phone.recordSession(createOptions(1))).status).toBe('duplicate');
    expect((await phone.recordSession(createOptions(2))).status).toBe('deleted');
    expect(await phone.readSessions()).toMatchObject([{ id: 'day-1', note: 'Glassy' }]);
  });

  it('imports a deleted file again, once', async () => {
    const phone = await createPhone();
    await phone.recordSession(createOptions(1), 'import');
    await deleteSession(phone.storage, 'day-1');
    expect((await phone.recordSession(createOptions(1), 'import')).status).toBe('new');
    expect((await phone.recordSession(createOptions(1), 'import')).status).toBe('duplicate');
    expect(await phone.readSessions()).toHaveLength(1);
  });

  it('rejects a failed write, prunes nothing and removes the partial records at launch', async () => {
    let isFull = false;
    const store = createMemoryStore(new Map(), (key) => {
      if (isFull && key.includes('/session/')) throw new Error('disk is full');
    });
    const phone = await createPhone({ store });
    await recordDays(phone, 1, 10);
    await phone.syncAccount();
    isFull = true;
    await expect(phone.recordSession(createOptions(11))).rejects.toMatchObject({
      reason: 'storageWriteFailed',
    });
    await phone.restartApp();
    expect(await phone.listSessionIds()).toContain('day-1');
    expect([...store.entries.keys()].filter((key) => key.includes('day-11'))).toEqual([]);
  });
});

describe('unreadable records', () => {
  it.each([
    ['truncated JSON', '{"schemaVersion":1,"val'],
    ['a newer schemaVersion', '{"schemaVersion":2,"value":{}}'],
  ])('keeps and reports a session with %s, and lists the others', async (_title, text) => {
    const phone = await createPhone();
    await recordDays(phone, 1, 3);
    await phone.syncAccount();
    const key = findSummaryKey(phone, 'day-2');
    phone.store.entries.set(key, text);
    await phone.restartApp();
    expect(await phone.listSessionIds()).toEqual(['day-3', 'day-1']);
    expect(phone.storage.sessions.countUnreadable()).toBe(1);
    await recordDays(phone, 4, 15);
    expect(await phone.listSessionIds()).toHaveLength(10);
    expect(phone.store.entries.get(key)).toBe(text);
  });

  it('copies unreadable settings aside before replacing them', async () => {
    const phone = await createPhone({
      store: createMemoryStore(new Map([['alun/guest/settings', 'corrupt']])),
    });
    await updateSettings(phone.storage, { heightUnit: 'ft' });
    await phone.restartApp();
    expect(phone.storage.settings.getState().settings.heightUnit).toBe('ft');
    expect([...phone.store.entries.values()]).toContain('corrupt');
  });
});

describe('edits', () => {
  it('recomputes the totals when a wave is excluded and restored', async () => {
    const phone = await createPhone();
    await phone.recordSession({
      ...createOptions(1),
      waveCount: 3,
      rideDurationS: 10,
      speedKmh: 18,
    });
    await correctRide(phone.storage, 'day-1', 1, false);
    expect(await phone.readSessions()).toMatchObject([
      { waveCount: 2, distanceM: expect.closeTo(100, 1), updatedAt: 0 },
    ]);
    await correctRide(phone.storage, 'day-1', 1, true);
    expect(await phone.readSessions()).toMatchObject([
      { waveCount: 3, distanceM: expect.closeTo(150, 1), corrections: [] },
    ]);
  });

  it('takes the name and time zone of a changed spot', async () => {
    const phone = await createPhone();
    await recordDays(phone, 1, 1);
    await changeSessionSpot(
      phone.storage,
      'day-1',
      BUNDLED_SPOTS.find(({ id }) => id === 'macaronis'),
    );
    expect(await phone.readSessions()).toMatchObject([
      { spotName: 'Macaronis', timeZone: 'Asia/Jakarta' },
    ]);
  });

  it('accepts 1,000 emoji as a note and refuses 1,001 without changing it', async () => {
    const phone = await createPhone();
    await recordDays(phone, 1, 1);
    await updateReview(phone.storage, 'day-1', { note: '🌊'.repeat(1000) });
    await expect(updateReview(phone.storage, 'day-1', { note: '🌊'.repeat(1001) })).rejects.toThrow(
      'note length 1001 exceeds MAX_NOTE_LENGTH (1000)',
    );
    expect((await phone.readSessions())[0].note).toBe('🌊'.repeat(1000));
  });
});

it('reads only the requested page of a long history', async () => {
  const phone = await createPhone({ userId: 'user' });
  await setEntitlement(phone, 'pro', NOW + DAY_MS);
  await recordDays(phone, 1, 60);
  await phone.syncAccount();
  await phone.restartApp();
  phone.store.readCount = 0;
  expect(await listSessions(phone.storage, 5)).toMatchObject({
    sessions: { length: 5 },
    hasMore: true,
  });
  // Five summaries and their five queue entries.
  expect(phone.store.readCount).toBe(10);
});

it('moves guest sessions and favourites into an account', async () => {
  const phone = await createPhone();
  const guest = phone.storage;
  await recordDays(phone, 1, 2);
  await updateReview(guest, 'day-1', { rating: 5 });
  await addFavourite(guest, 'uluwatu');
  await phone.syncAccount();
  await phone.manager.activateAccount('user');
  await moveGuestData(guest, phone.storage);
  await phone.syncAccount();
  expect(await phone.readSessions()).toMatchObject([
    { id: 'day-2', isUploadPending: false },
    { id: 'day-1', rating: 5, isUploadPending: true },
  ]);
  expect(listFavourites(phone.storage.favourites.getState())).toMatchObject([
    { spotId: 'uluwatu' },
  ]);
  expect(guest.sessions.listIds()).toEqual([]);
  expect(phone.health.workouts).toHaveLength(2);
});

it('finishes an interrupted account erasure at launch, and sends its late files to the guest', async () => {
  let isInterrupted = false;
  const store = createMemoryStore(new Map(), (key) => {
    if (isInterrupted && key.includes('deleted-user')) throw new Error('killed');
  });
  const phone = await createPhone({ userId: 'deleted-user', store });
  await recordDays(phone, 1, 2);
  await phone.syncAccount();
  isInterrupted = true;
  await expect(phone.manager.eraseAccount('deleted-user')).rejects.toThrow('killed');
  isInterrupted = false;
  await phone.restartApp();
  expect(JSON.stringify([...store.entries])).not.toContain('deleted-user');
  expect((await phone.manager.getAccountStorage('deleted-user')).userId).toBeNull();
});

describe('health store', () => {
  it('writes one workout per watch session and none for an import', async () => {
    const phone = await createPhone();
    await recordDays(phone, 1, 1);
    await phone.recordSession(createOptions(2), 'import');
    await phone.syncAccount();
    await phone.restartApp();
    await recordDays(phone, 1, 1);
    await phone.syncAccount();
    expect(phone.health.workouts).toMatchObject([
      { sessionId: 'day-1', startedAt: createOptions(1).startedAt },
    ]);
    expect((await phone.readSessions())[1].healthRecordId).toBe('record-1');
  });

  it('writes none without permission or with healthSync off', async () => {
    const phone = await createPhone();
    phone.health.permission = 'denied';
    await recordDays(phone, 1, 1);
    await phone.syncAccount();
    phone.health.permission = 'granted';
    await updateSettings(phone.storage, { healthSync: false });
    await recordDays(phone, 2, 2);
    await phone.syncAccount();
    expect(phone.health.workouts).toEqual([]);
    expect(await phone.readSessions()).toHaveLength(2);
  });

  it('retries a failed write', async () => {
    const phone = await createPhone();
    const { writeWorkout } = phone.health;
    phone.health.writeWorkout = () => Promise.reject(new Error('database is locked'));
    await recordDays(phone, 1, 1);
    await phone.syncAccount();
    phone.health.writeWorkout = writeWorkout;
    await phone.syncAccount();
    expect(phone.health.workouts).toHaveLength(1);
  });
});
