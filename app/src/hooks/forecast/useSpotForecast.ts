import {
  decodeForecast,
  getForecastDays,
  getForecastEndTime,
  getHorizonRange,
  HOUR_MS,
  sliceForecast,
  type ForecastDay,
  type Spot,
  type SpotForecast,
} from '@alun/core';
import { useMemo } from 'react';
import { useNow } from '../useClock';
import { usePlan } from '../usePlan';
import { useForecasts, type ForecastStatus } from './useForecasts';

export interface DailyForecast extends SpotForecast {
  days: [ForecastDay, ...ForecastDay[]];
}

/** `forecast` runs from today to the current plan's horizon, and is null without future hours. */
export function useSpotForecast(
  spot: Spot | null,
): ForecastStatus & { forecast: DailyForecast | null } {
  const now = useNow(HOUR_MS);
  const dayCount = usePlan().limits.forecastDayCount;
  const {
    forecasts: [packed],
    ...status
  } = useForecasts(spot === null ? [] : [spot.id]);
  const forecast = useMemo((): DailyForecast | null => {
    if (spot === null || packed === undefined || getForecastEndTime(packed) <= now) return null;
    const horizon = getHorizonRange(now, spot.timeZone, dayCount);
    const decoded = decodeForecast(sliceForecast(packed, horizon));
    const [firstDay, ...laterDays] = getForecastDays(decoded, spot, now, dayCount);
    return firstDay === undefined ? null : { ...decoded, days: [firstDay, ...laterDays] };
  }, [spot, packed, now, dayCount]);
  return { ...status, forecast };
}
