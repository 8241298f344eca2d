import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

/** The Firebase CLI and the runtime load these from node_modules; all else is inlined. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

interface Lockfile {
  packages: Record<string, { version: string }>;
}

export function createBuildOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
  };
}

/** Writes a deployable functions directory and returns the paths of the bundled modules. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    ...createBuildOptions(entryPoint, outputDirectory),
    metafile: true,
  });
  const lockfilePath = path.join(__dirname, '../../package-lock.json');
  const { packages }: Lockfile = JSON.parse(await readFile(lockfilePath, 'utf8'));
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, packages[`node_modules/${name}`]?.version]),
  );
  const manifest = { name: 'alun-functions', private: true, main: 'index.js', dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs).map((input) => path.resolve(input));
}
