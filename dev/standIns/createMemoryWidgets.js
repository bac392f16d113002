/**
 * Creates a `Widgets` stand-in that keeps the snapshot in memory. `subscribe` and `getSnapshot`
 * fit React's `useSyncExternalStore`; `getSnapshot` returns null before the first write.
 */
export function createMemoryWidgets() {
  const listeners = new Set();
  let storedSnapshot = null;

  return {
    async writeSnapshot(snapshot) {
      // The native widgets receive JSON, so the stand-in keeps only what survives serialization.
      storedSnapshot = JSON.parse(JSON.stringify(snapshot));
      listeners.forEach((listener) => listener(storedSnapshot));
    },

    getSnapshot() {
      return storedSnapshot;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
