import type { SignInDependencies } from '@alun/functions/src/signIn/dependencies';

export function createDevSignInDependencies(): SignInDependencies {
  return { smsSender: null };
}
