import {
  applyFavouriteOperations,
  getEffectivePlan,
  PLAN_LIMITS,
  type Favourite,
  type FavouriteOperation,
} from '@alun/core';
import type { FavouritesRecord } from './accountRecords';
import type { AccountStorage } from './accountStorage';

/** The list as the user sees it: the confirmed list with the pending operations applied. */
export function listFavourites({ confirmed, pendingOperations }: FavouritesRecord): Favourite[] {
  return applyFavouriteOperations(confirmed, pendingOperations, PLAN_LIMITS.pro.favouriteCount)
    .favourites;
}

/** The id only has to differ among one account's recent operations. */
function createOperationId({ clock }: AccountStorage): string {
  return `${clock.getTime().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}

function appendOperation(
  { userId }: AccountStorage,
  record: FavouritesRecord,
  operation: FavouriteOperation,
): FavouritesRecord {
  const queued = { ...record, pendingOperations: [...record.pendingOperations, operation] };
  return userId === null ? { ...record, confirmed: listFavourites(queued) } : queued;
}

/** Returns false, and saves nothing, when the plan's limit is reached. */
export async function addFavourite(storage: AccountStorage, spotId: string): Promise<boolean> {
  const createdAt = storage.clock.getTime();
  const plan = getEffectivePlan(storage.profile.getState().entitlement, createdAt);
  let isAccepted = true;
  await storage.favourites.updateState((record) => {
    const favourites = listFavourites(record);
    if (favourites.some((favourite) => favourite.spotId === spotId)) return record;
    isAccepted = favourites.length < PLAN_LIMITS[plan].favouriteCount;
    if (!isAccepted) return record;
    return appendOperation(storage, record, {
      id: createOperationId(storage),
      type: 'add',
      spotId,
      createdAt,
    });
  });
  return isAccepted;
}

export function removeFavourite(storage: AccountStorage, spotId: string): Promise<void> {
  return storage.favourites.updateState((record) =>
    appendOperation(storage, record, { id: createOperationId(storage), type: 'remove', spotId }),
  );
}

export function reorderFavourites(storage: AccountStorage, spotIds: string[]): Promise<void> {
  return storage.favourites.updateState((record) =>
    appendOperation(storage, record, { id: createOperationId(storage), type: 'reorder', spotIds }),
  );
}
