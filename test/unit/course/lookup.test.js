import { buildGlossary } from '../../../src/course/glossary';
import { findPhrases, findReadings } from '../../../src/course/lookup';

const listHeadwords = (entries) => entries.map(({ word }) => word.headword);
const isNeverLearned = () => false;

test.each([
  ['el', ['el', 'en']],
  ['Ei', ['ei', 'esser']],
  ['L’', ['la']],
  ['pér', ['pér']],
])('"%s" reads as %j', (text, expectedHeadwords) => {
  expect(listHeadwords(findReadings(text))).toEqual(expectedHeadwords);
});

test('a word brings up the set phrase that it stands in', () => {
  expect(findPhrases('di', 'Bien di, Anna!')).toMatchObject([{ rm: 'bien di' }]);
});

test('a word outside its set phrase brings up none', () => {
  expect(findPhrases('di', 'Il di ei liungs.')).toEqual([]);
});

test('a glossary lists each entry once, in order of appearance', () => {
  const { entries } = buildGlossary('Ovs, paun, iev, paun.', isNeverLearned);
  expect(listHeadwords(entries)).toEqual(['iev', 'paun']);
});

test('a glossary entry has the forms that were met', () => {
  const [entry] = buildGlossary('OVS', isNeverLearned).entries;
  expect(entry.forms).toMatchObject([{ text: 'ovs', slot: 'plural' }]);
});

test('a glossary counts running words, without names and numbers', () => {
  const glossary = buildGlossary('Anna: 3 ovs, paun, paun, qwertz', (wordId) => wordId === 'paun');
  expect(glossary).toMatchObject({ wordCount: 4, taughtCount: 3, learnedCount: 2 });
});

test.each([
  ['curly apostrophes', 'L’aua dalla camona cun caffè'],
  ['decomposed accents', "L'aua dalla camona cun caffe\u0300"],
  ['soft hyphens and no-break spaces', "L'aua\u00a0dalla ca\u00admona cun caffè"],
  ['a word split across lines', "L'aua dalla ca-\r\nmona cun caffè"],
])('text with %s gives the glossary of clean text', (_, text) => {
  expect(buildGlossary(text, isNeverLearned)).toEqual(
    buildGlossary("L'aua dalla camona cun caffè", isNeverLearned),
  );
});
