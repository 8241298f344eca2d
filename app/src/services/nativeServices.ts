import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { AppConfig } from './appConfig';
import type { AppServices } from './appServices';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { expoFiles } from './files/expoFiles';
import { createFirebaseServices } from './firebase/firebaseServices';
import { createNativeGoogleCredentialProvider } from './google/nativeGoogleCredentialProvider';
import { nativeHealthStore } from './health/nativeHealthStore';
import { expoLocation } from './location/expoLocation';
import { createMapboxMapView } from './map/MapboxMapView';
import { createNativePasskeyProvider } from './passkeys/nativePasskeyProvider';
import { createNativeWatchLink } from './watch/nativeWatchLink';

export function createNativeServices(config: AppConfig): AppServices {
  return {
    // No store adapter exists yet, so the Paywall says that subscriptions are unavailable.
    billing: null,
    clock: { getTime: Date.now },
    connectivity: createNetInfoConnectivity(),
    files: expoFiles,
    firebase: createFirebaseServices(
      { apiKey: config.FIREBASE_API_KEY, projectId: config.FIREBASE_PROJECT_ID },
      getReactNativePersistence(AsyncStorage),
    ),
    google: createNativeGoogleCredentialProvider(
      Platform.OS === 'ios' ? config.GOOGLE_IOS_CLIENT_ID : config.GOOGLE_ANDROID_CLIENT_ID,
    ),
    health: nativeHealthStore,
    keyValueStore: AsyncStorage,
    location: expoLocation,
    MapView: createMapboxMapView(config.MAPBOX_ACCESS_TOKEN),
    operator: { name: config.OPERATOR_NAME, contactEmail: config.OPERATOR_EMAIL },
    passkeys: config.PASSKEY_DOMAIN === undefined ? null : createNativePasskeyProvider(),
    watch: createNativeWatchLink(),
  };
}
