import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, sizes } from '@/theme';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = { name: GlyphName; size?: number; color?: string };

/** A decorative icon. The control that contains it carries the label. */
export function Glyph({
  name,
  size = sizes.icon,
  color = colors.textSecondary,
}: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
