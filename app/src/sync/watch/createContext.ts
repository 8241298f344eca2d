import { WATCH_PROTOCOL_VERSION, type WatchContext } from '@alun/core';
import type { AccountStorage } from '@/storage/accountStorage';
import type { DeviceStorage } from '@/storage/deviceStorage';
import type { TransferLog, TransferLogRecord } from './transferLog';

export interface ContextInput extends Pick<WatchContext, 'language' | 'favourites'> {
  /** The active account's storage. */
  storage: AccountStorage;
}

function addErasures(
  record: TransferLogRecord,
  device: DeviceStorage,
  { clock, sessions, sync }: AccountStorage,
): TransferLogRecord {
  const deletedAccountCount = device.accounts.getState().deletedUserHashes.length;
  const deletionCutoff = deletedAccountCount > record.deletedAccountCount ? clock.getTime() : 0;
  return {
    sessions: record.sessions.map(({ id, isDeleted }) => ({
      id,
      isDeleted: isDeleted || sessions.isDeleted(id),
    })),
    erasureCutoff: Math.max(record.erasureCutoff, sync.getState().minTimestamp, deletionCutoff),
    deletedAccountCount,
  };
}

/** Also logs the erasures, so they reach a watch that connects only after the account changes. */
export async function createContext(
  device: DeviceStorage,
  log: TransferLog,
  { storage, language, favourites }: ContextInput,
): Promise<Omit<WatchContext, 'sentAt'>> {
  // Full storage must not withhold the context; the next call repeats the write.
  await log.updateState((record) => addErasures(record, device, storage)).catch(() => undefined);
  const { sessions, erasureCutoff } = addErasures(log.getState(), device, storage);
  const { heightUnit, speedUnit, tempUnit, lastWaveSeconds } = storage.settings.getState().settings;
  return {
    schemaVersion: WATCH_PROTOCOL_VERSION,
    ...(storage.userId !== null && { userId: storage.userId }),
    language,
    heightUnit,
    speedUnit,
    tempUnit,
    lastWaveSeconds,
    favourites,
    erasureCutoff,
    deletedSessionIds: sessions.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
  };
}
