import { getPorts, readBasePort } from '../ports';
import { startBackend, watchFunctions } from './backend';
import { openDataset } from './dataset';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { DEV_DIRECTORY } from './paths';
import { assertPortsAvailable, assertPrerequisites } from './prerequisites';
import { Supervisor } from './supervisor';

const ROUTINE_OUTPUT = /^\s*$|^Skipping \w+ setup/;

const supervisor = new Supervisor();

async function isServing(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Requests the page's script, so the first visit does not wait for Metro. */
async function prebuildBundle(appUrl: string): Promise<void> {
  await supervisor.waitUntil('Metro', () => isServing(appUrl));
  const scriptPath = /<script src="([^"]+)"/.exec(await (await fetch(appUrl)).text())?.[1];
  if (scriptPath !== undefined) await (await fetch(new URL(scriptPath, appUrl))).arrayBuffer();
}

void supervisor.runCommand(async () => {
  const ports = getPorts(readBasePort());
  await assertPrerequisites();
  await assertPortsAvailable(ports);
  const { id: datasetId, ...dataDirectories } = await openDataset();
  const appUrl = `http://localhost:${ports.app}`;
  supervisor.startService('expo', ['start', '--web', '--localhost', '--port', String(ports.app)], {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DATASET_ID: datasetId },
    // The address is printed below, once the backend can serve the app.
    handleLine: (line) => line.includes(appUrl) || ROUTINE_OUTPUT.test(line) || console.log(line),
  });
  await Promise.all([
    startBackend(supervisor, { ports, ...dataDirectories }),
    prebuildBundle(appUrl),
  ]);
  await watchFunctions(supervisor, ports);
  console.log(`\nAlun is running at ${appUrl}`);
  console.log(`Mail and SMS inbox: http://localhost:${ports.inbox}`);
  console.log('Press Ctrl-C to stop.\n');
  await supervisor.waitForStop();
}, 0);
