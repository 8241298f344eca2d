import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { writeOverrides } from '@alun/functions/src/forecast/overrides/writeOverrides';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { parseConditionsCsv } from './forecast/conditionsCsv';
import { connectToProject } from './forecast/operatorContext';
import { resolveArgumentPath, runCommand } from './common/runCommand';

const USAGE = 'Usage: npm run import-conditions -- FILE.csv [--project PROJECT_ID] [--dry-run]';
const MAX_FILE_BYTE_COUNT = 10_000_000;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
  });
  if (positionals[0] === undefined || positionals.length > 1) throw new Error(USAGE);
  const filePath = resolveArgumentPath(positionals[0]);
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTE_COUNT) {
    throw new Error(`file size ${size} exceeds MAX_FILE_BYTE_COUNT (${MAX_FILE_BYTE_COUNT})`);
  }
  const rows = parseConditionsCsv(await readFile(filePath, 'utf8'), Date.now());

  if (values['dry-run']) {
    for (const row of rows) console.log(JSON.stringify({ ...row, time: new Date(row.time) }));
    return;
  }
  const context = await connectToProject(values.project);
  await writeOverrides(context, rows);
  console.log(`Rows imported: ${rows.length}`);
  console.log(`Forecasts refreshed: ${await refreshForecasts(context)}`);
});
