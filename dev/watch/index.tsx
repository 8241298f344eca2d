import type { AppRuntime } from '@/runtime/appRuntime';
import type { WatchLink } from '@/services/watch/watchLink';
import { loadSampleData } from '../samples/sampleData';

export const simulatedWatchLink: WatchLink | null = null;

declare const alunDev: { runtime: AppRuntime };

/** Exposed to browser tests as `window.alunDev.watch`. */
export const watchControls = {
  loadSampleData: (): Promise<number> =>
    loadSampleData(alunDev.runtime.activeAccount.getState().storage),
};

export function WatchPanel(_props: { runtime: AppRuntime }): null {
  return null;
}
