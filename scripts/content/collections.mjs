/** Appends `value` to the list under `key` in the Map `groups`. */
export function appendToGroup(groups, key, value) {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** Returns a Map from `getKey(value)` to the values with that key, in insertion order. */
export function groupBy(values, getKey) {
  const groups = new Map();
  for (const value of values) {
    appendToGroup(groups, getKey(value), value);
  }
  return groups;
}

/** Returns `computeValue` with a cache. It must take one argument, compared by identity. */
export function memoize(computeValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) {
      cache.set(key, computeValue(key));
    }
    return cache.get(key);
  };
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
