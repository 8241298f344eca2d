import {
  countAccountDataContract,
  exportRecordsContract,
  findDataRecord,
  type ErasureCutoffs,
} from '@alun/core';
import { format } from 'date-fns/format';
import { z } from 'zod';
import { fetchSessionPages } from '@/api/account';
import type { FileService } from '@/services/files/fileService';
import type { AccountStorage } from '@/storage/accountStorage';
import type { DeviceStorage } from '@/storage/deviceStorage';
import { StorageWriteError } from '@/storage/recordStore';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from '../syncContext';
import { ExportArchive, type ExportScope, type ExportSummary } from './exportArchive';
import { applyKnownErasures, resolveSession, type SessionCopy } from './resolveSession';
import { ZipWriter } from './zipWriter';

/** Compression blocks the JavaScript thread, so the export yields after this many sessions. */
const SESSIONS_PER_TASK = 5;
const SESSION_RECORD_PATTERN = /^session(Details)?\//;

export interface ExportProgress {
  exportedCount: number;
  totalCount: number;
}

interface ExportOptions {
  scope: ExportScope;
  device: DeviceStorage;
  files: FileService;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

async function addSessions(
  archive: ExportArchive,
  { storage, api }: SyncContext,
  readsAccount: boolean,
  onProgress: ExportOptions['onProgress'],
): Promise<void> {
  const { sessions } = storage;
  const localRecords = await sessions.readSessions();
  const totalCount = readsAccount
    ? (await api.callOperation(countAccountDataContract, {})).sessionCount +
      localRecords.filter(({ isUploaded }) => !isUploaded).length
    : localRecords.length;
  const handledIds = new Set<string>();
  let exportedCount = 0;
  let serverCutoffs: ErasureCutoffs | null = null;

  async function addSession(copy: SessionCopy): Promise<void> {
    archive.addSession(copy);
    handledIds.add(copy.session.id);
    exportedCount += 1;
    onProgress({ exportedCount, totalCount: Math.max(totalCount, exportedCount) });
    if (exportedCount % SESSIONS_PER_TASK === 0)
      await new Promise((resolve) => setTimeout(resolve));
  }

  if (readsAccount) {
    await fetchSessionPages(api, TRANSFER_TIMEOUT_MS, async (page) => {
      serverCutoffs = page.erasureCutoffs;
      for (const id of page.deletedSessionIds) handledIds.add(id);
      for (const { store, path, value } of page.unreadableRecords)
        archive.addUnreadableRecord(store, path, JSON.stringify(value));
      for (const remote of page.sessions) {
        if (!sessions.isDeleted(remote.session.id))
          await addSession(await resolveSession(storage, remote, page.erasureCutoffs));
      }
    });
  }
  const remainingIds = sessions.listIds().filter((id) => !handledIds.has(id));
  for (const { session } of await sessions.readSessions(remainingIds)) {
    const details = (await sessions.readDetails(session.id)) ?? null;
    await addSession(applyKnownErasures(storage, { session, details }, serverCutoffs));
  }
}

/** Call it after `addSessions`, which finds the session records that are unreadable. */
async function addPhoneRecords(archive: ExportArchive, { records }: AccountStorage): Promise<void> {
  const isUnreadable = (name: string): boolean =>
    records.unreadableNames.getState().includes(name) ||
    findDataRecord('phone', name)?.fields === 'unreadableRecords';
  for (const name of records.listNames().sort()) {
    if (!SESSION_RECORD_PATTERN.test(name) && !isUnreadable(name)) {
      const value = await records.readRecord(name, z.unknown());
      if (value !== undefined) archive.addRecord('phone', name, value);
    }
    // Checked again, because the read above is what detects an invalid envelope.
    const text = isUnreadable(name) ? await records.readText(name) : undefined;
    if (text !== undefined) archive.addUnreadableRecord('phone', name, text);
  }
}

/**
 * Writes the archive and opens the share sheet. Any failure, or an abort of `signal`, discards the
 * file, so an incomplete archive is never shared.
 */
export async function exportData(
  context: SyncContext,
  { scope, device, files, signal, onProgress }: ExportOptions,
): Promise<ExportSummary> {
  const { storage, api } = context;
  const readsAccount = storage.userId !== null && scope === 'complete';
  const exportedAt = storage.clock.getTime();
  const nameSuffix = scope === 'phoneOnly' ? '-phone-only' : '';
  const file = files.createOutgoingFile(
    `alun-export-${format(exportedAt, 'yyyy-MM-dd-HHmmss')}${nameSuffix}.zip`,
    'application/zip',
  );
  const archive = new ExportArchive(
    new ZipWriter((bytes) => {
      if (signal.aborted) throw new Error('the export was aborted');
      try {
        file.appendBytes(bytes);
      } catch (cause) {
        throw new StorageWriteError(`failed to append ${bytes.length} bytes`, { cause });
      }
    }),
  );
  // At once, because the next export can reuse the name while a request is still pending.
  signal.addEventListener('abort', file.discardFile);
  let summary: ExportSummary;
  try {
    if (readsAccount) {
      const { records } = await api.callOperation(exportRecordsContract, {});
      for (const { store, path, value } of records) archive.addRecord(store, path, value);
    }
    await addSessions(archive, context, readsAccount, onProgress);
    await addPhoneRecords(archive, storage);
    // The other device records concern the phone's other accounts too.
    archive.addRecord('device', 'preferences', device.preferences.getState());
    summary = archive.finishArchive(scope, exportedAt);
  } catch (error) {
    if (!signal.aborted) file.discardFile();
    throw error;
  } finally {
    signal.removeEventListener('abort', file.discardFile);
  }
  await file.shareFile();
  return summary;
}
