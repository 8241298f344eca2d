import {
  ApiError,
  finishPasskeyRegistrationContract,
  listPasskeysContract,
  passkeyCreationOptionsSchema,
  passkeySummarySchema,
  removePasskeyContract,
  startPasskeyRegistrationContract,
} from '@alun/core';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { defineOperation } from '../common/operation';
import { readUserForWrite } from '../common/users';
import type { SignInContext } from './dependencies';
import {
  assertEmailVerified,
  listVerifiedEmails,
  removeStaleCredentials,
  writeProvenEmails,
} from './ownership';
import {
  CHALLENGE_TTL_MS,
  consumeChallenge,
  getRelyingParty,
  rejectPasskey,
  storeChallenge,
} from './passkeyChallenges';
import {
  getPasskeyCollection,
  getPasskeyReference,
  readPasskeys,
  type PasskeyDocument,
} from './passkeyDocuments';

const MAX_PASSKEY_COUNT = 10;
/** COSE identifiers of ES256, which iOS and Android use, and RS256. */
const ALGORITHM_IDS = [-7, -257];

function assertPasskeyCapacity(passkeyCount: number): void {
  if (passkeyCount < MAX_PASSKEY_COUNT) return;
  throw new ApiError(
    'failed-precondition',
    'passkeyLimitReached',
    `passkey count has reached MAX_PASSKEY_COUNT (${MAX_PASSKEY_COUNT})`,
  );
}

export const startPasskeyRegistration = defineOperation(
  startPasskeyRegistrationContract,
  async (context: SignInContext, { caller: { userId }, clientAddress }) => {
    const user = await removeStaleCredentials(context, await context.auth.getUser(userId));
    assertEmailVerified(user);
    const passkeys = await readPasskeys(context.firestore, userId);
    assertPasskeyCapacity(passkeys.length);
    const userName = user.email ?? user.phoneNumber ?? userId;
    const options = await generateRegistrationOptions({
      rpID: getRelyingParty(context).id,
      rpName: 'Alun',
      // The authenticator returns this as `userHandle`, which locates the passkey at sign-in.
      userID: new TextEncoder().encode(userId),
      userName,
      userDisplayName: userName,
      excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs: ALGORITHM_IDS,
      timeout: CHALLENGE_TTL_MS,
    });
    await storeChallenge(context, `register:${userId}`, options.challenge, clientAddress);
    return passkeyCreationOptionsSchema.parse(options);
  },
);

export const finishPasskeyRegistration = defineOperation(
  finishPasskeyRegistrationContract,
  async (context: SignInContext, { caller, input }) => {
    const { auth, firestore, clock } = context;
    const { userId } = caller;
    const { registrationInfo } = await verifyRegistrationResponse({
      ...(await consumeChallenge(context, `register:${userId}`, input.response.clientDataJSON)),
      response: { ...input, rawId: input.id, type: 'public-key', clientExtensionResults: {} },
      supportedAlgorithmIDs: ALGORITHM_IDS,
    }).catch((error: Error) => rejectPasskey(error.message));
    const credential = registrationInfo?.credential ?? rejectPasskey('attestation is invalid');
    const user = await removeStaleCredentials(context, await auth.getUser(userId));
    assertEmailVerified(user);
    await firestore.runTransaction(async (transaction) => {
      await readUserForWrite(context, transaction, caller);
      assertPasskeyCapacity((await transaction.get(getPasskeyCollection(firestore, userId))).size);
      writeProvenEmails(context, transaction, userId, listVerifiedEmails(user));
      transaction.set(getPasskeyReference(firestore, userId, credential.id), {
        schemaVersion: 1,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        signatureCount: credential.counter,
        createdAt: clock.getTime(),
        lastUsedAt: null,
      } satisfies PasskeyDocument);
    });
    return {};
  },
);

export const listPasskeys = defineOperation(listPasskeysContract, async (context, { caller }) => {
  await removeStaleCredentials(context, await context.auth.getUser(caller.userId));
  const passkeys = await readPasskeys(context.firestore, caller.userId);
  return { passkeys: passkeys.map((passkey) => passkeySummarySchema.parse(passkey)) };
});

export const removePasskey = defineOperation(
  removePasskeyContract,
  async ({ firestore }, { caller, input }) => {
    await getPasskeyCollection(firestore, caller.userId).doc(input.passkeyId).delete();
    return {};
  },
);
