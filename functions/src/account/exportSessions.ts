import { ApiError, exportSessionsContract, packedDetailsSchema, type ExportPage } from '@alun/core';
import { FieldPath, type DocumentSnapshot } from 'firebase-admin/firestore';
import { defineOperation } from '../common/operation';
import { getDeletionMarkerReference } from '../common/users';
import {
  getSyncReferences,
  isTombstone,
  parseSessions,
  parseSyncState,
  type SyncReferences,
} from '../sync/documents';
import { convertDocument } from './exportRecords';

/** About one session of the maximum size, so a page fits the phone's transfer timeout. */
export const MAX_PAGE_BYTE_COUNT = 800_000;
const INITIAL_BATCH_SIZE = 4;
const MAX_BATCH_SIZE = 100;

interface PageEntry extends Pick<ExportPage, 'sessions' | 'unreadableRecords'> {
  sessionId: string;
  isDeleted: boolean;
}

function createEntry(
  summary: DocumentSnapshot,
  detailsSnapshot: DocumentSnapshot | undefined,
): PageEntry {
  const [session] = parseSessions([summary]);
  const details = session && packedDetailsSchema.safeParse(detailsSnapshot?.data()).data;
  const isDeleted = isTombstone(summary);
  return {
    sessionId: summary.id,
    isDeleted,
    sessions: session ? [{ session, details: details ?? null }] : [],
    unreadableRecords: [
      ...(session || isDeleted ? [] : [summary]),
      ...(!details && detailsSnapshot?.exists ? [detailsSnapshot] : []),
    ].map(convertDocument),
  };
}

async function readBatch(
  { sessions, sessionDetails }: SyncReferences,
  previousId: string | undefined,
  batchSize: number,
): Promise<PageEntry[]> {
  const query = sessions.orderBy(FieldPath.documentId()).limit(batchSize);
  const { docs } = await (previousId === undefined ? query : query.startAfter(previousId)).get();
  if (docs.length === 0) return [];
  const details = await sessions.firestore.getAll(...docs.map(({ id }) => sessionDetails.doc(id)));
  return docs.map((summary, index) => createEntry(summary, details[index]));
}

/** Sizes each batch from the mean entry so far, so few documents are read and then left out. */
async function readPage(
  references: SyncReferences,
  cursor: ExportPage['nextCursor'],
): Promise<{ entries: PageEntry[]; hasMore: boolean }> {
  const entries: PageEntry[] = [];
  let byteCount = 0;
  let batchSize = Math.min(MAX_BATCH_SIZE, cursor?.entryCount ?? INITIAL_BATCH_SIZE);
  while (batchSize > 0) {
    const batch = await readBatch(
      references,
      entries.at(-1)?.sessionId ?? cursor?.sessionId,
      batchSize,
    );
    for (const entry of batch) {
      byteCount += Buffer.byteLength(JSON.stringify(entry));
      if (byteCount > MAX_PAGE_BYTE_COUNT && entries.length > 0) return { entries, hasMore: true };
      entries.push(entry);
    }
    if (batch.length < batchSize) return { entries, hasMore: false };
    const remainingEntryCount = ((MAX_PAGE_BYTE_COUNT - byteCount) * entries.length) / byteCount;
    batchSize = Math.min(MAX_BATCH_SIZE, Math.floor(remainingEntryCount));
  }
  return { entries, hasMore: true };
}

/** The only session read that ignores the plan. */
export const exportSessions = defineOperation(
  exportSessionsContract,
  async ({ firestore }, { caller: { userId }, input: { cursor } }) => {
    const references = getSyncReferences(firestore, userId);
    const { entries, hasMore } = await readPage(references, cursor);
    // Read after the page, so a removal that shortened it is always detected.
    const [state, deletionMarker] = await firestore.getAll(
      references.state,
      getDeletionMarkerReference(firestore, userId),
    );
    const { backupGeneration, erasureCutoffs } = parseSyncState(state);
    if (deletionMarker?.exists || (cursor !== null && cursor.backupGeneration !== backupGeneration))
      throw new ApiError('aborted', 'concurrentUpdate', 'sessions were removed during the export');
    const sessionId = hasMore ? entries.at(-1)?.sessionId : undefined;
    return {
      sessions: entries.flatMap((entry) => entry.sessions),
      deletedSessionIds: entries.flatMap((entry) => (entry.isDeleted ? entry.sessionId : [])),
      unreadableRecords: entries.flatMap((entry) => entry.unreadableRecords),
      erasureCutoffs,
      nextCursor:
        sessionId === undefined
          ? null
          : { sessionId, backupGeneration, entryCount: entries.length },
    };
  },
);
