import {
  eraseReview,
  eraseTracks,
  mergeSessions,
  type ErasureCutoffs,
  type ErasureKind,
  type ExportPage,
} from '@alun/core';
import type { AccountStorage } from '@/storage/accountStorage';
import { getPendingCutoff } from '@/storage/sessions/erasure';

export type SessionCopy = ExportPage['sessions'][number];

/** Applies every erasure that the phone or the server knows of, finished or not. */
export function applyKnownErasures(
  storage: AccountStorage,
  { session, details }: SessionCopy,
  serverCutoffs: ErasureCutoffs | null,
): SessionCopy {
  const getCutoff = (kind: ErasureKind): number =>
    Math.max(
      getPendingCutoff(storage, kind),
      storage.sync.getState().appliedErasureCutoffs[kind],
      serverCutoffs?.[kind] ?? 0,
    );
  const isTrackErased = session.createdAt < getCutoff('tracks');
  return {
    session: eraseReview(session, getCutoff('reviews')),
    details: details !== null && isTrackErased ? { ...details, ...eraseTracks(details) } : details,
  };
}

/** Returns the account's session as it will be once the phone's pending changes are uploaded. */
export async function resolveSession(
  storage: AccountStorage,
  remote: SessionCopy,
  serverCutoffs: ErasureCutoffs,
): Promise<SessionCopy> {
  const { sessions } = storage;
  const { id } = remote.session;
  const local = await sessions.readSession(id);
  const hasLocalChanges = local && (!local.isUploaded || sessions.hasRelated('pendingUpload', id));
  const session = hasLocalChanges ? mergeSessions(remote.session, local.session) : remote.session;
  const details = remote.details ?? (await sessions.readDetails(id)) ?? null;
  return applyKnownErasures(storage, { session, details }, serverCutoffs);
}
