import { classifyWind, type ForecastHour, type TideTrend } from '@alun/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { space } from '@/theme';
import { Readout } from '../Readout';
import { Typography } from '../Typography';
import { DataSourceLabel } from './DataSourceLabel';
import { DirectionArrow } from './DirectionArrow';
import { TideTrendIcon } from './TideTrendIcon';
import { WindBadge } from './WindBadge';

type Props = {
  hour: ForecastHour;
  /** Null when the spot is unknown; the wind then has no badge. */
  facingDeg: number | null;
  tideTrend?: TideTrend | null;
  /** Replaces `hour.seaLevelM` with a level interpolated within the hour. */
  seaLevelM?: number | null;
  /** The size of the wave height. */
  size?: 'medium' | 'large';
};

type CellProps = { caption: string; value: string; icon?: ReactNode; detail: string | null };

function SummaryCell({ caption, value, icon, detail }: CellProps): ReactElement {
  return (
    <View style={styles.cell}>
      <Typography variant="caption">{caption}</Typography>
      <Typography variant="bodyStrong">{value}</Typography>
      <View style={styles.detail}>
        {icon}
        <Typography variant="small" color="textSecondary">
          {detail}
        </Typography>
      </View>
    </View>
  );
}

/** Every reading of one hour. It has no background and no control, so a card can be a button. */
export function ConditionsSummary({
  hour,
  facingDeg,
  tideTrend = null,
  seaLevelM = hour.seaLevelM,
  size = 'medium',
}: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const format = useForecastFormat();
  const tideSource = seaLevelM === null ? null : t('predicted');
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <View>
          <Readout {...format.formatHeight(hour.waveHeightM)} size={size} />
          {hour.waveHeightIntervalM && (
            <Typography variant="small" color="textSecondary">
              {format.formatInterval(hour.waveHeightIntervalM, format.formatHeight)}
            </Typography>
          )}
        </View>
        {facingDeg !== null && <WindBadge condition={classifyWind(hour, facingDeg)} />}
      </View>
      <View style={styles.cells}>
        <SummaryCell
          caption={t('swell')}
          value={format.formatSeconds(hour.wavePeriodS).text}
          icon={<DirectionArrow fromDeg={hour.swellDirDeg} />}
          detail={format.formatCompassPoint(hour.swellDirDeg)}
        />
        <SummaryCell
          caption={t('wind')}
          value={format.formatSpeed(hour.windSpeedKmh).text}
          icon={<DirectionArrow fromDeg={hour.windDirDeg} />}
          detail={format.formatCompassPoint(hour.windDirDeg)}
        />
        <SummaryCell
          caption={t('tide')}
          value={format.formatHeight(seaLevelM).text}
          icon={tideTrend && <TideTrendIcon trend={tideTrend} />}
          detail={tideTrend ? t(`tideTrend.${tideTrend}`) : tideSource}
        />
        <SummaryCell
          caption={t('water')}
          value={format.formatTemperature(hour.waterTempC).text}
          detail={hour.waterTempSource && t(`shortDataSource.${hour.waterTempSource}`)}
        />
      </View>
      <DataSourceLabel hour={hour} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.md },
  cell: { flexGrow: 1, minWidth: '22%' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
