import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createContext, type ContextInput } from './createContext';
import {
  receiveFiles,
  type FailedFile,
  type ScanResult,
  type WatchDependencies,
} from './receiveFiles';
import { openTransferLog, type TransferLog } from './transferLog';

/** The phone's side of the watch protocol. Its operations run one at a time, in call order. */
export class WatchSync {
  /** The files that the latest scan could not store. */
  readonly failedFiles: StoreApi<FailedFile[]> = createStore<FailedFile[]>(() => []);
  private readonly dependencies: WatchDependencies;
  private readonly mutex = new Mutex();
  private log: TransferLog | null = null;
  private sentContextKey: string | null = null;

  constructor(dependencies: WatchDependencies) {
    this.dependencies = dependencies;
  }

  /** The result's `failedFiles` omits sessions that already failed in the previous scan. */
  scanFiles(): Promise<ScanResult> {
    return this.runOperation(async (log) => {
      const reportedIds = this.failedFiles.getState().map(({ sessionId }) => sessionId);
      const { newSessions, failedFiles } = await receiveFiles(this.dependencies, log);
      this.failedFiles.setState(failedFiles, true);
      return {
        newSessions,
        failedFiles: failedFiles.filter(({ sessionId }) => !reportedIds.includes(sessionId)),
      };
    });
  }

  /** Deletes the phone's failed files of a session. The watch keeps its unacknowledged copy. */
  discardFiles(sessionId: string): Promise<void> {
    return this.runOperation(async () => {
      for (const file of this.failedFiles.getState()) {
        if (file.sessionId !== sessionId) continue;
        await this.dependencies.link.deleteFile(file.fileName);
        this.failedFiles.setState((files) => files.filter((other) => other !== file), true);
      }
    });
  }

  /** Sends the context if it, or the connection, differs from that of the previous call. */
  sendContext(input: ContextInput): Promise<void> {
    const { link, accounts } = this.dependencies;
    return this.runOperation(async (log) => {
      const context = await createContext(accounts.device, log, input);
      const connection = await link.getConnection();
      const contextKey = JSON.stringify([connection, context]);
      // WatchConnectivity refuses a context until the watch app is installed.
      const isInstalled = connection === 'paired' || connection === 'reachable';
      if (isInstalled && contextKey !== this.sentContextKey) {
        link.sendContext({ ...context, sentAt: input.storage.clock.getTime() });
      }
      this.sentContextKey = contextKey;
    });
  }

  private runOperation<Result>(operation: (log: TransferLog) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.log ??= await openTransferLog(this.dependencies.accounts.device.records);
      return operation(this.log);
    });
  }
}
