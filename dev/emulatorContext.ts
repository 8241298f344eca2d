import { randomUUID } from 'node:crypto';
import type { BaseContext } from '@alun/functions/src/common/context';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, readBasePort, type Ports } from './ports';

export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    ALUN_PORT: String(ports.app),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Connects the Admin SDK to the emulators at ALUN_PORT. Each `projectId` has its own data. */
export function createEmulatorContext(projectId: string = DEV_PROJECT_ID): BaseContext {
  Object.assign(process.env, getEmulatorEnvironment(getPorts(readBasePort())));
  const app = initializeApp({ projectId }, randomUUID());
  return { firestore: getFirestore(app), auth: getAuth(app), clock: { getTime: Date.now } };
}
