import type { ApiClient } from '@/api/apiClient';
import type { AccountStorage } from '@/storage/accountStorage';

/** One account's storage with the API client bound to the same account. */
export interface SyncContext {
  storage: AccountStorage;
  api: ApiClient;
}

/** A session of the maximum size is about 800 KB, which takes two minutes at 55 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;
