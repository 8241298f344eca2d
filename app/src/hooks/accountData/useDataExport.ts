import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ExportScope, ExportSummary } from '@/sync/accountData/exportArchive';
import { exportData, type ExportProgress } from '@/sync/accountData/exportData';
import { useAccount, useRuntime } from '../useRuntime';

export interface DataExport {
  isRunning: boolean;
  /** Null until the first session is written. */
  progress: ExportProgress | null;
  summary: ExportSummary | undefined;
  error: unknown;
  startExport(scope: ExportScope): void;
  cancelExport(): void;
}

/** The export is cancelled when the component unmounts or the account changes. */
export function useDataExport(): DataExport {
  const account = useAccount();
  const { device, services } = useRuntime();
  const controller = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: ({ scope, signal }: { scope: ExportScope; signal: AbortSignal }) =>
      exportData(account, {
        scope,
        signal,
        device,
        files: services.files,
        onProgress: setProgress,
      }),
  });
  const cancelExport = useCallback(() => {
    controller.current?.abort();
    reset();
  }, [reset]);
  useEffect(() => cancelExport, [account, cancelExport]);
  return {
    isRunning: isPending,
    progress,
    summary: data,
    error,
    startExport(scope) {
      controller.current?.abort();
      controller.current = new AbortController();
      setProgress(null);
      mutate({ scope, signal: controller.current.signal });
    },
    cancelExport,
  };
}
