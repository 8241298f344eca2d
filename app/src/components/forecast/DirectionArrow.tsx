import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '@/theme';
import { Glyph } from '../Glyph';

type Props = {
  /** The bearing that the swell or wind comes from. */
  fromDeg: number | null;
  size?: number;
  color?: string;
};

/** Points in the direction of travel, with north up. Decorative: put the compass point beside it. */
export function DirectionArrow({
  fromDeg,
  size = sizes.iconSmall,
  color = colors.accent,
}: Props): ReactElement | null {
  if (fromDeg === null) return null;
  return (
    <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
      <Glyph name="arrow-down" size={size} color={color} />
    </View>
  );
}
