import type { Clock } from '@alun/core';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/keyValueStore';
import { INITIAL_RECORDER_STATE, Recorder } from './recorder';
import { createSimulatedLink, INITIAL_LINK_STATE, type SimulatedLink } from './simulatedLink';
import { INITIAL_QUEUE_STATE, TransferQueue } from './transferQueue';

export interface WatchSimulator {
  link: SimulatedLink;
  queue: TransferQueue;
  recorder: Recorder;
}

interface SimulatorDependencies {
  createState<State extends object>(name: string, initialState: State): StoreApi<State>;
  fileStore: KeyValueStore;
  clock: Clock;
}

/** Resumes the recording and the transfers that `createState` and `fileStore` have persisted. */
export function createWatchSimulator({
  createState,
  fileStore,
  clock,
}: SimulatorDependencies): WatchSimulator {
  const link = createSimulatedLink(createState('watchLink', INITIAL_LINK_STATE), fileStore);
  const queue = new TransferQueue(createState('watchQueue', INITIAL_QUEUE_STATE), link, fileStore);
  const recorderState = createState('watchRecorder', INITIAL_RECORDER_STATE);
  const recorder = new Recorder(recorderState, queue, fileStore, clock);
  void recorder.resumeRecording();
  return { link, queue, recorder };
}
