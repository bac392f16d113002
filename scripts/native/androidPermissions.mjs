const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];

function listPermissionAttributes({ manifest }) {
  return PERMISSION_ELEMENTS.flatMap((name) => manifest?.[name] ?? []).map((element) => element.$);
}

/**
 * Returns the sorted permission names that remain after Gradle merges `libraryManifests` into
 * `appManifest`: all that are requested, less those that the app marks `tools:node="remove"`.
 */
export function mergePermissions(appManifest, libraryManifests) {
  const removedNames = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const requestedNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissionAttributes)
    .map((attributes) => attributes['android:name']);
  return [...new Set(requestedNames)].filter((name) => !removedNames.includes(name)).sort();
}
