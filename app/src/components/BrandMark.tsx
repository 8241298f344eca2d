import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '@/theme';
import { BRAND_MARK } from '@/theme/brandMark';

type Props = { size?: number };

export function BrandMark({ size = sizes.iconLarge }: Props): ReactElement {
  const { viewBoxSize, strokeWidth, lines } = BRAND_MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      {lines.map(({ path, opacity }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          opacity={opacity}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
}
