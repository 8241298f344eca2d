import { exportSessionsContract, type ExportPage } from '@alun/core';
import type { ApiClient } from './apiClient';

/** Calls `handlePage` with each page of the account's sessions, hidden history included. */
export async function fetchSessionPages(
  api: ApiClient,
  timeoutMs: number,
  handlePage: (page: ExportPage) => Promise<void>,
): Promise<void> {
  const fetchPage = (cursor: ExportPage['nextCursor']): Promise<ExportPage> =>
    api.callOperation(exportSessionsContract, { cursor }, timeoutMs);
  let page: ExportPage | null = await fetchPage(null);
  while (page !== null) {
    // The next page downloads while this one is handled. Its failure is raised when it is awaited.
    const nextPage: Promise<ExportPage> | null = page.nextCursor && fetchPage(page.nextCursor);
    nextPage?.catch(() => undefined);
    await handlePage(page);
    page = await nextPage;
  }
}
