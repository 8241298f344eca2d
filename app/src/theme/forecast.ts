import type { SurfRating, WindCondition } from '@alun/core';
import { colors, ratingRamp } from './colors';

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
