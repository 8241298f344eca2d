import {
  decodeForecastHour,
  getHourStart,
  HOUR_MS,
  rateConditions,
  SURF_RATINGS,
  type PackedForecast,
  type Spot,
} from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RatingLegend } from '@/components/spots/RatingLegend';
import { Typography } from '@/components/Typography';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { colors, createTint, sizes, space } from '@/theme';
import { getRatingColor } from '@/theme/forecast';
import { homeSizes } from '@/theme/home';

type Props = { spot: Spot; forecast: PackedForecast };

const HOUR_COUNT = 24;
const LABEL_INTERVAL_HOURS = 6;
/** The least height that fills a bar, so that a small day looks small. */
const MIN_SCALE_HEIGHT_M = 2;

/** A bar per hour from now: its height is the wave height, and its colour the rating. */
export function HourlyOutlook({ spot, forecast }: Props): ReactElement {
  const { t } = useTranslation(['home', 'forecast']);
  const { formatDate } = useFormat();
  const startTime = useClock(getHourStart);
  const bars = Array.from({ length: HOUR_COUNT }, (_, index) => {
    const time = startTime + index * HOUR_MS;
    const hour = decodeForecastHour(forecast, time);
    return {
      time,
      heightM: hour?.waveHeightM ?? 0,
      rating: hour && rateConditions(hour, spot.facingDeg),
    };
  });
  const scaleHeightM = Math.max(MIN_SCALE_HEIGHT_M, ...bars.map(({ heightM }) => heightM));
  return (
    <View style={styles.outlook}>
      <View style={styles.header}>
        <Typography variant="caption">{t('outlook', { hourCount: HOUR_COUNT })}</Typography>
        <RatingLegend
          ratings={SURF_RATINGS.filter((rating) => bars.some((bar) => bar.rating === rating))}
        />
      </View>
      <View style={styles.bars}>
        {bars.map(({ time, heightM, rating }) => (
          <View
            key={time}
            style={[
              styles.bar,
              {
                height: (heightM / scaleHeightM) * homeSizes.outlookBarHeight,
                backgroundColor: getRatingColor(rating),
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.labels}>
        {bars
          .filter((_bar, index) => index % LABEL_INTERVAL_HOURS === 0)
          .map(({ time }) => (
            <Typography key={time} variant="tabLabel" color="textSecondary" style={styles.label}>
              {time === startTime ? t('forecast:now') : formatDate(time, spot.timeZone, 'time')}
            </Typography>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopColor: createTint(colors.textSecondary),
    borderTopWidth: sizes.hairline,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  bars: {
    height: homeSizes.outlookBarHeight,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
  },
  bar: {
    flex: 1,
    minHeight: homeSizes.outlookBarMinHeight,
    borderRadius: homeSizes.outlookBarRadius,
  },
  labels: { flexDirection: 'row', gap: space.xs },
  label: { flex: 1 },
});
