import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions, createBuildOptions } from '@alun/functions/build/bundleFunctions';
import { context as createBuildContext } from 'esbuild';
import { createEmulatorContext } from '../emulatorContext';
import { startInbox } from '../inbox/startInbox';
import type { Ports } from '../ports';
import { seedForecasts } from '../seed/seedForecasts';
import { seedTestLogins } from '../seed/seedTestLogins';
import { startEmulators, type EmulatorOptions } from './emulators';
import { DEV_DIRECTORY } from './paths';
import type { Supervisor } from './supervisor';

const FUNCTIONS_ENTRY_POINT = path.join(DEV_DIRECTORY, 'functions/index.ts');

function getFunctionsDirectory(ports: Ports): string {
  return path.join(DEV_DIRECTORY, 'dist', `functions-${ports.app}`);
}

/** Starts the inbox and the emulators with the dev functions, and seeds them. */
export async function startBackend(
  supervisor: Supervisor,
  options: EmulatorOptions,
): Promise<void> {
  const { ports } = options;
  const functionsDirectory = getFunctionsDirectory(ports);
  await bundleFunctions(FUNCTIONS_ENTRY_POINT, functionsDirectory);
  await writeFile(path.join(functionsDirectory, '.env.local'), `ALUN_PORT=${ports.app}\n`);
  supervisor.addCleanup(await startInbox(ports));

  console.log('Starting the Firebase emulators…');
  await startEmulators(supervisor, functionsDirectory, options);

  console.log('Seeding spots, forecasts and test logins…');
  process.env.ALUN_PORT = String(ports.app);
  const context = createEmulatorContext();
  await seedForecasts(context);
  await seedTestLogins(context);
  await context.firestore.terminate();
}

/** Rebuilds the functions when their source changes; the emulator then reloads them. */
export async function watchFunctions(supervisor: Supervisor, ports: Ports): Promise<void> {
  const buildContext = await createBuildContext(
    createBuildOptions(FUNCTIONS_ENTRY_POINT, getFunctionsDirectory(ports)),
  );
  await buildContext.watch();
  // Ctrl-C also ends esbuild's own process, after which dispose() never settles.
  supervisor.addCleanup(async () => void buildContext.dispose());
}
