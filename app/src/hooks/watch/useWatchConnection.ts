import { useCallback, useEffect, useState } from 'react';
import type { WatchConnection } from '@/services/watch/watchLink';
import { useOnForeground } from '../useOnForeground';
import { useNotices, useServices } from '../useRuntime';

export type WatchStatus = WatchConnection | 'checking' | 'unsupported';

export function useWatchConnection(): WatchStatus {
  const link = useServices().watch;
  const { showError } = useNotices();
  const [status, setStatus] = useState<WatchStatus>(link === null ? 'unsupported' : 'checking');
  const refreshStatus = useCallback(
    () => void link?.getConnection().then(setStatus, showError),
    [link, showError],
  );
  useOnForeground(refreshStatus);
  useEffect(() => {
    refreshStatus();
    return link?.onConnectionChange(refreshStatus);
  }, [link, refreshStatus]);
  return status;
}
