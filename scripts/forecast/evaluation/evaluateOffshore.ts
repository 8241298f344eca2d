import { computeBearingDifference } from '@alun/core';
import { estimateOffshoreWaves, WAVE_NODES } from '@alun/functions/src/forecast/model/waveModel';
import { estimateWind, WIND_NODES } from '@alun/functions/src/forecast/model/windModel';
import { z } from 'zod';
import {
  formatMae,
  formatPercentage,
  isInsideInterval,
  numberCellSchema,
  readSeries,
  timeCellSchema,
  type Score,
} from './series';

const rowSchema = z.object({
  waveNodeId: z.string(),
  windNodeId: z.string(),
  timeUtc: timeCellSchema,
  waveHeightM: numberCellSchema,
  wavePeriodS: numberCellSchema,
  swellDirDeg: numberCellSchema,
  windSpeedKmh: numberCellSchema,
  windDirDeg: numberCellSchema,
});

/** Each baseline is one typical value for the whole coast and year. */
const QUANTITIES = [
  { field: 'waveHeightM', measure: 'Height MAE (m)', constant: 1.5, decimalCount: 3 },
  { field: 'wavePeriodS', measure: 'Period MAE (s)', constant: 12, decimalCount: 2 },
  { field: 'swellDirDeg', measure: 'Swell direction MAE (°)', constant: 205, decimalCount: 1 },
  { field: 'windSpeedKmh', measure: 'Wind speed MAE (km/h)', constant: 15, decimalCount: 1 },
  { field: 'windDirDeg', measure: 'Wind direction MAE (°)', constant: 135, decimalCount: 1 },
] as const;

function getNode<Node extends { id: string }>(nodes: readonly Node[], nodeId: string): Node {
  const node = nodes.find(({ id }) => id === nodeId);
  if (node === undefined) throw new Error(`unknown node "${nodeId}"`);
  return node;
}

export async function evaluateOffshore(filePath: string): Promise<Score[]> {
  const samples = (await readSeries(filePath, rowSchema)).map((observed) => {
    const waves = estimateOffshoreWaves(getNode(WAVE_NODES, observed.waveNodeId), observed.timeUtc);
    const wind = estimateWind(getNode(WIND_NODES, observed.windNodeId), observed.timeUtc);
    return {
      observed,
      predicted: {
        ...wind,
        waveHeightM: waves.heightM,
        wavePeriodS: waves.periodS,
        swellDirDeg: waves.directionDeg,
      },
      isHeightCovered: isInsideInterval(observed.waveHeightM, waves.heightIntervalM),
      isWindCovered: isInsideInterval(observed.windSpeedKmh, wind.windSpeedIntervalKmh),
    };
  });
  const sampleCount = samples.length;
  const errorScores = QUANTITIES.map(({ field, measure, constant, decimalCount }): Score => {
    const computeError = (observed: number, predicted: number): number =>
      field.endsWith('Deg') ? computeBearingDifference(observed, predicted) : predicted - observed;
    const modelErrors = samples.map(({ observed, predicted }) =>
      computeError(observed[field], predicted[field]),
    );
    const baselineErrors = samples.map(({ observed }) => computeError(observed[field], constant));
    return {
      measure,
      sampleCount,
      model: formatMae(modelErrors, decimalCount),
      baseline: `${formatMae(baselineErrors, decimalCount)} (constant ${constant})`,
    };
  });
  return [
    ...errorScores,
    {
      measure: 'Height inside the interval',
      sampleCount,
      model: formatPercentage(samples.map(({ isHeightCovered }) => isHeightCovered)),
    },
    {
      measure: 'Wind speed inside the interval',
      sampleCount,
      model: formatPercentage(samples.map(({ isWindCovered }) => isWindCovered)),
    },
  ];
}
