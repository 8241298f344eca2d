import {
  WATCH_PROTOCOL_VERSION,
  watchAcknowledgementSchema,
  watchContextSchema,
  type WatchContext,
} from '@alun/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { WatchConnection, WatchLink } from '@/services/watch/watchLink';
import { SimulatedDirectory } from './simulatedDirectory';

const TRANSFER_FAULTS = {
  none: (text: string): string => text,
  copyFailure: (): null => null,
  truncated: (text: string): string => text.slice(0, text.length / 2),
  newerVersion: (text: string): string =>
    JSON.stringify({ ...JSON.parse(text), schemaVersion: WATCH_PROTOCOL_VERSION + 1 }),
};

interface LinkState {
  connection: WatchConnection;
  /** Applies to each file that the watch sends. */
  transferFault: keyof typeof TRANSFER_FAULTS;
  /** The phone's messages that the watch has not received yet. */
  pendingContext: WatchContext | null;
  pendingAcknowledgedIds: string[];
}

export const INITIAL_LINK_STATE: LinkState = {
  connection: 'reachable',
  transferFault: 'none',
  pendingContext: null,
  pendingAcknowledgedIds: [],
};

/** A fake of WatchConnectivity: the phone's WatchLink, plus the watch's end. */
export interface SimulatedLink extends WatchLink {
  state: StoreApi<LinkState>;
  transferFile(fileName: string, text: string): Promise<void>;
}

export function createSimulatedLink(
  state: StoreApi<LinkState>,
  fileStore: KeyValueStore,
): SimulatedLink {
  const directory = new SimulatedDirectory(fileStore, 'received');
  const receivedCount = createStore(() => 0);
  const errorCount = createStore(() => 0);
  return {
    state,
    async transferFile(fileName, text) {
      const receivedText = TRANSFER_FAULTS[state.getState().transferFault](text);
      if (receivedText === null) return errorCount.setState((count) => count + 1);
      await directory.writeFile(fileName, receivedText);
      receivedCount.setState((count) => count + 1);
    },
    getConnection: async () => state.getState().connection,
    onConnectionChange: (listener) =>
      state.subscribe(
        ({ connection }, previous) => connection !== previous.connection && listener(),
      ),
    onFileReceived: receivedCount.subscribe,
    onReceiveError: errorCount.subscribe,
    listFileNames: () => directory.listFileNames(),
    readFile: (fileName) => directory.readFile(fileName),
    deleteFile: (fileName) => directory.deleteFiles([fileName]),
    sendAcknowledgement(acknowledgement) {
      const { sessionIds } = watchAcknowledgementSchema.parse(acknowledgement);
      state.setState({
        pendingAcknowledgedIds: [...state.getState().pendingAcknowledgedIds, ...sessionIds],
      });
    },
    sendContext: (context) => state.setState({ pendingContext: watchContextSchema.parse(context) }),
  };
}
