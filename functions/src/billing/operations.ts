import {
  ApiError,
  computeSha256,
  recordPurchaseContract,
  refreshEntitlementContract,
} from '@alun/core';
import type { BaseContext } from '../common/context';
import { defineOperation, type Operation } from '../common/operation';
import type { BillingDependencies, VerifiedPurchase } from './dependencies';
import {
  queryPurchases,
  storePurchases,
  type PurchaseDocument,
  type PurchaseUpdate,
} from './purchases';

type BillingContext = BaseContext & BillingDependencies;

async function verifyReceipt(
  { receiptVerifier }: BillingContext,
  receipt: string,
): Promise<VerifiedPurchase | null> {
  if (receiptVerifier === null)
    throw new ApiError(
      'failed-precondition',
      'storeNotConfigured',
      'no ReceiptVerifier is configured',
    );
  return receiptVerifier.verifyReceipt(receipt);
}

const recordPurchase = defineOperation(
  recordPurchaseContract,
  async (context: BillingContext, { caller, input: { receipt } }) => {
    const purchase = await verifyReceipt(context, receipt);
    if (purchase === null)
      throw new ApiError(
        'invalid-argument',
        'receiptInvalid',
        'the store does not recognize the receipt',
      );
    return storePurchases(context, caller, [
      { documentId: computeSha256(purchase.subscriptionId), receipt, purchase },
    ]);
  },
);

/** A store outage rejects, so the plan stays as it is until the store can answer. */
const refreshEntitlement = defineOperation(
  refreshEntitlementContract,
  async (context: BillingContext, { caller }) => {
    const { docs } = await queryPurchases(context.firestore, caller.userId).get();
    const updates = docs.map(async (snapshot): Promise<PurchaseUpdate> => {
      const stored = snapshot.data() as PurchaseDocument;
      const revoked = {
        ...stored,
        expiresAt: Math.min(stored.expiresAt, context.clock.getTime()),
        willRenew: false,
      };
      return {
        documentId: snapshot.id,
        receipt: stored.receipt,
        purchase: (await verifyReceipt(context, stored.receipt)) ?? revoked,
      };
    });
    return storePurchases(context, caller, await Promise.all(updates));
  },
);

export const billingOperations: Operation<BillingContext>[] = [recordPurchase, refreshEntitlement];
