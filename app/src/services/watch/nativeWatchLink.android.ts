import type { WatchLink } from './watchLink';

/** The watch app exists for Apple Watch only. */
export function createNativeWatchLink(): WatchLink | null {
  return null;
}
