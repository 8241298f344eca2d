import type { TideTrend } from '@alun/core';
import type { ReactElement } from 'react';
import { colors, sizes } from '@/theme';
import { Glyph, type GlyphName } from '../Glyph';

type Props = { trend: TideTrend };

const ICONS: Record<TideTrend, GlyphName> = {
  rising: 'chevron-double-up',
  falling: 'chevron-double-down',
  slack: 'minus',
};

export function TideTrendIcon({ trend }: Props): ReactElement {
  return <Glyph name={ICONS[trend]} size={sizes.iconSmall} color={colors.accent} />;
}
