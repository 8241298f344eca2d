import type { BillingDependencies } from '@alun/functions/src/billing/dependencies';

export function createDevBillingDependencies(): BillingDependencies {
  return { receiptVerifier: null };
}
