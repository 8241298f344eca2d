/**
 * An in-memory KeyValueStore over `entries`. It writes key by key and calls `beforeWrite` first,
 * so a test can fail or interrupt any single write.
 */
export function createMemoryStore(entries = new Map(), beforeWrite = (_key) => {}) {
  const store = {
    entries,
    readCount: 0,
    getAllKeys: async () => [...entries.keys()],
    async multiGet(keys) {
      store.readCount += keys.length;
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        beforeWrite(key);
        entries.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite(key);
        entries.delete(key);
      }
    },
  };
  return store;
}
