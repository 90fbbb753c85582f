/**
 * Creates a cache that evicts the least recently used entry.
 * @param {number} maxEntryCount Positive integer.
 * @returns {{ getOrCreate: (key: unknown, createValue: () => any) => any, deleteEntry: (key: unknown) => void }}
 */
export function createLruCache(maxEntryCount) {
  // A Map iterates in insertion order, so its first key is the least recently used one.
  const entries = new Map();
  return {
    getOrCreate(key, createValue) {
      const value = entries.has(key) ? entries.get(key) : createValue();
      entries.delete(key);
      entries.set(key, value);
      if (entries.size > maxEntryCount) entries.delete(entries.keys().next().value);
      return value;
    },
    deleteEntry(key) {
      entries.delete(key);
    },
  };
}

/**
 * Creates an LRU cache of promises. A rejected promise is removed, so the next call retries.
 * @param {number} maxEntryCount Positive integer.
 * @returns {{ getOrLoad: (key: unknown, loadValue: () => Promise<any>) => Promise<any> }}
 */
export function createAsyncLruCache(maxEntryCount) {
  const cache = createLruCache(maxEntryCount);
  return {
    async getOrLoad(key, loadValue) {
      try {
        return await cache.getOrCreate(key, loadValue);
      } catch (error) {
        cache.deleteEntry(key);
        throw error;
      }
    },
  };
}
