export const WRITE_TIMEOUT_MS = 10_000;

/**
 * Runs storage tasks one at a time. `saveChanges()` stores the current state and resolves to
 * whether it succeeded. `onSaveFailed()` is called once for each save that fails or times out.
 */
export function createWriteQueue({ saveChanges, onSaveFailed }) {
  let lastTask = Promise.resolve();
  let saveTimer = null;
  // A save that has not started yet also covers all later changes.
  let queuedSave = null;

  function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection; it must not block later tasks.
    lastTask = result.catch(() => {});
    return result;
  }

  // A stalled write is reported but still awaited, because it could land after a newer one.
  async function runSave() {
    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      onSaveFailed();
    }, WRITE_TIMEOUT_MS);

    const isSaved = await saveChanges();
    clearTimeout(timeout);
    if (!isSaved && !hasTimedOut) {
      onSaveFailed();
    }
    return isSaved;
  }

  function cancelScheduledSave() {
    clearTimeout(saveTimer);
    saveTimer = null;
  }

  /** Saves without delay. Resolves to whether every change made so far is stored. */
  function flushWrites() {
    cancelScheduledSave();
    queuedSave ??= enqueueTask(() => {
      queuedSave = null;
      return runSave();
    });
    return queuedSave;
  }

  /** Saves in a later macrotask, so that serialization does not delay the response to a tap. */
  function scheduleSave() {
    saveTimer ??= setTimeout(flushWrites, 0);
  }

  return { enqueueTask, scheduleSave, cancelScheduledSave, flushWrites };
}
