import type { Clock } from '@alun/core';
import type { Billing } from './billing/billing';
import type { Connectivity } from './connectivity/connectivity';
import type { FileService } from './files/fileService';
import type { FirebaseServices } from './firebase/firebaseServices';
import type { GoogleCredentialProvider } from './google/googleCredentialProvider';
import type { HealthStore } from './health/healthStore';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location/locationService';
import type { MapViewComponent } from './map/mapView';
import type { PasskeyProvider } from './passkeys/passkeyProvider';
import type { WatchLink } from './watch/watchLink';

/** The organization that publishes the app, as named in the privacy policy and the terms. */
export interface Operator {
  name: string;
  contactEmail: string;
}

/** Every device dependency. An entry point creates them; null marks an unavailable capability. */
export interface AppServices {
  billing: Billing | null;
  clock: Clock;
  connectivity: Connectivity;
  files: FileService;
  firebase: FirebaseServices;
  google: GoogleCredentialProvider | null;
  health: HealthStore;
  keyValueStore: KeyValueStore;
  location: LocationService;
  MapView: MapViewComponent;
  operator: Operator;
  passkeys: PasskeyProvider | null;
  watch: WatchLink | null;
}
