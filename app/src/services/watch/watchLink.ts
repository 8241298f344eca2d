import type { WatchAcknowledgement, WatchContext } from '@alun/core';

/** A watch is `reachable` only while its app runs. A `paired` one still transfers when in range. */
export type WatchConnection = 'notPaired' | 'appNotInstalled' | 'paired' | 'reachable';

/** The phone's end of the transport. Each `on…` method returns its unsubscribe function. */
export interface WatchLink {
  getConnection(): Promise<WatchConnection>;
  onConnectionChange(listener: () => void): () => void;
  onFileReceived(listener: () => void): () => void;
  /** Fires when a file arrived but could not be written to the phone. */
  onReceiveError(listener: () => void): () => void;
  /** A received file stays on the phone, across launches, until `deleteFile`. */
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
  /** Queued until the watch is in range. */
  sendAcknowledgement(acknowledgement: WatchAcknowledgement): void;
  /** Replaces any context that the watch has not received yet. */
  sendContext(context: WatchContext): void;
}
