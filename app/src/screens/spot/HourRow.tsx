import { classifyWind, rateConditions, type ForecastHour, type Spot } from '@alun/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectionArrow } from '@/components/forecast/DirectionArrow';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { colors, createTint, sizes, space } from '@/theme';
import { forecastColors, getRatingColor, windColors } from '@/theme/forecast';
import { markEstimate } from './estimateMarker';

type Props = {
  hour: ForecastHour;
  spot: Spot;
  isCurrent: boolean;
  isSelected: boolean;
  isDaylight: boolean;
  onSelect: (time: number) => void;
};

type CellProps = {
  column: keyof typeof columnStyles;
  value: string;
  detail: string;
  detailColor?: string;
  fromDeg?: number | null;
};

function Cell({
  column,
  value,
  detail,
  detailColor = colors.textSecondary,
  fromDeg = null,
}: CellProps): ReactElement {
  return (
    <View style={columnStyles[column]}>
      <Typography variant="smallStrong" isTabular>
        {value}
      </Typography>
      <View style={styles.detail}>
        <DirectionArrow fromDeg={fromDeg} color={detailColor} />
        <Typography variant="small" style={{ color: detailColor }}>
          {detail}
        </Typography>
      </View>
    </View>
  );
}

export function HourTableHeader(): ReactElement {
  const { t } = useTranslation('forecast');
  return (
    <View aria-hidden style={styles.row}>
      {(['time', 'waves', 'swell', 'wind', 'tide'] as const).map((column) => (
        <View key={column} style={columnStyles[column]}>
          <Typography variant="tabLabel" color="textSecondary">
            {t(column)}
          </Typography>
          {column === 'tide' && (
            <Typography variant="tabLabel" color="textSecondary">
              {t('water')}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

export const HourRow = memo(function HourRow({
  hour,
  spot,
  isCurrent,
  isSelected,
  isDaylight,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const format = useForecastFormat();
  const rating = rateConditions(hour, spot.facingDeg);
  const windCondition = classifyWind(hour, spot.facingDeg);
  const texts = {
    time: format.formatDate(hour.time, spot.timeZone, 'time'),
    height: markEstimate(format.formatHeight(hour.waveHeightM).text, hour.waveSource),
    rating: t(`rating.${rating ?? 'unknown'}`),
    period: format.formatSeconds(hour.wavePeriodS).text,
    swellPoint: format.formatCompassPoint(hour.swellDirDeg),
    windSpeed: markEstimate(format.formatSpeed(hour.windSpeedKmh).text, hour.windSource),
    windPoint: format.formatCompassPoint(hour.windDirDeg),
    badge: windCondition === null ? '' : t(`windCondition.${windCondition}`),
    tide: format.formatHeight(hour.seaLevelM).text,
    water: format.formatTemperature(hour.waterTempC).text,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('table.row', texts)}
      onPress={() => onSelect(hour.time)}
      style={[styles.row, isDaylight && styles.daylight, isSelected && styles.selected]}
    >
      <Cell
        column="time"
        value={texts.time}
        detail={isCurrent ? t('now') : ''}
        detailColor={colors.accent}
      />
      <Cell
        column="waves"
        value={texts.height}
        detail={texts.rating}
        detailColor={getRatingColor(rating)}
      />
      <Cell
        column="swell"
        value={texts.period}
        detail={texts.swellPoint}
        fromDeg={hour.swellDirDeg}
      />
      <Cell
        column="wind"
        value={windCondition === null ? texts.windSpeed : `${texts.windSpeed} ${texts.windPoint}`}
        detail={texts.badge}
        detailColor={windCondition === null ? undefined : windColors[windCondition]}
        fromDeg={hour.windDirDeg}
      />
      <Cell column="tide" value={texts.tide} detail={texts.water} />
    </Touchable>
  );
});

/** In proportion to each column's longest text. */
const columnStyles = StyleSheet.create({
  time: { flex: 45 },
  waves: { flex: 60 },
  swell: { flex: 50 },
  wind: { flex: 100 },
  tide: { flex: 41, alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: '4%',
    paddingVertical: space.sm,
    borderTopColor: colors.border,
    borderTopWidth: sizes.hairline,
  },
  daylight: { backgroundColor: forecastColors.daylight },
  selected: { backgroundColor: createTint(colors.accent) },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
