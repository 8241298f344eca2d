import { browserLocalPersistence } from 'firebase/auth';
import type { AppServices } from '@/services/appServices';
import { createFirebaseServices } from '@/services/firebase/firebaseServices';
import { browserBilling } from './billing';
import { connectEmulators } from './connectEmulators';
import { DEV_OPERATOR } from './devOperator';
import { browserFiles } from './fakes/browserFiles';
import { createBrowserConnectivity, deviceFaults } from './fakes/deviceFaults';
import { fakeHealthStore } from './fakes/fakeHealthStore';
import { fakeLocation } from './fakes/fakeLocation';
import { createIndexedDbStore } from './fakes/indexedDbStore';
import { MapLibreMapView } from './map/MapLibreMapView';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from './ports';
import { browserPasskeys, fakeGoogle } from './signIn';
import { STORAGE_NAMESPACE } from './storageNamespace';
import { simulatedWatchLink } from './watch';

export function createBrowserServices(): AppServices {
  const ports = getPorts(Number(window.location.port));
  const firebase = createFirebaseServices(
    { projectId: DEV_PROJECT_ID, apiKey: STORAGE_NAMESPACE },
    browserLocalPersistence,
  );
  connectEmulators(firebase, LOOPBACK_HOST, ports);
  return {
    billing: browserBilling,
    clock: { getTime: () => Date.now() },
    connectivity: createBrowserConnectivity(),
    files: browserFiles,
    firebase,
    google: fakeGoogle,
    health: fakeHealthStore,
    keyValueStore: createIndexedDbStore(
      STORAGE_NAMESPACE,
      () => deviceFaults.getState().isStorageFull,
    ),
    location: fakeLocation,
    MapView: MapLibreMapView,
    operator: DEV_OPERATOR,
    passkeys: browserPasskeys,
    watch: simulatedWatchLink,
  };
}
