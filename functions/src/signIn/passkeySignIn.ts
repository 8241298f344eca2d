import {
  ApiError,
  finishPasskeySignInContract,
  idSchema,
  passkeyRequestOptionsSchema,
  startPasskeySignInContract,
} from '@alun/core';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { defineOperation } from '../common/operation';
import type { SignInContext } from './dependencies';
import { assertEmailVerified, assertSameUser, findUser, removeStaleCredentials } from './ownership';
import {
  CHALLENGE_TTL_MS,
  consumeChallenge,
  getRelyingParty,
  rejectPasskey,
  storeChallenge,
} from './passkeyChallenges';
import { getPasskeyReference, passkeyDocumentSchema } from './passkeyDocuments';

function rejectUnknownPasskey(): never {
  throw new ApiError(
    'permission-denied',
    'passkeyUnknown',
    'no passkey has this id and userHandle',
  );
}

export const startPasskeySignIn = defineOperation(
  startPasskeySignInContract,
  async (context: SignInContext, { clientAddress }) => {
    const options = await generateAuthenticationOptions({
      rpID: getRelyingParty(context).id,
      userVerification: 'required',
      timeout: CHALLENGE_TTL_MS,
    });
    await storeChallenge(context, 'signIn', options.challenge, clientAddress);
    return passkeyRequestOptionsSchema.parse(options);
  },
);

export const finishPasskeySignIn = defineOperation(
  finishPasskeySignInContract,
  async (context: SignInContext, { caller, input }) => {
    const { auth, firestore, clock } = context;
    const { clientDataJSON, userHandle } = input.response;
    const verificationOptions = await consumeChallenge(context, 'signIn', clientDataJSON);
    const userId =
      idSchema.safeParse(Buffer.from(userHandle, 'base64url').toString()).data ??
      rejectUnknownPasskey();
    const user = (await findUser(auth.getUser(userId))) ?? rejectUnknownPasskey();
    await removeStaleCredentials(context, user);
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getPasskeyReference(firestore, userId, input.id));
      const passkey = passkeyDocumentSchema.parse(snapshot.data() ?? rejectUnknownPasskey());
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        ...verificationOptions,
        response: { ...input, rawId: input.id, type: 'public-key', clientExtensionResults: {} },
        credential: {
          id: passkey.credentialId,
          publicKey: Buffer.from(passkey.publicKey, 'base64url'),
          counter: passkey.signatureCount,
        },
      }).catch((error: Error) => rejectPasskey(error.message));
      if (!verified) rejectPasskey('signature is invalid');
      assertSameUser(caller, userId);
      assertEmailVerified(user);
      transaction.update(snapshot.ref, {
        signatureCount: authenticationInfo.newCounter,
        lastUsedAt: clock.getTime(),
      });
    });
    return { customToken: await auth.createCustomToken(userId) };
  },
);
