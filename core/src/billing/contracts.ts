import { z } from 'zod';
import { entitlementSchema } from '../account';
import { defineContract } from '../api';
import { timestampSchema } from '../common';

const PLAN_IDS = ['weekly', 'monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

const MAX_RECEIPT_LENGTH = 100_000;
const BILLING_OPERATION = { callable: 'billing', access: 'user' } as const;

/** A subscription as the store last reported it. */
export const purchaseSchema = z.object({
  planId: z.enum(PLAN_IDS),
  purchasedAt: timestampSchema,
  expiresAt: timestampSchema,
  isTrial: z.boolean(),
  willRenew: z.boolean(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** `purchases` is newest first. */
const billingStatusSchema = z.object({
  entitlement: entitlementSchema,
  purchases: z.array(purchaseSchema),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;

/** Fails with the reason `receiptInvalid`, `receiptInUse` or `storeNotConfigured`. */
export const recordPurchaseContract = defineContract({
  ...BILLING_OPERATION,
  operation: 'recordPurchase',
  request: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  response: billingStatusSchema,
});

/** Verifies the account's stored receipts again, which finds renewals, expiries and refunds. */
export const refreshEntitlementContract = defineContract({
  ...BILLING_OPERATION,
  operation: 'refreshEntitlement',
  request: z.object({}),
  response: billingStatusSchema,
});
