import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkWordEvidence } from '../../scripts/content/checks/checkDictionary.mjs';
import {
  compareStress,
  getHeadwordEvidence,
  getMeaningEvidence,
} from '../../scripts/content/dictionary/evidence.mjs';
import { createDictionaryReference } from './support/dictionaryReference.mjs';

const fullReference = createDictionaryReference();
const openReference = createDictionaryReference('open/');

const HOUSE = {
  headword: 'casa',
  pos: 'noun',
  gender: 'f',
  plural: 'casas',
  pronunciation: 'ˈkazə',
  meanings: { en: ['house'] },
};
const THIRST = { headword: 'seit', pos: 'noun', gender: 'f', meanings: { en: ['thirst'] } };

/** Returns the texts that `rule` reports for `word`. */
function listReportedTexts(rule, word, reference = fullReference) {
  return checkWordEvidence(word, reference)
    .filter((finding) => finding.rule === rule)
    .map((finding) => finding.text);
}

test('a word with evidence for every fact has no findings', () => {
  assert.deepEqual(checkWordEvidence(HOUSE, fullReference), []);
});

test('an inflected form is not a headword', () => {
  assert.deepEqual(listReportedTexts('headword', { headword: 'casas' }), ['casas']);
});

test('a gloss entry is evidence for a headword outside the headword list', () => {
  assert.equal(getHeadwordEvidence({ headword: 'gada' }, fullReference), 'gloss');
});

test('a gender that contradicts the articles is reported even without consult/', () => {
  assert.deepEqual(listReportedTexts('gender', { ...HOUSE, gender: 'm' }, openReference), ['casa']);
});

test('a gender guessed from the ending alone is reported', () => {
  assert.deepEqual(listReportedTexts('gender', { ...THIRST, gender: 'm' }), ['seit']);
});

test('a second source confirms a guessed gender', () => {
  assert.deepEqual(
    listReportedTexts('gender', { headword: 'lampa', pos: 'noun', gender: 'f' }),
    [],
  );
});

test('a gender on which two weak sources disagree is reported', () => {
  const word = { headword: 'euro', pos: 'noun', gender: 'm' };
  assert.deepEqual(listReportedTexts('gender', word), ['euro']);
});

test('evidence.gender confirms a gender that the data does not', () => {
  const word = { ...THIRST, evidence: { gender: 'Feminine in the printed dictionary.' } };
  assert.deepEqual(listReportedTexts('gender', word), []);
});

test('the plural of another noun is reported', () => {
  assert.deepEqual(listReportedTexts('plural', { ...HOUSE, plural: 'ovs' }), ['ovs']);
});

test('an irregular plural that the dictionary lists passes', () => {
  assert.deepEqual(
    listReportedTexts('plural', { headword: 'iev', pos: 'noun', plural: 'ovs' }),
    [],
  );
});

test('evidence.forms does not exempt a form that Hunspell lacks', () => {
  const forms = { present: ['duvrel'] };
  const word = { headword: 'duvrar', pos: 'verb', forms, evidence: { forms: 'Regular.' } };
  assert.deepEqual(listReportedTexts('form', word), ['duvrel']);
});

test('an unattested form passes when another form attests its stem', () => {
  const forms = { present: [null, null, 'drova'], subjunctive: [null, 'drovies'] };
  assert.deepEqual(listReportedTexts('form', { headword: 'duvrar', pos: 'verb', forms }), []);
});

test('an irregular form with an unattested stem is reported', () => {
  const word = { headword: 'ir', pos: 'verb', forms: { subjunctive: [null, 'mondies'] } };
  assert.deepEqual(listReportedTexts('form', word), ['mondies']);
});

test('a form of another verb is reported', () => {
  const word = { headword: 'duvrar', pos: 'verb', forms: { participle: ['scret'] } };
  assert.deepEqual(listReportedTexts('conjugation', word), ['scret']);
});

test('a form in the cell of another person is reported', () => {
  const word = { headword: 'duvrar', pos: 'verb', forms: { present: ['drovel', 'drova'] } };
  assert.deepEqual(listReportedTexts('conjugation', word), ['drova']);
});

test('a regular ending in an irregular cell is reported although Hunspell lists the form', () => {
  const word = { headword: 'prender', pos: 'verb', forms: { present: [null, null, 'prenda'] } };
  assert.deepEqual(listReportedTexts('conjugation', word), ['prenda']);
});

test('an elided form must be a Hunspell prefix or occur in the corpus', () => {
  const word = { ...HOUSE, forms: { beforeVowel: ["ch'", "mes'", "cas'"] } };
  assert.deepEqual(listReportedTexts('form', word), ["cas'"]);
});

test('the news list attests an elided form joined to the next word', () => {
  const word = { ...HOUSE, forms: { beforeVowel: ["bun'"] } };
  assert.deepEqual(listReportedTexts('form', word), []);
});

for (const [description, headword, pronunciation] of [
  ['a length mark', 'casa', 'ˈkaːzə'],
  ['c for tg', 'tgaun', 'cawn'],
  ['no stress mark on a polysyllable', 'casa', 'kazə'],
  ['two stress marks', 'casa', 'ˈkaˈzə'],
  ['a stress mark on a monosyllable', 'iev', 'ˈiəf'],
]) {
  test(`a pronunciation with ${description} is reported`, () => {
    assert.deepEqual(listReportedTexts('pronunciation', { headword, pronunciation }), [headword]);
  });
}

test('stress that differs from the human mark is reported', () => {
  const word = { headword: 'cudisch', pronunciation: 'kuˈdiʃ' };
  assert.deepEqual(listReportedTexts('stress', word), ['cudisch']);
});

test('stress without a human mark is unmarked', () => {
  assert.equal(compareStress(HOUSE, fullReference), 'unmarked');
});

test('a meaning that no gloss has is reported', () => {
  const word = { ...HOUSE, meanings: { en: ['household'], de: ['Käse'] } };
  assert.deepEqual(listReportedTexts('meaning', word), ['casa']);
});

for (const [description, headword, meanings] of [
  ['without its infinitive marker', 'duvrar', { en: ['to need'] }],
  ['in German alone', 'casa', { en: ['dwelling'], de: ['Haus'] }],
  ['with the optional word of the gloss', 'lampa', { en: ['desk lamp'] }],
  ['without the optional word of the gloss', 'lampa', { en: ['lamp'] }],
]) {
  test(`a meaning matches a gloss ${description}`, () => {
    assert.equal(getMeaningEvidence({ headword, meanings }, fullReference), 'gloss');
  });
}

test('evidence.meaning applies only to a word in the corpus', () => {
  const evidence = { meaning: 'Clear from the context.' };
  assert.equal(getMeaningEvidence({ ...THIRST, evidence }, fullReference), 'corpus');
  assert.equal(getMeaningEvidence({ headword: 'cudisch', evidence }, fullReference), null);
});

test('missing evidence is not reported without consult/', () => {
  assert.deepEqual(checkWordEvidence(THIRST, openReference), []);
});
