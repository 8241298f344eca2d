import { FUNCTIONS_REGION } from '@alun/core';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
