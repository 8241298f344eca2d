import { useStore } from 'zustand';
import { useAccount } from '../useRuntime';

/** The number of stored sessions that failed validation since launch. */
export function useUnreadableCount(): number {
  const { records, sessions } = useAccount().storage;
  return useStore(records.unreadableNames, () => sessions.countUnreadable());
}
