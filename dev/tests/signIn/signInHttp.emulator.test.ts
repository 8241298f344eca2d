import { listPasskeysContract, signOutEverywhereContract } from '@alun/core';
import { EmailAuthProvider, GoogleAuthProvider, linkWithCredential } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { addPasskey } from '@/api/authAccount';
import {
  requestPasswordReset,
  requestSignInCode,
  signInWithCode,
  signInWithGoogle,
  signInWithPasskey,
  signInWithPassword,
  signUpWithPassword,
} from '@/api/signIn';
import { readBasePort } from '../../ports';
import { createFakeGoogleCredential } from '../../signIn/fakeGoogleCredential';
import { createEmulatorClient, createSignedInClient } from '../support/emulatorClient';
import { createTestAccount, sharedContext } from '../support/testAccounts';
import { openLatestLink, readLatestCode } from './inboxClient';
import { getOutcome } from './signInServer';
import { createSoftwareAuthenticator } from './softwareAuthenticator';
import { createEmail, createPhoneNumber, waitUntilNextSecond } from './testInputs';

function createAuthContext() {
  const { auth, api } = createEmulatorClient();
  return {
    api,
    firebase: { auth },
    language: 'en',
    connectivity: { getState: () => ({ isOnline: true }) },
  };
}

const createGoogleProvider = (email) => ({
  requestCredential: async () => createFakeGoogleCredential(email),
});
const callAsUser = ({ api }) => getOutcome(api.callOperation(listPasskeysContract, {}));

async function completeCodeSignIn(context, channel, address) {
  await requestSignInCode(context, { channel, address });
  return signInWithCode(context, {
    recipient: { channel, address },
    code: await readLatestCode(address),
  });
}

describe('ID tokens', () => {
  it('rejects a missing token, a revoked token and the token of a deleted or disabled user', async () => {
    const [revoked, deleted, disabled] = await Promise.all(
      [1, 2, 3].map(() => createSignedInClient()),
    );
    expect(await callAsUser(revoked)).toBe('accepted');
    await waitUntilNextSecond();
    await revoked.api.callOperation(signOutEverywhereContract, {});
    await sharedContext.auth.deleteUser(deleted.userId);
    await sharedContext.auth.updateUser(disabled.userId, { disabled: true });

    expect(await callAsUser(createAuthContext())).toBe('signInRequired');
    expect(await callAsUser(revoked)).toBe('tokenRejected');
    expect(await callAsUser(deleted)).toBe('accountDeleted');
    expect(await callAsUser(disabled)).toBe('tokenRejected');
    expect(await getOutcome(completeCodeSignIn(createAuthContext(), 'email', disabled.email))).toBe(
      'accountDisabled',
    );
  });
});

describe('an unverified email address', () => {
  const OWNER_SIGN_INS = {
    code: (context, email) => completeCodeSignIn(context, 'email', email),
    Google: (context, email) => signInWithGoogle(context, createGoogleProvider(email)),
    'password reset': async (context, email) => {
      await requestPasswordReset(context, email);
      await openLatestLink(email, 'owner-password');
      return signInWithPassword(context, { email, password: 'owner-password' });
    },
  };

  it.each(Object.keys(OWNER_SIGN_INS))(
    'leaves its registrant no access once the owner signs in by %s',
    async (method) => {
      const credentials = { email: createEmail(), password: 'registrant-password' };
      const phoneNumber = createPhoneNumber();
      const google = createGoogleProvider(createEmail());
      const googleCredential = await google.requestCredential();
      const authenticator = createSoftwareAuthenticator(`http://localhost:${readBasePort()}`);
      const passkeys = {
        createPasskey: authenticator.createAttestation,
        requestAssertion: authenticator.createAssertion,
      };
      const registrant = createAuthContext();
      const { userId } = await completeCodeSignIn(registrant, 'phone', phoneNumber);
      await addPasskey(registrant, passkeys);
      const { currentUser } = registrant.firebase.auth;
      await linkWithCredential(
        currentUser,
        EmailAuthProvider.credential(credentials.email, credentials.password),
      );
      await linkWithCredential(
        currentUser,
        GoogleAuthProvider.credential(googleCredential.idToken),
      );
      expect(await sharedContext.auth.getUser(userId)).toMatchObject({
        email: credentials.email,
        emailVerified: false,
      });
      await waitUntilNextSecond();

      const owner = createAuthContext();
      expect((await OWNER_SIGN_INS[method](owner, credentials.email)).userId).toBe(userId);

      expect(await callAsUser(registrant)).toBe('tokenRejected');
      expect(await getOutcome(signInWithPassword(createAuthContext(), credentials))).toBe(
        'invalidCredentials',
      );
      expect(await getOutcome(signInWithPasskey(createAuthContext(), passkeys))).toBe(
        'passkeyUnknown',
      );
      expect((await completeCodeSignIn(createAuthContext(), 'phone', phoneNumber)).userId).not.toBe(
        userId,
      );
      const { providerData } = await sharedContext.auth.getUser(userId);
      expect(providerData.map(({ uid }) => uid)).not.toContain(googleCredential.googleUserId);
      // The emulator keeps a replaced Google link in its lookup index, though not in the user record.
      if (method !== 'Google')
        expect((await signInWithGoogle(createAuthContext(), google)).userId).not.toBe(userId);
      expect(await callAsUser(owner)).toBe('accepted');
    },
  );

  it('keeps its password when the signed-in registrant proves it by code', async () => {
    const credentials = { email: createEmail(), password: 'registrant-password' };
    const context = createAuthContext();
    const { userId } = await signUpWithPassword(context, credentials);
    expect(await completeCodeSignIn(context, 'email', credentials.email)).toEqual({
      userId,
      isPasswordRevoked: false,
    });
    expect(context.firebase.auth.currentUser.emailVerified).toBe(true);
    expect(await signInWithPassword(createAuthContext(), credentials)).toEqual({ userId });
  });
});

describe('Firebase credentials', () => {
  it('reauthenticates only the signed-in user, and creates no account', async () => {
    const [account, otherAccount] = await Promise.all([createTestAccount(), createTestAccount()]);
    const unknownEmail = createEmail();
    const context = createAuthContext();
    await signInWithPassword(context, account);

    expect(await getOutcome(signInWithPassword(context, otherAccount))).toBe('userMismatch');
    expect(await getOutcome(signInWithGoogle(context, createGoogleProvider(unknownEmail)))).toBe(
      'userMismatch',
    );
    expect(context.firebase.auth.currentUser.uid).toBe(account.userId);
    expect((await sharedContext.auth.getUsers([{ email: unknownEmail }])).users).toEqual([]);
  });

  it('answers alike for an unknown address and a known one', async () => {
    const context = createAuthContext();
    for (const email of [createEmail(), (await createTestAccount()).email]) {
      expect(await getOutcome(signInWithPassword(context, { email, password: 'incorrect' }))).toBe(
        'invalidCredentials',
      );
      expect(await getOutcome(requestPasswordReset(context, email))).toBe('accepted');
    }
  });
});
