import type { Session } from '@alun/core';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { previewRetention } from '@/storage/sessions/retention';
import { useAccount } from '../useRuntime';
import { useSessionQuery } from '../useSessionQuery';

/** The sessions that the next recording would remove from the phone. */
export function useNextPrunedSessions(): Session[] {
  const { entitlement, isDownloaded } = useStore(useAccount().storage.profile);
  const { data } = useSessionQuery(
    ['retention', entitlement.plan, isDownloaded],
    ({ storage }) => previewRetention(storage, Infinity),
    // The preview also reads hidden sessions, so it must not rerun for edits on other screens.
    { enabled: useIsFocused() },
  );
  return data?.removedSessions ?? [];
}
