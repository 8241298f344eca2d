import { getEffectivePlan, PLAN_LIMITS, type Plan, type PlanLimits } from '@alun/core';
import { useStore } from 'zustand';
import { useClock } from './useClock';
import { useAccount } from './useRuntime';

interface PlanState {
  /** Reverts to free at `planExpiresAt`, offline too. */
  plan: Plan;
  planExpiresAt: number | null;
  limits: PlanLimits;
}

export function usePlan(): PlanState {
  const { entitlement } = useStore(useAccount().storage.profile);
  const plan = useClock((now) => getEffectivePlan(entitlement, now));
  return { plan, planExpiresAt: entitlement.planExpiresAt, limits: PLAN_LIMITS[plan] };
}
