import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { AccountScope } from '@/runtime/accountScope';
import { useAccount } from './useRuntime';

/** A query over the active account's stored sessions. It reruns whenever one of them changes. */
export function useSessionQuery<Data>(
  key: readonly unknown[],
  readData: (account: AccountScope) => Promise<Data>,
  options: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({
    staleTime: Infinity,
    ...options,
    queryKey: [account.queryKey, 'sessions', ...key],
    queryFn: () => readData(account),
  });
}
