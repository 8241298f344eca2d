import {
  BUNDLED_SPOTS,
  DAY_MS,
  getEffectivePlan,
  getLocalDayStart,
  HOUR_MS,
  PLAN_LIMITS,
} from '@alun/core';
import type { AccountStorage } from '@/storage/accountStorage';
import { addFavourite } from '@/storage/favourites';
import { resolveSessionId, saveSession } from '@/storage/sessions/saveSession';
import { createGeneratedRecording } from './generatedSurf';

const SAMPLE_FAVOURITE_IDS = ['uluwatu', 'keramas', 'desert-point'];

/** Newest first. `endHour` is the local time at the spot. */
const SAMPLE_SESSIONS = [
  { spotId: 'uluwatu', ageDays: 1, endHour: 8.5, waveCount: 16, waterTempC: 27.6 },
  { spotId: 'keramas', ageDays: 2, endHour: 7.75, waveCount: 11, waterTempC: 28.1 },
  { spotId: 'bingin', ageDays: 4, endHour: 17.75, waveCount: 14, waterTempC: 27.9 },
  { spotId: 'desert-point', ageDays: 8, endHour: 16.5, waveCount: 9, waterTempC: 27.2 },
  { spotId: 'medewi', ageDays: 13, endHour: 9.25, waveCount: 21, waterTempC: 28.3 },
  { spotId: 'uluwatu', ageDays: 34, endHour: 10, waveCount: 7, waterTempC: 27.4 },
];

/**
 * Adds the sample favourites and sessions that fit within the plan's limits, so it never displaces
 * the user's own. A sample that is already stored, or was deleted, is skipped.
 * Returns the number of sessions added.
 */
export async function loadSampleData(storage: AccountStorage): Promise<number> {
  for (const spotId of SAMPLE_FAVOURITE_IDS) await addFavourite(storage, spotId);

  const now = storage.clock.getTime();
  const { sessionCount } =
    PLAN_LIMITS[getEffectivePlan(storage.profile.getState().entitlement, now)];
  // Under free retention the samples predate every stored session, so they are pruned first.
  const [oldest] = await storage.sessions.readSessions(storage.sessions.listIds().slice(-1));
  const referenceTime =
    oldest !== undefined && sessionCount < Infinity ? oldest.session.startedAt : now;
  let addedCount = 0;
  for (const [index, { spotId, ageDays, endHour, ...surf }] of SAMPLE_SESSIONS.entries()) {
    if (storage.sessions.listIds().length >= sessionCount) break;
    const id = `sample-${index + 1}`;
    const spot = BUNDLED_SPOTS.find((candidate) => candidate.id === spotId);
    if (spot === undefined || resolveSessionId(storage, id, 'watch').status !== 'new') continue;
    const endedAt =
      getLocalDayStart(referenceTime, spot.timeZone) - ageDays * DAY_MS + endHour * HOUR_MS;
    await saveSession(storage, createGeneratedRecording({ ...surf, id, spot, endedAt }), {
      source: 'watch',
      spots: BUNDLED_SPOTS,
      deviceTimeZone: spot.timeZone,
    });
    addedCount += 1;
  }
  return addedCount;
}
