import { WatchFileError } from '@alun/core';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedSession } from '@/sync/watch/receiveFiles';
import { useRuntime } from '../useRuntime';
import { useWatchSyncInstance } from './useWatchSyncInstance';

/** Reveals no figure of a session that belongs to another account. */
function formatArrival(
  t: TFunction<'watch'>,
  sessions: ReceivedSession[],
  activeUserId: string | null,
): string {
  const [first, ...others] = sessions.filter(({ userId }) => userId === activeUserId);
  if (first === undefined) {
    return t(
      sessions.some(({ userId }) => userId === null) ? 'arrival.guest' : 'arrival.otherAccount',
    );
  }
  return others.length === 0
    ? t('arrival.single', { count: first.waveCount })
    : t('arrival.multiple', { sessionCount: others.length + 1 });
}

/** Returns a function that stores the received files and shows the outcome. It never rejects. */
export function useFileScan(): () => Promise<void> {
  const { t } = useTranslation('watch');
  const { activeAccount, notices } = useRuntime();
  const watchSync = useWatchSyncInstance();
  return useCallback(async () => {
    await watchSync?.scanFiles().then(({ newSessions, failedFiles }) => {
      if (failedFiles.length > 0) {
        notices.showError(
          new WatchFileError(
            'watchFileNotStored',
            `failed to store ${failedFiles.length} watch files`,
          ),
        );
      } else if (newSessions.length > 0) {
        notices.showMessage(formatArrival(t, newSessions, activeAccount.getState().userId));
      }
    }, notices.showError);
  }, [t, activeAccount, notices, watchSync]);
}
