import { getWord, listWords } from '../../../src/course/words';
import { judgeTypedAnswer } from '../../../src/rules/practice/answers';
import { createPluralItem, createTypingItem } from '../../../src/rules/practice/items';

const CONTEXT = { taughtWords: listWords(), language: 'en' };

const judgeAnswer = (wordId, text) =>
  judgeTypedAnswer(createTypingItem(getWord(wordId)), text, CONTEXT);

test.each([
  ['case', 'paun', 'PAUN'],
  ['surrounding spaces', 'paun', '  paun\u00a0'],
  ['a decomposed accent', 'caffe', 'caffe\u0300'],
  ['the article', 'casa', 'la casa'],
  ['doubled and no-break spaces', 'casa', 'la \u00a0casa'],
  ['a right curly apostrophe', 'aua', 'l’aua'],
  ['a left curly apostrophe', 'aua', 'l‘aua'],
])('an answer is right regardless of %s', (_, wordId, text) => {
  expect(judgeAnswer(wordId, text)).toBe('right');
});

test.each([
  ['per', 'pèr'],
  ['per-pair', 'per'],
  ['per-pair', 'pér'],
  ['per-pear', 'pèr'],
])('%s typed as %s is a miss by accent', (wordId, text) => {
  expect(judgeAnswer(wordId, text)).toBe('accent');
});

test('there is no typo tolerance', () => {
  expect(judgeAnswer('paun', 'maun')).toBe('wrong');
});

test('a wrong article is wrong', () => {
  expect(judgeAnswer('casa', 'il casa')).toBe('wrong');
});

test('an empty answer is wrong', () => {
  expect(judgeAnswer('casa', '')).toBe('wrong');
});

test('a taught synonym is right', () => {
  expect(judgeAnswer('tschercar', 'encurir')).toBe('right');
});

test('a word with the second meaning of the prompt is right', () => {
  expect(judgeAnswer('sempel', 'lev')).toBe('right');
});

test('a word that shares only a homonym with the prompt is wrong', () => {
  expect(judgeAnswer('era', 'memia')).toBe('wrong');
});

test('a stored variant is right', () => {
  expect(judgeAnswer('buca', 'buc')).toBe('right');
});

test('a word that the hint rules out is wrong', () => {
  expect(judgeAnswer('ti', 'vus')).toBe('wrong');
});

test('a second plural is right when the plural is asked', () => {
  expect(judgeTypedAnswer(createPluralItem(getWord('matta')), 'mattas', CONTEXT)).toBe('right');
});

test('a second plural is wrong when the singular is asked', () => {
  expect(judgeAnswer('matta', 'mattas')).toBe('wrong');
});

test.each(['iev', 'ievs'])('%s is not the plural of iev', (text) => {
  expect(judgeTypedAnswer(createPluralItem(getWord('iev')), text, CONTEXT)).toBe('wrong');
});
