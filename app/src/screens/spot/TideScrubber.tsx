import { DAY_MS, getTideTrend, interpolateSeaLevel, MINUTE_MS, type ForecastDay } from '@alun/core';
import { scaleLinear } from 'd3-scale';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartMarker } from '@/components/forecast/ChartMarker';
import { TideTrendIcon } from '@/components/forecast/TideTrendIcon';
import { Readout } from '@/components/Readout';
import { ScrubArea } from '@/components/ScrubArea';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { space } from '@/theme';
import { forecastSizes } from '@/theme/forecast';
import { TideCurve } from './TideCurve';
import { useSelectedTime, type TimeSelection } from './timeSelection';

type Props = {
  day: ForecastDay;
  timeZone: string;
  minLevelM: number;
  maxLevelM: number;
  selection: TimeSelection;
};

const KEYBOARD_STEP_MS = 30 * MINUTE_MS;
const { tideChartHeight, chartAxisHeight, markerRadius } = forecastSizes;
const PLOT_HEIGHT = tideChartHeight - chartAxisHeight;

/** The level at the selected minute, over the draggable curve. */
export function TideScrubber({
  day,
  timeZone,
  minLevelM,
  maxLevelM,
  selection,
}: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatDate, formatHeight } = useFormat();
  const { width, onLayout } = useLayoutWidth();
  const { startTime, endTime, tideSamples } = day;
  const scales = useMemo(
    () => ({
      scaleX: scaleLinear([startTime, endTime], [markerRadius, width - markerRadius]),
      scaleY: scaleLinear([minLevelM, maxLevelM], [PLOT_HEIGHT - space.md, space.md]),
    }),
    [startTime, endTime, width, minLevelM, maxLevelM],
  );
  const selectFraction = useCallback(
    (fraction: number) => {
      const offsetMs = Math.round((fraction * DAY_MS) / MINUTE_MS) * MINUTE_MS;
      selection.setState(Math.min(startTime + offsetMs, endTime - MINUTE_MS));
    },
    [selection, startTime, endTime],
  );

  const time = useSelectedTime(selection, day, MINUTE_MS);
  const seaLevelM = interpolateSeaLevel(tideSamples, time);
  const trend = getTideTrend(tideSamples, time);
  const timeText = formatDate(time, timeZone, 'time');
  const level = formatHeight(seaLevelM, 2);
  return (
    <View onLayout={onLayout} style={styles.scrubber}>
      <View style={styles.header}>
        <Readout
          caption={t('tideCard.levelAt', { time: timeText })}
          {...level}
          testID="tide-level"
        />
        {trend && (
          <View style={styles.trend}>
            <TideTrendIcon trend={trend} />
            <Typography variant="smallStrong">{t(`tideTrend.${trend}`)}</Typography>
          </View>
        )}
      </View>
      <ScrubArea
        label={t('tideCard.curve')}
        fraction={(time - startTime) / DAY_MS}
        valueText={`${timeText}, ${level.text}`}
        step={KEYBOARD_STEP_MS / DAY_MS}
        inset={markerRadius}
        onChange={selectFraction}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={tideChartHeight}>
            <TideCurve day={day} timeZone={timeZone} plotHeight={PLOT_HEIGHT} {...scales} />
            {seaLevelM !== null && (
              <ChartMarker
                x={scales.scaleX(time)}
                y={scales.scaleY(seaLevelM)}
                plotHeight={PLOT_HEIGHT}
              />
            )}
          </Svg>
        )}
      </ScrubArea>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  trend: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  chart: { height: tideChartHeight },
});
