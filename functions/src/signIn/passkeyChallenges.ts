import { ApiError, MINUTE_MS } from '@alun/core';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { Timestamp } from 'firebase-admin/firestore';
import type { RelyingParty, SignInContext } from './dependencies';
import { enforceClientRateLimit, getRecordReference } from './expiringRecords';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

/** A challenge is accepted only for the purpose that it was stored for. */
type ChallengePurpose = 'signIn' | `register:${string}`;

/** The options that both verification functions of @simplewebauthn/server share. */
interface VerificationOptions {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

export function rejectPasskey(message: string): never {
  throw new ApiError('permission-denied', 'passkeyRejected', message);
}

export function getRelyingParty({ relyingParty }: SignInContext): RelyingParty {
  if (relyingParty !== null) return relyingParty;
  throw new ApiError('failed-precondition', 'signInMethodUnavailable', 'relyingParty is null');
}

export async function storeChallenge(
  context: SignInContext,
  purpose: ChallengePurpose,
  challenge: string,
  clientAddress: string,
): Promise<void> {
  await enforceClientRateLimit(context, 'createChallenge', clientAddress);
  await getRecordReference(context, 'passkeyChallenges', purpose, challenge).create({
    schemaVersion: 1,
    expiresAt: Timestamp.fromMillis(context.clock.getTime() + CHALLENGE_TTL_MS),
  });
}

function decodeChallenge(clientDataJSON: string): string {
  try {
    return decodeClientDataJSON(clientDataJSON).challenge;
  } catch {
    return rejectPasskey('clientDataJSON is not a JSON object');
  }
}

/** Deletes the challenge that `clientDataJSON` answers, so that no response is accepted twice. */
export async function consumeChallenge(
  context: SignInContext,
  purpose: ChallengePurpose,
  clientDataJSON: string,
): Promise<VerificationOptions> {
  const { id, origins } = getRelyingParty(context);
  const challenge = decodeChallenge(clientDataJSON);
  const reference = getRecordReference(context, 'passkeyChallenges', purpose, challenge);
  await context.firestore.runTransaction(async (transaction) => {
    const expiresAt: unknown = (await transaction.get(reference)).get('expiresAt');
    if (!(expiresAt instanceof Timestamp) || expiresAt.toMillis() <= context.clock.getTime())
      rejectPasskey('challenge is unknown, used or expired');
    transaction.delete(reference);
  });
  return {
    expectedChallenge: challenge,
    expectedOrigin: origins,
    expectedRPID: id,
    requireUserVerification: true,
  };
}
