import type { PlanId } from '@alun/core';

export interface Offer {
  planId: PlanId;
  /** The store's localized price for one period. */
  priceText: string;
  /** 0 when the offer has no trial, or the store account has already used it. */
  trialDayCount: number;
}

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: 'purchaseRefused' | 'storeUnreachable';

  constructor(reason: BillingError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}

/** The phone's app store. Only the server turns a receipt into a plan. Methods reject with BillingError. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Returns the receipt, or null when the user closes the store's sheet. */
  purchase(planId: PlanId): Promise<string | null>;
  /** Returns the receipts of the store account's active subscriptions. */
  restore(): Promise<string[]>;
  /** Reports a renewal, a cancellation or an expiry. Returns the unsubscribe function. */
  onEntitlementChange(listener: () => void): () => void;
}
