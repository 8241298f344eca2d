import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '@alun/functions/build/bundleFunctions';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../cli/paths';
import { PRO_LOGIN } from '../../seed/testLogins';
import { APP_DIRECTORY, createOutputDirectory, runExpo } from './prebuild';

const PLATFORMS = ['ios', 'android'];
/** Metro lists sources relative to the workspace root. */
const isDevModule = (source) => source.startsWith('/dev/');

let output;
let productionBundles;
let deviceBundles;

async function exportBundles(projectDirectory, platforms, extraArgs) {
  const directory = path.join(output.directory, path.basename(projectDirectory));
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', ...platformArgs, '--source-maps', '--output-dir', directory, ...extraArgs],
    projectDirectory,
  );
  const bundles = {};
  for (const platform of platforms) {
    const bundleDirectory = path.join(directory, '_expo/static/js', platform);
    const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
    const mapPath = path.join(bundleDirectory, mapName);
    bundles[platform] = {
      sources: JSON.parse(await readFile(mapPath, 'utf8')).sources,
      content: await readFile(mapPath.replace(/\.map$/, '')),
    };
  }
  return bundles;
}

beforeAll(async () => {
  output = await createOutputDirectory();
  // The Hermes compiler has no Linux build for Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  productionBundles = await exportBundles(
    APP_DIRECTORY,
    PLATFORMS,
    hasHermesCompiler ? [] : ['--no-bytecode'],
  );
  deviceBundles = await exportBundles(
    path.join(DEV_DIRECTORY, 'device'),
    ['ios'],
    ['--no-bytecode', '--no-minify'],
  );
});

afterAll(() => output.removeDirectory());

describe.each(PLATFORMS)('the production %s bundle', (platform) => {
  it('contains no module from dev/ and no test login', () => {
    const { sources, content } = productionBundles[platform];
    expect(sources).toContain('/app/App.tsx');
    expect(sources.filter(isDevModule)).toEqual([]);
    expect(content.includes(PRO_LOGIN.password)).toBe(false);
  });

  it('contains the native libraries of its own platform only', () => {
    const libraries = [
      'react-native-health',
      'react-native-health-connect',
      'react-native-watch-connectivity',
    ];
    const expected = { ios: [libraries[0], libraries[2]], android: [libraries[1]] }[platform];
    expect(
      libraries.filter((name) =>
        productionBundles[platform].sources.some((source) => source.includes(`/${name}/`)),
      ),
    ).toEqual(expected);
  });
});

it('bundles the device entry point with fake billing and the native adapters', () => {
  const { sources } = deviceBundles.ios;
  expect(sources.filter(isDevModule)).toContain('/dev/fakeBilling.ts');
  expect(sources).toContain('/app/src/services/health/nativeHealthStore.ts');
});

it('bundles the production functions without dev/ and with pinned dependencies', async () => {
  const directory = path.join(output.directory, 'functions');
  const inputs = await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'functions/src/index.ts'),
    directory,
  );
  expect(inputs).toContain(path.join(ROOT_DIRECTORY, 'functions/src/createFunctions.ts'));
  expect(inputs.filter((input) => input.startsWith(DEV_DIRECTORY + path.sep))).toEqual([]);
  const exactVersion = expect.stringMatching(/^\d+\.\d+\.\d+$/);
  const { dependencies } = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  expect(dependencies).toEqual({
    'firebase-admin': exactVersion,
    'firebase-functions': exactVersion,
  });
});
