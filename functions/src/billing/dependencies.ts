import type { Purchase } from '@alun/core';

export interface VerifiedPurchase extends Purchase {
  /** The same for every receipt and renewal of one subscription. */
  subscriptionId: string;
}

export interface ReceiptVerifier {
  /**
   * Returns the current state of the receipt's subscription, or null when the store does not
   * recognize the receipt. Rejects when the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

export interface BillingDependencies {
  /** Null when no store is configured: every receipt is then refused. */
  receiptVerifier: ReceiptVerifier | null;
}
