import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '@/services/keyValueStore';

/** AsyncStorage in a browser is localStorage, which is too small for sessions. */
export function createIndexedDbStore(
  databaseName: string,
  isStorageFull: () => boolean,
): KeyValueStore {
  const store = createStore(databaseName, 'records');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    async multiSet(entries) {
      if (isStorageFull()) throw new Error('database or disk is full');
      await setMany(entries, store);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
