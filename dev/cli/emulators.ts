import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import baseConfig from '../../firebase.dev.json';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../ports';
import { ROOT_DIRECTORY } from './paths';
import type { Supervisor } from './supervisor';

export interface EmulatorOptions {
  ports: Ports;
  /** The interface that the Auth and Functions emulators listen on. Defaults to loopback. */
  clientHost?: string;
  importDirectory?: string;
  exportDirectory?: string;
}

const STARTUP_GRACE_MS = 60_000;

/** Matches the functions' own logs and the CLI's failures, but not per-request notices. */
const RELEVANT_OUTPUT = /^>(?!.*verification passed)|^⚠ +functions|Error/;

function createConfig(
  { ports, clientHost = LOOPBACK_HOST }: EmulatorOptions,
  functionsDirectory: string,
): object {
  const host = LOOPBACK_HOST;
  return {
    ...baseConfig,
    functions: {
      ...baseConfig.functions,
      source: path.relative(ROOT_DIRECTORY, functionsDirectory),
    },
    emulators: {
      ...baseConfig.emulators,
      auth: { host: clientHost, port: ports.auth },
      functions: { host: clientHost, port: ports.functions },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
    },
  };
}

export async function startEmulators(
  supervisor: Supervisor,
  functionsDirectory: string,
  options: EmulatorOptions,
): Promise<void> {
  // The CLI resolves paths against the config file's directory and has no port flags.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.dev.${options.ports.app}.json`);
  await writeFile(configPath, JSON.stringify(createConfig(options, functionsDirectory)));
  // The CLI locates its hub through a file in TMPDIR, which concurrent instances must not share.
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'alun-'));
  supervisor.addCleanup(() =>
    Promise.all([rm(configPath), rm(temporaryDirectory, { recursive: true })]),
  );

  const args = ['emulators:start', '--only', 'auth,firestore,functions'];
  args.push('--project', DEV_PROJECT_ID, '--config', configPath);
  if (options.importDirectory) args.push('--import', options.importDirectory);
  if (options.exportDirectory) args.push('--export-on-exit', options.exportDirectory);

  let isReady = false;
  const startupLines: string[] = [];
  supervisor.addCleanup(async () => isReady || console.error(startupLines.join('\n')));
  const exited = supervisor.startService('firebase', args, {
    cwd: ROOT_DIRECTORY,
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      TMPDIR: temporaryDirectory,
      npm_config_offline: 'true',
    },
    handleLine: (line) => {
      if (!isReady) startupLines.push(line);
      else if (RELEVANT_OUTPUT.test(line)) console.log(line);
      isReady ||= line.includes('All emulators ready');
    },
  });
  // The CLI cannot export its data when it is interrupted during startup, so a stop waits.
  supervisor.addCleanup(async () => {
    const deadline = Date.now() + STARTUP_GRACE_MS;
    let hasExited = false;
    while (!isReady && !hasExited && Date.now() < deadline)
      hasExited = await Promise.race([exited.then(() => true), setTimeout(200, false)]);
  });
  await supervisor.waitUntil('the Firebase emulators', () => isReady);
  // The CLI reports readiness even when the functions fail to load.
  if (!startupLines.some((line) => line.includes('http function initialized'))) {
    throw new Error(`The functions failed to load:\n${startupLines.join('\n')}`);
  }
}
