import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deriveGrammar } from '../../scripts/content/dictionary/deriveGrammar.mjs';
import { createDictionaryReference } from './support/dictionaryReference.mjs';

const reference = createDictionaryReference();
const deriveVerb = (infinitive) => deriveGrammar(infinitive, 'verb', reference);

test('a stem-changing verb uses the unstressed stem for nus and vus', () => {
  const expected = ['drovel', 'drovas', 'drova', 'duvrein', 'duvreis', 'drovan'];
  assert.deepEqual(deriveVerb('duvrar').forms.present, expected);
});

test('a predicted form that Hunspell lacks is null', () => {
  assert.deepEqual(deriveVerb('duvrar').forms.imperative, ['drova', null]);
});

test('a prefixed verb inherits the irregular participle of its base verb', () => {
  assert.equal(deriveVerb('suttascriver').forms.participle[0], 'suttascret');
});

test('the auxiliary is the one that the corpus uses with the participle', () => {
  assert.equal(deriveVerb('ir').auxiliary, 'esser');
  assert.equal(deriveVerb('duvrar').auxiliary, 'haver');
});

test('an auxiliary without corpus evidence is a doubt', () => {
  assert.match(deriveVerb('scriver').doubts.join(), /auxiliary haver is uncertain/);
});

test('a noun takes the plural that the dictionary lists', () => {
  assert.equal(deriveGrammar('iev', 'noun', reference).plural, 'ovs');
});

test('a frequent noun whose plural is unattested has no plural', () => {
  assert.equal(deriveGrammar('latg', 'noun', reference).plural, null);
});

test('an adjective with a rare adverb has only its four agreement forms', () => {
  assert.deepEqual(deriveGrammar('bien', 'adjective', reference).forms, {
    feminine: 'buna',
    masculinePlural: 'buns',
    femininePlural: 'bunas',
    predicative: 'buns',
  });
});
