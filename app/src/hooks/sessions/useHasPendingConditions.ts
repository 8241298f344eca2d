import { useStore } from 'zustand';
import { useAccount } from '../useRuntime';

/** True while the session's conditionsSnapshot is still to be filled in. */
export function useHasPendingConditions(sessionId: string): boolean {
  const { sessions } = useAccount().storage;
  return useStore(sessions.revision, () => sessions.hasRelated('pendingConditions', sessionId));
}
