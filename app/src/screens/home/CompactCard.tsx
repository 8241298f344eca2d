import type { CurrentConditions, Spot } from '@alun/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DataSourceLabel } from '@/components/forecast/DataSourceLabel';
import { DirectionArrow } from '@/components/forecast/DirectionArrow';
import { RatingTag } from '@/components/forecast/RatingTag';
import { TideTrendIcon } from '@/components/forecast/TideTrendIcon';
import { UpdatedLabel } from '@/components/forecast/UpdatedLabel';
import { WindBadge } from '@/components/forecast/WindBadge';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { MissingConditions, type DownloadState } from '@/components/spots/MissingConditions';
import { SpotTitle } from '@/components/spots/SpotTitle';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { colors, sizes, space } from '@/theme';

type Props = DownloadState & {
  spot: Spot;
  conditions: CurrentConditions | null;
  onPress: () => void;
};

type ReadingProps = { name: string; value: string; icon: ReactNode };

function Reading({ name, value, icon }: ReadingProps): ReactElement {
  return (
    <View role="img" aria-label={`${name} ${value}`} style={styles.reading}>
      {icon}
      <Typography variant="smallStrong">{value}</Typography>
    </View>
  );
}

export function CompactCard({ spot, conditions, onPress, ...downloadState }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const format = useForecastFormat();
  if (conditions === null) {
    return (
      <Panel testID="favourite-card" onPress={onPress}>
        <SpotTitle spot={spot} />
        <MissingConditions {...downloadState} />
      </Panel>
    );
  }
  const { hour, rating, windCondition, tideTrend } = conditions;
  return (
    <Panel testID="favourite-card" onPress={onPress}>
      <View style={styles.header}>
        <SpotTitle spot={spot} />
        <View style={styles.height}>
          <Readout {...format.formatHeight(hour.waveHeightM)} />
          {hour.waveHeightIntervalM && (
            <Typography variant="small" color="textSecondary">
              {format.formatInterval(hour.waveHeightIntervalM, format.formatHeight)}
            </Typography>
          )}
        </View>
      </View>
      <View style={styles.tags}>
        <RatingTag rating={rating} />
        <WindBadge condition={windCondition} />
      </View>
      <View style={styles.spacedRow}>
        <Reading
          name={t('swell')}
          value={`${format.formatSeconds(hour.wavePeriodS).text} ${format.formatCompassPoint(hour.swellDirDeg)}`}
          icon={<DirectionArrow fromDeg={hour.swellDirDeg} />}
        />
        <Reading
          name={t('tide')}
          value={tideTrend ? t(`tideTrend.${tideTrend}`) : format.formatNumber(null)}
          icon={tideTrend && <TideTrendIcon trend={tideTrend} />}
        />
        <Reading
          name={t('water')}
          value={format.formatTemperature(hour.waterTempC).text}
          icon={<Glyph name="thermometer-water" size={sizes.iconSmall} color={colors.accent} />}
        />
      </View>
      <View style={[styles.spacedRow, styles.footer]}>
        <DataSourceLabel hour={hour} />
        <UpdatedLabel fetchedAt={hour.fetchedAt} timeZone={spot.timeZone} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  height: { alignItems: 'flex-end' },
  tags: { flexDirection: 'row', gap: space.sm },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  footer: { paddingTop: space.md, borderTopColor: colors.border, borderTopWidth: sizes.hairline },
});
