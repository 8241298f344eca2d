import { ApiError, DAY_MS, HOUR_MS } from '@alun/core';
import { MAX_PAGE_BYTE_COUNT } from '@alun/functions/src/account/exportSessions';
import { expect, it } from 'vitest';
import { correctRide, deleteSession, updateReview } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { withdrawBackup } from '@/sync/accountData/withdrawBackup';
import { grantConsent } from '@/sync/consent';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { writeAccountSessions } from '../../seed/writeAccountSessions';
import {
  CHANGED_EMAIL,
  createAccountFixture,
  createFullyUsedAccount,
  PHONE_NUMBER,
} from './accountFixture';
import { MARKUP_NOTE } from './exportReader';
import { readAllDocuments } from './inventoryWalker';
import { createMemoryFiles, exportPhoneData } from './phoneExport';

const MAXIMUM_SIZE = { waveCount: 500, rideDurationS: 39, strokeCount: 30_000 };

/** A free account with sessions s0, s1, … from the oldest, each with MARKUP_NOTE. */
async function createHistory(sessionCount, recordingOptions = {}) {
  const fixture = await createAccountFixture();
  const recordings = Array.from({ length: sessionCount }, (_recording, index) =>
    createSyntheticRecording({
      id: `s${index}`,
      startedAt: fixture.clock.now - (sessionCount - index) * DAY_MS,
      ...recordingOptions,
    }),
  );
  await writeAccountSessions(fixture.context, fixture.userId, recordings, ({ endedAt }) => ({
    note: MARKUP_NOTE,
    updatedAt: endedAt,
  }));
  return { ...fixture, sessionIds: recordings.map(({ id }) => id) };
}

it('exports all of 1,000 sessions on the free plan, each with its note, track and strokes', async () => {
  const { createPhone, sessionIds } = await createHistory(1000);
  const phone = await createPhone();
  const progress = [];
  const archive = await exportPhoneData(phone, { onProgress: (update) => progress.push(update) });

  expect(await phone.readSessions()).toHaveLength(10);
  expect(archive.manifest).toMatchObject({
    scope: 'complete',
    sessionCount: 1000,
    sessionIdsWithoutDetails: [],
  });
  expect(archive.readSessions('userContent')).toMatchObject(
    sessionIds.map((id) => ({ id, note: MARKUP_NOTE })),
  );
  expect(archive.gpxPaths).toHaveLength(1000);
  for (const id of sessionIds) {
    expect(archive.readGpx(id)).toMatchObject({ description: MARKUP_NOTE, points: { length: 22 } });
    expect(archive.readMeasurements(id).strokes).toHaveLength(100);
  }
  expect(progress).toEqual(
    sessionIds.map((_id, index) => ({ exportedCount: index + 1, totalCount: 1000 })),
  );
});

it('exports every document of the account under its category, without the password hash or another account’s data', async () => {
  const { context, password, phone, server, userId } = await createFullyUsedAccount();
  const other = await createAccountFixture({ server });
  await (await other.createPhone()).account.purchases.purchasePlan('weekly');
  await other.uploadSession('otherSession');
  const archive = await exportPhoneData(phone);
  const text = Object.values(archive.texts).join('\n');

  const ownedPaths = (await readAllDocuments(context.firestore))
    .filter(
      (record) => JSON.stringify(record).includes(userId) && !record.path.includes('/session'),
    )
    .map(({ path }) => path);
  expect(ownedPaths).toHaveLength(7);
  for (const path of ownedPaths) expect(text).toContain(`"${path}"`);
  expect(archive.readJson('contactInfo.json').records[0].fields).toMatchObject({
    email: CHANGED_EMAIL,
    phoneNumber: PHONE_NUMBER,
  });
  expect(archive.texts['purchases.json']).toContain('"yearly"');
  expect(archive.texts['identifiers.json']).toContain('"publicKey"');
  expect(archive.texts['identifiers.json']).toContain('"policyVersion"');
  expect(archive.texts['identifiers.json']).not.toContain('_seconds');
  for (const secret of [
    password,
    'passwordHash',
    other.userId,
    other.email,
    'otherSession',
    'weekly',
  ])
    expect(text).not.toContain(secret);
  expect(archive.manifest).toMatchObject({ sessionCount: 2, unreadableRecordCount: 0 });
});

it('merges changes that are not synced, and honours pending deletions and erasures from either side', async () => {
  const { callOperation, clock, createPhone, transport, uploadSession } = await createHistory(3);
  const phone = await createPhone();
  const startedAt = clock.now - 2 * HOUR_MS;
  await phone.recordSession({ id: 'merged', startedAt });
  await updateReview(phone.storage, 'merged', { rating: 1 });
  await phone.syncAccount();
  phone.transport = (callable, envelope) =>
    callable === 'sync'
      ? Promise.reject(new ApiError('unavailable', 'unreachable', 'injected failure'))
      : transport(callable, envelope);

  await deleteSession(phone.storage, 's0');
  await callOperation('deleteSession', { sessionId: 's1' });
  await requestErasure(phone.storage, 'tracks');
  await requestErasure(phone.storage, 'reviews');
  clock.now += 1000;
  await correctRide(phone.storage, 'merged', 0, false);
  await uploadSession('merged', { startedAt, rating: 5, updatedAt: clock.now });
  await phone.recordSession({ id: 'phoneOnly', startedAt: clock.now - HOUR_MS });
  const archive = await exportPhoneData(phone);

  expect(archive.readSessions('userContent')).toMatchObject([
    { id: 's2', note: null },
    { id: 'merged', rating: 5, corrections: [{ rideIndex: 0, isWave: false }] },
    { id: 'phoneOnly' },
  ]);
  expect(archive.readGpx('s2')).toEqual({ description: null, trackCount: 0, points: [] });
  expect(archive.readGpx('merged').trackCount).toBe(0);
  expect(archive.readGpx('phoneOnly').trackCount).toBe(2);
  expect(archive.readMeasurements('s2').rides).toHaveLength(2);
});

it('fails offline instead of sharing part of an account, and labels a phone-only export', async () => {
  const phone = await (await createHistory(12)).createPhone();
  phone.setOnline(false);
  const files = createMemoryFiles();
  await expect(exportPhoneData(phone, { files })).rejects.toMatchObject({ reason: 'offline' });
  expect(files.events).toEqual(['discarded']);

  const { manifest } = await exportPhoneData(phone, { files, scope: 'phoneOnly' });
  expect(manifest).toMatchObject({
    scope: 'phoneOnly',
    sessionCount: 10,
    sessionIdsWithoutDetails: { length: 10 },
  });
  expect(files.name).toMatch(/-phone-only\.zip$/);
});

it('limits a page by bytes, and refuses the next page after a consent withdrawal', async () => {
  const large = await createHistory(2, MAXIMUM_SIZE);
  expect((await large.callOperation('exportSessions', { cursor: null })).sessions).toHaveLength(1);

  // 9,000 strokes of 8 bytes are 96 KB in base64, so 8 sessions fit in 800 KB.
  const { callOperation } = await createHistory(10, { strokeCount: 9000 });
  const page = await callOperation('exportSessions', { cursor: null });
  expect(page.sessions).toHaveLength(8);
  expect(JSON.stringify(page).length).toBeLessThan(MAX_PAGE_BYTE_COUNT);
  await callOperation('withdrawConsent');
  await expect(callOperation('exportSessions', { cursor: page.nextCursor })).rejects.toMatchObject({
    reason: 'concurrentUpdate',
  });
});

it('exports a corrupt account document as stored', async () => {
  const { createPhone, userReference } = await createHistory(2);
  await userReference.collection('sessionDetails').doc('s0').update({ track: 'not base64' });
  const archive = await exportPhoneData(await createPhone());
  expect(archive.manifest).toMatchObject({
    sessionCount: 2,
    sessionIdsWithoutDetails: ['s0'],
    unreadableRecordCount: 1,
  });
  expect(Object.values(archive.texts).join()).toContain('not base64');
});

it('keeps restored tracks and hidden history on the phone through a consent withdrawal', async () => {
  const { callOperation, clock, createPhone } = await createHistory(12);
  const phone = await createPhone();
  expect(await callOperation('countAccountData')).toEqual({ sessionCount: 12, trackCount: 12 });

  await withdrawBackup(phone.account, () => {});
  await phone.syncAccount();
  expect(await callOperation('countAccountData')).toEqual({ sessionCount: 0, trackCount: 0 });
  await phone.recordSession({ id: 'later', startedAt: clock.now - HOUR_MS });
  expect(await phone.listSessionIds()).toHaveLength(10);
  expect((await exportPhoneData(phone)).manifest).toMatchObject({
    sessionCount: 13,
    sessionIdsWithoutDetails: [],
  });

  await grantConsent(phone.account);
  await phone.syncAccount();
  expect(await callOperation('countAccountData')).toEqual({ sessionCount: 12, trackCount: 12 });
});

it('withdraws nothing when the phone cannot store the account’s sessions', async () => {
  const { createPhone, readServerSessions } = await createHistory(2);
  const phone = await createPhone();
  phone.store.multiSet = () => Promise.reject(new Error('ENOSPC'));
  await expect(withdrawBackup(phone.account, () => {})).rejects.toMatchObject({
    reason: 'storageWriteFailed',
  });
  expect(await readServerSessions()).toHaveLength(2);
});
