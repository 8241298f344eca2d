import { randomUUID } from 'node:crypto';
import { DAY_MS, PRIVACY_POLICY_VERSION, type Plan } from '@alun/core';
import { createEmulatorContext } from '../../emulatorContext';

/** Admin access to the project that the Functions emulator serves. */
export const sharedContext = createEmulatorContext();

/** An empty project with a settable clock, for calling handlers in process. */
export function createIsolatedContext(now = Date.now()) {
  const clock = { now, getTime: () => clock.now };
  return { ...createEmulatorContext(`demo-${randomUUID().slice(0, 18)}`), clock };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

export async function createTestAccount({
  context = sharedContext,
  plan = 'free',
  planExpiresAt = plan === 'pro' ? context.clock.getTime() + 30 * DAY_MS : null,
  hasConsent = true,
}: {
  context?: typeof sharedContext;
  plan?: Plan;
  planExpiresAt?: number | null;
  hasConsent?: boolean;
} = {}) {
  const now = context.clock.getTime();
  const email = `${randomUUID()}@alun.test`;
  const password = randomUUID();
  const { uid: userId } = await context.auth.createUser({ email, password, emailVerified: true });
  const consent = hasConsent ? { policyVersion: PRIVACY_POLICY_VERSION, grantedAt: now } : null;
  await context.firestore
    .doc(`users/${userId}`)
    .set({ schemaVersion: 1, email, createdAt: now, plan, planExpiresAt, consent });
  return {
    userId,
    email,
    password,
    caller: { userId, email, isEmailVerified: true, signedInAt: now },
  };
}
