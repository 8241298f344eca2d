import {
  computeSessionTotals,
  createWatchFileName,
  encodeWatchSessionFile,
  PLAN_LIMITS,
  type Recording,
  type SyncState,
  type WatchContext,
} from '@alun/core';
import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/keyValueStore';
import { SimulatedDirectory } from './simulatedDirectory';
import type { SimulatedLink } from './simulatedLink';

interface QueuedSession extends Pick<Recording, 'id' | 'startedAt' | 'endedAt'> {
  waveCount: number;
  syncState: Extract<SyncState, 'watchOnly' | 'onPhone'>;
}

interface QueueState {
  /** Null until the phone's first context arrives. */
  context: WatchContext | null;
  /** Newest first. */
  sessions: QueuedSession[];
}

export const INITIAL_QUEUE_STATE: QueueState = { context: null, sessions: [] };

/** Selects every unacknowledged session, and the newest 10 acknowledged ones that are not erased. */
function selectRetainedSessions({ context, sessions }: QueueState): QueuedSession[] {
  const isErased = ({ id, endedAt }: QueuedSession): boolean =>
    context !== null &&
    (endedAt <= context.erasureCutoff || context.deletedSessionIds.includes(id));
  const acknowledgedSessions = sessions
    .filter((session) => session.syncState === 'onPhone' && !isErased(session))
    .slice(0, PLAN_LIMITS.free.sessionCount);
  return sessions.filter(
    (session) => session.syncState === 'watchOnly' || acknowledgedSessions.includes(session),
  );
}

/** The watch's side of the protocol. */
export class TransferQueue {
  readonly state: StoreApi<QueueState>;
  private readonly link: SimulatedLink;
  private readonly directory: SimulatedDirectory;
  private readonly mutex = new Mutex();
  /** The sessions transferred since the connection last changed. */
  private readonly sentIds = new Set<string>();

  constructor(state: StoreApi<QueueState>, link: SimulatedLink, fileStore: KeyValueStore) {
    this.state = state;
    this.link = link;
    this.directory = new SimulatedDirectory(fileStore, 'sessions');
    link.onConnectionChange(() => this.sentIds.clear());
    link.state.subscribe(() => void this.exchangeMessages());
    void this.exchangeMessages();
  }

  async enqueueSession(userId: string | null, recording: Recording): Promise<void> {
    const { id, startedAt, endedAt, details } = recording;
    const { waveCount } = computeSessionTotals(details.rides);
    await this.directory.writeFile(id, encodeWatchSessionFile(userId, recording));
    this.state.setState(({ sessions }) => ({
      sessions: [{ id, startedAt, endedAt, waveCount, syncState: 'watchOnly' }, ...sessions],
    }));
    void this.exchangeMessages();
  }

  /** Applies the phone's messages, then sends each unacknowledged session once per connection. */
  exchangeMessages(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.link.state.getState().connection !== 'reachable') return;
      await this.receiveMessages();
      for (const { id, syncState } of [...this.state.getState().sessions].reverse()) {
        if (syncState === 'onPhone' || this.sentIds.has(id)) continue;
        this.sentIds.add(id);
        const fileName = createWatchFileName(id, crypto.randomUUID());
        await this.link.transferFile(fileName, await this.directory.readFile(id));
      }
    });
  }

  private async receiveMessages(): Promise<void> {
    const { pendingContext, pendingAcknowledgedIds } = this.link.state.getState();
    if (pendingContext === null && pendingAcknowledgedIds.length === 0) return;
    const previous = this.state.getState();
    const context = pendingContext ?? previous.context;
    const sessions = previous.sessions.map((session): QueuedSession =>
      pendingAcknowledgedIds.includes(session.id) ? { ...session, syncState: 'onPhone' } : session,
    );
    const retainedSessions = selectRetainedSessions({ context, sessions });
    this.state.setState({ context, sessions: retainedSessions });
    this.link.state.setState({ pendingContext: null, pendingAcknowledgedIds: [] });
    await this.directory.deleteFiles(
      sessions.filter((session) => !retainedSessions.includes(session)).map(({ id }) => id),
    );
  }
}
