import { HOUR_MS, type ForecastDay, type TideSample } from '@alun/core';
import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '@/components/forecast/ChartLabel';
import { useFormat } from '@/hooks/useFormat';
import { colors, createTint } from '@/theme';
import { forecastColors, forecastSizes } from '@/theme/forecast';

type Props = {
  day: ForecastDay;
  timeZone: string;
  plotHeight: number;
  scaleX: (time: number) => number;
  scaleY: (seaLevelM: number) => number;
};

const AXIS_HOURS = [3, 9, 15, 21];

/** The static part of the tide chart: daylight against the night, the curve and its extrema. */
export const TideCurve = memo(function TideCurve({
  day: { startTime, sunTimes, tideSamples, tideExtrema },
  timeZone,
  plotHeight,
  scaleX,
  scaleY,
}: Props): ReactElement {
  const { formatDate } = useFormat();
  const createArea = area<TideSample>()
    .x(({ time }) => scaleX(time))
    .y0(plotHeight)
    .y1(({ seaLevelM }) => scaleY(seaLevelM))
    .curve(curveMonotoneX);
  return (
    <G testID="tide-curve">
      {sunTimes && (
        <Rect
          x={scaleX(sunTimes.sunrise)}
          width={scaleX(sunTimes.sunset) - scaleX(sunTimes.sunrise)}
          height={plotHeight}
          fill={forecastColors.daylight}
        />
      )}
      <Path d={createArea(tideSamples) ?? ''} fill={createTint(colors.accent)} />
      <Path
        d={createArea.lineY1()(tideSamples) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={forecastSizes.chartLine}
      />
      {tideExtrema.map(({ time, seaLevelM }) => (
        <Circle
          key={time}
          cx={scaleX(time)}
          cy={scaleY(seaLevelM)}
          r={forecastSizes.pointRadius}
          fill={colors.accent}
        />
      ))}
      {AXIS_HOURS.map((localHour) => startTime + localHour * HOUR_MS).map((time) => (
        <ChartLabel
          key={time}
          text={formatDate(time, timeZone, 'time')}
          x={scaleX(time)}
          y={plotHeight + forecastSizes.chartAxisHeight / 2}
        />
      ))}
    </G>
  );
});
