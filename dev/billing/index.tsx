import type { Billing } from '@/services/billing/billing';

export const browserBilling: Billing | null = null;

/** Exposed to browser tests as `window.alunDev.billing`. */
export const billingControls = {};

export function BillingPanel(): null {
  return null;
}
