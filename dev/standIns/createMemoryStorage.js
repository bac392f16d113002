const BYTES_PER_MEGABYTE = 1024 * 1024;

/** AsyncStorage's default limits on Android. */
export const ANDROID_LIMITS = {
  maxReadableBytes: 2 * BYTES_PER_MEGABYTE,
  maxTotalBytes: 6 * BYTES_PER_MEGABYTE,
};

/**
 * Creates an in-memory stand-in for AsyncStorage, filled from the object `entries`. As on Android,
 * a value over `maxReadableBytes` is written but cannot be read, and a write that would exceed
 * `maxTotalBytes` is rejected.
 */
export function createMemoryStorage({
  entries = {},
  maxReadableBytes = Infinity,
  maxTotalBytes = Infinity,
} = {}) {
  const items = new Map(
    Object.entries(entries).map(([key, value]) => [key, createItem(key, value)]),
  );

  function createItem(key, value) {
    return { value, byteCount: new TextEncoder().encode(key + value).length };
  }

  function getTotalBytes() {
    return [...items.values()].reduce((sum, item) => sum + item.byteCount, 0);
  }

  return {
    async getItem(key) {
      const item = items.get(key);
      if (item && item.byteCount > maxReadableBytes) {
        throw new Error(`Value of ${key} exceeds maxReadableBytes (${maxReadableBytes})`);
      }
      return item?.value ?? null;
    },
    async setItem(key, value) {
      const item = createItem(key, value);
      if (getTotalBytes() - (items.get(key)?.byteCount ?? 0) + item.byteCount > maxTotalBytes) {
        throw new Error(`Writing ${key} exceeds maxTotalBytes (${maxTotalBytes})`);
      }
      items.set(key, item);
    },
    async removeItem(key) {
      items.delete(key);
    },
    /** Returns a copy of the content as `{ [key]: value }`. */
    getEntries() {
      return Object.fromEntries([...items].map(([key, item]) => [key, item.value]));
    },
    getTotalBytes,
  };
}
