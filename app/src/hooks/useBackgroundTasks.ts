import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRenewalCheck } from './billing/useRenewalCheck';
import { useForecastPrefetch } from './forecast/useForecastPrefetch';
import { useOnForeground } from './useOnForeground';
import { useAccount } from './useRuntime';
import { useWatchSync } from './watch/useWatchSync';

/** The work that continues whichever screen is open. */
export function useBackgroundTasks(): void {
  const { resumeTasks } = useAccount();
  useOnForeground(resumeTasks);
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
