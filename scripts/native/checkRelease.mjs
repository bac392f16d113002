// Exports the release entry for iOS and Android, and fails if a bundle holds a module from dev/ or
// test/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createScratchDirectory, listFiles, PROJECT_ROOT, runExpoTool } from './project.mjs';
import { findDevelopmentSources } from './releaseSources.mjs';

// The Hermes compiler is not published for Linux on Arm, and the module list does not depend on it.
const EXPORT_COMMAND = ['expo', 'export', '--source-maps', '--no-bytecode'];

function exportSourceMaps(platform) {
  const outputDirectory = createScratchDirectory();
  runExpoTool(PROJECT_ROOT, [
    ...EXPORT_COMMAND,
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
  ]);
  return listFiles(outputDirectory, '.map').map((filePath) =>
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release bundle holds no module from dev/ or test/`, () => {
    const sourceMaps = exportSourceMaps(platform);
    assert.ok(sourceMaps.length > 0, `expo export wrote no source map for ${platform}.`);
    assert.deepEqual(sourceMaps.flatMap(findDevelopmentSources), []);
  });
}
