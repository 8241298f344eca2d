import type { Clock } from '@alun/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { BillingDependencies } from '../billing/dependencies';
import type { SignInDependencies } from '../signIn/dependencies';

/** What every operation receives. */
export interface BaseContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
}

/**
 * What an entry point injects into `createFunctions`. Each factory runs on the first request of
 * its callable, because environment variables and secrets are absent during deployment.
 */
export interface ServerDependencies {
  clock: Clock;
  createBillingDependencies(context: BaseContext): BillingDependencies;
  createSignInDependencies(context: BaseContext): SignInDependencies;
  signInSecretNames: string[];
}
