import { clampValue } from '../common';
import type { ForecastHour } from './forecastHour';
import { classifyWind, type WindCondition } from './wind';

/** Worst to best. */
export const SURF_RATINGS = ['flat', 'poor', 'fair', 'good', 'epic'] as const;
export type SurfRating = (typeof SURF_RATINGS)[number];

/** The minimum height of `poor`, `fair`, `good` and `epic`. */
const TIER_MIN_HEIGHTS_M = [0.3, 0.6, 1.2, 1.8];
/** The minimum period of the same tiers. */
const TIER_MIN_PERIODS_S = [0, 7, 10, 13];
/** Each speed that the wind reaches lowers the rating by one tier. */
const WIND_PENALTY_SPEEDS_KMH: Record<WindCondition, number[]> = {
  glassy: [],
  offshore: [35, 50],
  cross: [15, 25, 35],
  onshore: [8, 15, 25],
};

function countThresholdsReached(value: number, thresholds: readonly number[]): number {
  return thresholds.filter((threshold) => value >= threshold).length;
}

/**
 * Height and period each allow a tier, and the lower one applies. Wind then lowers it, but never
 * to `flat`, which only describes height. Returns null when the waves or the wind are unknown.
 */
export function rateConditions(
  hour: Pick<ForecastHour, 'waveHeightM' | 'wavePeriodS' | 'windSpeedKmh' | 'windDirDeg'>,
  facingDeg: number,
): SurfRating | null {
  const { waveHeightM, wavePeriodS, windSpeedKmh } = hour;
  const windCondition = classifyWind(hour, facingDeg);
  if (waveHeightM === null || wavePeriodS === null) return null;
  if (windSpeedKmh === null || windCondition === null) return null;
  const swellTier = Math.min(
    countThresholdsReached(waveHeightM, TIER_MIN_HEIGHTS_M),
    countThresholdsReached(wavePeriodS, TIER_MIN_PERIODS_S),
  );
  if (swellTier === 0) return 'flat';
  const penalty = countThresholdsReached(windSpeedKmh, WIND_PENALTY_SPEEDS_KMH[windCondition]);
  return SURF_RATINGS[clampValue(swellTier - penalty, 1, swellTier)] ?? null;
}
