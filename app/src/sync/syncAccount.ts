import type { AccountStorage } from '@/storage/accountStorage';
import { downloadChanges } from './downloadChanges';
import { runAllSteps } from './runAllSteps';
import type { SyncContext } from './syncContext';
import { uploadErasures } from './uploadErasures';
import { uploadFavourites, uploadSettings } from './uploadPreferences';
import { queueRemainingSessions, uploadDeletions, uploadSessions } from './uploadSessions';

/** Uploads wait for erasures: a cutoff that the server clamps afterwards would cover them. */
function hasUploadableSessions({ profile, sessions, sync }: AccountStorage): boolean {
  return (
    profile.getState().consent !== null &&
    sync.getState().pendingErasures.length === 0 &&
    sessions.listRelatedIds('pendingUpload').length > 0
  );
}

export function hasPendingChanges(storage: AccountStorage): boolean {
  return (
    storage.settings.getState().isUploadPending ||
    storage.favourites.getState().pendingOperations.length > 0 ||
    storage.sync.getState().pendingErasures.length > 0 ||
    storage.sessions.listRelatedIds('pendingDeletion').length > 0 ||
    hasUploadableSessions(storage)
  );
}

/** One round of a signed-in account's sync. Every step is idempotent. */
export function syncAccount(context: SyncContext): Promise<void> {
  return runAllSteps([
    () => uploadDeletions(context),
    () => uploadErasures(context),
    () => uploadSettings(context),
    () => uploadFavourites(context),
    // Before the uploads, because the plan and the consent decide what is uploaded.
    () => downloadChanges(context),
    () => queueRemainingSessions(context),
    async () => {
      if (!hasUploadableSessions(context.storage)) return;
      await uploadSessions(context);
      // The server may have merged the uploads with another phone's edits.
      await downloadChanges(context);
    },
  ]);
}
