import { App } from '@alun/app/App';
import { registerRootComponent } from 'expo';
import { createStore } from 'zustand/vanilla';
import { parseAppConfig } from '@/services/appConfig';
import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/nativeServices';
import { createFakeStoreClient } from '../billing/fakeStoreClient';
import { connectEmulators } from '../connectEmulators';
import { DEV_OPERATOR } from '../devOperator';
import { createFakeBilling, INITIAL_FAKE_BILLING_STATE } from '../fakeBilling';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../ports';
import { STORAGE_NAMESPACE } from '../storageNamespace';
import { createPrefixedStore } from './prefixedStore';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_BASE_PORT));

const nativeServices = createNativeServices(
  parseAppConfig({
    FIREBASE_API_KEY: STORAGE_NAMESPACE,
    FIREBASE_PROJECT_ID: DEV_PROJECT_ID,
    MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
    OPERATOR_EMAIL: DEV_OPERATOR.contactEmail,
    OPERATOR_NAME: DEV_OPERATOR.name,
  }),
);
connectEmulators(nativeServices.firebase, host, ports);

const services: AppServices = {
  ...nativeServices,
  billing: createFakeBilling(
    createStore(() => INITIAL_FAKE_BILLING_STATE),
    createFakeStoreClient(host, ports),
  ),
  keyValueStore: createPrefixedStore(nativeServices.keyValueStore, `${STORAGE_NAMESPACE}/`),
};

registerRootComponent(() => <App services={services} />);
