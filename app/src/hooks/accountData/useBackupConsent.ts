import type { Consent } from '@alun/core';
import { useStore } from 'zustand';
import { withdrawBackup } from '@/sync/accountData/withdrawBackup';
import { grantConsent } from '@/sync/consent';
import { useAccount } from '../useRuntime';

interface BackupConsent {
  consent: Consent | null;
  /** False until the account's profile is downloaded. */
  isKnown: boolean;
  grantConsent(): Promise<void>;
  withdrawConsent(onProgress: (copiedCount: number) => void): Promise<void>;
}

export function useBackupConsent(): BackupConsent {
  const account = useAccount();
  const { consent, isDownloaded } = useStore(account.storage.profile);
  return {
    consent,
    isKnown: isDownloaded,
    grantConsent: () => grantConsent(account),
    withdrawConsent: (onProgress) => withdrawBackup(account, onProgress),
  };
}
