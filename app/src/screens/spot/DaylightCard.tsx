import type { ForecastDay } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RatingTag } from '@/components/forecast/RatingTag';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';

type Props = { day: ForecastDay; timeZone: string };

const SUN_EVENTS = [
  { name: 'sunrise', icon: 'weather-sunset-up' },
  { name: 'sunset', icon: 'weather-sunset-down' },
] as const;

export function DaylightCard({
  day: { sunTimes, bestHours },
  timeZone,
}: Props): ReactElement | null {
  const { t } = useTranslation('forecast');
  const { formatDate } = useFormat();
  const formatTime = (time: number): string => formatDate(time, timeZone, 'time');
  if (sunTimes === null) return null;
  return (
    <Panel testID="daylight-card">
      <View style={styles.row}>
        <Readout
          caption={t('daylight.bestHours')}
          size="small"
          value={
            bestHours === null
              ? t('daylight.noBestHours')
              : `${formatTime(bestHours.startTime)}–${formatTime(bestHours.endTime)}`
          }
        />
        {bestHours && <RatingTag rating={bestHours.rating} />}
      </View>
      <View style={styles.row}>
        {SUN_EVENTS.map(({ name, icon }) => (
          <View key={name} style={styles.row}>
            <Glyph name={icon} color={colors.warning} />
            <Typography variant="small" color="textSecondary">
              {t(`daylight.${name}`, { time: formatTime(sunTimes[name]) })}
            </Typography>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
