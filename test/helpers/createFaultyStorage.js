/** Wraps `storage` with injectable faults. One wrapper models one run of the app's process. */
export function createFaultyStorage(storage) {
  const writtenKeys = [];
  const readFailureCounts = new Map();
  let shouldFailWrite = () => false;
  let remainingWriteCount = Infinity;
  let stall = null;

  async function runWrite(key, write) {
    await stall?.promise;
    if (remainingWriteCount === 0) {
      // A killed process runs no more code, so the promise never settles.
      await new Promise(() => {});
    }
    remainingWriteCount -= 1;
    if (shouldFailWrite(key)) {
      throw new Error(`Injected write failure for ${key}`);
    }
    await write();
  }

  return {
    async getItem(key) {
      const failureCount = readFailureCounts.get(key) ?? 0;
      if (failureCount > 0) {
        readFailureCounts.set(key, failureCount - 1);
        throw new Error(`Injected read failure for ${key}`);
      }
      return storage.getItem(key);
    },
    setItem(key, value) {
      return runWrite(key, async () => {
        await storage.setItem(key, value);
        writtenKeys.push(key);
      });
    },
    removeItem(key) {
      return runWrite(key, () => storage.removeItem(key));
    },

    /** The key of each successful `setItem`, in order. */
    writtenKeys,
    failReads(key, failureCount = Infinity) {
      readFailureCounts.set(key, failureCount);
    },
    failWrites(predicate = () => true) {
      shouldFailWrite = predicate;
    },
    stallWrites() {
      if (!stall) {
        stall = {};
        stall.promise = new Promise((resolve) => {
          stall.release = resolve;
        });
      }
    },
    /** Ends write failures and stalls. */
    restoreWrites() {
      shouldFailWrite = () => false;
      stall?.release();
      stall = null;
    },
    killAfterWrites(writeCount) {
      remainingWriteCount = Math.min(remainingWriteCount, writeCount);
    },
  };
}
