import type { WindCondition } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { windColors } from '@/theme/forecast';
import { StatusTag } from '../StatusTag';

type Props = { condition: WindCondition | null };

/** Renders nothing when the wind is unknown. */
export function WindBadge({ condition }: Props): ReactElement | null {
  const { t } = useTranslation('forecast');
  if (condition === null) return null;
  return <StatusTag label={t(`windCondition.${condition}`)} color={windColors[condition]} />;
}
