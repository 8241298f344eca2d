import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { Connectivity } from '@/services/connectivity/connectivity';
import type { AccountManager } from './accountManager';
import type { AccountScope } from './accountScope';

function bindAccountQueries(
  queryClient: QueryClient,
  { queryKey, storage, signal }: AccountScope,
): void {
  const sessionQueries = { queryKey: [queryKey, 'sessions'] };
  const unsubscribe = storage.sessions.revision.subscribe(() => {
    // Invalidation alone would let a first read that is still running return the old data.
    void queryClient
      .cancelQueries(sessionQueries)
      .then(() => queryClient.invalidateQueries(sessionQueries));
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    queryClient.removeQueries({ queryKey: [queryKey] });
  });
}

export function createQueryClient(
  { activeAccount }: AccountManager,
  connectivity: Connectivity,
): QueryClient {
  // Most queries read local storage, so none may pause while the device is offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  onlineManager.setEventListener((setOnline) => {
    setOnline(connectivity.getState().isOnline);
    return connectivity.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  bindAccountQueries(queryClient, activeAccount.getState());
  activeAccount.subscribe((account) => bindAccountQueries(queryClient, account));
  return queryClient;
}
