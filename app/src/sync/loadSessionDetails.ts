import { downloadSessionDetailsContract, eraseTracks, type PackedDetails } from '@alun/core';
import { getPendingCutoff } from '@/storage/sessions/erasure';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from './syncContext';

/**
 * Reads a session's details, downloading them once for a restored session. Returns null when
 * neither the phone nor the account holds a readable copy.
 */
export async function loadSessionDetails(
  { storage, api }: SyncContext,
  sessionId: string,
): Promise<PackedDetails | null> {
  const { sessions } = storage;
  const localDetails = await sessions.readDetails(sessionId);
  if (localDetails !== undefined) return localDetails;
  const record = await sessions.readSession(sessionId);
  if (!record?.isUploaded) return null;
  const response = await api.callOperation(
    downloadSessionDetailsContract,
    { sessionId },
    TRANSFER_TIMEOUT_MS,
  );
  return sessions.runUpdate(async () => {
    if (response.details === null || !sessions.hasSession(sessionId)) return null;
    const cutoff = Math.max(
      getPendingCutoff(storage, 'tracks'),
      storage.sync.getState().appliedErasureCutoffs.tracks,
    );
    const details = {
      ...response.details,
      ...(record.session.createdAt < cutoff && eraseTracks(response.details)),
    };
    // The account holds the details, so with full storage they are only downloaded again.
    await sessions.writeRelated('sessionDetails', [sessionId], details).catch(() => undefined);
    return details;
  });
}
