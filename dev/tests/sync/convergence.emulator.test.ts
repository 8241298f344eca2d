import { ApiError, DAY_MS, DEFAULT_SETTINGS, HOUR_MS, MINUTE_MS, sessionSchema } from '@alun/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApiClient } from '@/api/apiClient';
import { openAccountStorage } from '@/storage/accountStorage';
import { addFavourite, listFavourites, removeFavourite } from '@/storage/favourites';
import { correctRide, deleteSession, updateReview } from '@/storage/sessions/editSession';
import { readAllSessions } from '@/storage/sessions/readSessions';
import { updateSettings } from '@/storage/settings';
import { loadSessionDetails } from '@/sync/loadSessionDetails';
import { hasPendingChanges, syncAccount } from '@/sync/syncAccount';
import { createMemoryStore } from '../support/memoryStore';
import { createSyncFixture } from '../support/syncFixture';
import { recordSession } from '../support/testPhone';

const STEP_COUNT = 70;
const SEED_COUNT = Number(process.env.SYNC_SIMULATION_SEED_COUNT ?? 6);
const CLOCK_SKEWS_MS = [
  [0, 0],
  [3 * HOUR_MS, 0],
  [-10 * MINUTE_MS - 1, 5 * MINUTE_MS + 1],
];
const EDIT_GROUPS = {
  updatedAt: ['rating', 'note'],
  correctionsUpdatedAt: ['corrections', 'waveCount'],
};

const stepArbitrary = fc.noBias(
  fc.record({
    phoneIndex: fc.nat(1),
    action: fc.constantFrom(
      'record',
      'record',
      'review',
      'review',
      'review',
      'correct',
      'correct',
      'delete',
      'preferences',
      'sync',
      'sync',
      'sync',
      'sync',
    ),
    choice: fc.nat(1000),
    /** The app is killed instead of making the write at this index. */
    killedWriteIndex: fc.nat(24),
    faults: fc.array(
      fc.constantFrom(null, null, null, null, 'dropRequest', 'dropResponse', 'repeatLater'),
      { minLength: 7, maxLength: 7 },
    ),
  }),
);

const ACTIONS = {
  record: ({ storage }, { stepIndex }) =>
    recordSession(storage, { id: `s${stepIndex}`, startedAt: stepIndex * DAY_MS, waveCount: 4 }),
  review: ({ storage }, { id, stepIndex }) =>
    id && updateReview(storage, id, { rating: (stepIndex % 5) + 1, note: `edit ${stepIndex}` }),
  correct: async (context, { id, choice, stepIndex }) =>
    id &&
    (await loadSessionDetails(context, id)) &&
    correctRide(context.storage, id, stepIndex % 4, choice % 5 === 0),
  delete: ({ storage }, { id }) => id && deleteSession(storage, id),
  async preferences({ storage }, { choice }) {
    await (choice % 3 === 0 ? removeFavourite : addFavourite)(storage, `spot-${choice % 4}`);
    await updateSettings(storage, { lastWaveSeconds: [3, 5, 10, 15][choice % 4] });
  },
  sync: (context) => syncAccount(context),
};

/**
 * The expected result, computed apart from the code under test: each edit counts from its first
 * arrival, with its timestamp clamped to that time, and the highest timestamp wins.
 */
function createOracle(clock) {
  const seenEdits = new Set();
  const winners = new Map();
  return {
    observeUpload(session) {
      for (const [timestampField, fields] of Object.entries(EDIT_GROUPS)) {
        const key = `${session.id}.${timestampField}`;
        const values = Object.fromEntries(fields.map((field) => [field, session[field]]));
        const edit = JSON.stringify([key, session[timestampField], values]);
        const timestamp = Math.min(session[timestampField], clock.now);
        if (!seenEdits.has(edit) && timestamp > (winners.get(key)?.timestamp ?? -1))
          winners.set(key, { timestamp, values });
        seenEdits.add(edit);
      }
    },
    getWinner: (id, timestampField) => winners.get(`${id}.${timestampField}`),
  };
}

it.concurrent.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'two phones converge to the last write under faults (seed %i)',
  async (seed) => {
    const { clock, userId, transport, readServerSessions, readServerDetails } =
      await createSyncFixture({ plan: 'pro' });
    const oracle = createOracle(clock);
    const repeatedRequests = [];

    function deliverRequest(callable, envelope) {
      clock.now += 10;
      if (envelope.operation === 'uploadSession') oracle.observeUpload(envelope.input.session);
      return transport(callable, envelope);
    }

    /** Every step is a fresh launch, so only what was written survives it. */
    async function launchPhone(
      { entries, skewMs },
      { killedWriteIndex = Infinity, faults = [] } = {},
    ) {
      const launch = { writeCount: 0, requestCount: 0, isKilled: false };
      const store = createMemoryStore(entries, () => {
        launch.isKilled ||= launch.writeCount++ === killedWriteIndex;
        if (launch.isKilled) throw new Error('the app was killed');
      });
      const api = createApiClient(async (...request) => {
        const fault = launch.isKilled ? 'dropRequest' : faults[launch.requestCount++];
        if (fault === 'repeatLater') repeatedRequests.push(request);
        const response = fault === 'dropRequest' ? null : await deliverRequest(...request);
        if (fault?.startsWith('drop')) throw new ApiError('unavailable', 'unreachable', fault);
        return response;
      }, userId);
      const storage = await openAccountStorage({
        store,
        keys: await store.getAllKeys(),
        clock: { getTime: () => clock.now + skewMs },
        userId,
        initialSettings: DEFAULT_SETTINGS,
      });
      return { storage, api, launch };
    }

    const phones = CLOCK_SKEWS_MS[seed % CLOCK_SKEWS_MS.length].map((skewMs) => ({
      skewMs,
      entries: new Map(),
    }));
    for (const phone of phones) await syncAccount(await launchPhone(phone));
    const savedIds = new Set();
    const deletedIds = new Set();
    const storedEdits = new Map();

    for (const [stepIndex, step] of fc
      .sample(stepArbitrary, { seed, numRuns: STEP_COUNT })
      .entries()) {
      clock.now += MINUTE_MS;
      const phone = phones[step.phoneIndex];
      const context = await launchPhone(phone, step);
      // Both phones edit the oldest sessions, so that their edits conflict.
      const ids = context.storage.sessions.listIds().slice(step.action === 'delete' ? 0 : -2);
      try {
        await ACTIONS[step.action](context, {
          stepIndex,
          choice: step.choice,
          id: ids[step.choice % ids.length],
        });
      } catch (error) {
        if (!context.launch.isKilled && error.reason !== 'unreachable') throw error;
      }
      if (step.choice % 4 === 0 && repeatedRequests.length > 0)
        await deliverRequest(...repeatedRequests.shift());

      const { storage } = await launchPhone({ ...phone, entries: new Map(phone.entries) });
      for (const session of await readAllSessions(storage)) {
        savedIds.add(session.id);
        for (const field of Object.keys(EDIT_GROUPS)) {
          // An edit is dated when it first appears, since a fast phone keeps its future timestamp.
          const key = `${session.id}.${field}@${session[field]}`;
          const timestamp = Math.min(session[field], clock.now - Math.max(0, phone.skewMs));
          if (!storedEdits.has(key)) storedEdits.set(key, { id: session.id, field, timestamp });
        }
      }
      for (const id of savedIds) if (storage.sessions.isDeleted(id)) deletedIds.add(id);
    }

    for (const phone of phones) await syncAccount(await launchPhone(phone));
    for (const request of repeatedRequests) await deliverRequest(...request);
    const [first, second] = await Promise.all(phones.map((phone) => launchPhone(phone)));
    for (const context of [first, second]) await syncAccount(context);

    const serverSessions = (await readServerSessions()).map((document) =>
      sessionSchema.parse(document),
    );
    expect(savedIds.size).toBeGreaterThan(0);
    expect(serverSessions.map(({ id }) => id).sort()).toEqual(
      [...savedIds].filter((id) => !deletedIds.has(id)).sort(),
    );
    for (const session of serverSessions) {
      for (const field of Object.keys(EDIT_GROUPS))
        expect(session).toMatchObject(oracle.getWinner(session.id, field).values);
      expect((await readServerDetails(session.id)).rides).toHaveLength(4);
    }
    // An edit that was stored but never uploaded would be newer than the winner.
    expect(
      [...storedEdits.values()].filter(
        ({ id, field, timestamp }) =>
          !deletedIds.has(id) && timestamp > oracle.getWinner(id, field).timestamp,
      ),
    ).toEqual([]);
    for (const id of deletedIds) expect(await readServerDetails(id)).toBeUndefined();
    for (const { storage } of [first, second]) {
      expect(await readAllSessions(storage)).toMatchObject(
        serverSessions.map((session) => ({ ...session, syncState: 'uploaded' })),
      );
      expect(hasPendingChanges(storage)).toBe(false);
    }
    expect(listFavourites(first.storage.favourites.getState())).toEqual(
      listFavourites(second.storage.favourites.getState()),
    );
    expect(first.storage.settings.getState()).toEqual(second.storage.settings.getState());
  },
);
