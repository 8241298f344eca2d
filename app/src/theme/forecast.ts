import type { SurfRating, WindCondition } from '@alun/core';
import { colors, createTint, ratingRamp } from './colors';

const [flat, poor, fair, good, epic] = ratingRamp;
const ratingColors: Record<SurfRating, string> = { flat, poor, fair, good, epic };

/** Grey when there is no rating. */
export function getRatingColor(rating: SurfRating | null): string {
  return rating === null ? colors.textMuted : ratingColors[rating];
}

export const windColors: Record<WindCondition, string> = {
  glassy: colors.info,
  offshore: colors.success,
  cross: colors.warning,
  onshore: colors.danger,
};

export const forecastColors = {
  sea: '#0F3A57',
  land: '#4A4130',
  shoreline: '#C9B48A',
  daylight: colors.raised,
  predictionInterval: createTint(colors.accent, 0.28),
  watchReading: colors.warning,
} as const;

export const forecastSizes = {
  headerGradientHeight: 280,
  dayTabWidth: 76,
  minTableWidth: 320,
  dot: 8,
  compass: 108,
  tideChartHeight: 136,
  yearChartHeight: 190,
  chartAxisHeight: 20,
  chartAxisWidth: 28,
  chartFontSize: 11,
  chartLine: 2,
  pointRadius: 3,
  markerRadius: 6,
} as const;
