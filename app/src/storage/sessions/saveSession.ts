import {
  createSession,
  hasReview,
  recordingSchema,
  type PackedDetails,
  type Recording,
  type SessionOrigin,
  type SessionSource,
} from '@alun/core';
import type { Workout } from '@/services/health/healthStore';
import { createEditTimestamp, type AccountStorage } from '../accountStorage';
import { isFullBackupEnabled, pruneSessions } from './retention';
import type { SessionRecord } from './sessionTable';

export interface SaveResult {
  /** `duplicate` and `deleted` change nothing, so a repeated watch transfer is harmless. */
  status: 'new' | 'duplicate' | 'deleted';
  sessionId: string;
}

/**
 * Returns what saving a recording would do. A tombstone is permanent, so a file that is imported
 * again after its deletion takes the next unused id.
 */
export function resolveSessionId(
  { sessions }: AccountStorage,
  recordingId: string,
  source: SessionSource,
): SaveResult {
  let sessionId = recordingId;
  for (let copyIndex = 2; sessions.isDeleted(sessionId); copyIndex += 1) {
    if (source === 'watch') return { status: 'deleted', sessionId };
    sessionId = `${recordingId}-${copyIndex}`;
  }
  return { status: sessions.hasSession(sessionId) ? 'duplicate' : 'new', sessionId };
}

/** Stores a new session with its queue entries. Call it inside `sessions.runUpdate`. */
export async function insertSession(
  storage: AccountStorage,
  record: SessionRecord,
  details: PackedDetails | undefined,
): Promise<void> {
  const { sessions, userId } = storage;
  const { session } = record;
  const ids = [session.id];
  if (details !== undefined) await sessions.writeRelated('sessionDetails', ids, details);
  if (isFullBackupEnabled(storage) || (userId !== null && hasReview(session))) {
    await sessions.writeRelated('pendingUpload', ids);
  } else if (userId !== null) {
    await storage.sync.updateState((state) => ({ ...state, hasUnqueuedSessions: true }));
  }
  if (session.spotId !== null && session.conditionsSnapshot === null)
    await sessions.writeRelated('pendingConditions', ids);
  await sessions.writeSessions([record]);
}

/**
 * Stores a recording from the watch or from a file, then applies the free retention rule.
 * Rejects with StorageWriteError when the session could not be stored.
 */
export function saveSession(
  storage: AccountStorage,
  recording: Recording,
  origin: SessionOrigin,
): Promise<SaveResult> {
  return storage.sessions.runUpdate(async () => {
    const result = resolveSessionId(storage, recording.id, origin.source);
    if (result.status !== 'new') return result;
    const validRecording = recordingSchema.parse({ ...recording, id: result.sessionId });
    const session = createSession(validRecording, origin, createEditTimestamp(storage));
    await insertSession(
      storage,
      { session, isUploaded: false, healthRecordId: null },
      validRecording.details,
    );
    // Queued after the summary: a repeated transfer then finds a duplicate and queues no second workout.
    if (origin.source === 'watch' && storage.settings.getState().settings.healthSync) {
      const { id: sessionId, startedAt, endedAt, distanceM } = session;
      const workout: Workout = { sessionId, startedAt, endedAt, distanceM };
      await storage.sessions.writeRelated('pendingWorkout', [sessionId], workout);
    }
    await pruneSessions(storage);
    return result;
  });
}
