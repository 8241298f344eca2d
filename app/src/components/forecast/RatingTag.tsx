import type { SurfRating } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRatingColor } from '@/theme/forecast';
import { StatusTag } from '../StatusTag';

type Props = { rating: SurfRating | null };

export function RatingTag({ rating }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  return <StatusTag label={t(`rating.${rating ?? 'unknown'}`)} color={getRatingColor(rating)} />;
}
