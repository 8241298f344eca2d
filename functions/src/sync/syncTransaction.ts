import { HOUR_MS, type User } from '@alun/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { BaseContext } from '../common/context';
import type { Caller } from '../common/operation';
import { incrementRateLimit, type RateLimit } from '../common/rateLimit';
import { readUserForWrite } from '../common/users';
import {
  getSyncReferences,
  parseSyncState,
  type SyncReferences,
  type SyncStateDocument,
} from './documents';

export const WRITE_RATE_LIMIT: RateLimit = { maxCount: 1000, windowMs: HOUR_MS };
const MAX_CLAMPED_EDIT_COUNT = 100;

export interface SyncTransaction {
  transaction: Transaction;
  references: SyncReferences;
  /** Replacing it writes the user document. */
  user: User;
  /** Mutable; it is written when the transaction commits. */
  state: SyncStateDocument;
  now: number;
}

/**
 * Runs one rate-limited write to an account. Every such transaction writes the state document,
 * which serializes them: `serverUpdatedAt` follows commit order, so a cursor skips nothing.
 */
export function runSyncTransaction<Result>(
  context: BaseContext,
  caller: Caller,
  update: (sync: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const references = getSyncReferences(context.firestore, caller.userId);
  return context.firestore.runTransaction(async (transaction) => {
    const { user, isStored, snapshots } = await readUserForWrite(
      context,
      transaction,
      caller,
      references.state,
    );
    const state = parseSyncState(snapshots[0]);
    const now = context.clock.getTime();
    state.writeCounter = incrementRateLimit(state.writeCounter, WRITE_RATE_LIMIT, now);
    const sync = { transaction, references, user, state, now };
    const result = await update(sync);
    if (!isStored || sync.user !== user)
      transaction.set(references.user, sync.user, { merge: true });
    transaction.set(references.state, state);
    return result;
  });
}

/** Returns a timestamp that is unique and increasing within the account. */
export function issueServerTimestamp({ state, now }: SyncTransaction): number {
  state.serverUpdatedAt = Math.max(now, state.serverUpdatedAt + 1);
  return state.serverUpdatedAt;
}

/**
 * Clamps the future timestamp of an edit of `field` to the server's time. A repeat of a clamped
 * edit returns 0: clamping it again would let it overwrite the edits made since.
 */
export function clampEditTimestamp(
  { state, now }: SyncTransaction,
  field: string,
  timestamp: number,
  storedTimestamp: number,
): number {
  const editKey = `${field}@${timestamp}`;
  if (storedTimestamp > 0 && state.clampedEditKeys.includes(editKey)) return 0;
  const maxTimestamp = Math.max(now, storedTimestamp + 1);
  if (timestamp <= maxTimestamp) return timestamp;
  state.clampedEditKeys = [...state.clampedEditKeys, editKey].slice(-MAX_CLAMPED_EDIT_COUNT);
  return maxTimestamp;
}
