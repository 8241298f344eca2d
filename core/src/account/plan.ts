import { z } from 'zod';
import { timestampSchema } from '../common';

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'pro']),
  planExpiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = Entitlement['plan'];

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', planExpiresAt: null };

export interface PlanLimits {
  favouriteCount: number;
  forecastDayCount: number;
  sessionCount: number;
}

/** The only definition of the plan limits; the phone and the server both read it. */
export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { favouriteCount: 3, forecastDayCount: 7, sessionCount: 10 },
  pro: { favouriteCount: 50, forecastDayCount: 16, sessionCount: Infinity },
};

/** Returns the plan in force at `now`: Pro reverts to free at `planExpiresAt`. */
export function getEffectivePlan({ plan, planExpiresAt }: Entitlement, now: number): Plan {
  return plan === 'pro' && planExpiresAt !== null && now < planExpiresAt ? 'pro' : 'free';
}
