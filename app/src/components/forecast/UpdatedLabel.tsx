import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { Typography } from '../Typography';

type Props = { fetchedAt: number; timeZone: string };

/** "Updated HH:mm", with the date when `fetchedAt` is not today in `timeZone`. */
export function UpdatedLabel({ fetchedAt, timeZone }: Props): ReactElement {
  const { t } = useTranslation('forecast');
  const { formatDate } = useFormat();
  const now = useNow();
  const isToday = formatDate(fetchedAt, timeZone, 'date') === formatDate(now, timeZone, 'date');
  return (
    <Typography variant="small" color="textSecondary">
      {t('updated', { time: formatDate(fetchedAt, timeZone, isToday ? 'time' : 'dayMonthTime') })}
    </Typography>
  );
}
