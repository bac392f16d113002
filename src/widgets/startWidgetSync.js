import { buildWidgetSnapshot } from './buildWidgetSnapshot';

// Widgets are out of sight while the app is open, and leaving the app flushes at once.
const SYNC_DELAY_MS = 1000;
const SNAPSHOT_INPUTS = ['isLoaded', 'today', 'settings', 'dayRecords', 'lessonProgress'];

/** Writes the widget snapshot shortly after each change that alters it. */
export function startWidgetSync(store, widgets) {
  let timer = null;
  let writtenJson = null;

  async function flushSnapshot() {
    clearTimeout(timer);
    if (!store.getState().isLoaded) {
      return;
    }
    const snapshot = buildWidgetSnapshot(store.getState());
    const json = JSON.stringify(snapshot);
    if (json === writtenJson) {
      return;
    }

    writtenJson = json;
    try {
      await widgets.writeSnapshot(snapshot);
    } catch {
      // The widgets keep their previous snapshot, and the next flush writes again.
      writtenJson = null;
    }
  }

  function scheduleFlush() {
    clearTimeout(timer);
    timer = setTimeout(flushSnapshot, SYNC_DELAY_MS);
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (SNAPSHOT_INPUTS.some((key) => state[key] !== previousState[key])) {
      scheduleFlush();
    }
  });
  scheduleFlush();

  return {
    flushSnapshot,
    stopSync() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
