import { useStore } from 'zustand';
import { useAccount, useRuntime } from '../useRuntime';

interface FavouriteWarnings {
  /** The additions that the server refused at the plan's limit. */
  rejectedSpotNames: string[];
  dismissRejections(): void;
  isRecordUnreadable: boolean;
}

export function useFavouriteWarnings(): FavouriteWarnings {
  const { device, notices } = useRuntime();
  const { favourites, records } = useAccount().storage;
  const { spots } = useStore(device.catalogue);
  const { rejectedSpotIds } = useStore(favourites);
  return {
    rejectedSpotNames: rejectedSpotIds.map(
      (spotId) => spots.find(({ id }) => id === spotId)?.name ?? spotId,
    ),
    dismissRejections: () =>
      void favourites
        .updateState((record) => ({ ...record, rejectedSpotIds: [] }))
        .catch(notices.showError),
    isRecordUnreadable: useStore(records.unreadableNames).includes('favourites'),
  };
}
