import {
  DAY_MS,
  decodeForecastHour,
  getConditionsTime,
  MAX_PAST_CONDITIONS_BATCH_SIZE,
  type ForecastHour,
} from '@alun/core';
import { fetchPastConditions } from '@/api/forecast';
import type { AccountStorage } from '@/storage/accountStorage';
import { getForecastCache } from '@/storage/forecastCache';
import { MissingSessionError, storeConditions } from '@/storage/sessions/editSession';
import type { SyncContext } from './syncContext';

/**
 * The server returns null for an unknown spot, and also for an hour that has not started by its
 * clock. A null is final once the hour is older than this.
 */
const MAX_CLOCK_SKEW_MS = DAY_MS;

interface ConditionsQuery {
  sessionId: string;
  spotId: string;
  time: number;
}

/** Also removes the entries of sessions that have no spot or already have conditions. */
function listQueries({ sessions }: AccountStorage): Promise<ConditionsQuery[]> {
  return sessions.runUpdate(async () => {
    const queries: ConditionsQuery[] = [];
    const completedIds: string[] = [];
    const records = await sessions.readSessions(sessions.listRelatedIds('pendingConditions'));
    for (const { session } of records) {
      const { id: sessionId, spotId, conditionsSnapshot } = session;
      if (spotId === null || conditionsSnapshot !== null) completedIds.push(sessionId);
      else queries.push({ sessionId, spotId, time: getConditionsTime(session) });
    }
    await sessions.removeRelated('pendingConditions', completedIds);
    return queries;
  });
}

/** `conditions` is null when the server will never have them. */
async function completeQuery(
  storage: AccountStorage,
  { sessionId, spotId }: ConditionsQuery,
  conditions: ForecastHour | null,
): Promise<void> {
  const { sessions } = storage;
  try {
    if (conditions !== null) await storeConditions(storage, sessionId, conditions);
  } catch (error) {
    if (!(error instanceof MissingSessionError)) throw error;
  }
  await sessions.runUpdate(async () => {
    const session = (await sessions.readSession(sessionId))?.session;
    // After a concurrent spot change, even one back to spotId, the entry belongs to that change.
    if (session?.spotId === spotId && (conditions === null || session.conditionsSnapshot !== null))
      await sessions.removeRelated('pendingConditions', [sessionId]);
  });
}

/** Fills in the conditionsSnapshot of each session that has a `pendingConditions` entry. */
export async function fillConditions({ storage, api }: SyncContext): Promise<void> {
  const now = storage.clock.getTime();
  const queries = (await listQueries(storage)).filter(({ time }) => time <= now);
  const cache = getForecastCache(storage);
  await cache.loadForecasts([...new Set(queries.map(({ spotId }) => spotId))]);

  const uncachedQueries: ConditionsQuery[] = [];
  for (const query of queries) {
    const forecast = cache.getForecast(query.spotId);
    const conditions = forecast && decodeForecastHour(forecast, query.time);
    if (conditions) await completeQuery(storage, query, conditions);
    else uncachedQueries.push(query);
  }

  while (uncachedQueries.length > 0) {
    const batch = uncachedQueries.splice(0, MAX_PAST_CONDITIONS_BATCH_SIZE);
    const results = await fetchPastConditions(
      api,
      batch.map(({ spotId, time }) => ({ spotId, time })),
    );
    for (const [index, query] of batch.entries()) {
      const conditions = results[index] ?? null;
      if (conditions !== null || now - query.time > MAX_CLOCK_SKEW_MS)
        await completeQuery(storage, query, conditions);
    }
  }
}
