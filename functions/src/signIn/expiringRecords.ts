import { createHmac } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@alun/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import { checkRateLimit, type RateLimit } from '../common/rateLimit';
import type { SignInContext } from './dependencies';

// These documents lie outside users/{uid}. Their ids are keyed hashes, they hold no address or
// user id, and a TTL policy on `expiresAt` removes them.

type RecordContext = Pick<SignInContext, 'firestore' | 'hashKey'>;

const ADDRESS_RATE_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** Generous, because a mobile carrier or a surf camp puts many phones behind one IP address. */
const CLIENT_RATE_LIMITS = {
  requestCode: { maxCount: 60, windowMs: HOUR_MS },
  verifyCode: { maxCount: 120, windowMs: HOUR_MS },
  createChallenge: { maxCount: 120, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export function computeKeyedHash(
  { hashKey }: RecordContext,
  ...parts: (string | number)[]
): string {
  return createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');
}

export function getRecordReference(
  context: RecordContext,
  collection: 'passkeyChallenges' | 'rateLimits' | 'signInCodes',
  ...keyParts: (string | number)[]
): DocumentReference {
  return context.firestore
    .collection(collection)
    .doc(computeKeyedHash(context, collection, ...keyParts));
}

export function listAddressCounters(
  context: RecordContext,
  address: string,
): { reference: DocumentReference; limit: RateLimit }[] {
  return ADDRESS_RATE_LIMITS.map((limit) => ({
    reference: getRecordReference(context, 'rateLimits', address, limit.windowMs),
    limit,
  }));
}

/** One IPv6 subscriber controls at least a /64, so only that prefix identifies the client. */
function getClientNetwork(clientAddress: string): string {
  if (clientAddress.includes('.')) return clientAddress;
  return clientAddress.replace(/::.*/, '').split(':').slice(0, 4).join(':');
}

export async function enforceClientRateLimit(
  context: SignInContext,
  action: keyof typeof CLIENT_RATE_LIMITS,
  clientAddress: string,
): Promise<void> {
  const reference = getRecordReference(
    context,
    'rateLimits',
    action,
    getClientNetwork(clientAddress),
  );
  await context.firestore.runTransaction(async (transaction) => {
    const now = context.clock.getTime();
    const recordUse = await checkRateLimit(transaction, reference, CLIENT_RATE_LIMITS[action], now);
    recordUse();
  });
}

/** Removes the pending codes and rate limit counters of a user's email address and phone number. */
export async function removeSignInRecords(
  context: RecordContext,
  { email, phoneNumber }: { email?: string | null; phoneNumber?: string | null },
): Promise<void> {
  const batch = context.firestore.batch();
  for (const address of [email, phoneNumber]) {
    if (!address) continue;
    batch.delete(getRecordReference(context, 'signInCodes', address));
    for (const { reference } of listAddressCounters(context, address)) batch.delete(reference);
  }
  await batch.commit();
}
