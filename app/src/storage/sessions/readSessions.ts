import { getEffectivePlan, PLAN_LIMITS, type Session, type SyncState } from '@alun/core';
import type { AccountStorage } from '../accountStorage';
import { readQueueEntries } from './queueEntries';
import type { SessionRecord } from './sessionTable';

export interface LocalSession extends Session {
  syncState: Exclude<SyncState, 'watchOnly'>;
  /** Distinguishes an `onPhone` session that is queued from one that will not upload. */
  isUploadPending: boolean;
  /** The ApiError reason when `syncState` is 'failed'. */
  failureReason: string | null;
  healthRecordId: string | null;
}

async function addSyncStates(
  storage: AccountStorage,
  records: SessionRecord[],
): Promise<LocalSession[]> {
  const pendingUploads = await readQueueEntries(
    storage,
    'pendingUpload',
    records.map(({ session }) => session.id),
  );
  return records.map(({ session, isUploaded, healthRecordId }, index) => {
    const isUploadPending = storage.sessions.hasRelated('pendingUpload', session.id);
    const failureReason = pendingUploads[index]?.failureReason ?? null;
    const unsyncedState = failureReason === null ? 'onPhone' : 'failed';
    const syncState = isUploaded && !isUploadPending ? 'uploaded' : unsyncedState;
    return { ...session, syncState, isUploadPending, failureReason, healthRecordId };
  });
}

export interface SessionList {
  sessions: LocalSession[];
  /** True when a larger `count` would return more sessions. */
  hasMore: boolean;
  /** Sessions kept on the phone beyond the free plan's newest 10. */
  hiddenCount: number;
}

/** Lists the newest `count` sessions that the plan shows. It reads no other session. */
export async function listSessions(storage: AccountStorage, count: number): Promise<SessionList> {
  const plan = getEffectivePlan(storage.profile.getState().entitlement, storage.clock.getTime());
  const { sessionCount } = PLAN_LIMITS[plan];
  const records = await storage.sessions.readNewestSessions(Math.min(count, sessionCount));
  const readableCount = storage.sessions.listIds().length - storage.sessions.countUnreadable();
  const visibleCount = Math.min(readableCount, sessionCount);
  return {
    sessions: await addSyncStates(storage, records),
    hasMore: records.length < visibleCount,
    hiddenCount: readableCount - visibleCount,
  };
}

/** Every readable session on the phone, newest first, including those that the plan hides. */
export async function readAllSessions(storage: AccountStorage): Promise<LocalSession[]> {
  return addSyncStates(storage, await storage.sessions.readSessions());
}

export async function readSession(
  storage: AccountStorage,
  id: string,
): Promise<LocalSession | null> {
  return (await addSyncStates(storage, await storage.sessions.readSessions([id])))[0] ?? null;
}
