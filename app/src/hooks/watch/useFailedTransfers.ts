import { getErrorReason } from '@alun/core';
import { useMutation } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import type { FailedFile } from '@/sync/watch/receiveFiles';
import { useFileScan } from './useFileScan';
import { useWatchSyncInstance } from './useWatchSyncInstance';

/** When the files of one session fail for several reasons, the first of these is shown. */
const FAILURE_REASONS = [
  'storageWriteFailed',
  'watchFileVersionUnsupported',
  'watchFileCorrupt',
] as const;

interface FailedTransfer {
  sessionId: string;
  reason: (typeof FAILURE_REASONS)[number] | 'unknown';
}

interface FailedTransfers {
  /** One element per session, however many of its files failed. */
  transfers: FailedTransfer[];
  isRetrying: boolean;
  retryTransfers(): void;
  discardTransfer(sessionId: string): Promise<void>;
}

const emptyStore = createStore<FailedFile[]>(() => []);

function groupBySession(files: FailedFile[]): FailedTransfer[] {
  return [...new Set(files.map(({ sessionId }) => sessionId))].map((sessionId) => {
    const reasons = files
      .filter((file) => file.sessionId === sessionId)
      .map(({ error }) => getErrorReason(error));
    return {
      sessionId,
      reason: FAILURE_REASONS.find((reason) => reasons.includes(reason)) ?? 'unknown',
    };
  });
}

export function useFailedTransfers(): FailedTransfers {
  const watchSync = useWatchSyncInstance();
  const failedFiles = useStore(watchSync?.failedFiles ?? emptyStore);
  const { mutate, isPending } = useMutation({ mutationFn: useFileScan() });
  return {
    transfers: groupBySession(failedFiles),
    isRetrying: isPending,
    retryTransfers: () => mutate(),
    discardTransfer: async (sessionId) => watchSync?.discardFiles(sessionId),
  };
}
