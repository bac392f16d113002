import { parseArgs } from 'node:util';

import { splitWords } from '../../src/course/text.js';
import { REFERENCE_OPTION } from './cli/runCommand.mjs';
import { formatLookup } from './dictionary/formatLookup.mjs';
import { loadReference } from './reference/loadReference.mjs';

const USAGE = 'Usage: npm run content:lookup -- [--lines COUNT] [--reference DIR] WORD|"PHRASE"...';
const USAGE_EXIT_CODE = 2;

function readArguments() {
  const { values, positionals: queries } = parseArgs({
    options: { reference: REFERENCE_OPTION, lines: { type: 'string', default: '4' } },
    allowPositionals: true,
  });
  if (queries.length === 0 || queries.some((query) => splitWords(query).length === 0)) {
    throw new Error('Expected one or more arguments, each a word or a phrase.');
  }
  if (!/^\d+$/.test(values.lines)) {
    throw new Error(`--lines ${values.lines}: expected a non-negative integer`);
  }
  const reference = loadReference(values.reference);
  if (!reference.spellings) {
    throw new Error(`--reference ${values.reference}: rm-sursilv.dic not found`);
  }
  return { queries, reference, lineCount: Number(values.lines) };
}

function runLookup() {
  let options;
  try {
    options = readArguments();
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  const { queries, reference, lineCount } = options;
  console.log(queries.map((query) => formatLookup(query, reference, lineCount)).join('\n\n'));
}

runLookup();
