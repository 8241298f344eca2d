import {
  ApiError,
  applyFavouriteOperations,
  getEffectivePlan,
  PLAN_LIMITS,
  syncedSettingsSchema,
  updateFavouritesContract,
  updateSettingsContract,
} from '@alun/core';
import { defineOperation } from '../common/operation';
import type { FavouritesDocument } from './documents';
import { clampEditTimestamp, runSyncTransaction } from './syncTransaction';

const MAX_APPLIED_OPERATION_COUNT = 500;

export const updateFavourites = defineOperation(
  updateFavouritesContract,
  (context, { caller, input }) =>
    runSyncTransaction(context, caller, async ({ transaction, references, user, now }) => {
      const stored = (await transaction.get(references.favourites)).data() as
        FavouritesDocument | undefined;
      const appliedIds = stored?.appliedOperationIds ?? [];
      const operations = input.operations.filter(({ id }) => !appliedIds.includes(id));
      const plan = getEffectivePlan(user, now);
      const update = applyFavouriteOperations(
        stored?.favourites ?? [],
        operations,
        PLAN_LIMITS[plan].favouriteCount,
      );
      if (update.rejectedSpotIds.length > 0 && plan !== user.plan) {
        // The subscription may have renewed, so the phone retries after refreshEntitlement.
        throw new ApiError(
          'failed-precondition',
          'entitlementUnverified',
          'planExpiresAt has passed and the receipt is not verified again yet',
        );
      }
      transaction.set(references.favourites, {
        schemaVersion: 1,
        favourites: update.favourites,
        appliedOperationIds: [...appliedIds, ...operations.map(({ id }) => id)].slice(
          -MAX_APPLIED_OPERATION_COUNT,
        ),
      } satisfies FavouritesDocument);
      // Derived from the whole request, so the repeat of a lost response reports them too.
      const rejectedSpotIds = applyFavouriteOperations([], input.operations, Infinity)
        .favourites.map(({ spotId }) => spotId)
        .filter((spotId) => !update.favourites.some((favourite) => favourite.spotId === spotId));
      return { favourites: update.favourites, rejectedSpotIds };
    }),
);

export const updateSettings = defineOperation(
  updateSettingsContract,
  (context, { caller, input }) =>
    runSyncTransaction(context, caller, async (sync) => {
      const { transaction, references } = sync;
      const stored = syncedSettingsSchema.safeParse(
        (await transaction.get(references.settings)).data(),
      ).data;
      const updatedAt = clampEditTimestamp(
        sync,
        'settings',
        input.updatedAt,
        stored?.updatedAt ?? 0,
      );
      if (stored !== undefined && stored.updatedAt >= updatedAt) return stored;
      transaction.set(references.settings, { schemaVersion: 1, ...input, updatedAt });
      return { ...input, updatedAt };
    }),
);
