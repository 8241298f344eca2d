import { HOUR_MS } from '@alun/core';
import { accountOperations } from '@alun/functions/src/account/operations';
import { billingOperations } from '@alun/functions/src/billing/operations';
import { forecastOperations } from '@alun/functions/src/forecast/operations';
import { signInOperations } from '@alun/functions/src/signIn/operations';
import { syncOperations } from '@alun/functions/src/sync/operations';
import { addFavourite } from '@/storage/favourites';
import { correctRide, deleteSession, updateReview } from '@/storage/sessions/editSession';
import { requestErasure } from '@/storage/sessions/erasure';
import { updateSettings } from '@/storage/settings';
import { grantConsent } from '@/sync/consent';
import { downloadForecasts } from '@/sync/downloadForecasts';
import { downloadMapSummary } from '@/sync/downloadMapSummary';
import { createFakeStore } from '../../billing/fakeStore';
import { createRefreshedProject } from '../forecast/forecastTestSupport';
import { createSignInServer, RELYING_PARTY } from '../signIn/signInServer';
import { createSoftwareAuthenticator } from '../signIn/softwareAuthenticator';
import { createSyncFixture } from '../support/syncFixture';
import { createInProcessTransport } from '../support/testPhone';
import { MARKUP_NOTE } from './exportReader';

const OPERATIONS = [
  accountOperations,
  billingOperations,
  forecastOperations,
  signInOperations,
  syncOperations,
].flat();

export const CHANGED_EMAIL = 'changed@alun.test';
export const PHONE_NUMBER = '+6280012345678';

/** A sync fixture whose transport serves every operation. Fixtures can share one `server`. */
export async function createAccountFixture({
  server = createSignInServer(),
  ...accountOptions
} = {}) {
  const context = { ...server.context, receiptVerifier: createFakeStore(server.context.clock) };
  const fixture = await createSyncFixture({ context, ...accountOptions });
  const transport = createInProcessTransport(context, () => fixture.caller, OPERATIONS);
  return {
    ...fixture,
    server,
    transport,
    guestTransport: createInProcessTransport(context, () => null, OPERATIONS),
    callOperation: (operation, input = {}) => transport('account', { operation, input }),
    createPhone: (options = {}) => fixture.createPhone({ transport, ...options }),
  };
}

/** An account and a phone that have used every feature that stores data on the server. */
export async function createFullyUsedAccount() {
  const server = createSignInServer((await createRefreshedProject(['uluwatu'])).context);
  const fixture = await createAccountFixture({ server, hasConsent: false });
  const { callOperation, caller, clock, context, userId } = fixture;
  const phone = await fixture.createPhone();
  const { account, storage } = phone;

  await server.changeEmail(caller, CHANGED_EMAIL);
  await context.auth.updateUser(userId, {
    phoneNumber: PHONE_NUMBER,
    providerToLink: { providerId: 'google.com', uid: 'google-subject', email: CHANGED_EMAIL },
  });
  await server.requestCode({ channel: 'email', address: CHANGED_EMAIL });
  await server.requestCode({ channel: 'phone', address: PHONE_NUMBER });
  const authenticator = createSoftwareAuthenticator(RELYING_PARTY.origins[0]);
  await callOperation(
    'finishPasskeyRegistration',
    authenticator.createAttestation(await callOperation('startPasskeyRegistration')),
  );
  await callOperation(
    'finishPasskeySignIn',
    authenticator.createAssertion(await callOperation('startPasskeySignIn')),
  );
  await callOperation('startPasskeySignIn');

  await grantConsent(account);
  await account.purchases.purchasePlan('yearly');
  await addFavourite(storage, 'uluwatu');
  await updateSettings(storage, { heightUnit: 'ft' });
  await downloadForecasts(account, ['uluwatu']);
  await downloadMapSummary(phone.manager.device, account.api, clock);
  await phone.recordSession({ id: 'erased', startedAt: clock.now - 6 * HOUR_MS }, 'import');
  await requestErasure(storage, 'tracks');
  await requestErasure(storage, 'reviews');
  clock.now += 1000;
  await phone.recordSession({ id: 'deleted', startedAt: clock.now - 4 * HOUR_MS });
  await phone.recordSession({
    id: 'reviewed',
    startedAt: clock.now - 2 * HOUR_MS,
    measuredWaterTempC: 27,
  });
  await updateReview(storage, 'reviewed', { rating: 4, note: MARKUP_NOTE });
  await correctRide(storage, 'reviewed', 0, false);
  await deleteSession(storage, 'deleted');
  await phone.syncAccount();
  return { ...fixture, phone };
}
