import type { Entitlement } from '@alun/core';

export interface ReceiptVerifier {
  /** Returns null when the store does not recognize `receipt`. */
  verifyReceipt(receipt: string): Promise<Entitlement | null>;
}

export interface BillingDependencies {
  /** Null when no store is configured: every receipt is then refused. */
  receiptVerifier: ReceiptVerifier | null;
}
