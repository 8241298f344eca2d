import { randomUUID } from 'node:crypto';
import { DAY_MS, type Clock, type PlanId, type Purchase } from '@alun/core';
import type { ReceiptVerifier } from '@alun/functions/src/billing/dependencies';
import { z } from 'zod';
import { createEmulatorContext } from '../emulatorContext';
import {
  TRIAL_DAY_COUNT,
  type FakeStoreRequest,
  type SubscriptionEvent,
} from './fakeStoreProtocol';

/** The store is a third party, so its data is in a project of its own. */
const STORE_PROJECT_ID = 'demo-alun-store';
const PERIODS_MS: Record<PlanId, number> = {
  weekly: 7 * DAY_MS,
  monthly: 30 * DAY_MS,
  yearly: 365 * DAY_MS,
};

function renewPurchase(purchase: Purchase, periodStart: number): Purchase {
  return {
    ...purchase,
    expiresAt: periodStart + PERIODS_MS[purchase.planId],
    isTrial: false,
    willRenew: true,
  };
}

const EVENT_HANDLERS: Record<SubscriptionEvent, (purchase: Purchase, now: number) => Purchase> = {
  renew: (purchase, now) => renewPurchase(purchase, Math.max(now, purchase.expiresAt)),
  cancel: (purchase) => ({ ...purchase, willRenew: false }),
  expire: (purchase, now) => ({ ...purchase, expiresAt: now, willRenew: false }),
};

export interface FakeStore extends ReceiptVerifier {
  /** Returns the subscription's receipt. */
  handleRequest(request: FakeStoreRequest): Promise<string>;
}

/** The server side of a fake app store. A receipt is a random token, so it cannot be forged. */
export function createFakeStore(clock: Clock): FakeStore {
  const subscriptions =
    createEmulatorContext(STORE_PROJECT_ID).firestore.collection('subscriptions');

  async function readPurchase(receipt: string): Promise<Purchase | undefined> {
    if (!z.uuid().safeParse(receipt).success) return undefined;
    let purchase = (await subscriptions.doc(receipt).get()).data() as Purchase | undefined;
    while (purchase?.willRenew && purchase.expiresAt <= clock.getTime())
      purchase = renewPurchase(purchase, purchase.expiresAt);
    return purchase;
  }

  return {
    async verifyReceipt(receipt) {
      const purchase = await readPurchase(receipt);
      return purchase === undefined ? null : { ...purchase, subscriptionId: receipt };
    },
    async handleRequest(request) {
      const now = clock.getTime();
      if (request.event === 'purchase') {
        const { planId, isTrial } = request;
        const receipt = randomUUID();
        const expiresAt = now + (isTrial ? TRIAL_DAY_COUNT * DAY_MS : PERIODS_MS[planId]);
        await subscriptions
          .doc(receipt)
          .set({ planId, isTrial, purchasedAt: now, expiresAt, willRenew: true });
        return receipt;
      }
      const purchase = await readPurchase(request.receipt);
      if (purchase === undefined) throw new Error(`unknown receipt ${request.receipt}`);
      await subscriptions.doc(request.receipt).set(EVENT_HANDLERS[request.event](purchase, now));
      return request.receipt;
    },
  };
}
