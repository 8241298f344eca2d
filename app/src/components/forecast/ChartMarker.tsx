import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { colors } from '@/theme';
import { forecastSizes } from '@/theme/forecast';

type Props = { x: number; y: number; plotHeight: number };

/** A vertical rule with a dot on the curve. */
export function ChartMarker({ x, y, plotHeight }: Props): ReactElement {
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={plotHeight} stroke={colors.text} />
      <Circle
        cx={x}
        cy={y}
        r={forecastSizes.markerRadius}
        fill={colors.text}
        stroke={colors.panel}
        strokeWidth={forecastSizes.chartLine}
      />
    </>
  );
}
