import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { getRuntime, type AppRuntime } from '@/runtime/appRuntime';
import type { AppServices } from '@/services/appServices';
import { fontAssets } from '@/theme/fontAssets';

type LaunchState = { runtime: AppRuntime | null } | { error: unknown };

/** Opens local storage and the fonts. Returns null until then, and throws when that fails. */
export function useLaunch(services: AppServices): AppRuntime | null {
  const [state, setState] = useState<LaunchState>({ runtime: null });
  useEffect(() => {
    // Without the bundled fonts the app still works, in the system font.
    Promise.all([getRuntime(services), loadAsync(fontAssets).catch(console.warn)])
      .then(
        ([runtime]) => setState({ runtime }),
        (error: unknown) => setState({ error }),
      )
      .finally(hideSplashScreen);
  }, [services]);
  if ('error' in state) throw state.error;
  return state.runtime;
}
