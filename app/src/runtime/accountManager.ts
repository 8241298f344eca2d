import { computeSha256, DEFAULT_SETTINGS, type Clock } from '@alun/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/keyValueStore';
import {
  listStoredUserIds,
  openAccountStorage,
  type AccountStorage,
} from '@/storage/accountStorage';
import { openDeviceStorage, type DeviceStorage } from '@/storage/deviceStorage';
import { createAccountScope, type AccountScope, type ScopeDependencies } from './accountScope';

/** Keeps the data of each account on this phone apart, with one account active at a time. */
export interface AccountManager {
  device: DeviceStorage;
  activeAccount: StoreApi<AccountScope>;
  /** Opens any account's storage without activating it. A deleted account yields the guest's. */
  getAccountStorage(userId: string | null): Promise<AccountStorage>;
  activateAccount(userId: string | null): Promise<void>;
  /** Removes the phone's copy of a deleted account, and activates the guest in its place. */
  eraseAccount(userId: string): Promise<void>;
}

interface ManagerDependencies extends ScopeDependencies {
  keyValueStore: KeyValueStore;
  clock: Clock;
}

/** Reads local storage only, so the launch never waits for the network. */
export async function openAccountManager(
  dependencies: ManagerDependencies,
): Promise<AccountManager> {
  const { keyValueStore: store, clock } = dependencies;
  const keys = await store.getAllKeys();
  const [device, guest] = await Promise.all([
    openDeviceStorage(store, keys),
    openAccountStorage({ store, keys, clock, userId: null, initialSettings: DEFAULT_SETTINGS }),
  ]);
  const openedStorages = new Map<string, Promise<AccountStorage>>();

  function openUserStorage(userId: string): Promise<AccountStorage> {
    const initialSettings = guest.settings.getState().settings;
    const storage =
      openedStorages.get(userId) ??
      openAccountStorage({ store, keys, clock, userId, initialSettings });
    openedStorages.set(userId, storage);
    storage.catch(() => openedStorages.delete(userId));
    return storage;
  }

  function isDeletedUser(userId: string): boolean {
    return device.accounts.getState().deletedUserHashes.includes(computeSha256(userId));
  }

  async function getAccountStorage(userId: string | null): Promise<AccountStorage> {
    return userId === null || isDeletedUser(userId) ? guest : openUserStorage(userId);
  }

  async function destroyUserStorage(userId: string): Promise<void> {
    await (await openUserStorage(userId)).records.destroyStore();
  }

  // Finishes an eraseAccount call that was interrupted. After a failure, the next launch tries again.
  await Promise.allSettled(listStoredUserIds(keys).filter(isDeletedUser).map(destroyUserStorage));

  const initialStorage = await getAccountStorage(device.accounts.getState().activeUserId);
  const activeAccount = createStore(() => createAccountScope(initialStorage, dependencies));
  const mutex = new Mutex();

  function activateAccount(userId: string | null): Promise<void> {
    return mutex.runExclusive(async () => {
      const storage = await getAccountStorage(userId);
      if (storage === activeAccount.getState().storage) return;
      activeAccount.getState().closeScope();
      activeAccount.setState(createAccountScope(storage, dependencies), true);
      void activeAccount.getState().resumeTasks();
      await device.accounts.updateState((accounts) => ({
        ...accounts,
        activeUserId: storage.userId,
      }));
    });
  }

  function markUserDeleted(userId: string): Promise<void> {
    return device.accounts.updateState(({ activeUserId, deletedUserHashes }) => ({
      activeUserId: activeUserId === userId ? null : activeUserId,
      deletedUserHashes: [...new Set([...deletedUserHashes, computeSha256(userId)])],
    }));
  }

  async function eraseAccount(userId: string): Promise<void> {
    // Full storage refuses these writes until the removal frees space; the last call repeats them.
    await markUserDeleted(userId).catch(() => undefined);
    if (activeAccount.getState().userId === userId)
      await activateAccount(null).catch(() => undefined);
    await destroyUserStorage(userId);
    await markUserDeleted(userId);
  }

  return { device, activeAccount, getAccountStorage, activateAccount, eraseAccount };
}
