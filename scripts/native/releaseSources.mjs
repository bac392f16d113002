// Metro names a source by its path from the project root, with a leading slash.
const RELEASE_ENTRY = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

/**
 * Returns the source map's `sources` that lie in dev/ or test/. Throws if the release entry is not
 * among the sources, since a changed path format would otherwise pass unnoticed.
 */
export function findDevelopmentSources({ sources }) {
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The source map does not list the release entry as "${RELEASE_ENTRY}".`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
