import type { Clock, Settings } from '@alun/core';
import type { KeyValueStore } from '@/services/keyValueStore';
import {
  billingRecordSchema,
  favouritesRecordSchema,
  INITIAL_BILLING_RECORD,
  INITIAL_FAVOURITES,
  INITIAL_PROFILE,
  INITIAL_SYNC_RECORD,
  profileRecordSchema,
  settingsRecordSchema,
  syncRecordSchema,
  type BillingRecord,
  type FavouritesRecord,
  type ProfileRecord,
  type SettingsRecord,
  type SyncRecord,
} from './accountRecords';
import { openPersistedStore, type PersistedStore } from './persistedStore';
import { RecordStore } from './recordStore';
import { SessionTable } from './sessions/sessionTable';

const USER_KEY_PREFIX = 'alun/user/';

/** Everything that the phone stores for one account, or for the guest when `userId` is null. */
export interface AccountStorage {
  userId: string | null;
  clock: Clock;
  records: RecordStore;
  profile: PersistedStore<ProfileRecord>;
  billing: PersistedStore<BillingRecord>;
  settings: PersistedStore<SettingsRecord>;
  favourites: PersistedStore<FavouritesRecord>;
  sync: PersistedStore<SyncRecord>;
  sessions: SessionTable;
}

interface AccountStorageOptions {
  store: KeyValueStore;
  /** The result of `store.getAllKeys()`. */
  keys: readonly string[];
  clock: Clock;
  userId: string | null;
  /** Applies until the account has settings of its own. */
  initialSettings: Settings;
}

/** Open each account once per launch: the returned object caches its keys. */
export async function openAccountStorage({
  store,
  keys,
  clock,
  userId,
  initialSettings,
}: AccountStorageOptions): Promise<AccountStorage> {
  const prefix =
    userId === null ? 'alun/guest/' : `${USER_KEY_PREFIX}${encodeURIComponent(userId)}/`;
  const records = new RecordStore(store, prefix, keys);
  const sessions = new SessionTable(records);
  const [profile, billing, settings, favourites, sync] = await Promise.all([
    openPersistedStore(records, 'profile', profileRecordSchema, INITIAL_PROFILE),
    openPersistedStore(records, 'billing', billingRecordSchema, {
      ...INITIAL_BILLING_RECORD,
      // An unreadable record may hold a receipt, so the store is asked again.
      isPurchaseInProgress: records.hasRecord('billing'),
    }),
    openPersistedStore(records, 'settings', settingsRecordSchema, {
      settings: { ...initialSettings, updatedAt: 0 },
      isUploadPending: true,
    }),
    openPersistedStore(records, 'favourites', favouritesRecordSchema, INITIAL_FAVOURITES),
    openPersistedStore(records, 'sync', syncRecordSchema, {
      ...INITIAL_SYNC_RECORD,
      hasUnqueuedSessions: sessions.listIds().length > 0,
    }),
    // Leftovers are invisible, so a failure to remove them must not stop the launch.
    sessions.removeOrphans().catch(() => undefined),
  ]);
  return { userId, clock, records, profile, billing, settings, favourites, sync, sessions };
}

/** A timestamp that supersedes `previousTimestamp` and every erasure, even on a slow clock. */
export function createEditTimestamp(
  { clock, sync }: AccountStorage,
  previousTimestamp: number = 0,
): number {
  return Math.max(clock.getTime(), previousTimestamp + 1, sync.getState().minTimestamp);
}

/** True while the store may have charged for a purchase that the server has not recorded. */
export function hasUnrecordedPurchase({ billing }: AccountStorage): boolean {
  const { pendingReceipts, isPurchaseInProgress } = billing.getState();
  return pendingReceipts.length > 0 || isPurchaseInProgress;
}

export function listStoredUserIds(keys: readonly string[]): string[] {
  const encodedIds = keys
    .filter((key) => key.startsWith(USER_KEY_PREFIX))
    .map((key) => key.slice(USER_KEY_PREFIX.length, key.indexOf('/', USER_KEY_PREFIX.length)));
  return [...new Set(encodedIds)].map(decodeURIComponent);
}
