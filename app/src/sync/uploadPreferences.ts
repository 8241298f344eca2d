import {
  MAX_FAVOURITE_OPERATION_COUNT,
  updateFavouritesContract,
  updateSettingsContract,
} from '@alun/core';
import type { SyncContext } from './syncContext';

export async function uploadSettings({ storage, api }: SyncContext): Promise<void> {
  const sent = storage.settings.getState();
  if (!sent.isUploadPending) return;
  const settings = await api.callOperation(updateSettingsContract, sent.settings);
  await storage.settings.updateState((current) =>
    current === sent ? { settings, isUploadPending: false } : current,
  );
}

export async function uploadFavourites({ storage, api }: SyncContext): Promise<void> {
  while (storage.favourites.getState().pendingOperations.length > 0) {
    const operations = storage.favourites
      .getState()
      .pendingOperations.slice(0, MAX_FAVOURITE_OPERATION_COUNT);
    const { favourites, rejectedSpotIds } = await api.callOperation(updateFavouritesContract, {
      operations,
    });
    await storage.favourites.updateState((current) => ({
      confirmed: favourites,
      pendingOperations: current.pendingOperations.slice(operations.length),
      rejectedSpotIds: [...new Set([...current.rejectedSpotIds, ...rejectedSpotIds])],
    }));
  }
}
