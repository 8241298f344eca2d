import { findForecastHour, HOUR_MS, type Spot } from '@alun/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ForecastLayout } from '@/components/forecast/ForecastLayout';
import { RefreshBar } from '@/components/forecast/RefreshBar';
import { UnlistedSpot } from '@/components/forecast/UnlistedSpot';
import { MessageView } from '@/components/MessageView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Typography } from '@/components/Typography';
import { useSpotForecast } from '@/hooks/forecast/useSpotForecast';
import { useWaterReadings } from '@/hooks/forecast/useWaterReadings';
import { useNow } from '@/hooks/useClock';
import { useSpot } from '@/hooks/useSpots';
import type { ScreenProps } from '@/navigation/routes';
import { CurrentTemperature } from './CurrentTemperature';
import { TrendCard } from './TrendCard';
import { WatchReadings } from './WatchReadings';
import { WetsuitCard } from './WetsuitCard';
import { YearCard } from './YearCard';

function WaterTemperatureView({ spot }: { spot: Spot }): ReactElement {
  const { t } = useTranslation('waterTemperature');
  const { forecast, ...status } = useSpotForecast(spot);
  const readings = useWaterReadings(spot.id);
  const now = useNow(HOUR_MS);
  const hour = forecast && findForecastHour(forecast.hours, now);
  const { timeZone } = spot;
  return (
    <ForecastLayout
      status={status}
      header={<ScreenHeader title={t('title')} subtitle={spot.name} />}
    >
      {forecast && (
        <>
          {hour === null || hour.waterTempC === null ? (
            <MessageView
              icon="thermometer-off"
              title={t('missing.title')}
              message={t('missing.message')}
            />
          ) : (
            <>
              <CurrentTemperature
                hour={hour}
                reading={forecast.latestWaterReading}
                timeZone={timeZone}
              />
              <RefreshBar spot={spot} fetchedAt={forecast.fetchedAt} status={status} />
              <WetsuitCard waterTempC={hour.waterTempC} windSpeedKmh={hour.windSpeedKmh} />
              <TrendCard forecast={forecast} spot={spot} now={now} />
            </>
          )}
          {forecast.waterClimatology && (
            <YearCard
              climatology={forecast.waterClimatology}
              readings={readings.data ?? []}
              now={now}
            />
          )}
          <WatchReadings query={readings} timeZone={timeZone} />
          <SectionHeading title={t('source.title')} />
          <Typography variant="small" color="textSecondary">
            {t('source.message')}
          </Typography>
        </>
      )}
    </ForecastLayout>
  );
}

export function WaterTemperatureScreen({ route }: ScreenProps<'WaterTemperature'>): ReactElement {
  const spot = useSpot(route.params.spotId);
  return spot?.active ? <WaterTemperatureView spot={spot} /> : <UnlistedSpot spot={spot} />;
}
