import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listIrregularForms } from '../../scripts/content/dictionary/irregularForms.mjs';

const listVerbForms = (headword, forms) => listIrregularForms({ headword, pos: 'verb', forms });

test('a plural with a stem change is irregular', () => {
  assert.deepEqual(listIrregularForms({ headword: 'iev', pos: 'noun', plural: 'ovs' }), ['ovs']);
});

test('the unchanged plural of a noun in -s is regular', () => {
  assert.deepEqual(listIrregularForms({ headword: 'nas', pos: 'noun', plural: 'nas' }), []);
});

test('only the stem-stressed persons of a stem-changing verb are irregular', () => {
  const present = ['drovel', 'drovas', 'drova', 'duvrein', 'duvreis', 'drovan'];
  assert.deepEqual(listVerbForms('duvrar', { present }), ['drovel', 'drovas', 'drova', 'drovan']);
});

test('the -esch- conjugation is regular', () => {
  const present = ['capeschel', 'capeschas', 'capescha', 'capin', 'capis', 'capeschan'];
  assert.deepEqual(listVerbForms('capir', { present }), []);
});

for (const [headword, ...present] of [
  ['pagar', 'paghel', 'pagas'],
  ['tuccar', 'tuchel', 'tuccas'],
  ['leger', 'legel', 'legias'],
  ['manegiar', 'manegel', 'manegias'],
]) {
  test(`the spelling adjustment in ${headword} is regular`, () => {
    assert.deepEqual(listVerbForms(headword, { present }), []);
  });
}

for (const [headword, feminine] of [
  ['tup', 'tuppa'],
  ['magher', 'magra'],
  ['vegl', 'veglia'],
  ['vilau', 'vilada'],
]) {
  test(`the feminine ${feminine} is regular`, () => {
    assert.deepEqual(listIrregularForms({ headword, pos: 'adjective', forms: { feminine } }), []);
  });
}

test('an irregular form in several cells is listed once', () => {
  assert.deepEqual(listVerbForms('metter', { participle: ['mess', 'mess', null] }), ['mess']);
});

test('a slot outside the paradigm is never irregular', () => {
  assert.deepEqual(listVerbForms('esser', { variant: ['sundel'], inverted: ['eis'] }), []);
});
