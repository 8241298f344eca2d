import { useMemo } from 'react';
import { addFavourite, removeFavourite, reorderFavourites } from '@/storage/favourites';
import { useAccount, useNotices } from '../useRuntime';

interface FavouriteActions {
  /** At the plan's limit it saves nothing and calls `onLimitReached`. */
  addSpot(spotId: string, onLimitReached: () => void): Promise<void>;
  removeSpot(spotId: string): Promise<void>;
  reorderSpots(spotIds: string[]): Promise<void>;
}

/** A failed write changes nothing and is shown as a notice. */
export function useFavouriteActions(): FavouriteActions {
  const { storage } = useAccount();
  const { showError } = useNotices();
  return useMemo(
    () => ({
      addSpot: (spotId, onLimitReached) =>
        addFavourite(storage, spotId).then((isAccepted) => {
          if (!isAccepted) onLimitReached();
        }, showError),
      removeSpot: (spotId) => removeFavourite(storage, spotId).catch(showError),
      reorderSpots: (spotIds) => reorderFavourites(storage, spotIds).catch(showError),
    }),
    [storage, showError],
  );
}
