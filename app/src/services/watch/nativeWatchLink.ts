import type { WatchLink } from './watchLink';

export function createNativeWatchLink(): WatchLink | null {
  return null;
}
