import type { ForecastContext } from '@alun/functions/src/forecast/forecastContext';
import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const EMULATOR_PROBE_TIMEOUT_MS = 10_000;

/** The SDK would otherwise retry an unreachable emulator for minutes. */
async function assertEmulatorReachable(host: string): Promise<void> {
  try {
    await fetch(`http://${host}/`, { signal: AbortSignal.timeout(EMULATOR_PROBE_TIMEOUT_MS) });
  } catch (cause) {
    throw new Error(`No Firestore emulator answers at FIRESTORE_EMULATOR_HOST (${host}).`, {
      cause,
    });
  }
}

/** Connects to the project that the operator names; it never falls back to an ambient one. */
export async function connectToProject(
  projectId: string | undefined = process.env.ALUN_PROJECT_ID,
): Promise<ForecastContext> {
  if (!projectId) {
    throw new Error(
      'No Firebase project is configured. Pass --project PROJECT_ID or set ALUN_PROJECT_ID (see docs/operations.md).',
    );
  }
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) {
    // An emulator needs no credentials, so Google's libraries must not probe for them.
    process.env.METADATA_SERVER_DETECTION = 'none';
    await assertEmulatorReachable(emulatorHost);
  } else if (projectId.startsWith('demo-')) {
    throw new Error(
      `Project ${projectId} exists only in the emulators. Set FIRESTORE_EMULATOR_HOST (see docs/operations.md).`,
    );
  } else {
    // Missing credentials fail here with one message, not in the middle of a Firestore call.
    await applicationDefault().getAccessToken();
  }
  return { firestore: getFirestore(initializeApp({ projectId })), clock: { getTime: Date.now } };
}
