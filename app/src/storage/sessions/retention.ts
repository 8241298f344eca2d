import { PLAN_LIMITS, type Session } from '@alun/core';
import { hasUnrecordedPurchase, type AccountStorage } from '../accountStorage';
import type { SessionRecord } from './sessionTable';

const RETAINED_COUNT = PLAN_LIMITS.free.sessionCount;
/** Bounds the reads for a long uploaded history. A phone-only session beyond it stays hidden. */
const MAX_SCANNED_COUNT = 5 * RETAINED_COUNT;

/** True under Pro, and after `planExpiresAt` until the server has ruled out a renewal. */
export function isFullBackupEnabled({ userId, profile }: AccountStorage): boolean {
  return userId !== null && profile.getState().entitlement.plan === 'pro';
}

function appliesFreeRetention(storage: AccountStorage): boolean {
  const isPlanKnown = storage.profile.getState().isDownloaded && !hasUnrecordedPurchase(storage);
  return storage.userId === null || (isPlanKnown && !isFullBackupEnabled(storage));
}

/** Selects the sessions that are neither uploaded nor queued. */
export function selectPhoneOnlySessions(
  { sessions }: AccountStorage,
  records: SessionRecord[],
): Session[] {
  return records
    .filter(
      ({ session, isUploaded }) => !isUploaded && !sessions.hasRelated('pendingUpload', session.id),
    )
    .map(({ session }) => session);
}

/** Removes sessions beyond the free plan's newest 10, except uploaded and queued ones. */
export async function pruneSessions(storage: AccountStorage): Promise<void> {
  if (!appliesFreeRetention(storage) || storage.sessions.listIds().length <= RETAINED_COUNT) return;
  const records = await storage.sessions.readNewestSessions(MAX_SCANNED_COUNT);
  await storage.sessions.removeSessions(
    selectPhoneOnlySessions(storage, records.slice(RETAINED_COUNT)).map(({ id }) => id),
  );
}

export interface RetentionPreview {
  /** The stored sessions that saving would remove from the phone. */
  removedSessions: Session[];
  /** True when the new session would itself be removed at once. */
  isTooOld: boolean;
}

/** Predicts the effect of saving a new session that starts at `startedAt`. */
export async function previewRetention(
  storage: AccountStorage,
  startedAt: number,
): Promise<RetentionPreview> {
  if (!appliesFreeRetention(storage)) return { removedSessions: [], isTooOld: false };
  const records = await storage.sessions.readNewestSessions(MAX_SCANNED_COUNT);
  const isTooOld =
    records.filter(({ session }) => session.startedAt > startedAt).length >= RETAINED_COUNT;
  const olderRecords = records.slice(isTooOld ? RETAINED_COUNT : RETAINED_COUNT - 1);
  return { removedSessions: selectPhoneOnlySessions(storage, olderRecords), isTooOld };
}
