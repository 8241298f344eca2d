import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const FIXTURES_DIRECTORY = fileURLToPath(
  new URL('../../../scripts/forecast/fixtures', import.meta.url),
);

/** Runs a root npm script from the fixtures directory, as a user in a subdirectory would. */
export function runNpmScript(script, args, environment = {}) {
  const options = {
    cwd: FIXTURES_DIRECTORY,
    env: { ...process.env, ALUN_PROJECT_ID: '', ...environment },
    maxBuffer: Infinity,
  };
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', script, '--', ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
