import { setImmediate } from 'node:timers/promises';
import { ApiError, DAY_MS, PRIVACY_POLICY_VERSION } from '@alun/core';
import { describe, expect, it, vi } from 'vitest';
import { moveGuestData } from '@/storage/moveGuestData';
import { deleteSession, updateReview } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { previewRetention } from '@/storage/sessions/retention';
import { createMemoryStore } from '../support/memoryStore';
import { createTestPhone, recordSession } from '../support/testPhone';

const NOW = Date.UTC(2027, 0, 7);
const clock = { getTime: () => NOW };
const createOptions = (index) => ({ id: `s${index}`, startedAt: index * DAY_MS });

async function createFreePhone(options = {}) {
  const phone = await createTestPhone({ clock, isOnline: false, userId: 'user', ...options });
  await phone.storage.profile.updateState((profile) => ({ ...profile, isDownloaded: true }));
  return phone;
}

it('prunes nothing while a paid receipt is not recorded', async () => {
  const billing = { purchase: async () => 'receipt', onEntitlementChange: () => () => {} };
  const phone = await createFreePhone({ billing });
  expect(await phone.account.purchases.purchasePlan('weekly')).toBe('pending');
  for (let index = 0; index < 11; index += 1) await phone.recordSession(createOptions(index));
  expect(await phone.readSessions()).toHaveLength(11);
});

it('applies free retention with the same read count at 200 and 2,000 uploaded sessions', async () => {
  const readCounts = [];
  for (const sessionCount of [200, 2000]) {
    const phone = await createFreePhone();
    const { sessions } = phone.storage;
    phone.account.closeScope();
    await phone.recordSession(createOptions(0));
    const { session } = await sessions.readSession('s0');
    await sessions.writeSessions(
      Array.from({ length: sessionCount }, (_, index) => ({
        session: { ...session, id: `s${index}` },
        isUploaded: true,
        healthRecordId: null,
      })),
    );
    phone.store.readCount = 0;
    await previewRetention(phone.storage, NOW);
    await phone.recordSession(createOptions(sessionCount));
    readCounts.push(phone.store.readCount);
  }
  expect(readCounts[1]).toBe(readCounts[0]);
});

it('backs off when an upload and a workout write both fail', async () => {
  const failLater = (error) => vi.fn(() => setImmediate().then(() => Promise.reject(error)));
  const transport = failLater(new ApiError('unavailable', 'unreachable', 'refused'));
  const phone = await createFreePhone({ isOnline: true, transport });
  phone.health.writeWorkout = failLater(new Error('database is locked'));
  await phone.recordSession(createOptions(1));
  await updateReview(phone.storage, 's1', { rating: 5 });
  const consent = { policyVersion: PRIVACY_POLICY_VERSION, grantedAt: NOW };
  await phone.storage.profile.updateState((profile) => ({ ...profile, consent }));
  const requestCounts = [];
  for (let sampleIndex = 0; sampleIndex < 2; sampleIndex += 1) {
    for (let tickIndex = 0; tickIndex < 500; tickIndex += 1) await setImmediate();
    requestCounts.push(transport.mock.calls.length);
  }
  // A retry timer that fires between the samples adds a few requests; a loop adds hundreds.
  expect(requestCounts[1] - requestCounts[0]).toBeLessThan(20);
});

it('writes the workout of a guest session that arrived after sign-in, once', async () => {
  const phone = await createFreePhone();
  const guest = await phone.manager.getAccountStorage(null);
  await recordSession(guest, createOptions(1));
  await moveGuestData(guest, phone.storage);
  await phone.syncAccount();
  await phone.manager.activateAccount(null);
  await phone.syncAccount();
  expect(phone.health.workouts).toMatchObject([{ sessionId: 's1' }]);
});

describe('a purchase with an unknown outcome', () => {
  const createBilling = () => ({
    purchase: vi.fn().mockRejectedValueOnce(new Error('connection lost')).mockResolvedValue(null),
    restore: async () => ['receipt'],
    onEntitlementChange: () => () => {},
  });

  it.each([
    ['a cancelled second attempt', (phone) => phone.account.purchases.purchasePlan('weekly')],
    ['an unreadable record', (phone) => phone.store.entries.set('alun/user/user/billing', '{')],
  ])('is recovered after %s', async (_title, applyFault) => {
    const phone = await createFreePhone({ billing: createBilling() });
    await expect(phone.account.purchases.purchasePlan('weekly')).rejects.toThrow('connection lost');
    await applyFault(phone);
    await phone.restartApp();
    await expect(phone.account.purchases.refreshEntitlement()).rejects.toThrow('no connection');
    expect(phone.storage.billing.getState().pendingReceipts).toEqual(['receipt']);
  });
});

describe('account erasure', () => {
  const listUserKeys = (entries) => [...entries.keys()].filter((key) => key.includes('/user/'));

  it('succeeds when storage is full until the account is removed', async () => {
    const phone = await createFreePhone();
    await phone.recordSession(createOptions(1));
    await phone.syncAccount();
    const { entries, multiSet } = phone.store;
    phone.store.multiSet = (pairs) =>
      listUserKeys(entries).length > 0 ? Promise.reject(new Error('disk full')) : multiSet(pairs);
    await phone.manager.eraseAccount('user');
    expect(listUserKeys(entries)).toEqual([]);
    expect(phone.account.userId).toBeNull();
    expect((await phone.manager.getAccountStorage('user')).userId).toBeNull();
  });

  it('does not stop the launch when it fails again', async () => {
    const store = createMemoryStore();
    const phone = await createFreePhone({ store });
    store.multiRemove = () => Promise.reject(new Error('disk full'));
    await expect(phone.manager.eraseAccount('user')).rejects.toThrow('disk full');
    await phone.restartApp();
    expect(phone.account.userId).toBeNull();
  });
});

describe('a track in an unreadable record', () => {
  const eraseAllTracks = (storage) => requestErasure(storage, 'tracks');

  it.each([
    ['erasure, with unreadable details', '/sessionDetails/', false, eraseAllTracks],
    ['erasure, with an unreadable summary', '/session/', false, eraseAllTracks],
    ['erasure, with quarantined details', '/sessionDetails/', true, eraseAllTracks],
    [
      'deletion, with quarantined details',
      '/sessionDetails/',
      true,
      (storage) => deleteSession(storage, 's1'),
    ],
  ])('is removed by %s', async (_title, keyPart, isReplaced, removeTrack) => {
    const phone = await createFreePhone();
    const { entries } = phone.store;
    const { sessions } = phone.storage;
    await phone.recordSession(createOptions(1));
    await phone.syncAccount();
    const details = await sessions.readDetails('s1');
    const key = [...entries.keys()].find((other) => other.includes(keyPart));
    entries.set(key, entries.get(key).slice(0, -1));
    await sessions.readDetails('s1');
    if (isReplaced) await sessions.writeRelated('sessionDetails', ['s1'], details);
    await removeTrack(phone.storage);
    expect(
      [...entries.keys()].filter((other) => entries.get(other).includes(details.track)),
    ).toEqual([]);
  });
});

it('erases a note from a quarantined summary', async () => {
  const phone = await createFreePhone();
  const { entries } = phone.store;
  const { sessions } = phone.storage;
  await phone.recordSession(createOptions(1));
  await updateReview(phone.storage, 's1', { note: 'Secret spot' });
  await phone.syncAccount();
  const record = await sessions.readSession('s1');
  const key = [...entries.keys()].find((other) => other.includes('/session/'));
  entries.set(key, entries.get(key).slice(0, -1));
  await sessions.readSession('s1');
  await sessions.writeSessions([record]);
  await requestErasure(phone.storage, 'reviews');
  expect([...entries.values()].join()).not.toContain('Secret spot');
});
