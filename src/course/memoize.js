/** Returns a getter that calls `compute` on first use and caches the result. */
export function memoize(compute) {
  let value;
  return () => (value ??= compute());
}
