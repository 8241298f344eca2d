import {
  BUNDLED_SPOTS,
  createSession,
  getConditionsTime,
  type Recording,
  type Session,
} from '@alun/core';
import { computePastConditions } from '@alun/functions/src/forecast/pastConditions';
import type { BaseContext } from '@alun/functions/src/common/context';
import {
  getSyncReferences,
  parseSyncState,
  type DetailsDocument,
  type SessionDocument,
} from '@alun/functions/src/sync/documents';

/** Keeps a commit of ordinary sessions under the 4 MiB above which the emulator hangs. */
const SESSIONS_PER_BATCH = 40;

/** Fills an empty account with sessions in batches, which is much faster than uploading each. */
export async function writeAccountSessions(
  { firestore, clock }: BaseContext,
  userId: string,
  recordings: readonly Recording[],
  getChanges: (session: Session, index: number) => Partial<Session> = () => ({}),
): Promise<void> {
  const references = getSyncReferences(firestore, userId);
  const now = clock.getTime();
  const queries = recordings.map((recording) => ({
    spotId: recording.spotId ?? 'none',
    time: getConditionsTime(recording),
  }));
  const conditions = await computePastConditions({ firestore, clock }, queries);
  let batch = firestore.batch();
  for (const [index, recording] of recordings.entries()) {
    const createdAt = Math.min(recording.endedAt, now);
    const session = createSession(
      recording,
      { source: 'watch', spots: BUNDLED_SPOTS, deviceTimeZone: 'UTC' },
      createdAt,
    );
    const serverUpdatedAt = now - recordings.length + index;
    batch.set(references.sessions.doc(session.id), {
      schemaVersion: 1,
      ...session,
      conditionsSnapshot: conditions[index] ?? null,
      ...getChanges(session, index),
      hasDetails: true,
      serverUpdatedAt,
    } satisfies SessionDocument);
    batch.set(references.sessionDetails.doc(session.id), {
      schemaVersion: 1,
      ...recording.details,
      tracksCreatedAt: createdAt,
    } satisfies DetailsDocument);
    if ((index + 1) % SESSIONS_PER_BATCH === 0) {
      await batch.commit();
      batch = firestore.batch();
    }
  }
  await batch
    .set(references.state, { ...parseSyncState(undefined), serverUpdatedAt: now })
    .commit();
}
