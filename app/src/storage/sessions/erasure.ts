import { eraseReview, eraseTracks, type Erasure, type ErasureKind } from '@alun/core';
import { createEditTimestamp, type AccountStorage } from '../accountStorage';
import { getRelatedName, SUMMARY_PREFIX } from './sessionTable';

/** Idempotent, so an interrupted erasure is repeated. */
export function applyErasure(storage: AccountStorage, { kind, cutoff }: Erasure): Promise<void> {
  const { sessions } = storage;
  return sessions.runUpdate(async () => {
    const namePrefix = kind === 'reviews' ? SUMMARY_PREFIX : getRelatedName('sessionDetails', '');
    await storage.records.removeQuarantinedRecords((name) => name.startsWith(namePrefix));
    const records = await sessions.readSessions();
    if (kind === 'reviews') {
      const erasedRecords = records.flatMap((record) => {
        const session = eraseReview(record.session, cutoff);
        return session === record.session ? [] : { ...record, session };
      });
      await sessions.writeSessions(erasedRecords);
      return;
    }
    const laterIds = new Set(
      records.flatMap(({ session }) => (session.createdAt < cutoff ? [] : session.id)),
    );
    // An unreadable record can still hold positions, so the erasure covers it too.
    for (const id of sessions.listRelatedIds('sessionDetails')) {
      if (laterIds.has(id)) continue;
      const details = await sessions.readDetails(id);
      if (details === undefined) await sessions.removeRelated('sessionDetails', [id]);
      else if (details.track !== '')
        await sessions.writeRelated('sessionDetails', [id], {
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
    // On a slow clock, the cursor covers the account's sessions that this phone does not hold.
    storage.sync.getState().cursor?.serverUpdatedAt ?? 0,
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
