import { useStore } from 'zustand';
import type { BillingRecord } from '@/storage/accountRecords';
import { useAccount } from '../useRuntime';

/** The account's purchase history and queued receipts, from the phone's copy. */
export function useBillingRecord(): BillingRecord {
  return useStore(useAccount().storage.billing);
}
