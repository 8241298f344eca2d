import type { ForecastHour } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../Typography';

type Props = { hour: Pick<ForecastHour, 'waveSource' | 'windSource'> };

/** Names the data source of the waves and the wind, once when they share it. */
export function DataSourceLabel({ hour: { waveSource, windSource } }: Props): ReactElement | null {
  const { t } = useTranslation('forecast');
  const source = waveSource ?? windSource;
  if (source === null) return null;
  return (
    <Typography variant="small" color="textSecondary">
      {windSource === null || windSource === source
        ? t(`dataSource.${source}`)
        : t('mixedDataSources', {
            waves: t(`dataSource.${source}`),
            wind: t(`dataSource.${windSource}`),
          })}
    </Typography>
  );
}
