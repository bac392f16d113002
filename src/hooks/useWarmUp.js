import { useEffect } from 'react';

// After the screen's first paint, and before the learner's first input.
const WARM_UP_DELAY_MS = 150;

/** Calls the memoized `getIndex` ahead of its first use, so that no tap or key pays for it. */
export function useWarmUp(getIndex) {
  useEffect(() => {
    const timer = setTimeout(getIndex, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [getIndex]);
}
