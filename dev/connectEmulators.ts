import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '@/services/firebase/firebaseServices';
import type { Ports } from './ports';

/** Call it before the first request. */
export function connectEmulators(
  { auth, functions }: FirebaseServices,
  host: string,
  ports: Ports,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, ports.functions);
}
