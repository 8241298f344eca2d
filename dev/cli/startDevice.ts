import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { getPorts, LOOPBACK_HOST, readBasePort } from '../ports';
import { startBackend, watchFunctions } from './backend';
import { openDataset } from './dataset';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertPortsAvailable, assertPrerequisites } from './prerequisites';
import { Supervisor } from './supervisor';

/** A native debug build requests its bundle from this port. */
const METRO_PORT = 8081;
const ALL_INTERFACES = '0.0.0.0';

const supervisor = new Supervisor();

function readMapboxToken(): string {
  const envPath = path.join(ROOT_DIRECTORY, 'app/.env');
  const variables = {
    ...(existsSync(envPath) && parseEnv(readFileSync(envPath, 'utf8'))),
    ...process.env,
  };
  if (!variables.MAPBOX_ACCESS_TOKEN)
    throw new Error('The native map needs MAPBOX_ACCESS_TOKEN in app/.env or the environment.');
  return variables.MAPBOX_ACCESS_TOKEN;
}

void supervisor.runCommand(async () => {
  const ports = getPorts(readBasePort());
  const mapboxToken = readMapboxToken();
  // The emulators have no access control, so they join the local network only on request.
  const networkHost = process.env.ALUN_DEVICE_HOST;
  await assertPrerequisites();
  await assertPortsAvailable({ ...ports, app: METRO_PORT });
  const { id: datasetId, ...dataDirectories } = await openDataset();
  await startBackend(supervisor, {
    ports,
    ...dataDirectories,
    clientHost: networkHost ? ALL_INTERFACES : LOOPBACK_HOST,
  });
  await watchFunctions(supervisor, ports);
  supervisor.startService(
    'expo',
    [
      'start',
      '--dev-client',
      '--host',
      networkHost ? 'lan' : 'localhost',
      '--port',
      String(METRO_PORT),
    ],
    {
      cwd: path.join(DEV_DIRECTORY, 'device'),
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_BASE_PORT: String(ports.app),
        EXPO_PUBLIC_DATASET_ID: datasetId,
        EXPO_PUBLIC_EMULATOR_HOST: networkHost || LOOPBACK_HOST,
        EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: mapboxToken,
      },
    },
  );
  console.log('\nOpen a debug build of Alun (see docs/development.md). Press Ctrl-C to stop.\n');
  await supervisor.waitForStop();
}, 0);
