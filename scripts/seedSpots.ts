/** Usage: npm run seed-spots -- [--project PROJECT_ID] */
import { parseArgs } from 'node:util';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { seedSpots } from '@alun/functions/src/spots/spotStore';
import { connectToProject } from './forecast/operatorContext';
import { runCommand } from './common/runCommand';

runCommand(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  const context = await connectToProject(values.project);
  console.log(`Spots created: ${await seedSpots(context.firestore)}`);
  console.log(`Forecasts refreshed: ${await refreshForecasts(context)}`);
});
