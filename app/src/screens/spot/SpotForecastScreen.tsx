import { getHorizonRange, getLocalDayStart, HOUR_MS, type Spot } from '@alun/core';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FavouriteToggle } from '@/components/favourites/FavouriteToggle';
import { ForecastLayout } from '@/components/forecast/ForecastLayout';
import { RefreshBar } from '@/components/forecast/RefreshBar';
import { UnlistedSpot } from '@/components/forecast/UnlistedSpot';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatSpotLocation } from '@/components/spots/spotLocation';
import { useSpotForecast } from '@/hooks/forecast/useSpotForecast';
import { useNow } from '@/hooks/useClock';
import { usePlan } from '@/hooks/usePlan';
import { useSpot } from '@/hooks/useSpots';
import type { ScreenProps } from '@/navigation/routes';
import { AboutForecastButton } from './AboutForecastButton';
import { DaylightCard } from './DaylightCard';
import { DayTabs } from './DayTabs';
import { HourCards } from './HourCards';
import { HourlyTable } from './HourlyTable';
import { LockedDays } from './LockedDays';
import { TideCard } from './TideCard';
import { createTimeSelection } from './timeSelection';

function SpotForecastView({ spot }: { spot: Spot }): ReactElement {
  const { forecast, ...status } = useSpotForecast(spot);
  const { plan, limits } = usePlan();
  const horizon = getHorizonRange(useNow(HOUR_MS), spot.timeZone, limits.forecastDayCount);
  const [selection] = useState(createTimeSelection);
  const selectedDayStart = useStore(selection, (time) =>
    getLocalDayStart(time ?? horizon.startTime, spot.timeZone),
  );
  const lockedDayStart = plan === 'free' ? horizon.endTime : null;
  const isLocked = lockedDayStart !== null && selectedDayStart >= lockedDayStart;
  const days = forecast?.days ?? [];
  // The selected day is missing once midnight has passed.
  const day = isLocked
    ? undefined
    : (days.find(({ startTime }) => startTime === selectedDayStart) ?? days[0]);

  return (
    <ForecastLayout
      status={status}
      header={
        <>
          <ScreenHeader
            title={spot.name}
            subtitle={formatSpotLocation(spot)}
            actions={<FavouriteToggle spotId={spot.id} />}
          />
          {forecast && (
            <DayTabs
              days={days}
              timeZone={spot.timeZone}
              selectedDay={day}
              lockedDayStart={lockedDayStart}
              selection={selection}
            />
          )}
        </>
      }
    >
      {forecast && (
        <>
          <RefreshBar
            spot={spot}
            fetchedAt={forecast.fetchedAt}
            status={status}
            actions={<AboutForecastButton />}
          />
          {day === undefined ? (
            <LockedDays />
          ) : (
            <>
              <HourCards spot={spot} day={day} selection={selection} />
              <TideCard spot={spot} day={day} forecast={forecast} selection={selection} />
              <DaylightCard day={day} timeZone={spot.timeZone} />
              <HourlyTable spot={spot} day={day} selection={selection} />
            </>
          )}
        </>
      )}
    </ForecastLayout>
  );
}

export function SpotForecastScreen({ route }: ScreenProps<'SpotForecast'>): ReactElement {
  const spot = useSpot(route.params.spotId);
  return spot?.active ? (
    <SpotForecastView key={spot.id} spot={spot} />
  ) : (
    <UnlistedSpot spot={spot} />
  );
}
