import { ApiError, computeSha256, DAY_MS, MINUTE_MS } from '@alun/core';
import { finishPendingDeletions } from '@alun/functions/src/account/deletion';
import { expect, it, vi } from 'vitest';
import { AccountDeletion } from '@/sync/accountData/accountDeletion';
import {
  CHANGED_EMAIL,
  createAccountFixture,
  createFullyUsedAccount,
  PHONE_NUMBER,
} from './accountFixture';
import { PUBLIC_COLLECTIONS, readServerRecords } from './inventoryWalker';

const UNREACHABLE = new ApiError('unavailable', 'unreachable', 'injected failure');

const createDeletion = (phone, onActiveAccountErased = () => {}) =>
  new AccountDeletion({
    accounts: phone.manager,
    keyValueStore: phone.store,
    onActiveAccountErased,
  });

const readPhoneText = (phone) => JSON.stringify([...phone.store.entries]);
const readServerText = async (context) => JSON.stringify(await readServerRecords(context));

async function createSyncedPhone() {
  const fixture = await createAccountFixture({ plan: 'pro' });
  await fixture.uploadSession('first');
  return { ...fixture, phone: await fixture.createPhone() };
}

/** Fails the server's deletion after its first step, as a crashed instance would. */
async function interruptServerDeletion({ callOperation, context }) {
  vi.spyOn(context.firestore, 'recursiveDelete').mockRejectedValueOnce(
    new Error('injected failure'),
  );
  await expect(callOperation('deleteAccount')).rejects.toThrow('injected failure');
}

it('leaves no uid, email address or phone number in the whole emulator or on the phone', async () => {
  const { clock, context, email, phone, userId } = await createFullyUsedAccount();
  const identifiers = [userId, CHANGED_EMAIL, PHONE_NUMBER];
  const textBefore = await readServerText(context);
  for (const identifier of identifiers) expect(textBefore).toContain(identifier);
  const signOut = vi.fn();

  await createDeletion(phone, signOut).deleteActiveAccount();

  const records = await readServerRecords(context);
  for (const identifier of [...identifiers, email])
    expect(JSON.stringify(records) + readPhoneText(phone)).not.toContain(identifier);
  const remainingRecords = records.filter(({ path }) => !PUBLIC_COLLECTIONS.test(path));
  const longLivedRecords = remainingRecords.filter(
    ({ value }) => value.expiresAt.toMillis() > clock.now + DAY_MS,
  );
  expect(longLivedRecords.map(({ path }) => path)).toEqual([
    `accountDeletions/${computeSha256(userId)}`,
  ]);
  expect(longLivedRecords[0].value.expiresAt.toMillis()).toBe(clock.now + 30 * DAY_MS);
  expect(remainingRecords.filter(({ path }) => path.startsWith('signInCodes/'))).toEqual([]);
  expect(phone.account.userId).toBeNull();
  expect(signOut).toHaveBeenCalledOnce();
});

it('neither deletes another account nor lets one be deleted through resumeAccountDeletion', async () => {
  const { callOperation, context, server } = await createAccountFixture();
  const other = await createAccountFixture({ server });
  await other.callOperation('recordPurchase', { receipt: await other.billing.purchase('weekly') });
  await other.uploadSession('kept');
  const readOtherRecords = async () =>
    (await readServerRecords(context)).filter((record) =>
      JSON.stringify(record).includes(other.userId),
    );
  const expectedRecords = await readOtherRecords();

  for (const sendRequest of [callOperation, other.callOperation])
    expect(await sendRequest('resumeAccountDeletion', { userId: other.userId })).toEqual({
      isDeleted: false,
    });
  await callOperation('deleteAccount');

  expect(expectedRecords).toHaveLength(6);
  expect(await readOtherRecords()).toEqual(expectedRecords);
});

it('changes nothing without a recent sign-in, also at the next launch', async () => {
  const { clock, phone, readServerSessions } = await createSyncedPhone();
  clock.now += 6 * MINUTE_MS;
  await expect(createDeletion(phone).deleteActiveAccount()).rejects.toMatchObject({
    reason: 'recentSignInRequired',
  });
  await phone.restartApp();
  await createDeletion(phone).resumeDeletions();
  expect(await readServerSessions()).toHaveLength(1);
  expect(await phone.listSessionIds()).toEqual(['first']);
});

it('refuses late writes during and after a deletion, which the scheduled job finishes', async () => {
  const fixture = await createSyncedPhone();
  const { billing, callOperation, context, uploadSession, userId } = fixture;
  const receipt = await billing.purchase('weekly');
  const expectWritesRefused = async () => {
    for (const write of [
      () => uploadSession('late'),
      () => callOperation('recordPurchase', { receipt }),
      () => callOperation('updateFavourites', { operations: [] }),
      () => callOperation('grantConsent', { policyVersion: '1' }),
    ])
      await expect(write()).rejects.toMatchObject({ reason: 'accountDeleted' });
  };

  await interruptServerDeletion(fixture);
  await expectWritesRefused();
  await finishPendingDeletions(context);
  await expectWritesRefused();
  expect(await readServerText(context)).not.toContain(userId);
});

it.each([
  ['the server was interrupted', interruptServerDeletion],
  ['the response was lost', ({ callOperation }) => callOperation('deleteAccount')],
])('finishes the deletion at the next launch when %s', async (_name, runServer) => {
  const fixture = await createSyncedPhone();
  const { context, phone, transport, userId } = fixture;
  phone.transport = async (_callable, { operation }) => {
    if (operation === 'deleteAccount') await runServer(fixture);
    throw UNREACHABLE;
  };
  await expect(createDeletion(phone).deleteActiveAccount()).rejects.toBe(UNREACHABLE);
  expect(await phone.listSessionIds()).toEqual(['first']);

  phone.transport = transport;
  await phone.restartApp();
  await createDeletion(phone).resumeDeletions();
  expect((await readServerText(context)) + readPhoneText(phone)).not.toContain(userId);
});

it('deletes the account from a phone whose storage is full', async () => {
  const { context, phone, userId } = await createSyncedPhone();
  const { entries, multiSet } = phone.store;
  const maxEntryCount = entries.size;
  phone.store.multiSet = (pairs) =>
    entries.size < maxEntryCount ? multiSet(pairs) : Promise.reject(new Error('ENOSPC'));
  await createDeletion(phone).deleteActiveAccount();
  expect((await readServerText(context)) + readPhoneText(phone)).not.toContain(userId);
});

it('keeps everything when the request never reached the server', async () => {
  const { phone, readServerSessions, transport } = await createSyncedPhone();
  phone.transport = () => Promise.reject(UNREACHABLE);
  await expect(createDeletion(phone).deleteActiveAccount()).rejects.toBe(UNREACHABLE);
  phone.transport = transport;
  await phone.restartApp();
  await createDeletion(phone).resumeDeletions();
  expect(await readServerSessions()).toHaveLength(1);
  expect(await phone.listSessionIds()).toEqual(['first']);
  expect(phone.storage.records.hasRecord('accountDeletion')).toBe(false);
});

it('erases a signed-out phone’s copy only once the account is deleted elsewhere', async () => {
  const { callOperation, guestTransport, phone, userId } = await createSyncedPhone();
  await phone.manager.activateAccount(null);
  phone.transport = guestTransport;
  await createDeletion(phone).resumeDeletions();
  expect(readPhoneText(phone)).toContain(userId);

  await callOperation('deleteAccount');
  await createDeletion(phone).resumeDeletions();
  expect(readPhoneText(phone)).not.toContain(userId);
});
