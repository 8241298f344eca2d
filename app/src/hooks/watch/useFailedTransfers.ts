import { getErrorReason } from '@alun/core';
import { useMutation } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import type { FailedFile } from '@/sync/watch/receiveFiles';
import { useFileScan } from './useFileScan';
import { useWatchSyncInstance } from './useWatchSyncInstance';

const FAILURE_REASONS = [
  'watchFileCorrupt',
  'watchFileVersionUnsupported',
  'storageWriteFailed',
] as const;

export interface FailedTransfer {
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

export function useFailedTransfers(): FailedTransfers {
  const watchSync = useWatchSyncInstance();
  const failedFiles = useStore(watchSync?.failedFiles ?? emptyStore);
  const { mutate, isPending } = useMutation({ mutationFn: useFileScan() });
  const errors = new Map(failedFiles.map(({ sessionId, error }) => [sessionId, error]));
  return {
    transfers: [...errors].map(([sessionId, error]) => ({
      sessionId,
      reason: FAILURE_REASONS.find((reason) => reason === getErrorReason(error)) ?? 'unknown',
    })),
    isRetrying: isPending,
    retryTransfers: () => mutate(),
    discardTransfer: async (sessionId) => watchSync?.discardFiles(sessionId),
  };
}
