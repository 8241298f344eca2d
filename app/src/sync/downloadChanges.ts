import {
  downloadChangesContract,
  ERASURE_KINDS,
  eraseReview,
  mergeSessions,
  type ErasureCutoffs,
  type ResponseOf,
} from '@alun/core';
import type { AccountStorage } from '@/storage/accountStorage';
import { applyErasure, getPendingCutoff } from '@/storage/sessions/erasure';
import { selectPhoneOnlySessions } from '@/storage/sessions/retention';
import type { SessionRecord } from '@/storage/sessions/sessionTable';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from './syncContext';

type Changes = ResponseOf<typeof downloadChangesContract>;

/** The account's copies are gone. Queueing the phone's copies also exempts them from pruning. */
function markBackupRemoved({ sessions }: AccountStorage): Promise<void> {
  return sessions.runUpdate(async () => {
    const uploaded = (await sessions.readSessions()).filter(({ isUploaded }) => isUploaded);
    await sessions.writeRelated(
      'pendingUpload',
      uploaded.map(({ session }) => session.id),
    );
    await sessions.writeSessions(uploaded.map((record) => ({ ...record, isUploaded: false })));
  });
}

function storeSessions(storage: AccountStorage, changes: Changes): Promise<void> {
  const { sessions } = storage;
  return sessions.runUpdate(async () => {
    await sessions.deleteSessions(changes.deletedSessionIds, 'deletedSession');
    const remoteSessions = changes.sessions
      .filter(({ id }) => !sessions.isDeleted(id))
      .map((session) => eraseReview(session, getPendingCutoff(storage, 'reviews')));
    const localRecords = await sessions.readSessions(remoteSessions.map(({ id }) => id));
    const localById = new Map(localRecords.map((record) => [record.session.id, record]));
    const records = remoteSessions.map((session): SessionRecord => {
      const local = localById.get(session.id);
      if (local === undefined) return { session, isUploaded: true, healthRecordId: null };
      // Without local changes the server's copy wins outright, since it may have clamped a timestamp.
      const isSynced = local.isUploaded && !sessions.hasRelated('pendingUpload', session.id);
      return { ...local, session: isSynced ? session : mergeSessions(session, local.session) };
    });
    await sessions.writeRelated(
      'pendingUpload',
      selectPhoneOnlySessions(storage, records).map(({ id }) => id),
    );
    const lackingConditions = records.filter(
      ({ session }) => session.spotId !== null && session.conditionsSnapshot === null,
    );
    await sessions.writeRelated(
      'pendingConditions',
      lackingConditions.map(({ session }) => session.id),
    );
    await sessions.writeSessions(records);
  });
}

async function applyRemoteErasures(
  storage: AccountStorage,
  cutoffs: ErasureCutoffs,
): Promise<void> {
  for (const kind of ERASURE_KINDS) {
    const cutoff = cutoffs[kind];
    if (cutoff <= storage.sync.getState().appliedErasureCutoffs[kind]) continue;
    await applyErasure(storage, { kind, cutoff });
    await storage.sync.updateState((state) => ({
      ...state,
      appliedErasureCutoffs: { ...state.appliedErasureCutoffs, [kind]: cutoff },
      // It decreases when the server clamped a cutoff. A future minimum would give successive edits
      // the same timestamp, and the server would discard the second as a repeat.
      minTimestamp:
        Math.max(
          ...Object.values(cutoffs),
          ...state.pendingErasures.map((erasure) => erasure.cutoff),
        ) + 1,
    }));
  }
}

/** Returns true when more pages follow. */
async function downloadPage({ storage, api }: SyncContext): Promise<boolean> {
  const { cursor } = storage.sync.getState();
  const previousProfile = storage.profile.getState();
  const changes = await api.callOperation(downloadChangesContract, { cursor }, TRANSFER_TIMEOUT_MS);
  const { entitlement, consent, settings, favourites, hasMore } = changes;
  // A purchase or a consent that was stored during the request is newer than its response.
  await storage.profile.updateState((current) => ({
    entitlement:
      current.entitlement === previousProfile.entitlement ? entitlement : current.entitlement,
    consent: current.consent === previousProfile.consent ? consent : current.consent,
    isDownloaded: true,
  }));
  await storage.settings.updateState((current) =>
    settings === null || current.isUploadPending ? current : { settings, isUploadPending: false },
  );
  await storage.favourites.updateState((current) => ({ ...current, confirmed: favourites }));
  const isBackupRemoved = changes.cursor.backupGeneration !== (cursor?.backupGeneration ?? 0);
  if (isBackupRemoved) await markBackupRemoved(storage);
  await applyRemoteErasures(storage, changes.erasureCutoffs);
  await storeSessions(storage, changes);
  // A free cursor restarts the Pro history, which would download it again at every renewal.
  const isRenewalUnverified = entitlement.plan !== changes.cursor.plan;
  if (isRenewalUnverified && cursor?.plan === 'pro' && !isBackupRemoved) return false;
  // The cursor is stored last, so an interrupted page is downloaded again.
  await storage.sync.updateState((state) => ({
    ...state,
    cursor: changes.cursor,
    hasFullHistory: changes.cursor.plan === 'pro' && !hasMore,
  }));
  return hasMore;
}

/** Downloads the plan, consent, settings, favourites, session summaries and tombstones. */
export async function downloadChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await downloadPage(context);
}
