import type { WatchFavourite } from '@alun/core';
import { useMemo } from 'react';
import { useCurrentConditions } from '../forecast/useCurrentConditions';
import { useActiveFavouriteSpots } from '../useFavourites';

/** The active favourites, each with its current water temperature when one is cached. */
export function useWatchFavourites(): WatchFavourite[] {
  const spots = useActiveFavouriteSpots();
  const { conditionsBySpotId } = useCurrentConditions(spots);
  return useMemo(
    () =>
      spots.map(({ id, name, lat, lon }) => {
        const waterTempC = conditionsBySpotId.get(id)?.hour.waterTempC ?? null;
        return { spotId: id, name, lat, lon, ...(waterTempC !== null && { waterTempC }) };
      }),
    [spots, conditionsBySpotId],
  );
}
