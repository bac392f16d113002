import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { formatLookup } from '../../scripts/content/dictionary/formatLookup.mjs';
import { createDictionaryReference } from './support/dictionaryReference.mjs';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/content/lookup.mjs', import.meta.url));
const reference = createDictionaryReference();

function runLookup(referenceDirectory, ...queries) {
  const commandArguments = [SCRIPT_PATH, '--reference', referenceDirectory, ...queries];
  return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

test('an inflected form is printed with its lemma', () => {
  assert.match(formatLookup('ovs', reference, 0), /form of: iev \(plural\)/);
  assert.match(formatLookup('drovies', reference, 0), /form of: duvrar \(subjunctive\)/);
});

test('a word is printed with the glossed phrases that contain it', () => {
  assert.match(formatLookup('casa', reference, 0), /phrase: a casa = zu Hause/);
});

test('a phrase is printed with its corpus count', () => {
  assert.match(formatLookup('A casa', reference, 0), /frequency: corpus 2/);
});

test('lineCount limits the corpus lines', () => {
  assert.equal(formatLookup('a casa', reference, 1).match(/> /g).length, 1);
});

test('the command runs with only the Hunspell files', () => {
  const { stdout } = runLookup(
    createDictionaryReference('open/hunspell').directory,
    'casa',
    'chasa',
  );
  assert.match(stdout, /casa\n {2}status: in Hunspell.*chasa\n {2}status: NOT in Hunspell/s);
});

test('a reference directory without the Hunspell dictionary is a usage error', () => {
  const { status, stderr } = runLookup(createDictionaryReference('consult/').directory, 'casa');
  assert.equal(status, 2);
  assert.match(stderr, /rm-sursilv\.dic not found/);
});
