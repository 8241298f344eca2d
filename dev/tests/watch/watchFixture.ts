import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { WatchSync } from '@/sync/watch/watchSync';
import { createSyntheticRecording } from '../../samples/syntheticRecording';
import { createWatchSimulator } from '../../watch/simulator';
import { createMemoryStore } from '../support/memoryStore';
import { createTestPhone } from '../support/testPhone';

export const START_TIME = Date.UTC(2026, 6, 20);

/** An offline phone and a simulated watch, on fake timers. `beforeWrite` can fail a phone write. */
export async function createWatchFixture(beforeWrite = undefined) {
  vi.useFakeTimers({ now: START_TIME });
  onTestFinished(() => void vi.useRealTimers());
  const clock = { getTime: () => Date.now() };
  const store = createMemoryStore(new Map(), beforeWrite);
  const phone = await createTestPhone({ clock, transport: null, isOnline: false, store });
  const fileStore = createMemoryStore();
  const states = new Map();

  function createState(name, initialState) {
    const json = JSON.stringify(states.get(name)?.getState() ?? initialState);
    return states
      .set(
        name,
        createStore(() => JSON.parse(json)),
      )
      .get(name);
  }

  const fixture = {
    phone,
    /** Restarts both devices from what they have persisted. */
    async restartDevices() {
      vi.clearAllTimers();
      await phone.restartApp();
      Object.assign(fixture, createWatchSimulator({ createState, fileStore, clock }));
      fixture.watchSync = new WatchSync({
        link: fixture.link,
        accounts: phone.manager,
        getTimeZone: () => 'UTC',
      });
    },
    /** Queues a session that starts on `dayOfMonth` of July 2026. */
    queueSession: (id, { userId = null, dayOfMonth = 1 } = {}) =>
      fixture.queue.enqueueSession(
        userId,
        createSyntheticRecording({ id, startedAt: Date.UTC(2026, 6, dayOfMonth) }),
      ),
    /** Sends the watch's files, scans them on the phone, and delivers the acknowledgements. */
    async transferSessions() {
      await fixture.queue.exchangeMessages();
      const result = await fixture.watchSync.scanFiles();
      await fixture.queue.exchangeMessages();
      return result;
    },
    async sendContext() {
      await fixture.watchSync.sendContext({
        storage: phone.storage,
        language: 'en',
        favourites: [],
      });
      await fixture.queue.exchangeMessages();
    },
    setConnection: (connection) => fixture.link.state.setState({ connection }),
    reconnectWatch() {
      fixture.setConnection('paired');
      fixture.setConnection('reachable');
    },
    getSyncStates: () =>
      Object.fromEntries(
        fixture.queue.state.getState().sessions.map(({ id, syncState }) => [id, syncState]),
      ),
  };
  await fixture.restartDevices();
  return fixture;
}
