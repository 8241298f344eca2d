import { useStore } from 'zustand';
import { usePlan } from '../usePlan';
import { useAccount } from '../useRuntime';

/** True while the account may hold sessions that the plan shows and this phone lacks. */
export function useIsHistoryIncomplete(): boolean {
  const { userId, storage } = useAccount();
  const { plan } = usePlan();
  return useStore(
    storage.sync,
    ({ cursor, hasFullHistory }) =>
      userId !== null && (plan === 'pro' ? !hasFullHistory : cursor === null),
  );
}
