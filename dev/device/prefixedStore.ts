import type { KeyValueStore } from '@/services/keyValueStore';

export function createPrefixedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await store.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await store.multiGet(keys.map(addPrefix))).map(([key, value]) => [removePrefix(key), value]),
    multiSet: (entries) => store.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => store.multiRemove(keys.map(addPrefix)),
  };
}
