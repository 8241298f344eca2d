import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@alun/core';
import { createApiClient } from '@/api/apiClient';
import { createFirebaseTransport } from '@/api/firebaseTransport';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, readBasePort } from '../../ports';
import { createTestAccount, type TestAccount } from './testAccounts';

/** The app's own client, signed out, calling the Functions emulator over HTTP. */
export function createEmulatorClient() {
  const ports = getPorts(readBasePort());
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  const transport = createFirebaseTransport(functions);
  return { auth, transport, api: createApiClient(transport, null) };
}

export async function createSignedInClient(accountOptions = {}) {
  return signInClient(await createTestAccount(accountOptions));
}

export async function signInClient(account: TestAccount) {
  const { auth, transport } = createEmulatorClient();
  await signInWithEmailAndPassword(auth, account.email, account.password);
  return { ...account, auth, transport, api: createApiClient(transport, account.userId) };
}
