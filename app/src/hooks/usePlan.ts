import { getEffectivePlan, PLAN_LIMITS, type Plan, type PlanLimits } from '@alun/core';
import { useStore } from 'zustand';
import { useClock } from './useClock';
import { useAccount } from './useRuntime';

interface PlanState {
  /** Reverts to free at `planExpiresAt`, offline too. */
  plan: Plan;
  planExpiresAt: number | null;
  /** True from `planExpiresAt` until the server says whether the subscription renewed. */
  isRenewalUnverified: boolean;
  limits: PlanLimits;
}

export function usePlan(): PlanState {
  const { entitlement } = useStore(useAccount().storage.profile);
  const plan = useClock((now) => getEffectivePlan(entitlement, now));
  return {
    plan,
    planExpiresAt: entitlement.planExpiresAt,
    isRenewalUnverified: plan !== entitlement.plan,
    limits: PLAN_LIMITS[plan],
  };
}
