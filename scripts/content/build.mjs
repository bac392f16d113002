import path from 'node:path';

import { buildBundle } from './bundle/buildBundle.mjs';
import { packBundle } from './bundle/packBundle.mjs';
import { writeBundle } from './bundle/writeBundle.mjs';
import { checkIds } from './checks/checkIds.mjs';
import { printFaults } from './cli/printCheckReport.mjs';
import {
  CONTENT_OPTION,
  createPathOption,
  resolveExistingPath,
  runCommand,
} from './cli/runCommand.mjs';
import { formatPath } from './files.mjs';
import { verifyFingerprints } from './fingerprints/fingerprintStore.mjs';
import { loadContent } from './load/loadContent.mjs';

function runBuild(options) {
  const content = loadContent(resolveExistingPath('content', options.content));
  // A duplicated item matches the fingerprint of its original, so ids are checked here too.
  const faults =
    content.faults.length > 0
      ? content.faults
      : [...checkIds(content), ...verifyFingerprints(content)];
  if (faults.length > 0) {
    return printFaults(faults);
  }

  const bundle = buildBundle(content, { isChecked: true });
  const outputDirectory = path.resolve(options.output);
  writeBundle({ ...bundle, ...packBundle(bundle) }, outputDirectory);
  console.log(`Built content ${bundle.manifest.contentVersion} in ${formatPath(outputDirectory)}`);
  return true;
}

await runCommand({
  usage: 'npm run content:build -- [--content DIR] [--output DIR]',
  options: { content: CONTENT_OPTION, output: createPathOption('assets/course') },
  run: runBuild,
});
