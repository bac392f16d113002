/**
 * Formats a `share` between 0 and 1. Rounding down never overstates a share that has a minimum;
 * pass `Math.ceil` as `round` for one that has a maximum.
 */
export function formatPercent(share, round = Math.floor) {
  return `${(round(share * 1000) / 10).toFixed(1)}%`;
}

export function formatShare(count, total, round) {
  return total === 0 ? '0 of 0' : `${formatPercent(count / total, round)} (${count} of ${total})`;
}

/** Formats the first `limit` of `[value, count]` pairs. */
export function formatCounts(counts, limit = counts.length) {
  return counts
    .slice(0, limit)
    .map(([value, count]) => `${value} ${count}`)
    .join(', ');
}
