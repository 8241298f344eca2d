/**
 * Usage: runWithBackend.ts [--web] COMMAND [ARGUMENT...]
 * Runs COMMAND against freshly seeded emulators. --web also serves a production-mode web build.
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { getEmulatorEnvironment } from '../emulatorContext';
import { findChromium } from '../findChromium';
import { getPorts, LOOPBACK_HOST, readBasePort } from '../ports';
import { startBackend } from './backend';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertPortsAvailable, assertPrerequisites } from './prerequisites';
import { Supervisor } from './supervisor';

/** Keeps these ports apart from those of a running `npm run dev`. */
const TEST_PORT_OFFSET = 20;
const INTERRUPTED_EXIT_CODE = 130;

const supervisor = new Supervisor();

async function serveWebBuild(port: number): Promise<void> {
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist', `web-${port}`);
  await supervisor.runProcess(
    'expo',
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: EXPO_ENVIRONMENT,
    },
  );
  await once(
    createServer(sirv(outputDirectory, { etag: true })).listen(port, LOOPBACK_HOST),
    'listening',
  );
}

void supervisor.runCommand(async () => {
  const includesWeb = process.argv[2] === '--web';
  const [command, ...args] = process.argv.slice(includesWeb ? 3 : 2);
  if (command === undefined)
    throw new Error('Usage: runWithBackend.ts [--web] COMMAND [ARGUMENT...]');
  const ports = getPorts(readBasePort() + TEST_PORT_OFFSET);
  if (includesWeb) findChromium();
  await assertPrerequisites();
  await assertPortsAvailable(ports);
  await Promise.all([startBackend(supervisor, { ports }), includesWeb && serveWebBuild(ports.app)]);
  await supervisor.runProcess(command, args, {
    cwd: ROOT_DIRECTORY,
    env: getEmulatorEnvironment(ports),
  });
}, INTERRUPTED_EXIT_CODE);
