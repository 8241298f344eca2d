import { useStore } from 'zustand';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { useIsOnline } from '../useIsOnline';
import { useAccount } from '../useRuntime';

export type BackupState =
  'uploaded' | 'queued' | 'offline' | 'consentRequired' | 'failed' | 'signedOut' | 'notQueued';

/** Refines `syncState` with the reason why a session is not uploaded. */
export function useBackupState({ syncState, isUploadPending }: LocalSession): BackupState {
  const { userId, storage } = useAccount();
  const isOnline = useIsOnline();
  const lacksConsent = useStore(
    storage.profile,
    ({ isDownloaded, consent }) => isDownloaded && consent === null,
  );
  if (userId === null) return 'signedOut';
  if (syncState === 'uploaded') return 'uploaded';
  if (!isUploadPending) return 'notQueued';
  if (lacksConsent) return 'consentRequired';
  if (!isOnline) return 'offline';
  return syncState === 'failed' ? 'failed' : 'queued';
}
