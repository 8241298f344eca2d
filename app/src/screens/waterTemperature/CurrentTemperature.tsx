import type { DataSource, ForecastHour, SpotForecast } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Readout } from '@/components/Readout';
import { StatusTag } from '@/components/StatusTag';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { colors, space } from '@/theme';

type Props = { hour: ForecastHour; reading: SpotForecast['latestWaterReading']; timeZone: string };

const SOURCE_COLORS: Record<DataSource, string> = {
  climatology: colors.info,
  forecast: colors.info,
  measured: colors.success,
  sample: colors.warning,
};

export function CurrentTemperature({ hour, reading, timeZone }: Props): ReactElement {
  const { t } = useTranslation(['waterTemperature', 'forecast']);
  const { formatDate, formatInterval, formatWaterTemp } = useForecastFormat();
  const source = hour.waterTempSource ?? 'climatology';

  function describeBasis(): string {
    if (reading === null)
      return t('basis.climatology', { date: formatDate(hour.time, timeZone, 'dayMonth') });
    const time = formatDate(reading.time, timeZone, 'dayMonthTime');
    if (reading.dataSource === 'sample') return t('basis.sample', { time });
    return t(source === 'measured' ? 'basis.measured' : 'basis.corrected', { time });
  }

  return (
    <View testID="current-temperature" style={styles.container}>
      <View style={styles.headline}>
        <Readout caption={t('now')} {...formatWaterTemp(hour.waterTempC)} size="large" />
        <StatusTag label={t(`forecast:shortDataSource.${source}`)} color={SOURCE_COLORS[source]} />
      </View>
      <Typography variant="bodyStrong">
        {formatInterval(hour.waterTempIntervalC, formatWaterTemp)}
      </Typography>
      <Typography color="textSecondary">{describeBasis()}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs, paddingTop: space.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
