import path from 'node:path';

// `R.id.name` in Kotlin or `@string/name` in XML, but not the framework's `android.R` or `@android:`.
const REFERENCE_PATTERN =
  /(?:(?<![\w.])R\.|@)(color|drawable|id|layout|string|style|xml)[./]([\w.]+)/g;
const VALUE_PATTERN = /<(color|string|style) name="([\w.]+)"/g;
const ID_PATTERN = /@\+(id)\/(\w+)/g;

function matchResourceNames(source, pattern) {
  return [...source.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

/**
 * Returns the resources, as "type/name", that `source` (Kotlin and XML) refers to but that neither
 * `source` nor a file in `resourcePaths` defines.
 */
export function findUndefinedResources(source, resourcePaths) {
  const definedNames = new Set([
    ...resourcePaths.map(
      (filePath) => `${path.basename(path.dirname(filePath))}/${path.parse(filePath).name}`,
    ),
    ...matchResourceNames(source, VALUE_PATTERN),
    ...matchResourceNames(source, ID_PATTERN),
  ]);
  return matchResourceNames(source, REFERENCE_PATTERN).filter((name) => !definedNames.has(name));
}
