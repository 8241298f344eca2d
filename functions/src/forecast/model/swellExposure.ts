import { roundTo, sumValues, type ForecastHour } from '@alun/core';
import type { ModelSpot, SwellWindow } from '../../spots/modelSpot';
import type { OffshoreWaves } from './waveModel';

const DIRECTIONAL_SPREAD_DEG = 18;
const DIRECTION_STEP_DEG = 6;
/** Energy falls by a factor of e over these angles outside each window, at the reference period. */
const DIRECT_WINDOW_DECAY_DEG = 48;
const OUTER_WINDOW_DECAY_DEG = 30;
const REFERENCE_PERIOD_S = 12;
/** The angle through which swell is assumed to wrap into a spot that has no direct window. */
const ENCLOSED_SPOT_WRAP_DEG = 30;

/** A Gaussian over ±3 standard deviations. */
const BIN_COUNT_PER_SIDE = (3 * DIRECTIONAL_SPREAD_DEG) / DIRECTION_STEP_DEG;
const DIRECTION_BINS = Array.from({ length: 2 * BIN_COUNT_PER_SIDE + 1 }, (_, index) => {
  const offsetDeg = (index - BIN_COUNT_PER_SIDE) * DIRECTION_STEP_DEG;
  return { offsetDeg, weight: Math.exp(-((offsetDeg / DIRECTIONAL_SPREAD_DEG) ** 2) / 2) };
});
const TOTAL_WEIGHT = sumValues(DIRECTION_BINS.map(({ weight }) => weight));

export type WaveFields = Pick<
  ForecastHour,
  'waveHeightM' | 'waveHeightIntervalM' | 'wavePeriodS' | 'swellDirDeg' | 'waveSource'
>;

function computeAngleOutside({ startDeg, endDeg }: SwellWindow, bearingDeg: number): number {
  const widthDeg = (endDeg - startDeg + 360) % 360;
  const offsetDeg = (bearingDeg - startDeg + 720) % 360;
  return offsetDeg <= widthDeg ? 0 : Math.min(offsetDeg - widthDeg, 360 - offsetDeg);
}

/** Returns the ratio of the height at the spot to the offshore height, from 0 to 1. */
function computeHeightRatio(
  { swellWindow, directSwellWindow }: ModelSpot,
  { directionDeg, periodS }: OffshoreWaves,
): number {
  let energy = 0;
  for (const { offsetDeg, weight } of DIRECTION_BINS) {
    const bearingDeg = directionDeg + offsetDeg;
    const outerAngleDeg = computeAngleOutside(swellWindow, bearingDeg);
    const directAngleDeg =
      directSwellWindow === null
        ? outerAngleDeg + ENCLOSED_SPOT_WRAP_DEG
        : computeAngleOutside(directSwellWindow, bearingDeg);
    const attenuation =
      outerAngleDeg / OUTER_WINDOW_DECAY_DEG + directAngleDeg / DIRECT_WINDOW_DECAY_DEG;
    // Longer periods refract further around a headland.
    energy += weight * Math.exp((-attenuation * REFERENCE_PERIOD_S) / periodS);
  }
  return Math.sqrt(energy / TOTAL_WEIGHT);
}

export function transformWavesToSpot(spot: ModelSpot, waves: OffshoreWaves): WaveFields {
  const ratio = computeHeightRatio(spot, waves);
  const scaleHeight = (heightM: number): number => roundTo(heightM * ratio, 1);
  return {
    waveHeightM: scaleHeight(waves.heightM),
    waveHeightIntervalM: waves.heightIntervalM && {
      low: scaleHeight(waves.heightIntervalM.low),
      high: scaleHeight(waves.heightIntervalM.high),
    },
    wavePeriodS: roundTo(waves.periodS, 1),
    swellDirDeg: waves.directionDeg,
    waveSource: waves.dataSource,
  };
}
