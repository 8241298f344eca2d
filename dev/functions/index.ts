import './disableMetadataProbe';
import { FUNCTIONS_REGION } from '@alun/core';
import { createFunctions } from '@alun/functions/src/createFunctions';
import { onCall } from 'firebase-functions/https';
import { createFakeStore, type FakeStore } from '../billing/fakeStore';
import type { FakeStoreRequest } from '../billing/fakeStoreProtocol';
import { createDevSignInDependencies } from './devSignInDependencies';

const clock = { getTime: Date.now };
let store: FakeStore | undefined;

/** Created on first use, because ALUN_PORT is absent during function discovery. */
function getFakeStore(): FakeStore {
  store ??= createFakeStore(clock);
  return store;
}

export const { account, billing, forecast, signIn, sync, finishAccountDeletions, refreshForecast } =
  createFunctions({
    clock,
    createBillingDependencies: () => ({ receiptVerifier: getFakeStore() }),
    createSignInDependencies: createDevSignInDependencies,
    signInSecretNames: [],
  });

export const fakeStore = onCall<FakeStoreRequest>({ region: FUNCTIONS_REGION }, ({ data }) =>
  getFakeStore().handleRequest(data),
);
