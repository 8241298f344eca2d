import { colors } from './colors';

export const sessionColors = {
  star: colors.warning,
  emptyStar: colors.borderStrong,
} as const;
