import { useFavourites } from '../useFavourites';
import { useForecastQuery } from './useForecastQuery';

/** Keeps the active favourites' forecasts on the phone, whichever screen is open. */
export function useForecastPrefetch(): void {
  useForecastQuery(
    useFavourites().flatMap(({ spot, isLocked }) => (spot?.active && !isLocked ? spot.id : [])),
  );
}
