import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseServices,
  type FirebaseServices,
} from '@/services/firebase/firebaseServices';
import { DEV_PROJECT_ID, type Ports } from './ports';

/** The SDK stores the signed-in user under `apiKey`, so `namespace` ties it to one dataset. */
export function createEmulatorFirebase(
  host: string,
  ports: Ports,
  namespace: string,
  persistence: Persistence,
): FirebaseServices {
  const firebase = createFirebaseServices(
    { projectId: DEV_PROJECT_ID, apiKey: namespace },
    persistence,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
