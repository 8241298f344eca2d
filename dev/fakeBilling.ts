import type { StoreApi } from 'zustand/vanilla';
import { BillingError, type Billing } from '@/services/billing/billing';
import {
  TRIAL_DAY_COUNT,
  type FakeStoreRequest,
  type SubscriptionEvent,
} from './billing/fakeStoreProtocol';

const SLOW_RESPONSE_MS = 6000;

/** The store account that is signed in on this phone. */
export interface FakeBillingState {
  purchaseResult: 'success' | 'cancel' | 'refusal' | 'slow';
  receipt: string | null;
  isExpired: boolean;
}

export const INITIAL_FAKE_BILLING_STATE: FakeBillingState = {
  purchaseResult: 'success',
  receipt: null,
  isExpired: false,
};

export interface FakeBilling extends Billing {
  state: StoreApi<FakeBillingState>;
  /** Changes the current subscription at the store. */
  applyEvent(event: SubscriptionEvent): Promise<void>;
}

export function createFakeBilling(
  state: StoreApi<FakeBillingState>,
  sendRequest: (request: FakeStoreRequest) => Promise<string>,
): FakeBilling {
  const listeners = new Set<() => void>();
  // As in real stores, only a store account's first subscription has a trial.
  const isTrialAvailable = (): boolean => state.getState().receipt === null;
  return {
    state,
    getOffers: async () => [
      { planId: 'weekly', priceText: 'Rp\u00A029.000', trialDayCount: 0 },
      { planId: 'monthly', priceText: 'Rp\u00A079.000', trialDayCount: 0 },
      {
        planId: 'yearly',
        priceText: 'Rp\u00A0549.000',
        trialDayCount: isTrialAvailable() ? TRIAL_DAY_COUNT : 0,
      },
    ],
    async purchase(planId) {
      const { purchaseResult } = state.getState();
      if (purchaseResult === 'cancel') return null;
      if (purchaseResult === 'refusal')
        throw new BillingError('purchaseRefused', 'the fake store declined the payment');
      const receipt = await sendRequest({
        event: 'purchase',
        planId,
        isTrial: planId === 'yearly' && isTrialAvailable(),
      });
      state.setState({ receipt, isExpired: false });
      if (purchaseResult === 'slow')
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      return receipt;
    },
    async restore() {
      const { receipt, isExpired } = state.getState();
      return receipt === null || isExpired ? [] : [receipt];
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async applyEvent(event) {
      const { receipt } = state.getState();
      if (receipt === null)
        throw new Error(`cannot apply "${event}": the store account has no subscription`);
      await sendRequest({ event, receipt });
      state.setState(({ isExpired }) => ({
        isExpired: event === 'cancel' ? isExpired : event === 'expire',
      }));
      listeners.forEach((notifyListener) => notifyListener());
    },
  };
}
