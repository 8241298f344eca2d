import { exportSessionsContract, type ExportPage } from '@alun/core';
import type { ApiClient } from './apiClient';

/** Calls `handlePage` with each page of the account's sessions, hidden history included. */
export async function fetchSessionPages(
  api: ApiClient,
  timeoutMs: number,
  handlePage: (page: ExportPage) => Promise<void>,
): Promise<void> {
  let cursor: ExportPage['nextCursor'] = null;
  do {
    const page: ExportPage = await api.callOperation(exportSessionsContract, { cursor }, timeoutMs);
    await handlePage(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
}
