import {
  ApiError,
  computeSha256,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getEffectivePlan,
  userSchema,
  type Plan,
  type User,
} from '@alun/core';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type { BaseContext } from './context';
import type { Caller } from './operation';

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

/** The marker exists from the start of an account's deletion. Its id is a hash of `userId`. */
export function getDeletionMarkerReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return firestore.collection('accountDeletions').doc(computeSha256(userId));
}

/**
 * Reads the caller's user document, or the initial one when none is stored (`isStored` false).
 * Every transaction that writes user data calls this first: reading the deletion marker in the
 * same transaction is what stops a late write from outliving the account. `references` are read in
 * the same round trip and returned as `snapshots`.
 */
export async function readUserForWrite(
  { firestore, clock }: BaseContext,
  transaction: Transaction,
  { userId, email }: Pick<Caller, 'userId' | 'email'>,
  ...references: DocumentReference[]
): Promise<{ user: User; isStored: boolean; snapshots: DocumentSnapshot[] }> {
  const [snapshot, deletionMarker, ...snapshots] = await transaction.getAll(
    getUserReference(firestore, userId),
    getDeletionMarkerReference(firestore, userId),
    ...references,
  );
  if (deletionMarker?.exists) {
    throw new ApiError('unauthenticated', 'accountDeleted', 'the account has a deletion marker');
  }
  if (snapshot?.exists)
    return { user: userSchema.parse(snapshot.data()), isStored: true, snapshots };
  return {
    user: {
      schemaVersion: 1,
      email,
      createdAt: clock.getTime(),
      consent: null,
      ...FREE_ENTITLEMENT,
    },
    isStored: false,
    snapshots,
  };
}

/** Returns the plan in force by the server's clock. A signed-out caller costs no read. */
export async function readCallerPlan(
  { firestore, clock }: BaseContext,
  caller: Caller | null,
): Promise<Plan> {
  if (caller === null) return 'free';
  const snapshot = await getUserReference(firestore, caller.userId).get();
  if (!snapshot.exists) return 'free';
  return getEffectivePlan(entitlementSchema.parse(snapshot.data()), clock.getTime());
}
