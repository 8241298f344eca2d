import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRenewalCheck } from './billing/useRenewalCheck';
import { useForecastPrefetch } from './forecast/useForecastPrefetch';
import { useCurrentUser } from './signIn/useCurrentUser';
import { useOnForeground } from './useOnForeground';
import { useAccount } from './useRuntime';
import { useWatchSync } from './watch/useWatchSync';

/** The work that continues whichever screen is open. */
export function useBackgroundTasks(): void {
  const { resumeTasks } = useAccount();
  useOnForeground(resumeTasks);
  // Stores the identity at every sign-in, so Profile can show it offline.
  useCurrentUser();
  useRenewalCheck();
  useForecastPrefetch();
  useWatchSync();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
