import {
  convertTemperature,
  getMonthPosition,
  interpolateMonthly,
  MONTH_COUNT,
  type WaterClimatology,
} from '@alun/core';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { ChartLabel } from '@/components/forecast/ChartLabel';
import { ChartMarker } from '@/components/forecast/ChartMarker';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useSettings } from '@/hooks/useSettings';
import type { WatchWaterReading } from '@/storage/sessions/readWaterReadings';
import { colors, space } from '@/theme';
import { forecastColors, forecastSizes } from '@/theme/forecast';

type Props = { climatology: WaterClimatology; readings: readonly WatchWaterReading[]; now: number };

const { yearChartHeight, chartAxisHeight, chartAxisWidth, markerRadius } = forecastSizes;
const PLOT_HEIGHT = yearChartHeight - chartAxisHeight;
const TICK_COUNT = 4;
const MID_MONTH_POSITIONS = Array.from(
  { length: MONTH_COUNT },
  (_, monthIndex) => monthIndex + 0.5,
);
const CURVE_POSITIONS = [0, ...MID_MONTH_POSITIONS, MONTH_COUNT];

/** The typical year with its likely range, today's date and the user's own readings. */
export function YearChart({
  climatology: { meanC, lowC, highC },
  readings,
  now,
}: Props): ReactElement {
  const { t } = useTranslation('waterTemperature');
  const { formatMonth, formatNumber } = useForecastFormat();
  const { tempUnit } = useSettings();
  const { width, onLayout } = useLayoutWidth();

  // The domain is in the displayed unit, so the ticks are whole degrees in °F too.
  const temperatures = [
    ...lowC,
    ...highC,
    ...readings.map(({ measuredTempC }) => measuredTempC),
  ].map((tempC) => convertTemperature(tempC, tempUnit));
  const scaleX = scaleLinear([0, MONTH_COUNT], [chartAxisWidth, width - markerRadius]);
  const scaleY = scaleLinear(
    [Math.floor(Math.min(...temperatures)), Math.ceil(Math.max(...temperatures))],
    [PLOT_HEIGHT - space.xs, space.sm],
  );
  const getTemperatureY = (tempC: number): number => scaleY(convertTemperature(tempC, tempUnit));
  const getMeanY = (position: number): number =>
    getTemperatureY(interpolateMonthly(meanC, position));
  const createBand = area<number>()
    .x((position) => scaleX(position))
    .y0((position) => getTemperatureY(interpolateMonthly(lowC, position)))
    .y1((position) => getTemperatureY(interpolateMonthly(highC, position)))
    .curve(curveMonotoneX);
  const todayPosition = getMonthPosition(now);

  return (
    <View
      accessible
      role="img"
      aria-label={t('year.chart')}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={yearChartHeight}>
          {scaleY
            .ticks(TICK_COUNT)
            .filter(Number.isInteger)
            .map((tick) => (
              <G key={tick}>
                <Line
                  x1={scaleX(0)}
                  x2={scaleX(MONTH_COUNT)}
                  y1={scaleY(tick)}
                  y2={scaleY(tick)}
                  stroke={colors.border}
                />
                <ChartLabel text={`${formatNumber(tick)}°`} x={0} y={scaleY(tick)} anchor="start" />
              </G>
            ))}
          <Path d={createBand(CURVE_POSITIONS) ?? ''} fill={forecastColors.predictionInterval} />
          <Path
            d={createBand.lineY0().y(getMeanY)(CURVE_POSITIONS) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={forecastSizes.chartLine}
          />
          <ChartMarker
            x={scaleX(todayPosition)}
            y={getMeanY(todayPosition)}
            plotHeight={PLOT_HEIGHT}
          />
          {readings.map(({ sessionId, time, measuredTempC }) => (
            <Circle
              key={sessionId}
              cx={scaleX(getMonthPosition(time))}
              cy={getTemperatureY(measuredTempC)}
              r={forecastSizes.pointRadius}
              fill={forecastColors.watchReading}
            />
          ))}
          {MID_MONTH_POSITIONS.map((position, monthIndex) => (
            <ChartLabel
              key={position}
              text={formatMonth(monthIndex, 'monthInitial')}
              x={scaleX(position)}
              y={PLOT_HEIGHT + chartAxisHeight / 2}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: yearChartHeight } });
