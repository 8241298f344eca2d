import { getDeviceTimeZone } from '@/i18n/deviceLocale';
import type { AppRuntime } from '@/runtime/appRuntime';
import { WatchSync } from '@/sync/watch/watchSync';
import { useRuntime } from '../useRuntime';

const instances = new WeakMap<AppRuntime, WatchSync>();

function getWatchSync(runtime: AppRuntime): WatchSync | null {
  const link = runtime.services.watch;
  if (link === null) return null;
  const watchSync =
    instances.get(runtime) ??
    new WatchSync({ link, accounts: runtime, getTimeZone: getDeviceTimeZone });
  instances.set(runtime, watchSync);
  return watchSync;
}

/** Returns null on a phone that supports no watch. */
export function useWatchSyncInstance(): WatchSync | null {
  return getWatchSync(useRuntime());
}
