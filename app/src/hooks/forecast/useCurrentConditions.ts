import { getForecastConditions, type CurrentConditions, type Spot } from '@alun/core';
import { useMemo } from 'react';
import { useNow } from '../useClock';
import { useForecasts, type ForecastStatus } from './useForecasts';

interface ConditionsResult extends ForecastStatus {
  /** Omits a spot whose forecast does not cover the current hour. */
  conditionsBySpotId: ReadonlyMap<string, CurrentConditions>;
}

/** The current conditions of several spots, from the cache and one request. Memoize `spots`. */
export function useCurrentConditions(spots: readonly Spot[]): ConditionsResult {
  const now = useNow();
  const { forecasts, ...status } = useForecasts(spots.map(({ id }) => id));
  const conditionsBySpotId = useMemo(
    () =>
      new Map(
        spots.flatMap((spot, index) => {
          const forecast = forecasts[index];
          const conditions = forecast && getForecastConditions(forecast, spot, now);
          return conditions ? [[spot.id, conditions] as const] : [];
        }),
      ),
    [spots, forecasts, now],
  );
  return { ...status, conditionsBySpotId };
}
