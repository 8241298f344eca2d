import { createFunctions } from './createFunctions';
import { createSignInDependencies, SIGN_IN_SECRET_NAMES } from './signIn/productionDependencies';

export const { account, billing, forecast, signIn, sync, finishAccountDeletions, refreshForecast } =
  createFunctions({
    clock: { getTime: Date.now },
    createBillingDependencies: () => ({ receiptVerifier: null }),
    createSignInDependencies: () => createSignInDependencies(process.env),
    signInSecretNames: SIGN_IN_SECRET_NAMES,
  });
