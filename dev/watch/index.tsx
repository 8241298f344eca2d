import type { AppRuntime } from '@/runtime/appRuntime';
import type { WatchLink } from '@/services/watch/watchLink';

export const simulatedWatchLink: WatchLink | null = null;

/** Exposed to browser tests as `window.alunDev.watch`. */
export const watchControls = {};

export function WatchPanel(_props: { runtime: AppRuntime }): null {
  return null;
}
