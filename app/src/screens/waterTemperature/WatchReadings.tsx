import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Spinner } from '@/components/Spinner';
import { Typography } from '@/components/Typography';
import { useForecastFormat } from '@/hooks/forecast/useForecastFormat';
import type { WatchWaterReading } from '@/storage/sessions/readWaterReadings';

type Props = { query: UseQueryResult<WatchWaterReading[]>; timeZone: string };

export function WatchReadings({ query, timeZone }: Props): ReactElement {
  const { t } = useTranslation('waterTemperature');
  const navigation = useNavigation();
  const { formatDate, formatWaterTemp } = useForecastFormat();
  const { data: readings, error, isPending, refetch } = query;
  return (
    <>
      <SectionHeading title={t('readings.title')} />
      <ErrorBanner error={error} onRetry={refetch} />
      {isPending && <Spinner />}
      {readings && (
        <ListGroup>
          {readings.length === 0 && (
            <ListRow
              icon="watch"
              title={t('readings.emptyTitle')}
              subtitle={t('readings.emptyMessage')}
            />
          )}
          {readings.map(({ sessionId, time, measuredTempC, forecastTempC }) => (
            <ListRow
              key={sessionId}
              title={formatWaterTemp(measuredTempC).text}
              subtitle={formatDate(time, timeZone, 'date')}
              value={
                forecastTempC === null
                  ? undefined
                  : t('readings.estimate', { temperature: formatWaterTemp(forecastTempC).text })
              }
              onPress={() => navigation.navigate('Session', { sessionId })}
            />
          ))}
        </ListGroup>
      )}
      <Typography variant="small" color="textSecondary">
        {t('readings.note')}
      </Typography>
    </>
  );
}
