import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { colors, fonts } from '@/theme';
import { forecastSizes } from '@/theme/forecast';

type Props = {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
};

/** Half of Inter's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  color = colors.textSecondary,
}: Props): ReactElement {
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET * forecastSizes.chartFontSize}
      textAnchor={anchor}
      fill={color}
      fontFamily={fonts.semibold}
      fontSize={forecastSizes.chartFontSize}
    >
      {text}
    </Text>
  );
}
