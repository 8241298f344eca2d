import {
  BUNDLED_SPOTS,
  DAY_MS,
  getLocalDayStart,
  grantConsentContract,
  HOUR_MS,
  PRIVACY_POLICY_VERSION,
  recordPurchaseContract,
  refreshEntitlementContract,
  updateFavouritesContract,
  type Recording,
} from '@alun/core';
import { billingOperations } from '@alun/functions/src/billing/operations';
import type { BaseContext } from '@alun/functions/src/common/context';
import { dispatchOperation } from '@alun/functions/src/common/operation';
import { syncOperations } from '@alun/functions/src/sync/operations';
import { createApiClient } from '@/api/apiClient';
import { createFakeStore } from '../billing/fakeStore';
import { createGeneratedRecording } from '../samples/generatedSurf';
import { EXPIRED_LOGIN, FREE_LOGIN, PRO_LOGIN } from './testLogins';
import { writeAccountSessions } from './writeAccountSessions';

const SPOT_IDS = ['uluwatu', 'keramas', 'desert-point', 'medewi', 'macaronis'];
const WAVE_COUNTS = [14, 9, 18, 7, 12, 21, 10];
const DAYS_BETWEEN_SESSIONS = [2, 9, 1, 4, 13, 3, 1, 6, 2, 17, 1, 5, 3];

const ACCOUNTS = [
  { login: FREE_LOGIN, subscription: 'none', historyDayCount: 20, favouriteCount: 2 },
  { login: PRO_LOGIN, subscription: 'active', historyDayCount: 730, favouriteCount: 5 },
  { login: EXPIRED_LOGIN, subscription: 'expired', historyDayCount: 90, favouriteCount: 5 },
] as const;

/** A few generated surfs, repeated through the history because each takes a moment to analyse. */
function createTemplates(now: number): Recording[] {
  return WAVE_COUNTS.flatMap((waveCount, index) => {
    const spot = BUNDLED_SPOTS.find(({ id }) => id === SPOT_IDS[index % SPOT_IDS.length]);
    if (spot === undefined) return [];
    const endedAt = getLocalDayStart(now, spot.timeZone) + (8 + index) * HOUR_MS;
    return createGeneratedRecording({
      id: `history-${index}`,
      spot,
      waveCount,
      waterTempC: 28,
      endedAt,
    });
  });
}

function createHistory(templates: readonly Recording[], dayCount: number): Recording[] {
  const recordings: Recording[] = [];
  for (let ageDays = 1, index = 0; ageDays <= dayCount; index += 1) {
    const template = templates[index % templates.length];
    if (template === undefined) break;
    const ageMs = ageDays * DAY_MS;
    recordings.push({
      ...template,
      id: `history-${index}`,
      startedAt: template.startedAt - ageMs,
      endedAt: template.endedAt - ageMs,
    });
    ageDays += DAYS_BETWEEN_SESSIONS[index % DAYS_BETWEEN_SESSIONS.length] ?? 1;
  }
  return recordings;
}

/** Runs only on a new dataset, so a changed or deleted test login stays that way. */
export async function seedTestLogins(baseContext: BaseContext): Promise<void> {
  const { auth, clock } = baseContext;
  if ((await auth.listUsers(1)).users.length > 0) return;
  const store = createFakeStore(clock);
  const context = { ...baseContext, receiptVerifier: store };
  const now = clock.getTime();
  const templates = createTemplates(now);

  for (const {
    login: { email, password },
    subscription,
    historyDayCount,
    favouriteCount,
  } of ACCOUNTS) {
    const { uid: userId } = await auth.createUser({ email, password, emailVerified: true });
    const origin = {
      caller: { userId, email, isEmailVerified: true, signedInAt: now },
      clientAddress: 'seed',
    };
    const api = createApiClient(
      (_callable, envelope) =>
        dispatchOperation([...syncOperations, ...billingOperations], context, envelope, origin),
      userId,
    );
    await writeAccountSessions(
      context,
      userId,
      createHistory(templates, historyDayCount),
      ({ endedAt }, index) => ({ rating: 5 - (index % 4), updatedAt: endedAt }),
    );
    await api.callOperation(grantConsentContract, { policyVersion: PRIVACY_POLICY_VERSION });
    const receipt =
      subscription === 'none'
        ? null
        : await store.handleRequest({ event: 'purchase', planId: 'yearly', isTrial: false });
    if (receipt !== null) await api.callOperation(recordPurchaseContract, { receipt });
    const operations = SPOT_IDS.slice(0, favouriteCount).map((spotId) => ({
      id: spotId,
      type: 'add' as const,
      spotId,
      createdAt: now,
    }));
    await api.callOperation(updateFavouritesContract, { operations });
    if (receipt !== null && subscription === 'expired') {
      await store.handleRequest({ event: 'expire', receipt });
      await api.callOperation(refreshEntitlementContract, {});
    }
  }
}
