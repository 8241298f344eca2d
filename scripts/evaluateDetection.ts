import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { evaluateStrokes } from './detection/evaluateStrokes';
import { evaluateWaves } from './detection/evaluateWaves';
import { readLabels } from './detection/labels';
import { resolveArgumentPath, runCommand } from './common/runCommand';

runCommand(async () => {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || extraArguments.length > 0)
    throw new Error('Usage: npm run evaluate:detection -- DIRECTORY');
  const directory = resolveArgumentPath(argument);
  const names = (await readdir(directory))
    .filter((name) => /\.(csv|gpx|tcx|fit)$/i.test(name))
    .sort();
  if (names.length === 0) throw new Error(`${directory} has no CSV, GPX, TCX or FIT file`);

  const files = await Promise.all(names.map((name) => readLabels(path.join(directory, name))));
  const trackFiles = files.filter((file) => file.laps === undefined);
  const motionFiles = files.filter((file) => file.laps !== undefined);
  if (trackFiles.length > 0) await evaluateWaves(trackFiles);
  if (motionFiles.length > 0) await evaluateStrokes(motionFiles);
});
