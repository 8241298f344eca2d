import { scaleBand, scaleLinear } from 'd3-scale';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { colors, fonts, sizes, space, textStyles } from '@/theme';
import { sessionSizes } from '@/theme/sessions';

export interface Bar {
  /** In the unit that the user sees. */
  value: number;
  label: string;
  color: string;
  /** Dots stacked above the bar. The chart has room for two. */
  markerColors?: readonly string[];
}

type Props = { bars: readonly Bar[]; accessibilityLabel: string };

const { chartHeight, chartAxisWidth, maxBarWidth, barRadius, barMarker } = sessionSizes;
const MARKER_PITCH = barMarker + space.xxs;
const PLOT_TOP = 2 * MARKER_PITCH + space.xxs;
const PLOT_BOTTOM = PLOT_TOP + chartHeight;
const HEIGHT = PLOT_BOTTOM + space.edge;
const TICK_COUNT = 3;
const BAR_GAP_FRACTION = 0.25;
const LABEL_STYLE = {
  fill: colors.textSecondary,
  fontFamily: fonts.regular,
  fontSize: textStyles.caption.fontSize,
};
/** SVG text cannot be measured, so a label's width is estimated from its length. */
const CHARACTER_WIDTH = 0.6 * LABEL_STYLE.fontSize;
const LABEL_INTERVALS = [1, 2, 5, 10, 20, 50, 100];

export function BarChart({ bars, accessibilityLabel }: Props): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const { formatNumber } = useFormat();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const scaleY = scaleLinear([0, maxValue], [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const scaleX = scaleBand(bars.keys(), [chartAxisWidth, width - space.md]).padding(
    BAR_GAP_FRACTION,
  );
  const barWidth = Math.min(maxBarWidth, scaleX.bandwidth());
  const labelWidth =
    CHARACTER_WIDTH * Math.max(...bars.map(({ label }) => label.length)) + space.sm;
  const labelInterval =
    LABEL_INTERVALS.find((interval) => interval * scaleX.step() >= labelWidth) ?? bars.length;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {scaleY
            .ticks(TICK_COUNT)
            .filter(Number.isInteger)
            .map((tick) => (
              <Fragment key={tick}>
                <Line
                  x1={chartAxisWidth}
                  x2={width}
                  y1={scaleY(tick)}
                  y2={scaleY(tick)}
                  stroke={colors.border}
                  strokeWidth={sizes.hairline}
                />
                <Text {...LABEL_STYLE} x={0} y={scaleY(tick) + space.xs}>
                  {formatNumber(tick)}
                </Text>
              </Fragment>
            ))}
          {bars.map(({ value, label, color, markerColors }, index) => {
            const centerX = (scaleX(index) ?? 0) + scaleX.bandwidth() / 2;
            const top = scaleY(value);
            return (
              <Fragment key={index}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={top}
                  width={barWidth}
                  height={PLOT_BOTTOM - top}
                  rx={Math.min(barRadius, barWidth / 2)}
                  fill={color}
                />
                {markerColors?.map((markerColor, markerIndex) => (
                  <Circle
                    key={markerColor}
                    cx={centerX}
                    cy={top - barMarker - markerIndex * MARKER_PITCH}
                    r={barMarker / 2}
                    fill={markerColor}
                  />
                ))}
                {(index + 1) % labelInterval === 0 && (
                  <Text {...LABEL_STYLE} x={centerX} y={HEIGHT - space.xs} textAnchor="middle">
                    {label}
                  </Text>
                )}
              </Fragment>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
