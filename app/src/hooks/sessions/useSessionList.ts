import type { UseQueryResult } from '@tanstack/react-query';
import { listSessions, type SessionList } from '@/storage/sessions/readSessions';
import { usePlan } from '../usePlan';
import { useAccount } from '../useRuntime';
import { useSessionQuery } from '../useSessionQuery';

/** The newest `count` sessions that the plan shows, from local storage. */
export function useSessionList(count: number): UseQueryResult<SessionList> {
  const { queryKey } = useAccount();
  const { plan } = usePlan();
  return useSessionQuery(['list', plan, count], ({ storage }) => listSessions(storage, count), {
    // The rows stay on screen while a larger count loads, but never those of another account.
    placeholderData: (previousList, previousQuery) =>
      previousQuery?.queryKey[0] === queryKey ? previousList : undefined,
  });
}
