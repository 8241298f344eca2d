import { Mutex } from 'async-mutex';
import { workoutSchema, type HealthStore } from '@/services/health/healthStore';
import type { AccountStorage } from '@/storage/accountStorage';
import { getRelatedName } from '@/storage/sessions/sessionTable';
import { runAllSteps } from './runAllSteps';

/** A run that outlives its account scope must not overlap the next scope's. */
const mutex = new Mutex();

async function writeWorkout(
  { sessions, records }: AccountStorage,
  health: HealthStore,
  id: string,
): Promise<void> {
  const workout = await records.readRecord(getRelatedName('pendingWorkout', id), workoutSchema);
  if (workout === undefined) return;
  const permission = await health.getPermission();
  // HealthKit has no idempotency key, so the entry is removed first: a crash can skip a workout
  // but cannot write it twice.
  await sessions.runUpdate(() => sessions.removeRelated('pendingWorkout', [id]));
  if (permission !== 'granted' || workout.endedAt === workout.startedAt) return;
  let healthRecordId: string;
  try {
    healthRecordId = await health.writeWorkout(workout);
  } catch (error) {
    await sessions.runUpdate(() => sessions.writeRelated('pendingWorkout', [id], workout));
    throw error;
  }
  await sessions.runUpdate(async () => {
    const record = await sessions.readSession(id);
    if (record !== undefined) await sessions.writeSessions([{ ...record, healthRecordId }]);
  });
}

/** Writes each queued workout once. Without permission it is skipped silently. */
export function writeWorkouts(storage: AccountStorage, health: HealthStore): Promise<void> {
  return mutex.runExclusive(() =>
    runAllSteps(
      storage.sessions
        .listRelatedIds('pendingWorkout')
        .map((id) => () => writeWorkout(storage, health, id)),
    ),
  );
}
