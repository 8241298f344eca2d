import type { Spot } from '@alun/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listFavourites } from '@/storage/favourites';
import { usePlan } from './usePlan';
import { useAccount, useRuntime } from './useRuntime';

export interface FavouriteSpot {
  spotId: string;
  /** Null when the catalogue on this phone does not list the spot. */
  spot: Spot | null;
  /** True when its position is beyond the plan's limit, as after a downgrade. */
  isLocked: boolean;
}

/** The favourites in position order. */
export function useFavourites(): FavouriteSpot[] {
  const record = useStore(useAccount().storage.favourites);
  const { spots } = useStore(useRuntime().device.catalogue);
  const { favouriteCount } = usePlan().limits;
  return useMemo(
    () =>
      listFavourites(record).map(({ spotId }, position) => ({
        spotId,
        spot: spots.find(({ id }) => id === spotId) ?? null,
        isLocked: position >= favouriteCount,
      })),
    [record, spots, favouriteCount],
  );
}

/** The spots of the favourites that get a forecast: within the plan's limit, and active. */
export function useActiveFavouriteSpots(): Spot[] {
  const favourites = useFavourites();
  return useMemo(
    () => favourites.flatMap(({ spot, isLocked }) => (spot?.active && !isLocked ? spot : [])),
    [favourites],
  );
}
