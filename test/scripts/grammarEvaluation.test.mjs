import assert from 'node:assert/strict';
import { test } from 'node:test';

import { evaluateGrammar, selectSplit } from '../../scripts/content/grammar/evaluateGrammar.mjs';
import { ERROR_KINDS } from '../../scripts/content/grammar/evaluation/errorKinds.mjs';
import { plantError } from '../../scripts/content/grammar/evaluation/plantError.mjs';

/** Returns distinct numbered copies of `sentence`, enough to fill both splits. */
function createCorpus(sentence) {
  return Array.from({ length: 20 }, (_, index) => `${sentence} (${index})`);
}

function evaluateCorpora(linesByName, words = []) {
  const corpora = new Map(Object.entries(linesByName));
  const reference = { corpora, corpusLines: [...corpora.values()].flat() };
  return evaluateGrammar({ words, names: {}, reference });
}

function evaluateSentence(sentence, words = []) {
  return evaluateCorpora({ 'sample.txt': createCorpus(sentence) }, words);
}

test('every corpus line belongs to exactly one split', () => {
  const lines = createCorpus('Jeu sun cheu.');
  const splitLines = [...selectSplit(lines, 'development'), ...selectSplit(lines, 'held-out')];
  assert.deepEqual(splitLines.sort(), lines.sort());
});

test('a planted error preserves the initial capital', () => {
  assert.equal(plantError('Il tgaun dorma.', ERROR_KINDS['article-gender']), 'La tgaun dorma.');
});

test('a sentence without a matching site receives no error', () => {
  assert.equal(plantError('Jeu sun cheu.', ERROR_KINDS['article-gender']), null);
});

test('an error that causes a new fault counts as caught', () => {
  const words = [{ headword: 'tgaun', pos: 'noun', gender: 'm' }];
  assert.equal(evaluateSentence('Il tgaun ei cheu.', words).kinds['article-gender'].recall, 1);
});

test('an error at an unknown noun is planted and counts as missed', () => {
  assert.equal(evaluateSentence('Il tgaun ei cheu.').kinds['article-gender'].recall, 0);
});

test('a fault in an untouched sentence counts as a false alarm', () => {
  assert.equal(evaluateSentence('Jeu ein cheu.').falseAlarms.rate, 1);
});

test('a reference without a corpus has no evaluation', () => {
  assert.equal(evaluateCorpora({}), null);
});

test('each corpus has its own false alarm rate', () => {
  const { falseAlarmsByCorpus } = evaluateCorpora({
    'edited.txt': createCorpus('Jeu sun cheu.'),
    'unedited.txt': createCorpus('Jeu ein cheu.'),
  });
  assert.equal(falseAlarmsByCorpus['edited.txt'].rate, 0);
  assert.equal(falseAlarmsByCorpus['unedited.txt'].rate, 1);
});
