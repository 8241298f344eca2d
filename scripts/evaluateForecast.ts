import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { evaluateOffshore } from './forecast/evaluation/evaluateOffshore';
import { evaluateTide } from './forecast/evaluation/evaluateTide';
import { evaluateDailyWater, evaluateMonthlyWater } from './forecast/evaluation/evaluateWater';
import { resolveArgumentPath, runCommand } from './common/runCommand';

const USAGE = 'Usage: npm run evaluate:forecast -- DIRECTORY';
const EVALUATORS_BY_FILE_PREFIX = {
  'sea-level-': evaluateTide,
  'offshore-wave-wind': evaluateOffshore,
  'water-temperature-monthly': evaluateMonthlyWater,
  'water-temperature-daily': evaluateDailyWater,
};

function printRow(measure: string, sampleCount: string, model: string, baseline: string): void {
  console.log(
    `${measure.padEnd(44)}${sampleCount.padStart(8)}${model.padStart(8)}  ${baseline}`.trimEnd(),
  );
}

runCommand(async () => {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (argument === undefined || extraArguments.length > 0) throw new Error(USAGE);
  const directory = resolveArgumentPath(argument);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.csv')).sort();
  const evaluations = Object.entries(EVALUATORS_BY_FILE_PREFIX).flatMap(([prefix, evaluateFile]) =>
    fileNames
      .filter((name) => name.startsWith(prefix))
      .map((fileName) => ({ fileName, evaluateFile })),
  );
  if (evaluations.length === 0) {
    const patterns = Object.keys(EVALUATORS_BY_FILE_PREFIX).map((prefix) => `${prefix}*.csv`);
    throw new Error(`${directory} has no file named ${patterns.join(', ')}`);
  }
  for (const { fileName, evaluateFile } of evaluations) {
    printRow(fileName, 'samples', 'model', 'baseline');
    for (const score of await evaluateFile(path.join(directory, fileName))) {
      printRow(`  ${score.measure}`, String(score.sampleCount), score.model, score.baseline ?? '');
    }
    console.log();
  }
});
