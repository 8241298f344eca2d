import { LANGUAGES } from '@alun/core';
import { z } from 'zod';
import type { KeyValueStore } from '@/services/keyValueStore';
import { openPersistedStore, type PersistedStore } from './persistedStore';
import { RecordStore } from './recordStore';
import { openSpotCatalogue, type SpotCatalogue } from './spotCatalogue';

const devicePreferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  hasCompletedOnboarding: z.boolean(),
});

export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;

const deviceAccountsSchema = z.object({
  /** Opens the account's data at launch, since Firebase Auth first waits for the network. */
  activeUserId: z.string().nullable(),
  /** SHA-256 of deleted user ids. A late watch file of such an account goes to the guest. */
  deletedUserHashes: z.array(z.string()),
});

/** Data that belongs to the phone, whichever account is signed in. */
export interface DeviceStorage {
  records: RecordStore;
  preferences: PersistedStore<DevicePreferences>;
  accounts: PersistedStore<z.infer<typeof deviceAccountsSchema>>;
  catalogue: SpotCatalogue;
}

export async function openDeviceStorage(
  store: KeyValueStore,
  keys: readonly string[],
): Promise<DeviceStorage> {
  const records = new RecordStore(store, 'alun/device/', keys);
  const [preferences, accounts, catalogue] = await Promise.all([
    openPersistedStore(records, 'preferences', devicePreferencesSchema, {
      language: null,
      hasCompletedOnboarding: false,
    }),
    openPersistedStore(records, 'accounts', deviceAccountsSchema, {
      activeUserId: null,
      deletedUserHashes: [],
    }),
    openSpotCatalogue(records),
  ]);
  return { records, preferences, accounts, catalogue };
}
