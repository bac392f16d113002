/** Returns a Map from `getKey(value)` to the values with that key, in insertion order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(value);
  }
  return groups;
}

/** Returns `[value, count]` pairs, most frequent first. */
export function countOccurrences(values) {
  return [...groupBy(values, (value) => value)]
    .map(([value, group]) => [value, group.length])
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Calls `visit(text, keyPath)` for every string nested in `value`. */
export function visitStrings(value, visit, keyPath = []) {
  if (typeof value === 'string') {
    visit(value, keyPath);
  } else if (Array.isArray(value)) {
    value.forEach((child, index) => visitStrings(child, visit, [...keyPath, index]));
  } else if (isPlainObject(value)) {
    Object.keys(value).forEach((key) => visitStrings(value[key], visit, [...keyPath, key]));
  }
}
