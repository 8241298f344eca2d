import { z } from 'zod';
import { idSchema } from '../api';
import { timestampSchema } from '../common';
import { PLAN_LIMITS } from './plan';

/** A favourite's position is its index in the account's list. */
export const favouriteSchema = z.object({ spotId: idSchema, createdAt: timestampSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

/** `id` lets the server ignore a repeated operation. */
export const favouriteOperationSchema = z.discriminatedUnion('type', [
  favouriteSchema.extend({ id: idSchema, type: z.literal('add') }),
  z.object({ id: idSchema, type: z.literal('remove'), spotId: idSchema }),
  z.object({
    id: idSchema,
    type: z.literal('reorder'),
    spotIds: z.array(idSchema).max(PLAN_LIMITS.pro.favouriteCount),
  }),
]);
export type FavouriteOperation = z.infer<typeof favouriteOperationSchema>;

export interface FavouriteUpdate {
  favourites: Favourite[];
  /** Additions refused because the list already held `maxCount` favourites. */
  rejectedSpotIds: string[];
}

export function applyFavouriteOperations(
  initial: readonly Favourite[],
  operations: readonly FavouriteOperation[],
  maxCount: number,
): FavouriteUpdate {
  let favourites = [...initial];
  const rejectedSpotIds: string[] = [];
  for (const operation of operations) {
    if (operation.type === 'reorder') {
      // A favourite that the operation does not list was added on another phone and stays last.
      const getRank = ({ spotId }: Favourite): number => {
        const index = operation.spotIds.indexOf(spotId);
        return index === -1 ? operation.spotIds.length : index;
      };
      favourites.sort((left, right) => getRank(left) - getRank(right));
    } else if (operation.type === 'remove') {
      favourites = favourites.filter(({ spotId }) => spotId !== operation.spotId);
    } else if (!favourites.some(({ spotId }) => spotId === operation.spotId)) {
      const { spotId, createdAt } = operation;
      if (favourites.length < maxCount) favourites.push({ spotId, createdAt });
      else rejectedSpotIds.push(spotId);
    }
  }
  return { favourites, rejectedSpotIds };
}
