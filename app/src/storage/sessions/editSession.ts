import {
  computeSessionTotals,
  hasReview,
  sessionSchema,
  type ForecastHour,
  type Session,
  type Spot,
} from '@alun/core';
import { createEditTimestamp, type AccountStorage } from '../accountStorage';

export class MissingSessionError extends Error {
  override readonly name = 'MissingSessionError';
  readonly reason = 'sessionMissing';
}

/** `edit` returns the fields to change, or null for no change. */
function editSession(
  storage: AccountStorage,
  id: string,
  edit: (session: Session) => Promise<Partial<Session> | null>,
): Promise<void> {
  const { sessions, userId } = storage;
  return sessions.runUpdate(async () => {
    const record = await sessions.readSession(id);
    if (record === undefined)
      throw new MissingSessionError(`session ${id} is missing or unreadable`);
    const changes = await edit(record.session);
    if (changes === null) return;
    const session = sessionSchema.parse({ ...record.session, ...changes });
    // The queue entry comes first: after a crash, a needless upload is harmless and a missed one is not.
    if (userId !== null && (record.isUploaded || hasReview(session)))
      await sessions.writeRelated('pendingUpload', [id]);
    await sessions.writeSessions([{ ...record, session }]);
  });
}

/** A blank note is stored as null. */
export function updateReview(
  storage: AccountStorage,
  id: string,
  changes: Partial<Pick<Session, 'rating' | 'note'>>,
): Promise<void> {
  return editSession(storage, id, async (session) => {
    const { rating, note: text } = { ...session, ...changes };
    const note = text?.trim() ? text : null;
    if (rating === session.rating && note === session.note) return null;
    return { rating, note, updatedAt: createEditTimestamp(storage, session.updatedAt) };
  });
}

/** Counts or excludes `rides[rideIndex]`, and recomputes the totals. */
export function correctRide(
  storage: AccountStorage,
  id: string,
  rideIndex: number,
  isWave: boolean,
): Promise<void> {
  return editSession(storage, id, async (session) => {
    const rides = (await storage.sessions.readDetails(id))?.rides ?? [];
    const ride = rides[rideIndex];
    if (ride === undefined)
      throw new MissingSessionError(`session ${id} has no ride at index ${rideIndex}`);
    const corrections = session.corrections.filter(
      (correction) => correction.rideIndex !== rideIndex,
    );
    if (isWave !== (ride.exclusionReason === null)) corrections.push({ rideIndex, isWave });
    return {
      corrections,
      ...computeSessionTotals(rides, corrections),
      correctionsUpdatedAt: createEditTimestamp(storage, session.correctionsUpdatedAt),
    };
  });
}

/** The previous spot's conditions are dropped and the new spot's are filled in later. */
export function changeSessionSpot(
  storage: AccountStorage,
  id: string,
  spot: Spot | null,
): Promise<void> {
  return editSession(storage, id, async (session) => {
    if (session.spotId === (spot?.id ?? null)) return null;
    if (spot !== null) await storage.sessions.writeRelated('pendingConditions', [id]);
    return {
      spotId: spot?.id ?? null,
      spotName: spot?.name ?? null,
      timeZone: spot?.timeZone ?? session.timeZone,
      conditionsSnapshot: null,
      correctionsUpdatedAt: createEditTimestamp(storage, session.correctionsUpdatedAt),
    };
  });
}

/** Changes neither last-write-wins timestamp. Conditions of another spot are ignored. */
export function storeConditions(
  storage: AccountStorage,
  id: string,
  conditions: ForecastHour,
): Promise<void> {
  return editSession(storage, id, async ({ spotId, conditionsSnapshot }) =>
    conditionsSnapshot === null && spotId === conditions.spotId
      ? { conditionsSnapshot: conditions }
      : null,
  );
}

export function deleteSession({ sessions, userId }: AccountStorage, id: string): Promise<void> {
  return sessions.runUpdate(() =>
    sessions.deleteSessions([id], userId === null ? 'deletedSession' : 'pendingDeletion'),
  );
}
