import { createApiClient, type Transport } from '@/api/apiClient';
import type { Billing } from '@/services/billing/billing';
import type { Connectivity } from '@/services/connectivity/connectivity';
import type { HealthStore } from '@/services/health/healthStore';
import { hasUnrecordedPurchase, type AccountStorage } from '@/storage/accountStorage';
import { applyPendingErasures } from '@/storage/sessions/erasure';
import { fillConditions } from '@/sync/fillConditions';
import { createPurchaseSync, type PurchaseSync } from '@/sync/purchases';
import { createRetryingTask, type RetryingTask } from '@/sync/retryingTask';
import { runAllSteps } from '@/sync/runAllSteps';
import { hasPendingChanges, syncAccount } from '@/sync/syncAccount';
import type { SyncContext } from '@/sync/syncContext';
import { writeWorkouts } from '@/sync/writeWorkouts';

/** The active account's storage, API client and background tasks. */
export interface AccountScope extends SyncContext {
  /** Null for the guest. */
  userId: string | null;
  /** The first element of every query key that holds this account's data. */
  queryKey: string;
  /** Aborts when another account becomes active. */
  signal: AbortSignal;
  purchases: PurchaseSync;
  entitlementTask: RetryingTask;
  syncTask: RetryingTask;
  /** Runs every background task now: at launch, on reconnect and on foreground. */
  resumeTasks(): Promise<void>;
  closeScope(): void;
}

export interface ScopeDependencies {
  transport: Transport;
  billing: Billing | null;
  connectivity: Connectivity;
  health: HealthStore;
}

export function createAccountScope(
  storage: AccountStorage,
  { transport, billing, connectivity, health }: ScopeDependencies,
): AccountScope {
  const { userId, sessions } = storage;
  const controller = new AbortController();
  const { signal } = controller;
  const context: SyncContext = { storage, api: createApiClient(transport, userId, signal) };

  const purchases = createPurchaseSync(context, billing);
  const canReachAccount = (): boolean => userId !== null && connectivity.getState().isOnline;

  const entitlementTask = createRetryingTask({
    signal,
    hasPendingWork: () => hasUnrecordedPurchase(storage),
    runTask: async () => {
      if (canReachAccount()) await purchases.refreshEntitlement();
    },
  });
  const syncTask = createRetryingTask({
    signal,
    hasPendingWork: () => userId !== null && hasPendingChanges(storage),
    runTask: async () => {
      if (canReachAccount()) await syncAccount(context);
    },
  });
  // Separate tasks, so a stalled upload delays neither the health store nor cached conditions.
  const tasks = [
    entitlementTask,
    syncTask,
    createRetryingTask({
      signal,
      hasPendingWork: () => sessions.listRelatedIds('pendingWorkout').length > 0,
      runTask: () =>
        runAllSteps([() => applyPendingErasures(storage), () => writeWorkouts(storage, health)]),
    }),
    createRetryingTask({
      signal,
      hasPendingWork: () => sessions.listRelatedIds('pendingConditions').length > 0,
      runTask: () => fillConditions(context),
    }),
  ];

  const resumeTasks = async (): Promise<void> => {
    await Promise.all(tasks.map((task) => task.runNow()));
  };
  const notifyTasks = (): void => tasks.forEach((task) => task.notifyChange());
  const unsubscribers = [
    ...[sessions.revision, storage.settings, storage.favourites, storage.sync].map((store) =>
      store.subscribe(notifyTasks),
    ),
    billing?.onEntitlementChange(() => void entitlementTask.runNow()),
    storage.profile.subscribe(() => void syncTask.runNow()),
    connectivity.subscribe(
      ({ isOnline }, previous) => isOnline && !previous.isOnline && void resumeTasks(),
    ),
  ];

  return {
    ...context,
    userId,
    queryKey: `account:${userId ?? 'guest'}`,
    signal,
    purchases,
    entitlementTask,
    syncTask,
    resumeTasks,
    closeScope: () => {
      controller.abort();
      unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
