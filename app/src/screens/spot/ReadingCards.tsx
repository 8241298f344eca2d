import {
  classifyWind,
  rateConditions,
  recommendWetsuit,
  type DataSource,
  type ForecastHour,
  type Spot,
} from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectionArrow } from '@/components/forecast/DirectionArrow';
import { RatingTag } from '@/components/forecast/RatingTag';
import { WindBadge } from '@/components/forecast/WindBadge';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Readout } from '@/components/Readout';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { space } from '@/theme';
import { WindCompass } from './WindCompass';

type Props = { hour: ForecastHour; spot: Spot };

type SourceProps = { source: DataSource | null; interval: string | null };

function SourceLine({ source, interval }: SourceProps): ReactElement {
  const { t } = useTranslation('forecast');
  const sourceName = t(source === null ? 'rating.unknown' : `dataSource.${source}`);
  return (
    <Typography variant="small" color="textSecondary">
      {interval === null ? sourceName : `${sourceName} · ${interval}`}
    </Typography>
  );
}

function DirectionLine({ fromDeg }: { fromDeg: number | null }): ReactElement | null {
  const { t } = useTranslation('forecast');
  const { formatCompassPoint } = useForecastFormat();
  if (fromDeg === null) return null;
  return (
    <View style={styles.direction}>
      <DirectionArrow fromDeg={fromDeg} />
      <Typography variant="smallStrong">
        {t('fromDirection', { point: formatCompassPoint(fromDeg), degrees: fromDeg })}
      </Typography>
    </View>
  );
}

export function SwellCard({ hour, spot }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatHeight, formatInterval, formatSeconds } = useForecastFormat();
  return (
    <Panel testID="swell-card" style={styles.card}>
      <View style={styles.row}>
        <Typography variant="caption">{t('waves')}</Typography>
        <RatingTag rating={rateConditions(hour, spot.facingDeg)} />
      </View>
      <View style={[styles.row, styles.wrapped]}>
        <Readout {...formatHeight(hour.waveHeightM)} size="large" />
        <View style={styles.trailing}>
          <Readout {...formatSeconds(hour.wavePeriodS)} size="small" />
          <DirectionLine fromDeg={hour.swellDirDeg} />
        </View>
      </View>
      <SourceLine
        source={hour.waveSource}
        interval={formatInterval(hour.waveHeightIntervalM, formatHeight)}
      />
    </Panel>
  );
}

export function WindCard({ hour, spot }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatInterval, formatSpeed } = useForecastFormat();
  const condition = classifyWind(hour, spot.facingDeg);
  return (
    <Panel testID="wind-card" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.leading}>
          <Readout caption={t('wind')} {...formatSpeed(hour.windSpeedKmh)} />
          <WindBadge condition={condition} />
          <DirectionLine fromDeg={hour.windDirDeg} />
        </View>
        <WindCompass
          facingDeg={spot.facingDeg}
          windDirDeg={hour.windDirDeg}
          condition={condition}
        />
      </View>
      <SourceLine
        source={hour.windSource}
        interval={formatInterval(hour.windSpeedIntervalKmh, formatSpeed)}
      />
    </Panel>
  );
}

export function WaterCard({ hour, spot }: Props): ReactElement {
  const { t } = useTranslation('waterTemperature');
  const navigation = useNavigation();
  const { formatInterval, formatWaterTemp } = useForecastFormat();
  const { waterTempC, windSpeedKmh } = hour;
  return (
    <Panel
      testID="water-card"
      onPress={() => navigation.navigate('WaterTemperature', { spotId: spot.id })}
      style={styles.card}
    >
      <Typography variant="caption">{t('title')}</Typography>
      <View style={styles.row}>
        <Readout {...formatWaterTemp(waterTempC)} />
        <Typography variant="smallStrong" style={styles.wetsuit}>
          {waterTempC !== null &&
            t(`wetsuit.${recommendWetsuit(waterTempC, windSpeedKmh).wetsuit}`)}
        </Typography>
        <Glyph name="chevron-right" />
      </View>
      <SourceLine
        source={hour.waterTempSource}
        interval={formatInterval(hour.waterTempIntervalC, formatWaterTemp)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  wrapped: { flexWrap: 'wrap' },
  leading: { flex: 1, gap: space.xs },
  trailing: { alignItems: 'flex-end' },
  direction: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wetsuit: { flex: 1, textAlign: 'right' },
});
