/** Formats a `share` between 0 and 1, rounded down so that it never overstates a minimum. */
export function formatPercent(share) {
  return `${(Math.floor(share * 1000) / 10).toFixed(1)}%`;
}

export function formatShare(count, total) {
  return total === 0 ? '0 of 0' : `${formatPercent(count / total)} (${count} of ${total})`;
}

/** Formats the first `limit` of `[value, count]` pairs. */
export function formatCounts(counts, limit = counts.length) {
  return counts
    .slice(0, limit)
    .map(([value, count]) => `${value} ${count}`)
    .join(', ');
}
