import { getMonthPosition } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';

type Props = { monthIndexes: readonly number[]; now: number };

/** Renders nothing at a spot without upwelling. */
export function UpwellingNote({ monthIndexes, now }: Props): ReactElement | null {
  const { t } = useTranslation('waterTemperature');
  const { formatMonth } = useForecastFormat();
  if (monthIndexes.length === 0) return null;
  const isInSeason = monthIndexes.includes(Math.floor(getMonthPosition(now)));
  const first = formatMonth(Math.min(...monthIndexes), 'month');
  const last = formatMonth(Math.max(...monthIndexes), 'month');
  return (
    <Banner
      tone={isInSeason ? 'warning' : 'info'}
      icon="waves-arrow-up"
      message={t(isInSeason ? 'upwelling.inSeason' : 'upwelling.outOfSeason', {
        months: first === last ? first : `${first}–${last}`,
      })}
    />
  );
}
