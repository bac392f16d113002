import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { loadReference } from '../../scripts/content/reference/loadReference.mjs';
import { createDictionaryReference } from './support/dictionaryReference.mjs';

const reference = createDictionaryReference();

test('count columns are parsed as numbers', () => {
  assert.equal(reference.frequency.get('latg').news_count, 900);
});

test('a table is read once', () => {
  assert.equal(reference.nouns, reference.nouns);
});

test('spellings exclude affix flags', () => {
  assert.ok(reference.spellings.has('casa'));
});

test('a missing file loads as null', () => {
  const { headwords, consultGlosses } = createDictionaryReference('open/hunspell');
  assert.deepEqual([headwords, consultGlosses], [null, null]);
});

test('Hunspell files are also found at the top level of the directory', () => {
  const hunspellDirectory = path.join(reference.directory, 'open/hunspell');
  assert.ok(loadReference(hunspellDirectory).spellings.has('casa'));
});
