import { useStore } from 'zustand';
import { useAccount } from './useRuntime';

/** Counts the account's records that failed validation since launch. */
export function useUnreadableRecordCount(): number {
  return useStore(useAccount().storage.records.unreadableNames, (names) => names.length);
}
