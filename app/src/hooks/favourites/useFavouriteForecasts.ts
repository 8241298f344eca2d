import { DAY_MS, type PackedForecast } from '@alun/core';
import { useForecasts, type ForecastStatus } from '../forecast/useForecasts';
import { useMapSummaryQuery } from '../map/useSummaryConditions';
import { useClock } from '../useClock';
import { useActiveFavouriteSpots, useFavourites } from '../useFavourites';

interface FavouriteForecasts extends ForecastStatus {
  /** Has a key for each active, unlocked favourite, in position order. */
  forecastsBySpotId: ReadonlyMap<string, PackedForecast | undefined>;
}

export function useFavouriteForecasts(): FavouriteForecasts {
  const spotIds = useActiveFavouriteSpots().map(({ id }) => id);
  const isAnyUnknown = useFavourites().some(({ spot }) => spot === null);
  const { forecasts, ...status } = useForecasts(spotIds);
  const isAnyOutdated = useClock((now) =>
    forecasts.some((forecast) => forecast === undefined || now - forecast.fetchedAt > DAY_MS),
  );
  // The server omits a deactivated spot, and another phone can add a spot that is new to this
  // one. The catalogue, which arrives with the map summary, explains both.
  useMapSummaryQuery((isAnyOutdated && !status.isLoading && status.error === null) || isAnyUnknown);
  return {
    ...status,
    forecastsBySpotId: new Map(spotIds.map((spotId, index) => [spotId, forecasts[index]])),
  };
}
