import { ApiError, DAY_MS, HOUR_MS } from '@alun/core';
import { expect, it } from 'vitest';
import { addFavourite, listFavourites } from '@/storage/favourites';
import { correctRide, updateReview } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { updateSettings } from '@/storage/settings';
import { grantConsent, withdrawConsent } from '@/sync/consent';
import { loadSessionDetails } from '@/sync/loadSessionDetails';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { writeAccountSessions } from '../../seed/writeAccountSessions';
import { createSyncFixture } from '../support/syncFixture';
import { createInProcessTransport } from '../support/testPhone';

/** Holds the response of the first request for `operation` until `releaseResponse` is called. */
function delayResponse(phone, operation) {
  const { transport } = phone;
  let releaseResponse;
  const released = new Promise((resolve) => (releaseResponse = resolve));
  const handled = new Promise((resolve) => {
    phone.transport = async (callable, envelope) => {
      const response = await transport(callable, envelope);
      if (envelope.operation !== operation) return response;
      phone.transport = transport;
      resolve();
      return released.then(() => response);
    };
  });
  return { handled, releaseResponse };
}

it('restores sessions, favourites, settings and plan on a new phone, and tracks on demand', async () => {
  const { createPhone } = await createSyncFixture({ plan: 'pro' });
  const oldPhone = await createPhone();
  await oldPhone.recordSession({ id: 'a', startedAt: DAY_MS });
  await correctRide(oldPhone.storage, 'a', 0, false);
  await addFavourite(oldPhone.storage, 'uluwatu');
  await updateSettings(oldPhone.storage, { heightUnit: 'ft' });
  await oldPhone.syncAccount();

  const phone = await createPhone();
  expect(await phone.readSessions()).toMatchObject([
    { id: 'a', waveCount: 1, syncState: 'uploaded' },
  ]);
  expect(listFavourites(phone.storage.favourites.getState())).toMatchObject([
    { spotId: 'uluwatu' },
  ]);
  expect(phone.storage.settings.getState().settings.heightUnit).toBe('ft');
  expect(phone.storage.profile.getState().entitlement.plan).toBe('pro');
  expect(phone.health.workouts).toEqual([]);
  expect(await phone.storage.sessions.readDetails('a')).toBeUndefined();
  expect(await loadSessionDetails(phone.account, 'a')).toEqual(
    await oldPhone.storage.sessions.readDetails('a'),
  );
});

it('pages through a history of 300 sessions', async () => {
  const { context, userId, createPhone } = await createSyncFixture({ plan: 'pro' });
  const recordings = Array.from({ length: 300 }, (_, index) =>
    createSyntheticRecording({ id: `s${index}`, startedAt: index * DAY_MS, waveCount: 1 }),
  );
  await writeAccountSessions(context, userId, recordings);
  const phone = await createPhone();
  expect(await phone.listSessionIds()).toEqual(recordings.map(({ id }) => id).reverse());
  expect(phone.storage.sync.getState().hasFullHistory).toBe(true);
});

it('uploads a free session only once it has a rating or a note', async () => {
  const { createPhone, readServerSessions } = await createSyncFixture();
  const phone = await createPhone();
  await phone.recordSession({ id: 'a', startedAt: DAY_MS });
  await phone.recordSession({ id: 'b', startedAt: 2 * DAY_MS });
  await updateReview(phone.storage, 'a', { note: 'Overhead' });
  await phone.syncAccount();
  expect(await readServerSessions()).toMatchObject([{ id: 'a', note: 'Overhead' }]);
});

it('uploads an edit that is made while its session is uploading', async () => {
  const { createPhone, readServerSessions } = await createSyncFixture({ plan: 'pro' });
  const phone = await createPhone();
  const { handled, releaseResponse } = delayResponse(phone, 'uploadSession');
  await phone.recordSession({ id: 'a', startedAt: DAY_MS });
  await handled;
  await updateReview(phone.storage, 'a', { rating: 5 });
  releaseResponse();
  await phone.syncAccount();
  expect(await readServerSessions()).toMatchObject([{ rating: 5 }]);
});

it('marks refused sessions as failed, uploads the rest, and retries', async () => {
  const { createPhone, transport, readServerSessions } = await createSyncFixture({ plan: 'pro' });
  const phone = await createPhone();
  phone.transport = (callable, envelope) =>
    envelope.input.session?.id.startsWith('bad')
      ? Promise.reject(new ApiError('unavailable', 'unreachable', 'refused'))
      : transport(callable, envelope);
  phone.setOnline(false);
  for (const id of ['bad1', 'bad2', 'bad3', 'bad4', 'good'])
    await phone.recordSession({ id, startedAt: DAY_MS });
  phone.setOnline(true);
  await phone.syncAccount();
  expect((await phone.readSessions()).map(({ syncState }) => syncState)).toEqual([
    'uploaded',
    'failed',
    'failed',
    'failed',
    'failed',
  ]);
  phone.transport = transport;
  await phone.syncAccount();
  expect(await readServerSessions()).toHaveLength(5);
});

it('keeps the pending uploads of account A away from account B, even from a late response', async () => {
  const first = await createSyncFixture({ plan: 'pro' });
  const second = await createSyncFixture({ context: first.context, plan: 'pro' });
  let signedInAccount = first;
  const phone = await first.createPhone({
    transport: createInProcessTransport(first.context, () => signedInAccount.caller),
  });
  await first.uploadSession('from-another-phone');
  phone.setOnline(false);
  await phone.recordSession({ id: 'pending', startedAt: DAY_MS });
  const { handled, releaseResponse } = delayResponse(phone, 'downloadChanges');
  phone.setOnline(true);
  await handled;

  const firstScope = phone.account;
  signedInAccount = second;
  await phone.manager.activateAccount(second.userId);
  releaseResponse();
  await firstScope.resumeTasks();
  await phone.syncAccount();
  expect(await phone.readSessions()).toEqual([]);
  expect(await second.readServerSessions()).toEqual([]);
  expect(await first.readServerSessions()).toHaveLength(1);

  signedInAccount = first;
  await phone.restartApp();
  await phone.manager.activateAccount(first.userId);
  await phone.syncAccount();
  expect((await first.readServerSessions()).map(({ id }) => id)).toEqual([
    'from-another-phone',
    'pending',
  ]);
});

it('waits for consent, and a withdrawal removes only the copies on the server', async () => {
  const { createPhone, readServerSessions, readServerDetails, userReference } =
    await createSyncFixture({ plan: 'pro', hasConsent: false });
  const phone = await createPhone();
  await phone.recordSession({ id: 'a', startedAt: DAY_MS });
  await phone.syncAccount();
  expect(await readServerSessions()).toEqual([]);

  await grantConsent(phone.account);
  await phone.syncAccount();
  expect((await userReference.get()).get('consent.policyVersion')).toMatch(/^\d{4}-\d\d-\d\d$/);
  const otherPhone = await createPhone();

  await withdrawConsent(otherPhone.account);
  await otherPhone.syncAccount();
  expect([await readServerSessions(), await readServerDetails('a')]).toEqual([[], undefined]);
  expect(await otherPhone.readSessions()).toMatchObject([{ id: 'a', syncState: 'onPhone' }]);

  // The phone without tracks uploads first; the phone with tracks then completes the session.
  await grantConsent(otherPhone.account);
  await otherPhone.syncAccount();
  await phone.syncAccount();
  expect(await readServerDetails('a')).toMatchObject(await phone.storage.sessions.readDetails('a'));
});

it('erases tracks and reviews on every phone and on the server, and keeps totals and later sessions', async () => {
  const { clock, createPhone, readServerSessions, readServerDetails } = await createSyncFixture({
    plan: 'pro',
  });
  const [phone, offlinePhone] = [await createPhone(), await createPhone()];
  offlinePhone.setOnline(false);
  for (const [device, id] of [
    [phone, 'uploaded'],
    [offlinePhone, 'pending'],
  ]) {
    await device.recordSession({ id, startedAt: DAY_MS });
    await updateReview(device.storage, id, { rating: 2, note: 'Secret spot' });
    await device.syncAccount();
  }
  clock.now += HOUR_MS;
  await requestErasure(phone.storage, 'tracks');
  await requestErasure(phone.storage, 'reviews');
  await phone.recordSession({ id: 'later', startedAt: 2 * DAY_MS });
  await updateReview(phone.storage, 'later', { note: 'Kept' });
  clock.now += HOUR_MS;
  await phone.syncAccount();
  offlinePhone.setOnline(true);
  await offlinePhone.syncAccount();
  await phone.syncAccount();

  const erasedSession = { rating: null, note: null, waveCount: 2 };
  for (const sessions of [
    await readServerSessions(),
    await phone.readSessions(),
    await offlinePhone.readSessions(),
  ]) {
    expect(sessions).toMatchObject([{ note: 'Kept' }, erasedSession, erasedSession]);
  }
  const erasedRide = { pointCount: 0, durationS: 10 };
  for (const [device, id] of [
    [phone, 'uploaded'],
    [offlinePhone, 'pending'],
  ]) {
    for (const details of [
      await readServerDetails(id),
      await device.storage.sessions.readDetails(id),
    ]) {
      expect(details).toMatchObject({ track: '', rides: [erasedRide, erasedRide] });
    }
  }
  expect((await readServerDetails('later')).track).not.toBe('');
});
