import type { WatchFavourite } from '@alun/core';
import { useMemo } from 'react';
import { useCurrentConditions } from '../forecast/useCurrentConditions';
import { useFavourites } from '../useFavourites';

/** The favourites that the plan admits and whose spots are active. */
export function useWatchFavourites(): WatchFavourite[] {
  const favourites = useFavourites();
  const spots = useMemo(
    () => favourites.flatMap(({ spot, isLocked }) => (spot?.active && !isLocked ? spot : [])),
    [favourites],
  );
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
