import { checkCourse, listScopes } from './checks/checkCourse.mjs';
import { checkTextFile } from './checks/checkTextFile.mjs';
import { printCheckSummary, printFaults } from './cli/printCheckReport.mjs';
import {
  ArgumentError,
  CONTENT_OPTION,
  openReference,
  REFERENCE_OPTION,
  resolveExistingPath,
  runCommand,
} from './cli/runCommand.mjs';
import { findEncodingFault } from './faults.mjs';
import { formatPath, listTextFiles, readTextFile } from './files.mjs';
import { recordFingerprints } from './fingerprints/fingerprintStore.mjs';
import { loadContent } from './load/loadContent.mjs';

function validateScopes(scopes, content) {
  const knownScopes = listScopes(content);
  const unknownScope = scopes.find((scope) => !knownScopes.includes(scope));
  if (unknownScope !== undefined) {
    throw new ArgumentError(`--chapter ${unknownScope}: expected one of ${knownScopes.join(', ')}`);
  }
}

function readCorpusLines(filePath) {
  const text = readTextFile(filePath);
  if (findEncodingFault(filePath, text)) {
    throw new ArgumentError(`--corpus: ${filePath} is not UTF-8`);
  }
  return text.split('\n');
}

function readExtraCorpus(directory) {
  const filePaths = listTextFiles(resolveExistingPath('corpus', directory));
  if (filePaths.length === 0) {
    throw new ArgumentError(`--corpus ${directory}: the directory has no .txt files`);
  }
  return filePaths.flatMap(readCorpusLines);
}

async function runCheck(options) {
  const reference = openReference(options.reference);
  const content = loadContent(resolveExistingPath('content', options.content));
  if (options.text !== undefined) {
    const filePath = resolveExistingPath('text', options.text, 'file');
    return printFaults(await checkTextFile({ filePath, content, reference }));
  }

  validateScopes(options.chapter, content);
  const extraCorpusLines = options.corpus.flatMap(readExtraCorpus);
  const result = await checkCourse({
    content,
    reference,
    scopes: options.chapter,
    extraCorpusLines,
  });
  printCheckSummary(result, { listsUsage: options.usage });
  if (result.faults.length > 0) {
    return printFaults(result.faults);
  }

  const { writtenPaths, faults } = recordFingerprints(content.directory, result.items, result);
  writtenPaths.forEach((filePath) => console.log(`Wrote ${formatPath(filePath)}`));
  return printFaults(faults);
}

await runCommand({
  usage:
    'npm run content:check -- [--chapter ID]... [--usage] [--corpus DIR]... [--text FILE] ' +
    '[--reference DIR] [--content DIR]',
  options: {
    content: CONTENT_OPTION,
    reference: REFERENCE_OPTION,
    chapter: { type: 'string', multiple: true, default: [] },
    corpus: { type: 'string', multiple: true, default: [] },
    text: { type: 'string' },
    usage: { type: 'boolean', default: false },
  },
  run: runCheck,
});
