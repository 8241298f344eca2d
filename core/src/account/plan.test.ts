import { expect, it } from 'vitest';
import { getEffectivePlan } from './plan';

it.each([
  [{ plan: 'pro', planExpiresAt: 101 }, 'pro'],
  [{ plan: 'pro', planExpiresAt: 100 }, 'free'],
  [{ plan: 'pro', planExpiresAt: null }, 'free'],
  [{ plan: 'free', planExpiresAt: 101 }, 'free'],
])('treats %j at time 100 as %s', (entitlement, expectedPlan) => {
  expect(getEffectivePlan(entitlement, 100)).toBe(expectedPlan);
});
