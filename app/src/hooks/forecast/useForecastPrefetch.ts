import { useActiveFavouriteSpots } from '../useFavourites';
import { useForecastQuery } from './useForecastQuery';

/** Keeps the active favourites' forecasts on the phone, whichever screen is open. */
export function useForecastPrefetch(): void {
  useForecastQuery(useActiveFavouriteSpots().map(({ id }) => id));
}
