import { splitWords } from '../../src/course/text.js';
import { ArgumentError, openReference, REFERENCE_OPTION, runCommand } from './cli/runCommand.mjs';
import { formatLookup } from './dictionary/formatLookup.mjs';

function printLookups(options, queries) {
  if (queries.length === 0 || queries.some((query) => splitWords(query).length === 0)) {
    throw new ArgumentError('Expected one or more arguments, each a word or a phrase.');
  }
  if (!/^\d+$/.test(options.lines)) {
    throw new ArgumentError(`--lines ${options.lines}: expected a non-negative integer`);
  }
  const reference = openReference(options.reference);
  const lineCount = Number(options.lines);
  console.log(queries.map((query) => formatLookup(query, reference, lineCount)).join('\n\n'));
  return true;
}

await runCommand({
  usage: 'npm run content:lookup -- [--lines COUNT] [--reference DIR] WORD|"PHRASE"...',
  options: { reference: REFERENCE_OPTION, lines: { type: 'string', default: '4' } },
  allowPositionals: true,
  run: printLookups,
});
