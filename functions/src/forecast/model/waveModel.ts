import {
  computeBearingDifference,
  getMonthPosition,
  interpolateMonthly,
  type DataSource,
  type PredictionInterval,
} from '@alun/core';
import waveNodes from '../data/waveClimatology.json';
import type { WaveOverride } from '../overrides/forecastOverride';
import { createVector, getVectorBearing, type Vector } from './bearings';
import { estimateNodeValues } from './nodeSeries';

export const WAVE_NODES = waveNodes;
export type WaveNode = (typeof WAVE_NODES)[number];

export interface OffshoreWaves {
  heightM: number;
  heightIntervalM: PredictionInterval | null;
  periodS: number;
  directionDeg: number;
  dataSource: DataSource;
}

/** The direction is a unit vector, so it interpolates correctly across north. */
type WaveValues = Vector & Record<'heightM' | 'periodS', number>;

function getRowValues(row: WaveOverride): WaveValues {
  return { heightM: row.waveHeightM, periodS: row.wavePeriodS, ...createVector(row.swellDirDeg) };
}

function interpolateBearing(startDeg: number, endDeg: number, fraction: number): number {
  return startDeg + computeBearingDifference(startDeg, endDeg) * fraction;
}

function getClimatology(node: WaveNode, time: number): WaveValues {
  const monthPosition = getMonthPosition(time);
  return {
    heightM: interpolateMonthly(node.waveHeightP50M, monthPosition),
    periodS: interpolateMonthly(node.wavePeriodS, monthPosition),
    ...createVector(interpolateMonthly(node.swellDirDeg, monthPosition, interpolateBearing)),
  };
}

export function estimateOffshoreWaves(
  node: WaveNode,
  time: number,
  sortedRows: readonly WaveOverride[] = [],
): OffshoreWaves {
  const { values, dataSource, spreadFactor } = estimateNodeValues(
    time,
    sortedRows,
    getRowValues,
    (sampleTime) => getClimatology(node, sampleTime),
  );
  const monthPosition = getMonthPosition(time);
  const medianM = interpolateMonthly(node.waveHeightP50M, monthPosition);
  const computeBound = (percentilesM: number[], factor: number): number =>
    Math.max(
      0,
      values.heightM + factor * (interpolateMonthly(percentilesM, monthPosition) - medianM),
    );
  return {
    heightM: Math.max(0, values.heightM),
    heightIntervalM:
      spreadFactor === null
        ? null
        : {
            low: computeBound(node.waveHeightP10M, spreadFactor),
            high: computeBound(node.waveHeightP90M, spreadFactor),
          },
    periodS: values.periodS,
    directionDeg: getVectorBearing(values),
    dataSource,
  };
}
