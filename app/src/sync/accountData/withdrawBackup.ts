import { fetchSessionPages } from '@/api/account';
import { withdrawConsent } from '../consent';
import { TRANSFER_TIMEOUT_MS, type SyncContext } from '../syncContext';
import { resolveSession } from './resolveSession';

/**
 * Copies every session of the account to the phone, and only then withdraws the consent: the
 * account may hold the only copy of a restored session's tracks, or of history that the plan hides.
 */
export async function withdrawBackup(
  context: SyncContext,
  onProgress: (copiedCount: number) => void,
): Promise<void> {
  const { storage, api } = context;
  const { sessions } = storage;
  let copiedCount = 0;
  await fetchSessionPages(api, TRANSFER_TIMEOUT_MS, async (page) => {
    await sessions.runUpdate(async () => {
      for (const remote of page.sessions) {
        const { id } = remote.session;
        if (sessions.isDeleted(id)) continue;
        const { session, details } = await resolveSession(storage, remote, page.erasureCutoffs);
        if (details !== null && (await sessions.readDetails(id)) === undefined)
          await sessions.writeRelated('sessionDetails', [id], details);
        const local = await sessions.readSession(id);
        await sessions.writeSessions([
          { isUploaded: true, healthRecordId: null, ...local, session },
        ]);
      }
    });
    copiedCount += page.sessions.length;
    onProgress(copiedCount);
  });
  await withdrawConsent(context);
}
