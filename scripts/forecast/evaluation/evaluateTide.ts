import path from 'node:path';
import { findTideExtrema, getHourStart, HOUR_MS, MINUTE_MS, type TideSample } from '@alun/core';
import { findTideStation, predictSeaLevels } from '@alun/functions/src/forecast/model/tideModel';
import { z } from 'zod';
import {
  computeMean,
  formatMae,
  numberCellSchema,
  readSeries,
  timeCellSchema,
  type Score,
} from './series';

/** Gauges that are not bundled stations, with the station that serves their coast. */
const STATION_IDS_BY_GAUGE: Record<string, string> = { baron: 'sadeng' };
const MAX_EXTREMUM_OFFSET_MS = 3 * HOUR_MS;

const rowSchema = z.object({ timeUtc: timeCellSchema, seaLevelM: numberCellSchema });

/** The mean is removed because each gauge has its own zero. */
function formatCentredRmse(errors: readonly number[]): string {
  const mean = computeMean(errors);
  return Math.sqrt(computeMean(errors.map((error) => (error - mean) ** 2))).toFixed(3);
}

function listTimingErrorsMinutes(predicted: TideSample[], observed: TideSample[]): number[] {
  const observedExtrema = findTideExtrema(observed);
  return findTideExtrema(predicted).flatMap(({ type, time }) => {
    const match = observedExtrema.find(
      (extremum) =>
        extremum.type === type && Math.abs(extremum.time - time) < MAX_EXTREMUM_OFFSET_MS,
    );
    return match === undefined ? [] : (time - match.time) / MINUTE_MS;
  });
}

/** The file is named sea-level-GAUGE-YEAR.csv. Only its whole hours are compared. */
export async function evaluateTide(filePath: string): Promise<Score[]> {
  const gauge = path.basename(filePath).replace(/^sea-level-|(-\d+)*\.csv$/g, '');
  const station = findTideStation(STATION_IDS_BY_GAUGE[gauge] ?? gauge);
  if (station === null) throw new Error(`no tide station for gauge "${gauge}"`);
  const observed = (await readSeries(filePath, rowSchema))
    .map(({ timeUtc, seaLevelM }) => ({ time: timeUtc, seaLevelM }))
    .filter(({ time }) => time === getHourStart(time))
    .sort((left, right) => left.time - right.time);
  const [startTime, endTime] = [observed[0]?.time, observed.at(-1)?.time];
  if (startTime === undefined || endTime === undefined)
    throw new Error('no row is at a whole hour');
  const levelsM = await predictSeaLevels(station, { startTime, endTime });
  const timingErrorsMinutes = listTimingErrorsMinutes(
    levelsM.map((seaLevelM, index) => ({ time: startTime + index * HOUR_MS, seaLevelM })),
    observed,
  );
  return [
    {
      measure: 'Sea level RMSE (m)',
      sampleCount: observed.length,
      model: formatCentredRmse(
        observed.map(
          ({ time, seaLevelM }) => (levelsM[(time - startTime) / HOUR_MS] ?? NaN) - seaLevelM,
        ),
      ),
      baseline: `${formatCentredRmse(observed.map(({ seaLevelM }) => seaLevelM))} (mean level)`,
    },
    {
      measure: 'High and low time MAE (min)',
      sampleCount: timingErrorsMinutes.length,
      model: formatMae(timingErrorsMinutes, 0),
    },
  ];
}
