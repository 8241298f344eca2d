import { browserLocalPersistence } from 'firebase/auth';
import type { AppServices } from '@/services/appServices';
import { browserBilling } from './billing';
import { DEV_OPERATOR } from './devOperator';
import { createEmulatorFirebase } from './emulatorFirebase';
import { browserFiles } from './fakes/browserFiles';
import { STORAGE_NAMESPACE } from './fakes/browserState';
import { createBrowserConnectivity, deviceFaults } from './fakes/deviceFaults';
import { fakeHealthStore } from './fakes/fakeHealthStore';
import { fakeLocation } from './fakes/fakeLocation';
import { createIndexedDbStore } from './fakes/indexedDbStore';
import { MapLibreMapView } from './map/MapLibreMapView';
import { getPorts, LOOPBACK_HOST } from './ports';
import { browserPasskeys, fakeGoogle } from './signIn';
import { simulatedWatchLink } from './watch';

export function createBrowserServices(): AppServices {
  const ports = getPorts(Number(window.location.port));
  return {
    billing: browserBilling,
    clock: { getTime: () => Date.now() },
    connectivity: createBrowserConnectivity(),
    files: browserFiles,
    firebase: createEmulatorFirebase(
      LOOPBACK_HOST,
      ports,
      STORAGE_NAMESPACE,
      browserLocalPersistence,
    ),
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
