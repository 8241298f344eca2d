import { ApiError } from '@alun/core';
import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface RateLimitCounter {
  count: number;
  /** A Timestamp, because Firestore's TTL policy on `rateLimits` requires one. */
  expiresAt: Timestamp;
}

/** Returns the fixed-window counter after one more use, and throws when it exceeds `maxCount`. */
export function incrementRateLimit(
  stored: RateLimitCounter | undefined,
  { maxCount, windowMs }: RateLimit,
  now: number,
): RateLimitCounter {
  const { count, expiresAt } =
    stored !== undefined && stored.expiresAt.toMillis() > now
      ? stored
      : { count: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
  if (count >= maxCount) {
    throw new ApiError(
      'resource-exhausted',
      'rateLimited',
      `request count exceeds ${maxCount} per ${windowMs} ms`,
    );
  }
  return { count: count + 1, expiresAt };
}

/**
 * Checks the counter document at `reference`, in a collection named `rateLimits`. Returns the
 * function that records the use, because a transaction must finish its reads before it writes.
 */
export async function checkRateLimit(
  transaction: Transaction,
  reference: DocumentReference,
  limit: RateLimit,
  now: number,
): Promise<() => void> {
  const stored = (await transaction.get(reference)).data() as RateLimitCounter | undefined;
  const counter = incrementRateLimit(stored, limit, now);
  return () => {
    transaction.set(reference, { schemaVersion: 1, ...counter });
  };
}
