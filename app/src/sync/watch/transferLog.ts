import { timestampSchema } from '@alun/core';
import { z } from 'zod';
import { openPersistedStore, type PersistedStore } from '@/storage/persistedStore';
import type { RecordStore } from '@/storage/recordStore';

const MAX_LOGGED_SESSION_COUNT = 200;

const transferLogSchema = z.object({
  /**
   * The latest sessions received, oldest first. An account's storage cannot recognize the repeat of
   * a session that was pruned, moved to another account, or erased with its account.
   */
  sessions: z.array(z.object({ id: z.string(), isDeleted: z.boolean() })),
  erasureCutoff: timestampSchema,
  /** The number of account deletions that `erasureCutoff` covers. */
  deletedAccountCount: z.int().min(0),
});
export type TransferLogRecord = z.infer<typeof transferLogSchema>;
export type TransferLog = PersistedStore<TransferLogRecord>;

export function openTransferLog(deviceRecords: RecordStore): Promise<TransferLog> {
  return openPersistedStore(deviceRecords, 'watchTransfers', transferLogSchema, {
    sessions: [],
    erasureCutoff: 0,
    deletedAccountCount: 0,
  });
}

export function isSessionLogged(log: TransferLog, sessionId: string): boolean {
  return log.getState().sessions.some(({ id }) => id === sessionId);
}

export function logSession(log: TransferLog, id: string): Promise<void> {
  return log.updateState((record) => ({
    ...record,
    sessions: [...record.sessions, { id, isDeleted: false }].slice(-MAX_LOGGED_SESSION_COUNT),
  }));
}
