import { findExtremeMonths, type WaterClimatology } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import type { WatchWaterReading } from '@/storage/sessions/readWaterReadings';
import { colors, radii, space } from '@/theme';
import { forecastColors, forecastSizes } from '@/theme/forecast';
import { UpwellingNote } from './UpwellingNote';
import { YearChart } from './YearChart';

type Props = { climatology: WaterClimatology; readings: readonly WatchWaterReading[]; now: number };

function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Typography variant="small" color="textSecondary">
        {label}
      </Typography>
    </View>
  );
}

export function YearCard({ climatology, readings, now }: Props): ReactElement {
  const { t } = useTranslation(['waterTemperature', 'forecast']);
  const { formatMonth, formatWaterTemp } = useForecastFormat();
  const extremes = findExtremeMonths(climatology);
  return (
    <Panel testID="year-card">
      <Typography variant="caption">{t('year.title')}</Typography>
      <YearChart climatology={climatology} readings={readings} now={now} />
      <View style={styles.legend}>
        <LegendItem label={t('year.mean')} color={colors.accent} />
        <LegendItem label={t('year.interval')} color={forecastColors.predictionInterval} />
        <LegendItem label={t('forecast:today')} color={colors.text} />
        {readings.length > 0 && (
          <LegendItem label={t('year.readings')} color={forecastColors.watchReading} />
        )}
      </View>
      <View style={styles.extremes}>
        {(['warmest', 'coldest'] as const).map((extreme) => (
          <View key={extreme} accessible testID={`${extreme}-month`} style={styles.extreme}>
            <Readout
              caption={t(`year.${extreme}`)}
              {...formatWaterTemp(extremes[extreme].meanC)}
              size="small"
            />
            <Typography variant="small" color="textSecondary">
              {formatMonth(extremes[extreme].monthIndex, 'month')}
            </Typography>
          </View>
        ))}
      </View>
      <UpwellingNote monthIndexes={climatology.upwellingMonthIndexes} now={now} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: forecastSizes.dot, height: forecastSizes.dot, borderRadius: radii.pill },
  extremes: { flexDirection: 'row', gap: space.md },
  extreme: { flex: 1 },
});
