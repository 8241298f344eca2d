import { deleteSessionContract, getErrorReason, uploadSessionContract } from '@alun/core';
import type { AccountStorage } from '@/storage/accountStorage';
import { readQueueEntries, type QueueEntry, type QueueKind } from '@/storage/sessions/queueEntries';
import { isFullBackupEnabled, selectPhoneOnlySessions } from '@/storage/sessions/retention';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from './syncContext';

/** After this many failures in a row the cause is the connection, not the items. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/**
 * Sends each queued item, those with the fewest failures first, so a bad item never blocks the
 * rest. Rethrows the last failure.
 */
async function drainQueue(
  storage: AccountStorage,
  kind: QueueKind,
  sendItem: (id: string) => Promise<void>,
): Promise<void> {
  const { sessions } = storage;
  const ids = sessions.listRelatedIds(kind);
  const entries = await readQueueEntries(storage, kind, ids);
  const items = ids
    .map((id, index) => ({ id, failureCount: entries[index]?.failureCount ?? 0 }))
    .sort((left, right) => left.failureCount - right.failureCount);
  let lastError: unknown = null;
  let consecutiveFailureCount = 0;
  for (const { id, failureCount } of items) {
    try {
      await sendItem(id);
      consecutiveFailureCount = 0;
    } catch (error) {
      const failureReason = getErrorReason(error) ?? 'unknown';
      if (failureReason === 'accountChanged' || failureReason === 'consentRequired') throw error;
      const entry: QueueEntry = { failureCount: failureCount + 1, failureReason };
      await sessions.runUpdate(async () => {
        if (sessions.hasRelated(kind, id)) await sessions.writeRelated(kind, [id], entry);
      });
      lastError = error;
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
  }
  if (lastError !== null) throw lastError;
}

async function uploadSession(
  { storage: { sessions }, api }: SyncContext,
  id: string,
): Promise<void> {
  const sent = await sessions.runUpdate(() => sessions.readSession(id));
  if (sent === undefined) return;
  const details = sent.isUploaded ? null : ((await sessions.readDetails(id)) ?? null);
  const timeoutMs = details === null ? undefined : TRANSFER_TIMEOUT_MS;
  const { status } = await api.callOperation(
    uploadSessionContract,
    { session: sent.session, details },
    timeoutMs,
  );
  await sessions.runUpdate(async () => {
    if (status === 'deleted') return sessions.deleteSessions([id], 'deletedSession');
    const current = await sessions.readSession(id);
    if (current === undefined) return;
    // A consent withdrawal on another phone removed details that this phone had uploaded.
    const needsDetails =
      status === 'storedWithoutDetails' &&
      sent.isUploaded &&
      sessions.hasRelated('sessionDetails', id);
    await sessions.writeSessions([{ ...current, isUploaded: !needsDetails }]);
    const wasEdited = JSON.stringify(current.session) !== JSON.stringify(sent.session);
    if (!needsDetails && !wasEdited) await sessions.removeRelated('pendingUpload', [id]);
  });
}

export function uploadSessions(context: SyncContext): Promise<void> {
  return drainQueue(context.storage, 'pendingUpload', (id) => uploadSession(context, id));
}

export function uploadDeletions({ storage, api }: SyncContext): Promise<void> {
  const { sessions } = storage;
  return drainQueue(storage, 'pendingDeletion', async (sessionId) => {
    await api.callOperation(deleteSessionContract, { sessionId });
    await sessions.runUpdate(async () => {
      await sessions.deleteSessions([sessionId], 'deletedSession');
      await sessions.removeRelated('pendingDeletion', [sessionId]);
    });
  });
}

/** After an upgrade, queues the sessions that the free plan kept on the phone only. */
export async function queueRemainingSessions({ storage }: SyncContext): Promise<void> {
  if (!isFullBackupEnabled(storage) || !storage.sync.getState().hasUnqueuedSessions) return;
  const { sessions } = storage;
  await sessions.runUpdate(async () => {
    const ids = selectPhoneOnlySessions(storage, await sessions.readSessions()).map(({ id }) => id);
    await sessions.writeRelated('pendingUpload', ids);
    await storage.sync.updateState((state) => ({ ...state, hasUnqueuedSessions: false }));
  });
}
