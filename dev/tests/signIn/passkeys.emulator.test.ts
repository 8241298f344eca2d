import { MINUTE_MS } from '@alun/core';
import { getDeletionMarkerReference } from '@alun/functions/src/common/users';
import { describe, expect, it } from 'vitest';
import { createSignInServer, getOutcome, getTokenUserId, RELYING_PARTY } from './signInServer';
import { createSoftwareAuthenticator } from './softwareAuthenticator';

const VERIFIED_USER = { email: 'surfer@alun.test', emailVerified: true };
const PHONE_USER = { phoneNumber: '+6280012345678' };
const PHONE = { channel: 'phone', address: PHONE_USER.phoneNumber };

async function createFixture(userProperties = VERIFIED_USER) {
  const server = createSignInServer();
  const { callOperation } = server;
  const caller = await server.createCaller(userProperties);
  async function registerPasskey(finishingCaller = caller) {
    const authenticator = createSoftwareAuthenticator(RELYING_PARTY.origins[0]);
    const options = await callOperation('startPasskeyRegistration', {}, { caller });
    await callOperation('finishPasskeyRegistration', authenticator.createAttestation(options), {
      caller: finishingCaller,
    });
    return authenticator;
  }
  const authenticator = await registerPasskey();
  const createAssertion = async (options = {}) =>
    authenticator.createAssertion(await callOperation('startPasskeySignIn'), options);
  const submitAssertion = (assertion, origin = {}) =>
    callOperation('finishPasskeySignIn', assertion, origin);
  return {
    ...server,
    caller,
    registerPasskey,
    createAssertion,
    submitAssertion,
    signInWithPasskey: async (origin = {}) => submitAssertion(await createAssertion(), origin),
    listPasskeys: async (origin = { caller }) =>
      (await callOperation('listPasskeys', {}, origin)).passkeys,
  };
}

describe.concurrent('passkey sign-in', () => {
  it('accepts an assertion once, also when it is sent twice concurrently, and records the use', async () => {
    const { caller, context, createAssertion, submitAssertion, listPasskeys } =
      await createFixture();
    const assertion = await createAssertion();
    context.clock.now += 1000;
    const results = await Promise.allSettled([
      submitAssertion(assertion),
      submitAssertion(assertion),
    ]);

    expect(results.flatMap(({ value }) => (value ? getTokenUserId(value) : []))).toEqual([
      caller.userId,
    ]);
    expect(await getOutcome(submitAssertion(assertion))).toBe('passkeyRejected');
    expect(await listPasskeys()).toEqual([
      {
        id: expect.any(String),
        createdAt: context.clock.now - 1000,
        lastUsedAt: context.clock.now,
      },
    ]);
  });

  it('rejects another origin, a missing user verification, an invalid signature and an expired challenge', async () => {
    const { context, createAssertion, submitAssertion } = await createFixture();
    const expiringAssertion = await createAssertion();
    const replaceFields = (assertion, fields) => ({
      ...assertion,
      response: { ...assertion.response, ...fields },
    });
    for (const assertion of [
      await createAssertion({ origin: 'https://other.test' }),
      await createAssertion({ isUserVerified: false }),
      replaceFields(await createAssertion(), { signature: expiringAssertion.response.signature }),
      replaceFields(await createAssertion(), { clientDataJSON: 'AAAA' }),
    ])
      expect(await getOutcome(submitAssertion(assertion))).toBe('passkeyRejected');
    context.clock.now += 5 * MINUTE_MS;
    expect(await getOutcome(submitAssertion(expiringAssertion))).toBe('passkeyRejected');
  });

  it('keeps a passkey apart from every other account', async () => {
    const fixture = await createFixture();
    const caller = await fixture.createCaller(PHONE_USER);
    const [{ id: passkeyId }] = await fixture.listPasskeys();
    const assertion = await fixture.createAssertion();
    assertion.response.userHandle = Buffer.from(caller.userId).toString('base64url');

    expect(await getOutcome(fixture.submitAssertion(assertion))).toBe('passkeyUnknown');
    expect(await getOutcome(fixture.signInWithPasskey({ caller }))).toBe('userMismatch');
    expect(await getOutcome(fixture.registerPasskey(caller))).toBe('passkeyRejected');
    expect(await fixture.listPasskeys({ caller })).toEqual([]);
    await fixture.callOperation('removePasskey', { passkeyId }, { caller });
    expect(await fixture.listPasskeys()).toHaveLength(1);
  });

  it('rejects the passkey of a deleted user', async () => {
    const { caller, context, signInWithPasskey } = await createFixture();
    await context.auth.deleteUser(caller.userId);
    expect(await getOutcome(signInWithPasskey())).toBe('passkeyUnknown');
  });
});

describe.concurrent('passkey registration', () => {
  it('requires no deletion marker, a verified address and a recent sign-in', async () => {
    const { caller, context, registerPasskey } = await createFixture();
    await getDeletionMarkerReference(context.firestore, caller.userId).set({ schemaVersion: 1 });
    expect(await getOutcome(registerPasskey())).toBe('accountDeleted');
    await context.auth.updateUser(caller.userId, { emailVerified: false });
    expect(await getOutcome(registerPasskey())).toBe('emailNotVerified');
    context.clock.now += 6 * MINUTE_MS;
    expect(await getOutcome(registerPasskey())).toBe('recentSignInRequired');
  });

  it('refuses an 11th passkey', async () => {
    const { registerPasskey } = await createFixture();
    for (let count = 1; count < 10; count += 1) await registerPasskey();
    expect(await getOutcome(registerPasskey())).toBe('passkeyLimitReached');
  });
});

describe.concurrent('passkeys and phone numbers after the email address changes', () => {
  it('keeps both when their holder proved the address', async () => {
    const { caller, changeEmail, signInWithPasskey, signInWithCode } =
      await createFixture(PHONE_USER);
    for (const email of ['first@alun.test', 'second@alun.test']) {
      await changeEmail(caller, email);
      expect(getTokenUserId(await signInWithPasskey())).toBe(caller.userId);
      expect(getTokenUserId(await signInWithCode(PHONE))).toBe(caller.userId);
    }
  });

  it('issues no token while an address that was linked outside the app is unverified', async () => {
    const { caller, context, signInWithPasskey, signInWithCode } = await createFixture(PHONE_USER);
    await context.auth.updateUser(caller.userId, { email: 'owner@alun.test' });
    expect(await getOutcome(signInWithPasskey())).toBe('emailNotVerified');
    expect(await getOutcome(signInWithCode(PHONE))).toBe('emailNotVerified');
  });
});
