import {
  ApiError,
  downloadChangesContract,
  downloadSessionDetailsContract,
  FREE_ENTITLEMENT,
  getEffectivePlan,
  packedDetailsSchema,
  PLAN_LIMITS,
  syncedSettingsSchema,
  userSchema,
  type Plan,
  type SyncCursor,
} from '@alun/core';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { defineOperation } from '../common/operation';
import { readCallerPlan } from '../common/users';
import { finishBackupRemoval } from './consent';
import {
  getSyncReferences,
  isTombstone,
  parseSessions,
  parseSyncState,
  type SyncReferences,
  type SyncStateDocument,
} from './documents';

const DOWNLOAD_PAGE_SIZE = 250;

function queryNewestSessions({ sessions }: SyncReferences): Query {
  return sessions.orderBy('startedAt', 'desc').limit(PLAN_LIMITS.free.sessionCount);
}

interface ChangePage {
  snapshots: QueryDocumentSnapshot[];
  serverUpdatedAt: number;
  hasMore: boolean;
}

async function readChangePage(
  references: SyncReferences,
  state: SyncStateDocument,
  plan: Plan,
  cursor: SyncCursor | null,
): Promise<ChangePage> {
  const isCursorValid =
    cursor?.backupGeneration === state.backupGeneration &&
    (plan === 'free' || cursor.plan === 'pro');
  const startAfter = isCursorValid ? cursor.serverUpdatedAt : 0;
  if (startAfter >= state.serverUpdatedAt)
    return { snapshots: [], serverUpdatedAt: startAfter, hasMore: false };

  // The free plan pages through tombstones only. Pro also gets the newest sessions with its first
  // page, so the top of a restored list is right before the history arrives.
  const [changes, newest] = await Promise.all([
    references.sessions
      .orderBy(plan === 'pro' ? 'serverUpdatedAt' : 'deletedAt')
      .startAfter(startAfter)
      .limit(DOWNLOAD_PAGE_SIZE)
      .get(),
    plan === 'free' || startAfter === 0 ? queryNewestSessions(references).get() : null,
  ]);
  const changedIds = new Set(changes.docs.map(({ id }) => id));
  const hasMore = changes.size === DOWNLOAD_PAGE_SIZE;
  return {
    snapshots: [...changes.docs, ...(newest?.docs.filter(({ id }) => !changedIds.has(id)) ?? [])],
    serverUpdatedAt: hasMore ? changes.docs.at(-1)?.get('serverUpdatedAt') : state.serverUpdatedAt,
    hasMore,
  };
}

export const downloadChanges = defineOperation(
  downloadChangesContract,
  async (context, { caller, input }) => {
    const references = getSyncReferences(context.firestore, caller.userId);
    const [userSnapshot, stateSnapshot, settings, favourites] = await context.firestore.getAll(
      references.user,
      references.state,
      references.settings,
      references.favourites,
    );
    const user = userSnapshot?.exists ? userSchema.parse(userSnapshot.data()) : null;
    const state = parseSyncState(stateSnapshot);
    if (state.isRemovalPending) await finishBackupRemoval(context, references);
    const { plan: storedPlan, planExpiresAt } = user ?? FREE_ENTITLEMENT;
    const entitlement = { plan: storedPlan, planExpiresAt };
    const plan = getEffectivePlan(entitlement, context.clock.getTime());
    const { snapshots, serverUpdatedAt, hasMore } = await readChangePage(
      references,
      state,
      plan,
      input.cursor,
    );
    return {
      entitlement,
      consent: user?.consent ?? null,
      settings: syncedSettingsSchema.safeParse(settings?.data()).data ?? null,
      favourites: favourites?.get('favourites') ?? [],
      erasureCutoffs: state.erasureCutoffs,
      sessions: parseSessions(snapshots),
      deletedSessionIds: snapshots.filter(isTombstone).map(({ id }) => id),
      cursor: { serverUpdatedAt, plan, backupGeneration: state.backupGeneration },
      hasMore,
    };
  },
);

export const downloadSessionDetails = defineOperation(
  downloadSessionDetailsContract,
  async (context, { caller, input }) => {
    const references = getSyncReferences(context.firestore, caller.userId);
    const [plan, snapshot] = await Promise.all([
      readCallerPlan(context, caller),
      references.sessionDetails.doc(input.sessionId).get(),
    ]);
    if (!snapshot.exists) return { details: null };
    if (plan === 'free') {
      const newest = await queryNewestSessions(references).select().get();
      if (!newest.docs.some(({ id }) => id === input.sessionId)) {
        throw new ApiError(
          'permission-denied',
          'proRequired',
          `the free plan reads its newest ${PLAN_LIMITS.free.sessionCount} sessions only`,
        );
      }
    }
    return { details: packedDetailsSchema.parse(snapshot.data()) };
  },
);
