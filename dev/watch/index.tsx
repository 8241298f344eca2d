import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/SectionHeading';
import type { AppRuntime } from '@/runtime/appRuntime';
import type { WatchLink } from '@/services/watch/watchLink';
import { createBrowserState } from '../fakes/browserState';
import { createIndexedDbStore } from '../fakes/indexedDbStore';
import { loadSampleData } from '../samples/sampleData';
import { STORAGE_NAMESPACE } from '../storageNamespace';
import { WatchFace } from './face/WatchFace';
import { PlaybackControls } from './PlaybackControls';
import { QueueControls } from './QueueControls';
import { RecordingActions } from './RecordingActions';
import { createWatchSimulator } from './simulator';

declare const alunDev: { runtime: AppRuntime };

const simulator = createWatchSimulator({
  createState: createBrowserState,
  // A separate database, so that the phone's "Storage full" fault does not affect the watch.
  fileStore: createIndexedDbStore(`${STORAGE_NAMESPACE}-watch`, () => false),
  clock: { getTime: () => Date.now() },
});

export const simulatedWatchLink: WatchLink = simulator.link;

/** Exposed to browser tests as `window.alunDev.watch`. */
export const watchControls = {
  ...simulator,
  loadSampleData: (): Promise<number> =>
    loadSampleData(alunDev.runtime.activeAccount.getState().storage),
};

export function WatchPanel({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <>
      <SectionHeading title="Watch simulator" />
      <WatchFace simulator={simulator} runtime={runtime} />
      <RecordingActions simulator={simulator} runtime={runtime} />
      <PlaybackControls recorder={simulator.recorder} />
      <QueueControls simulator={simulator} />
    </>
  );
}
