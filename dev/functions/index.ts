import './disableMetadataProbe';
import { createFunctions } from '@alun/functions/src/createFunctions';
import { createDevBillingDependencies } from './devBillingDependencies';
import { createDevSignInDependencies } from './devSignInDependencies';

export const { account, billing, forecast, signIn, sync, refreshForecast } = createFunctions({
  clock: { getTime: Date.now },
  createBillingDependencies: createDevBillingDependencies,
  createSignInDependencies: createDevSignInDependencies,
  signInSecretNames: [],
});
