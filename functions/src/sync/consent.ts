import { ApiError, grantConsentContract, withdrawConsentContract } from '@alun/core';
import type { BaseContext } from '../common/context';
import { defineOperation } from '../common/operation';
import { getSyncReferences, parseSyncState, type SyncReferences } from './documents';
import { runSyncTransaction } from './syncTransaction';

const REMOVAL_PAGE_SIZE = 200;

/**
 * Removes the session copies that a withdrawal covers; tombstones stay. Each page rechecks
 * `isRemovalPending`, so a slow run cannot remove sessions uploaded under a later consent.
 */
export async function finishBackupRemoval(
  { firestore }: BaseContext,
  references: SyncReferences,
): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await firestore.runTransaction(async (transaction) => {
      if (!parseSyncState(await transaction.get(references.state)).isRemovalPending) return true;
      const page = await transaction.get(
        references.sessions.orderBy('startedAt').limit(REMOVAL_PAGE_SIZE).select(),
      );
      for (const { id, ref } of page.docs)
        transaction.delete(ref).delete(references.sessionDetails.doc(id));
      if (page.empty) transaction.update(references.state, { isRemovalPending: false });
      return page.empty;
    });
  }
}

export const grantConsent = defineOperation(
  grantConsentContract,
  async (context, { caller, input }) => {
    await finishBackupRemoval(context, getSyncReferences(context.firestore, caller.userId));
    return runSyncTransaction(context, caller, async (sync) => {
      if (sync.state.isRemovalPending) {
        throw new ApiError('aborted', 'concurrentUpdate', 'a consent withdrawal is in progress');
      }
      const consent = { policyVersion: input.policyVersion, grantedAt: sync.now };
      sync.user = { ...sync.user, consent };
      return consent;
    });
  },
);

export const withdrawConsent = defineOperation(
  withdrawConsentContract,
  async (context, { caller }) => {
    await runSyncTransaction(context, caller, async (sync) => {
      sync.user = { ...sync.user, consent: null };
      sync.state.backupGeneration += 1;
      sync.state.isRemovalPending = true;
    });
    await finishBackupRemoval(context, getSyncReferences(context.firestore, caller.userId));
    return {};
  },
);
