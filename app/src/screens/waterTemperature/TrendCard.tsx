import {
  computeWaterTempTrend,
  getForecastDays,
  type ForecastHour,
  type PredictionInterval,
  type Spot,
} from '@alun/core';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import type { DailyForecast } from '@/hooks/forecast/useSpotForecast';
import { colors, radii, space } from '@/theme';
import { forecastColors, forecastSizes } from '@/theme/forecast';

type Props = { forecast: DailyForecast; spot: Spot; now: number };

/** Returns the interval that contains the value and the prediction interval of every hour. */
function getEnclosingInterval(hours: readonly ForecastHour[]): PredictionInterval {
  const tempsC = hours
    .flatMap(({ waterTempC, waterTempIntervalC }) => [
      waterTempC,
      waterTempIntervalC?.low,
      waterTempIntervalC?.high,
    ])
    .filter((tempC) => typeof tempC === 'number');
  return { low: Math.min(...tempsC), high: Math.max(...tempsC) };
}

/** Warming or cooling over the plan's horizon, and each day's mean within its likely range. */
export function TrendCard({ forecast, spot, now }: Props): ReactElement {
  const { t } = useTranslation(['waterTemperature', 'forecast']);
  const { formatDate, formatTemperatureDifference, formatWaterTemp } = useForecastFormat();
  const { timeZone } = spot;
  // Past hours can precede the latest reading, and would distort today's mean and interval.
  const hours = forecast.hours.filter(({ time }) => time >= now);
  const days = getForecastDays({ ...forecast, hours }, spot, now, forecast.days.length);
  const trend = computeWaterTempTrend(hours, now);
  const domain = getEnclosingInterval(hours);
  const scalePercent = scaleLinear([domain.low, domain.high], [0, 100]);
  return (
    <Panel testID="trend-card">
      {trend === null ? (
        <Typography variant="caption">{t('trend.title')}</Typography>
      ) : (
        <View>
          <Readout caption={t('trend.title')} value={t(`trend.${trend.direction}`)} size="small" />
          <Typography variant="small" color="textSecondary">
            {t(`trend.${trend.direction}Detail`, {
              change: formatTemperatureDifference(Math.abs(trend.changeC)).text,
              date: formatDate(trend.endTime, timeZone, 'weekdayDate'),
            })}
          </Typography>
        </View>
      )}
      {days.map((day) => {
        const { low, high } = getEnclosingInterval(day.hours);
        return (
          <View key={day.startTime} accessible testID="trend-day" style={styles.row}>
            <Typography variant="small" color="textSecondary" style={styles.date}>
              {day.dayNumber === 1
                ? t('forecast:today')
                : formatDate(day.startTime, timeZone, 'weekdayDate')}
            </Typography>
            <View style={styles.track}>
              {day.meanWaterTempC !== null && (
                <>
                  <View
                    style={[
                      styles.interval,
                      { left: `${scalePercent(low)}%`, right: `${100 - scalePercent(high)}%` },
                    ]}
                  />
                  <View style={[styles.mean, { left: `${scalePercent(day.meanWaterTempC)}%` }]} />
                </>
              )}
            </View>
            <Typography variant="smallStrong" isTabular>
              {formatWaterTemp(day.meanWaterTempC).text}
            </Typography>
          </View>
        );
      })}
      <Typography variant="small" color="textSecondary">
        {t('trend.legend')}
      </Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  date: { width: '32%' },
  track: { flex: 1, height: forecastSizes.dot },
  interval: {
    position: 'absolute',
    height: '100%',
    backgroundColor: forecastColors.predictionInterval,
    borderRadius: radii.pill,
  },
  mean: {
    width: forecastSizes.dot,
    height: '100%',
    marginLeft: -forecastSizes.dot / 2,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
});
