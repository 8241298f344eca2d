import type { ReactElement } from 'react';
import { sessionColors } from '@/theme/sessions';
import { Glyph } from '../Glyph';

export const STAR_RATINGS = [1, 2, 3, 4, 5] as const;

type Props = { isFilled: boolean; size: number };

export function StarGlyph({ isFilled, size }: Props): ReactElement {
  return isFilled ? (
    <Glyph name="star" size={size} color={sessionColors.star} />
  ) : (
    <Glyph name="star-outline" size={size} color={sessionColors.emptyStar} />
  );
}
