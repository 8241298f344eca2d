import { eraseReview, eraseTracks, type Erasure, type ErasureKind } from '@alun/core';
import { createEditTimestamp, type AccountStorage } from '../accountStorage';

/** Idempotent, so an interrupted erasure is repeated. */
export function applyErasure(
  { sessions }: AccountStorage,
  { kind, cutoff }: Erasure,
): Promise<void> {
  return sessions.runUpdate(async () => {
    const records = await sessions.readSessions();
    if (kind === 'reviews') {
      const erasedRecords = records.flatMap((record) => {
        const session = eraseReview(record.session, cutoff);
        return session === record.session ? [] : { ...record, session };
      });
      await sessions.writeSessions(erasedRecords);
      return;
    }
    for (const { session } of records) {
      const details =
        session.createdAt < cutoff ? await sessions.readDetails(session.id) : undefined;
      if (details?.track)
        await sessions.writeRelated('sessionDetails', [session.id], {
          ...details,
          ...eraseTracks(details),
        });
    }
  });
}

/** Applies the requested erasures to the phone. An account's stay queued for the server. */
export async function applyPendingErasures(storage: AccountStorage): Promise<void> {
  for (const erasure of storage.sync.getState().pendingErasures) {
    if (erasure.isAppliedLocally) continue;
    await applyErasure(storage, erasure);
    const replacement = storage.userId === null ? [] : [{ ...erasure, isAppliedLocally: true }];
    await storage.sync.updateState((state) => ({
      ...state,
      pendingErasures: state.pendingErasures.flatMap((other) =>
        other === erasure ? replacement : other,
      ),
    }));
  }
}

/** Erases the GPS tracks, or the notes and ratings, of every existing session on every device. */
export async function requestErasure(storage: AccountStorage, kind: ErasureKind): Promise<void> {
  const latestTimestamp = (await storage.sessions.readSessions()).reduce(
    (latest, { session }) =>
      Math.max(latest, kind === 'tracks' ? session.createdAt : session.updatedAt),
    0,
  );
  const cutoff = createEditTimestamp(storage, latestTimestamp);
  await storage.sync.updateState((state) => ({
    ...state,
    minTimestamp: cutoff + 1,
    pendingErasures: [...state.pendingErasures, { kind, cutoff, isAppliedLocally: false }],
  }));
  await applyPendingErasures(storage);
}

/** The highest cutoff that the server has not applied yet, which downloads must still honour. */
export function getPendingCutoff({ sync }: AccountStorage, kind: ErasureKind): number {
  const erasures = sync.getState().pendingErasures.filter((erasure) => erasure.kind === kind);
  return Math.max(0, ...erasures.map(({ cutoff }) => cutoff));
}
