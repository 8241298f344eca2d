import type { SurfActivity, WaveHighlight } from '@alun/core';
import { scaleLinear } from 'd3-scale';
import { colors, speedRamp } from './colors';

export const sessionColors = {
  star: colors.warning,
  emptyStar: colors.borderStrong,
  bar: colors.borderStrong,
} as const;

export const highlightColors: Record<WaveHighlight, string> = {
  longest: colors.accent,
  fastest: colors.warning,
};

export const activityColors: Record<SurfActivity, string> = {
  riding: colors.accent,
  paddling: speedRamp[0],
  waiting: colors.borderStrong,
  transport: colors.warning,
};

/** Maps a speed fraction, 0 to 1, to its colour on `speedRamp`. */
export const getSpeedColor: (speedFraction: number) => string = scaleLinear<string>(
  speedRamp.map((_color, index) => index / (speedRamp.length - 1)),
  speedRamp,
);

export const sessionSizes = {
  overviewMapHeight: 300,
  miniMap: 76,
  miniMapTrackWidth: 3.5,
  rideColumnWidth: 64,
  legendRampWidth: 64,
  legendSwatch: 10,
  activityBarHeight: 14,
  chartHeight: 132,
  chartAxisWidth: 28,
  maxBarWidth: 28,
  barRadius: 3,
  barMarker: 8,
  speedProfileHeight: 60,
  speedProfileLineWidth: 2.5,
  sliderThumb: 24,
  playButton: 60,
} as const;

export const SPEED_PROFILE_FILL_OPACITY = 0.2;
