import type { PlanId } from '@alun/core';

export const TRIAL_DAY_COUNT = 7;

export type SubscriptionEvent = 'renew' | 'cancel' | 'expire';

export type FakeStoreRequest =
  | { event: 'purchase'; planId: PlanId; isTrial: boolean }
  | { event: SubscriptionEvent; receipt: string };
