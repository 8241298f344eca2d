import { FUNCTIONS_REGION, type CallableName } from '@alun/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { finishPendingDeletions } from './account/deletion';
import { accountOperations } from './account/operations';
import { billingOperations } from './billing/operations';
import { forecastOperations } from './forecast/operations';
import { refreshForecasts } from './forecast/refreshForecasts';
import { createCallable, type Callable } from './common/callable';
import type { BaseContext, ServerDependencies } from './common/context';
import type { SignInDependencies } from './signIn/dependencies';
import { signInOperations } from './signIn/operations';
import { syncOperations } from './sync/operations';

type CloudFunctions = Record<CallableName, Callable> &
  Record<'finishAccountDeletions' | 'refreshForecast', ScheduleFunction>;

export function createFunctions(dependencies: ServerDependencies): CloudFunctions {
  const app = initializeApp();
  const context: BaseContext = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: dependencies.clock,
  };
  const secrets = dependencies.signInSecretNames;
  const createSignInContext = (): BaseContext & SignInDependencies => ({
    ...context,
    ...dependencies.createSignInDependencies(context),
  });
  return {
    // Account deletion also removes sign-in records, whose ids are keyed hashes.
    account: createCallable(accountOperations, createSignInContext, {
      secrets,
      timeoutSeconds: 300,
    }),
    billing: createCallable(billingOperations, () => ({
      ...context,
      ...dependencies.createBillingDependencies(context),
    })),
    forecast: createCallable(forecastOperations, () => context),
    signIn: createCallable(signInOperations, createSignInContext, { secrets }),
    sync: createCallable(syncOperations, () => context),
    finishAccountDeletions: onSchedule(
      {
        schedule: '30 * * * *',
        timeZone: 'UTC',
        region: FUNCTIONS_REGION,
        memory: '512MiB',
        secrets,
        timeoutSeconds: 540,
      },
      () => finishPendingDeletions(createSignInContext()),
    ),
    refreshForecast: onSchedule(
      {
        schedule: '0 */3 * * *',
        timeZone: 'UTC',
        region: FUNCTIONS_REGION,
        memory: '1GiB',
        timeoutSeconds: 540,
        retryCount: 2,
      },
      async () => {
        await refreshForecasts(context);
      },
    ),
  };
}
