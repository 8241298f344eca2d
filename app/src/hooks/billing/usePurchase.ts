import type { PlanId } from '@alun/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PurchaseOutcome } from '@/sync/purchases';
import { useAccount } from '../useRuntime';

/** Buys a plan, or restores the store account's subscriptions. */
export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, PlanId | 'restore'> {
  const { purchases, entitlementTask } = useAccount();
  return useMutation({
    mutationFn: (action) =>
      action === 'restore' ? purchases.restorePurchases() : purchases.purchasePlan(action),
    // The background task retries whatever is still queued.
    onSettled: () => entitlementTask.notifyChange(),
  });
}
