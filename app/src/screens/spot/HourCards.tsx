import { findForecastHour, HOUR_MS, type ForecastDay, type Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { sizes, space } from '@/theme';
import { SwellCard, WaterCard, WindCard } from './ReadingCards';
import { useSelectedTime, type TimeSelection } from './timeSelection';

type Props = { spot: Spot; day: ForecastDay; selection: TimeSelection };

/** The readings of the selected hour. */
export function HourCards({ spot, day, selection }: Props): ReactElement | null {
  const { t } = useTranslation('forecast');
  const { formatDate } = useFormat();
  const currentHourStart = useNow(HOUR_MS);
  const hasSelection = useStore(selection, (time) => time !== null);
  const hour = findForecastHour(day.hours, useSelectedTime(selection, day, HOUR_MS));
  if (hour === null) return null;
  const dayName =
    hour.time === currentHourStart ? t('now') : formatDate(hour.time, spot.timeZone, 'weekdayDate');
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>
          <Typography role="heading" aria-level={2} variant="heading" isTabular>
            {`${dayName} · ${formatDate(hour.time, spot.timeZone, 'time')}`}
          </Typography>
        </View>
        {hasSelection && (
          <Touchable
            aria-label={t('backToNow')}
            onPress={() => selection.setState(null)}
            style={styles.reset}
          >
            <Typography variant="bodyStrong" color="accent">
              {t('now')}
            </Typography>
          </Touchable>
        )}
      </View>
      <SwellCard hour={hour} spot={spot} />
      <WindCard hour={hour} spot={spot} />
      <WaterCard hour={hour} spot={spot} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: -space.sm,
  },
  title: { flex: 1 },
  reset: { alignItems: 'flex-end', justifyContent: 'center' },
});
