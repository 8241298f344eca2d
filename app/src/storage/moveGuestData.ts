import { hasReview, mergeSessions, type PackedDetails } from '@alun/core';
import { workoutSchema } from '@/services/health/healthStore';
import { createEditTimestamp, type AccountStorage } from './accountStorage';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { insertSession, resolveSessionId } from './sessions/saveSession';
import { getRelatedName, type SessionRecord } from './sessions/sessionTable';

/** Returns false when the account's own copy is unreadable, so the guest's must be kept. */
async function copySession(
  account: AccountStorage,
  record: SessionRecord,
  details: PackedDetails | undefined,
): Promise<boolean> {
  const { status, sessionId } = resolveSessionId(account, record.session.id, record.session.source);
  if (status === 'new') {
    // New timestamps keep the account's earlier erasures from covering the moved session.
    const createdAt = createEditTimestamp(account);
    const updatedAt = hasReview(record.session) ? createdAt : 0;
    await insertSession(
      account,
      { ...record, session: { ...record.session, id: sessionId, createdAt, updatedAt } },
      details,
    );
  } else if (status === 'duplicate') {
    const stored = await account.sessions.readSession(sessionId);
    if (stored === undefined) return false;
    const session = mergeSessions(stored.session, record.session);
    if (stored.isUploaded || hasReview(session))
      await account.sessions.writeRelated('pendingUpload', [sessionId]);
    await account.sessions.writeSessions([{ ...stored, session }]);
  }
  return true;
}

/**
 * Moves the guest's sessions and favourites into `account`. Each is copied before it is removed,
 * so an interrupted move can be repeated. Favourites beyond the plan's limit stay with the guest.
 */
export async function moveGuestData(guest: AccountStorage, account: AccountStorage): Promise<void> {
  for (const record of await guest.sessions.readSessions()) {
    const { id, source } = record.session;
    const details = await guest.sessions.readDetails(id);
    const hasUnreadableDetails =
      details === undefined && guest.sessions.hasRelated('sessionDetails', id);
    if (
      hasUnreadableDetails ||
      !(await account.sessions.runUpdate(() => copySession(account, record, details)))
    )
      continue;
    const workout = await guest.records.readRecord(
      getRelatedName('pendingWorkout', id),
      workoutSchema,
    );
    // The tombstone stops a repeated watch transfer from giving the guest a second copy.
    await guest.sessions.runUpdate(() =>
      source === 'watch'
        ? guest.sessions.deleteSessions([id], 'deletedSession')
        : guest.sessions.removeSessions([id]),
    );
    // Queued after the guest's entry is removed, so an interruption cannot write it twice.
    if (workout !== undefined)
      await account.sessions.runUpdate(() =>
        account.sessions.writeRelated('pendingWorkout', [id], workout),
      );
  }
  for (const { spotId } of listFavourites(guest.favourites.getState())) {
    if (await addFavourite(account, spotId)) await removeFavourite(guest, spotId);
  }
}
