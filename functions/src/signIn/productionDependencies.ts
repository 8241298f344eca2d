import type { SignInDependencies } from './dependencies';

/** Secret Manager entries bound to the signIn callable. */
export const SIGN_IN_SECRET_NAMES: string[] = [];

export function createSignInDependencies(_environment: NodeJS.ProcessEnv): SignInDependencies {
  return { smsSender: null };
}
