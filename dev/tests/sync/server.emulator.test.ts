import {
  DAY_MS,
  deleteSessionContract,
  downloadChangesContract,
  downloadSessionDetailsContract,
  eraseSessionDataContract,
  HOUR_MS,
  updateFavouritesContract,
  withdrawConsentContract,
} from '@alun/core';
import { billingOperations } from '@alun/functions/src/billing/operations';
import { getDeletionMarkerReference } from '@alun/functions/src/common/users';
import { syncOperations } from '@alun/functions/src/sync/operations';
import { WRITE_RATE_LIMIT } from '@alun/functions/src/sync/syncTransaction';
import { describe, expect, it } from 'vitest';
import { countFirestoreOperations } from '../../firestoreOperationCounter';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { createServerContext, createSyncFixture } from '../support/syncFixture';
import { createInProcessTransport } from '../support/testPhone';

const downloadChanges = ({ api }, cursor = null) =>
  api.callOperation(downloadChangesContract, { cursor });
const createAddition = (spotId) => ({ id: `add-${spotId}`, type: 'add', spotId, createdAt: 1 });
const updateFavourites = ({ api }, ...operations) =>
  api.callOperation(updateFavouritesContract, { operations });

describe('uploadSession', () => {
  it('stores a session of the maximum size in 3 document writes', async () => {
    const fixture = await createSyncFixture({ plan: 'pro' });
    const recording = createSyntheticRecording({
      id: 'largest',
      startedAt: 0,
      waveCount: 500,
      rideDurationS: 39,
      strokeCount: 30_000,
    });
    const counts = await countFirestoreOperations(fixture.context.firestore, () =>
      fixture.uploadSession('largest', {}, recording),
    );
    expect(counts.writeCount).toBe(3);
    expect(
      await fixture.api.callOperation(downloadSessionDetailsContract, { sessionId: 'largest' }),
    ).toEqual({ details: recording.details });
  });

  it.each([
    ['501 rides', { waveCount: 501 }, {}],
    ['over 20,000 track points', { waveCount: 500, rideDurationS: 40 }, {}],
    ['30,001 strokes', { strokeCount: 30_001 }, {}],
    ['over 12 hours', {}, { endedAt: 12 * HOUR_MS + 1 }],
    ['a note of 1,001 characters', {}, { note: 'x'.repeat(1001) }],
    ['an id that is a path', {}, { id: '../other' }],
  ])('refuses %s', async (_title, options, changes) => {
    const fixture = await createSyncFixture();
    const recording = createSyntheticRecording({ id: 'a', startedAt: 0, ...options });
    await expect(fixture.uploadSession('a', changes, recording)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect(await fixture.readServerSessions()).toEqual([]);
  });

  it('refuses without consent, and after the account deletion has started', async () => {
    const fixture = await createSyncFixture({ hasConsent: false });
    await expect(fixture.uploadSession('a')).rejects.toMatchObject({ reason: 'consentRequired' });
    await getDeletionMarkerReference(fixture.context.firestore, fixture.userId).set({});
    await expect(fixture.uploadSession('a')).rejects.toMatchObject({ reason: 'accountDeleted' });
    expect(await fixture.readServerDetails('a')).toBeUndefined();
  });

  it('refuses past the rate limit until the window ends', async () => {
    const fixture = await createSyncFixture();
    await fixture.uploadSession('a');
    await fixture.userReference
      .collection('sync')
      .doc('state')
      .update('writeCounter.count', WRITE_RATE_LIMIT.maxCount);
    await expect(fixture.uploadSession('b')).rejects.toMatchObject({ reason: 'rateLimited' });
    fixture.clock.now += HOUR_MS;
    expect(await fixture.uploadSession('b')).toEqual({ status: 'stored' });
  });

  it('clamps a future timestamp, and a repeat of that request overwrites no later edit', async () => {
    const { clock, uploadSession, readServerSessions } = await createSyncFixture();
    const futureEdit = { note: 'future', updatedAt: clock.now + DAY_MS };
    await uploadSession('a', futureEdit);
    expect(await readServerSessions()).toMatchObject([{ updatedAt: clock.now }]);
    await uploadSession('a', { note: 'later', updatedAt: (clock.now += 1000) });
    clock.now += 1000;
    await uploadSession('a', futureEdit);
    expect(await readServerSessions()).toMatchObject([{ note: 'later' }]);
  });

  it('loses to a tombstone, which leaves no details', async () => {
    const fixture = await createSyncFixture();
    await fixture.uploadSession('a');
    await fixture.api.callOperation(deleteSessionContract, { sessionId: 'a' });
    expect(
      await fixture.uploadSession('a', { rating: 5, updatedAt: (fixture.clock.now += 1000) }),
    ).toEqual({ status: 'deleted' });
    expect(await fixture.readServerDetails('a')).toBeUndefined();
    expect(await downloadChanges(fixture)).toMatchObject({
      sessions: [],
      deletedSessionIds: ['a'],
    });
  });
});

it('gives a free account its newest 10 whatever its cursor claims, and all after an upgrade', async () => {
  const fixture = await createSyncFixture();
  for (let index = 0; index < 12; index += 1)
    await fixture.uploadSession(`s${index}`, { startedAt: index * DAY_MS });
  const { sessions, cursor } = await downloadChanges(fixture, {
    serverUpdatedAt: 0,
    plan: 'pro',
    backupGeneration: 0,
  });
  expect(sessions.map(({ id }) => id)).toEqual([
    's11',
    's10',
    's9',
    's8',
    's7',
    's6',
    's5',
    's4',
    's3',
    's2',
  ]);
  await expect(
    fixture.api.callOperation(downloadSessionDetailsContract, { sessionId: 's1' }),
  ).rejects.toMatchObject({ reason: 'proRequired' });
  expect((await downloadChanges(fixture, cursor)).sessions).toEqual([]);
  await fixture.userReference.update({ plan: 'pro', planExpiresAt: fixture.clock.now + DAY_MS });
  const upgraded = await downloadChanges(fixture, cursor);
  expect(upgraded.sessions).toHaveLength(12);
  await fixture.uploadSession('s0', { rating: 3, updatedAt: fixture.clock.now });
  expect((await downloadChanges(fixture, upgraded.cursor)).sessions).toMatchObject([
    { id: 's0', rating: 3 },
  ]);
});

describe('updateFavourites', () => {
  it.concurrent.each([
    ['free', 3],
    ['pro', 50],
  ])('holds the %s limit of %i under concurrent requests', async (plan, limit) => {
    const fixture = await createSyncFixture({ plan });
    await updateFavourites(
      fixture,
      ...Array.from({ length: limit - 1 }, (_, index) => createAddition(`spot-${index}`)),
    );
    const results = await Promise.all(
      ['a', 'b', 'c'].map((spotId) => updateFavourites(fixture, createAddition(spotId))),
    );
    expect(results.flatMap(({ rejectedSpotIds }) => rejectedSpotIds)).toHaveLength(2);
    expect((await downloadChanges(fixture)).favourites).toHaveLength(limit);
  });

  it('ignores a repeated addition after its removal', async () => {
    const fixture = await createSyncFixture();
    await updateFavourites(fixture, createAddition('a'), {
      id: 'remove-a',
      type: 'remove',
      spotId: 'a',
    });
    expect((await updateFavourites(fixture, createAddition('a'))).favourites).toEqual([]);
  });

  it('keeps and reorders all favourites after the plan expires', async () => {
    const fixture = await createSyncFixture({ plan: 'pro' });
    await updateFavourites(fixture, ...['a', 'b', 'c', 'd'].map(createAddition));
    fixture.clock.now += 31 * DAY_MS;
    const { favourites } = await updateFavourites(fixture, {
      id: 'reorder',
      type: 'reorder',
      spotIds: ['d', 'a', 'b'],
    });
    expect(favourites.map(({ spotId }) => spotId)).toEqual(['d', 'a', 'b', 'c']);
    await expect(updateFavourites(fixture, createAddition('e'))).rejects.toMatchObject({
      reason: 'entitlementUnverified',
    });
  });
});

describe('access', () => {
  it('refuses every sync and billing operation when signed out', async () => {
    const sendRequest = createInProcessTransport(createServerContext(), () => null);
    for (const { contract } of [...syncOperations, ...billingOperations]) {
      await expect(
        sendRequest(contract.callable, { operation: contract.operation, input: {} }),
      ).rejects.toMatchObject({ code: 'unauthenticated' });
    }
  });

  it('neither reads nor changes the data of another user', async () => {
    const owner = await createSyncFixture({ plan: 'pro' });
    const other = await createSyncFixture({ context: owner.context, plan: 'pro' });
    await owner.uploadSession('a', { note: 'private', updatedAt: 1 });
    await updateFavourites(owner, createAddition('uluwatu'));
    const expected = [await downloadChanges(owner), await owner.readServerDetails('a')];
    owner.clock.now += 1000;

    expect(await downloadChanges(other)).toMatchObject({ sessions: [], favourites: [] });
    expect(
      await other.api.callOperation(downloadSessionDetailsContract, {
        sessionId: 'a',
        userId: owner.userId,
      }),
    ).toEqual({ details: null });
    await expect(
      other.transport('sync', {
        operation: 'downloadChanges',
        input: { cursor: null },
        expectedUserId: owner.userId,
      }),
    ).rejects.toMatchObject({ reason: 'accountChanged' });
    await other.uploadSession('a', { note: 'overwritten', updatedAt: 2, userId: owner.userId });
    await other.api.callOperation(deleteSessionContract, { sessionId: 'a' });
    await other.api.callOperation(eraseSessionDataContract, {
      kind: 'tracks',
      cutoff: owner.clock.now,
    });
    await other.api.callOperation(withdrawConsentContract, {});
    await updateFavourites(other, { id: 'remove', type: 'remove', spotId: 'uluwatu' });
    expect([await downloadChanges(owner), await owner.readServerDetails('a')]).toEqual(expected);
  });
});
