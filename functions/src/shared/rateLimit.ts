import { ApiError } from '@alun/core';
import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

interface RateLimitCounter {
  count: number;
  /** A Timestamp, because Firestore's TTL policy on `rateLimits` requires one. */
  expiresAt: Timestamp;
}

/**
 * Reads the fixed-window counter at `reference` (in a collection named `rateLimits`) and throws
 * when `cost` would exceed it. Returns the function that records the use, because a transaction
 * must finish its reads before its first write.
 */
export async function checkRateLimit(
  transaction: Transaction,
  reference: DocumentReference,
  { maxCount, windowMs }: RateLimit,
  now: number,
  cost: number = 1,
): Promise<() => void> {
  const stored = (await transaction.get(reference)).data() as RateLimitCounter | undefined;
  const { count, expiresAt } =
    stored !== undefined && stored.expiresAt.toMillis() > now
      ? stored
      : { count: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
  if (count + cost > maxCount) {
    throw new ApiError(
      'resource-exhausted',
      'rateLimited',
      `request count exceeds ${maxCount} per ${windowMs} ms`,
    );
  }
  return () => {
    transaction.set(reference, { schemaVersion: 1, count: count + cost, expiresAt });
  };
}
