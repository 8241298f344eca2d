import type { WatchFavourite } from '@alun/core';
import { useMemo } from 'react';
import { useFavourites } from '../useFavourites';

/** The favourites that the plan admits and whose spots are active. */
export function useWatchFavourites(): WatchFavourite[] {
  const favourites = useFavourites();
  return useMemo(
    () =>
      favourites.flatMap(({ spotId, spot, isLocked }) =>
        isLocked || !spot?.active ? [] : { spotId, name: spot.name, lat: spot.lat, lon: spot.lon },
      ),
    [favourites],
  );
}
