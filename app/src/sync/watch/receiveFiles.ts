import {
  computeSessionTotals,
  getWatchFileSessionId,
  parseWatchSessionFile,
  WATCH_PROTOCOL_VERSION,
  type WatchSessionFile,
} from '@alun/core';
import type { AccountManager } from '@/runtime/accountManager';
import type { WatchLink } from '@/services/watch/watchLink';
import { saveSession } from '@/storage/sessions/saveSession';
import { isSessionLogged, logSession, type TransferLog } from './transferLog';

export interface WatchDependencies {
  link: WatchLink;
  accounts: Pick<AccountManager, 'device' | 'getAccountStorage'>;
  getTimeZone(time: number): string;
}

export interface ReceivedSession {
  /** The account that stores the session; null for the guest. */
  userId: string | null;
  waveCount: number;
}

/** A file that stays on the phone, unacknowledged, because it could not be read or stored. */
export interface FailedFile {
  fileName: string;
  sessionId: string;
  error: unknown;
}

export interface ScanResult {
  newSessions: ReceivedSession[];
  failedFiles: FailedFile[];
}

/** Returns null for a repeated transfer. */
async function storeSession(
  { accounts, getTimeZone }: WatchDependencies,
  log: TransferLog,
  { userId, recording }: WatchSessionFile,
): Promise<ReceivedSession | null> {
  if (isSessionLogged(log, recording.id)) return null;
  const storage = await accounts.getAccountStorage(userId);
  const { status } = await saveSession(storage, recording, {
    source: 'watch',
    spots: accounts.device.catalogue.getState().spots,
    deviceTimeZone: getTimeZone(recording.startedAt),
  });
  await logSession(log, recording.id);
  const { waveCount } = computeSessionTotals(recording.details.rides);
  return status === 'new' ? { userId: storage.userId, waveCount } : null;
}

/** Stores, acknowledges and deletes each received file, in that order. Calls must not overlap. */
export async function receiveFiles(
  dependencies: WatchDependencies,
  log: TransferLog,
): Promise<ScanResult> {
  const { link } = dependencies;
  const newSessions: ReceivedSession[] = [];
  const failures: (FailedFile & { text: string | undefined })[] = [];
  for (const fileName of await link.listFileNames()) {
    let text: string | undefined;
    try {
      text = await link.readFile(fileName);
      const file = parseWatchSessionFile(text);
      const session = await storeSession(dependencies, log, file);
      if (session !== null) newSessions.push(session);
      link.sendAcknowledgement({
        schemaVersion: WATCH_PROTOCOL_VERSION,
        type: 'acknowledgement',
        sessionIds: [file.recording.id],
      });
      await link.deleteFile(fileName);
    } catch (error) {
      failures.push({ fileName, sessionId: getWatchFileSessionId(fileName), error, text });
    }
  }

  // The watch repeats an unacknowledged transfer, so redundant attempts would accumulate.
  const failedFiles: FailedFile[] = [];
  const retainedTexts = new Set<string>();
  for (const { text, ...failure } of failures) {
    if (
      isSessionLogged(log, failure.sessionId) ||
      (text !== undefined && retainedTexts.has(text))
    ) {
      // The next scan repeats a failed deletion.
      await link.deleteFile(failure.fileName).catch(() => undefined);
    } else {
      if (text !== undefined) retainedTexts.add(text);
      failedFiles.push(failure);
    }
  }
  return { newSessions, failedFiles };
}
