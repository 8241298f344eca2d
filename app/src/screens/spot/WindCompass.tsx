import type { WindCondition } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { ChartLabel } from '@/components/forecast/ChartLabel';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import { colors, opacities } from '@/theme';
import { forecastColors, forecastSizes, windColors } from '@/theme/forecast';

type Props = { facingDeg: number; windDirDeg: number | null; condition: WindCondition | null };

/** The paths are centred on the origin, with the sea to the north and the wind from the north. */
const VIEW_BOX = '-54 -54 108 108';
const SEA_PATH = 'M-40 0a40 40 0 0 1 80 0z';
const LAND_PATH = 'M-40 0a40 40 0 0 0 80 0z';
const SHORELINE_PATH = 'M-40 0h80';
const SWELL_LINES_PATH = 'M-30-11q5-4 10 0t10 0t10 0t10 0t10 0t10 0M-20-23q5-4 10 0t10 0t10 0t10 0';
const ARROW_PATH = 'M-3-29h6v39h8L0 31l-11-21h8z';
const CARDINAL_POINTS = [
  { bearingDeg: 0, x: 0, y: -48 },
  { bearingDeg: 90, x: 48, y: 0 },
  { bearingDeg: 180, x: 0, y: 48 },
  { bearingDeg: 270, x: -48, y: 0 },
];

/** The wind's direction of travel over the spot's shoreline, with north up. */
export function WindCompass({ facingDeg, windDirDeg, condition }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatCompassPoint } = useForecastFormat();
  return (
    <View accessible role="img" aria-label={t('compass', { point: formatCompassPoint(facingDeg) })}>
      <Svg width={forecastSizes.compass} height={forecastSizes.compass} viewBox={VIEW_BOX}>
        <G transform={`rotate(${facingDeg})`}>
          <Path d={SEA_PATH} fill={forecastColors.sea} />
          <Path
            d={SWELL_LINES_PATH}
            fill="none"
            stroke={colors.info}
            opacity={opacities.disabled}
          />
          <Path d={LAND_PATH} fill={forecastColors.land} />
          <Path
            d={SHORELINE_PATH}
            stroke={forecastColors.shoreline}
            strokeWidth={forecastSizes.chartLine}
          />
        </G>
        {windDirDeg !== null && condition !== null && (
          <Path
            d={ARROW_PATH}
            transform={`rotate(${windDirDeg})`}
            fill={windColors[condition]}
            stroke={colors.panel}
            strokeLinejoin="round"
          />
        )}
        {CARDINAL_POINTS.map(({ bearingDeg, x, y }) => (
          <ChartLabel key={bearingDeg} text={formatCompassPoint(bearingDeg)} x={x} y={y} />
        ))}
      </Svg>
    </View>
  );
}
