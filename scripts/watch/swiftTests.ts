import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PACKAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/targets');
/** Outside app/, whose contents are uploaded for a native build. */
export const SWIFT_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.build');

/** Runs `swift test` on the watch logic. Throws when `swift` is missing or a test fails. */
export function runSwiftTests(
  args: readonly string[],
  variables: Record<string, string> = {},
): void {
  const { error, status, signal } = spawnSync(
    'swift',
    ['test', '--package-path', PACKAGE_DIRECTORY, '--scratch-path', SWIFT_BUILD_DIRECTORY, ...args],
    { stdio: 'inherit', env: { ...process.env, ...variables } },
  );
  if (error) {
    throw new Error(
      `cannot run \`swift\` (${error.message}). Install Swift 5.9 or later on PATH; see docs/watch.md.`,
    );
  }
  if (status !== 0) throw new Error(`swift test exited with ${status ?? signal}`);
}
