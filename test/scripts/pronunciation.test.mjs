import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hasSameStress } from '../../scripts/content/dictionary/ipa.mjs';
import { derivePronunciation } from '../../scripts/content/dictionary/pronunciation.mjs';
import { createDictionaryReference } from './support/dictionaryReference.mjs';

const reference = createDictionaryReference();
const getIpa = (text) => derivePronunciation(text, reference).pronunciation;

test('tg is transcribed as tɕ', () => {
  assert.equal(getIpa('tgaun'), 'tɕawn');
});

test('a word-final obstruent is devoiced', () => {
  assert.equal(getIpa('grond'), 'ɡrɔnt');
});

test('a human stress mark overrides the rule', () => {
  assert.equal(getIpa('cudisch'), 'ˈkudiʃ');
});

test('a human transcription determines vowel quality', () => {
  assert.equal(getIpa('femna'), 'ˈfɛmnə');
});

test('uncertain stress without a human mark is a doubt', () => {
  assert.deepEqual(derivePronunciation('scriver', reference).doubts, ['stress has no human mark']);
});

test('a word that the reference lacks has no pronunciation', () => {
  assert.equal(getIpa('gada'), null);
});

test('a diphthong counts as one syllable when stress is compared', () => {
  assert.ok(hasSameStress('kuˈliəts', 'kulˈjets'));
});
