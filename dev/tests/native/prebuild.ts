import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { EXPO_ENVIRONMENT } from '../../cli/expoEnvironment';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../cli/paths';

export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const GENERATED_PATH = /^(ios|android|dist|\.expo|\.env)$/;

/** Runs the Expo CLI with the variables of app/.env.example. */
export async function runExpo(args, cwd, extraEnvironment = {}) {
  const variables = parseEnv(await readFile(path.join(APP_DIRECTORY, '.env.example'), 'utf8'));
  const env = {
    ...process.env,
    ...variables,
    ...EXPO_ENVIRONMENT,
    NODE_ENV: 'production',
    ...extraEnvironment,
  };
  await promisify(execFile)(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd,
    env,
  });
}

/** The directory is inside the repository, so module resolution finds the root node_modules. */
export async function createOutputDirectory() {
  await mkdir(path.join(DEV_DIRECTORY, 'dist'), { recursive: true });
  const directory = await mkdtemp(path.join(DEV_DIRECTORY, 'dist/native-'));
  return { directory, removeDirectory: () => rm(directory, { recursive: true }) };
}

/** Generates `ios/` and `android/` in a copy of the app. */
export async function prebuildProjects() {
  const output = await createOutputDirectory();
  const filter = (source) => !GENERATED_PATH.test(path.relative(APP_DIRECTORY, source));
  await cp(APP_DIRECTORY, output.directory, { recursive: true, filter });
  await rm(path.join(output.directory, 'tsconfig.json'));
  await runExpo(['prebuild', '--no-install'], output.directory, {
    APPLE_TEAM_ID: 'ABCDE12345',
    PASSKEY_DOMAIN: 'example.com',
  });
  return output;
}
