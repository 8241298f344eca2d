import {
  DATA_RECORDS,
  DAY_MS,
  deleteAccountContract,
  DELETION_MARKER_DAY_COUNT,
  resumeAccountDeletionContract,
} from '@alun/core';
import { Timestamp } from 'firebase-admin/firestore';
import { defineOperation } from '../common/operation';
import { getDeletionMarkerReference, getUserReference } from '../common/users';
import type { SignInContext } from '../signIn/dependencies';
import { removeSignInRecords } from '../signIn/expiringRecords';
import { findUser, hasAuthErrorCode } from '../signIn/ownership';
import { queryOwnedDocuments } from './ownedDocuments';

/** `accountDeletions/{SHA-256 of uid}`. It names the user, and cannot expire, until the end. */
type DeletionMarker = { schemaVersion: 1 } & ({ pendingUserId: string } | { expiresAt: Timestamp });

/** Every step is idempotent, so an interrupted or concurrent run is repeated safely. */
async function finishDeletion(context: SignInContext, userId: string): Promise<void> {
  const { auth, clock, firestore } = context;
  // The default writer ramps up from 500 deletes a second, which suits bulk jobs, not a waiting user.
  const writer = firestore.bulkWriter({ throttling: false });
  await firestore
    .recursiveDelete(getUserReference(firestore, userId), writer)
    .finally(() => writer.close());
  for (const record of DATA_RECORDS.firestore.records.filter(({ owner }) => owner === 'field')) {
    const { docs } = await queryOwnedDocuments(firestore, record, userId).select().get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  const user = await findUser(auth.getUser(userId));
  if (user !== null) await removeSignInRecords(context, user);
  await auth.deleteUser(userId).catch((error: unknown) => {
    if (!hasAuthErrorCode(error, 'auth/user-not-found')) throw error;
  });
  await getDeletionMarkerReference(firestore, userId).set({
    schemaVersion: 1,
    expiresAt: Timestamp.fromMillis(clock.getTime() + DELETION_MARKER_DAY_COUNT * DAY_MS),
  } satisfies DeletionMarker);
}

/** Finishes the interrupted deletions whose phone never asked again. */
export async function finishPendingDeletions(context: SignInContext): Promise<void> {
  const { docs } = await context.firestore
    .collection('accountDeletions')
    .orderBy('pendingUserId')
    .get();
  const errors: unknown[] = [];
  for (const marker of docs)
    await finishDeletion(context, marker.get('pendingUserId')).catch((error) => errors.push(error));
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${docs.length} account deletions failed`);
}

export const deleteAccount = defineOperation(
  deleteAccountContract,
  async (context: SignInContext, { caller: { userId } }) => {
    // From this write on, every write to the account fails.
    await getDeletionMarkerReference(context.firestore, userId).set({
      schemaVersion: 1,
      pendingUserId: userId,
    } satisfies DeletionMarker);
    await finishDeletion(context, userId);
    return {};
  },
);

export const resumeAccountDeletion = defineOperation(
  resumeAccountDeletionContract,
  async (context: SignInContext, { caller, input: { userId } }) => {
    const { exists } = await getDeletionMarkerReference(context.firestore, userId).get();
    if (exists && caller?.userId === userId) await finishDeletion(context, userId);
    return { isDeleted: exists };
  },
);
