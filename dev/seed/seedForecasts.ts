import type { ForecastContext } from '@alun/functions/src/forecast/forecastContext';
import { readOverrides } from '@alun/functions/src/forecast/overrides/readOverrides';
import { writeOverrides } from '@alun/functions/src/forecast/overrides/writeOverrides';
import { refreshForecasts } from '@alun/functions/src/forecast/refreshForecasts';
import { seedSpots } from '@alun/functions/src/spots/spotStore';
import { createSampleOverrides, getSampleRange } from './sampleOverrides';

/** Seeds the spots and the sample operator rows, and runs the first refresh. */
export async function seedForecasts(context: ForecastContext): Promise<void> {
  const now = context.clock.getTime();
  const [storedRows] = await Promise.all([
    readOverrides(context, getSampleRange(now)),
    seedSpots(context.firestore),
  ]);
  await writeOverrides(context, createSampleOverrides(now));
  // Rows that were imported before a restart are written again, so they replace the samples.
  await writeOverrides(
    context,
    storedRows.filter(({ isSample }) => !isSample),
  );
  await refreshForecasts(context);
}
