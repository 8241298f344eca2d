import type { Settings } from '@alun/core';
import { createEditTimestamp, type AccountStorage } from './accountStorage';

export function updateSettings(storage: AccountStorage, changes: Partial<Settings>): Promise<void> {
  return storage.settings.updateState(({ settings }) => ({
    settings: {
      ...settings,
      ...changes,
      updatedAt: createEditTimestamp(storage, settings.updatedAt),
    },
    isUploadPending: true,
  }));
}
