import {
  getErrorReason,
  recordPurchaseContract,
  refreshEntitlementContract,
  type BillingStatus,
  type PlanId,
} from '@alun/core';
import { Mutex } from 'async-mutex';
import type { Billing } from '@/services/billing/billing';
import { runAllSteps } from './runAllSteps';
import type { SyncContext } from './syncContext';

/** The server's final answers. After any other failure the receipt stays queued. */
const REJECTION_REASONS = ['receiptInvalid', 'receiptInUse'];

function isRejection(error: unknown): boolean {
  return REJECTION_REASONS.includes(getErrorReason(error) ?? '');
}

/** `pending` means paid and queued, but not yet recorded by the server. */
export type PurchaseOutcome = 'recorded' | 'pending' | 'none';

/** Carries one account's receipts from the store to the server, and its plan back. */
export interface PurchaseSync {
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  /** Sends the queued receipts, then asks the server to verify the stored ones again. */
  refreshEntitlement(): Promise<void>;
}

export function createPurchaseSync(
  { storage, api }: SyncContext,
  billing: Billing | null,
): PurchaseSync {
  // One request at a time, so an older answer never overwrites a newer plan.
  const mutex = new Mutex();
  let isStoreSheetOpen = false;

  async function storeStatus({ entitlement, purchases }: BillingStatus): Promise<void> {
    await storage.billing.updateState((record) => ({ ...record, purchases }));
    await storage.profile.updateState((profile) => ({ ...profile, entitlement }));
  }

  function queueReceipts(
    receipts: readonly string[],
    isPurchaseInProgress: boolean = false,
  ): Promise<void> {
    return storage.billing.updateState((record) => ({
      ...record,
      pendingReceipts: [...new Set([...record.pendingReceipts, ...receipts])],
      isPurchaseInProgress,
    }));
  }

  async function uploadReceipt(receipt: string): Promise<void> {
    const removeReceipt = (): Promise<void> =>
      storage.billing.updateState((record) => ({
        ...record,
        pendingReceipts: record.pendingReceipts.filter((other) => other !== receipt),
      }));
    try {
      await storeStatus(await api.callOperation(recordPurchaseContract, { receipt }));
    } catch (error) {
      if (isRejection(error)) await removeReceipt();
      throw error;
    }
    await removeReceipt();
  }

  function uploadReceipts(): Promise<void> {
    return mutex.runExclusive(() =>
      runAllSteps(
        storage.billing.getState().pendingReceipts.map((receipt) => () => uploadReceipt(receipt)),
      ),
    );
  }

  async function submitReceipts(receipts: readonly string[]): Promise<PurchaseOutcome> {
    await queueReceipts(receipts);
    if (receipts.length === 0) return 'none';
    try {
      await uploadReceipts();
      return 'recorded';
    } catch (error) {
      if (isRejection(error)) throw error;
      return 'pending';
    }
  }

  return {
    async purchasePlan(planId) {
      // A cancellation or a refusal says nothing about an earlier attempt with an unknown outcome.
      const wasInterrupted = storage.billing.getState().isPurchaseInProgress;
      isStoreSheetOpen = true;
      try {
        await storage.billing.updateState((record) => ({ ...record, isPurchaseInProgress: true }));
        const receipt = await billing?.purchase(planId);
        if (receipt) return await submitReceipts([receipt]);
        await queueReceipts([], wasInterrupted);
        return 'none';
      } catch (error) {
        // Only a refusal proves that nothing was charged.
        if (getErrorReason(error) === 'purchaseRefused') await queueReceipts([], wasInterrupted);
        throw error;
      } finally {
        isStoreSheetOpen = false;
      }
    },
    restorePurchases: async () => submitReceipts((await billing?.restore()) ?? []),
    refreshEntitlement: () =>
      runAllSteps([
        async () => {
          const wasInterrupted =
            storage.billing.getState().isPurchaseInProgress && !isStoreSheetOpen;
          if (wasInterrupted && billing !== null) await queueReceipts(await billing.restore());
        },
        uploadReceipts,
        () =>
          mutex.runExclusive(async () =>
            storeStatus(await api.callOperation(refreshEntitlementContract, {})),
          ),
      ]),
  };
}
