import * as fc from 'fast-check';

import { LANGUAGES } from '../../../src/course/languages';
import { explainHit } from '../../../src/course/search/explainHit';
import { searchCourse, suggestSpellings } from '../../../src/course/search/searchCourse';
import { foldText } from '../../../src/course/text';
import { listWordForms } from '../../../src/course/wordForms';
import { listWords } from '../../../src/course/words';

const findHeadwords = (query, language = 'en') =>
  searchCourse(query, language).map((hit) => hit.word.headword);

function listUnfoundQueries(listQueries) {
  return listWords().flatMap((word) =>
    [...new Set(listQueries(word))].filter(
      (query) => !findHeadwords(query).includes(word.headword),
    ),
  );
}

test('every stored form finds its entry', () => {
  expect(listUnfoundQueries((word) => listWordForms(word).map((form) => form.text))).toEqual([]);
});

test('every set phrase finds its entry', () => {
  expect(listUnfoundQueries((word) => word.phrases.map((phrase) => phrase.rm))).toEqual([]);
});

test.each(LANGUAGES)('every %s meaning finds its entry', (language) => {
  expect(listUnfoundQueries((word) => word.meanings[language])).toEqual([]);
});

test('a prefix finds every headword that starts with it', () => {
  const property = fc.property(
    fc.constantFrom(...listWords()),
    fc.integer({ min: 1, max: 6 }),
    (word, length) => {
      const prefix = foldText(word.headword).slice(0, length);
      const found = new Set(findHeadwords(prefix));
      const expected = listWords().filter(({ headword }) => foldText(headword).startsWith(prefix));
      expect(expected.filter(({ headword }) => !found.has(headword))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['Hütte', 'de', 'camona'],
  ['  HÜTTE ', 'de', 'camona'],
  ['Hu\u0308tte', 'de', 'camona'],
  ['hutte', 'de', 'camona'],
  ['die Hütte', 'de', 'camona'],
  ['la camona', 'en', 'camona'],
  ['camona?', 'en', 'camona'],
  ['Feuer', 'de', 'fiug'],
  ['Fuß', 'de', 'pei'],
  ['oeuf', 'fr', 'iev'],
  ['l’œuf', 'fr', 'iev'],
  ['l’aua', 'en', 'aua'],
  ['to go', 'en', 'ir'],
  ['la', 'en', 'la'],
  ['bien di', 'en', 'di'],
  ['per', 'en', 'per'],
  ['pèr', 'en', 'pèr'],
  ['pér', 'en', 'pér'],
])('"%s" in %s finds %s first', (query, language, expectedHeadword) => {
  expect(findHeadwords(query, language)[0]).toBe(expectedHeadword);
});

test('"Huette" finds what "Hütte" finds', () => {
  expect(findHeadwords('Huette', 'de')).toEqual(findHeadwords('Hütte', 'de'));
});

test('headword prefixes precede the chosen language, which precedes the others', () => {
  const groups = searchCourse('mo', 'en')
    .filter((hit) => hit.field === 'headword' || hit.field === 'meaning')
    .map((hit) => (hit.language && hit.language !== 'en' ? 'other' : hit.field));

  expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual([
    'headword',
    'meaning',
    'other',
  ]);
});

test('an exact meaning precedes a headword prefix', () => {
  const headwords = findHeadwords('cat');
  expect(headwords.indexOf('gat')).toBeLessThan(headwords.indexOf('catscha'));
});

test.each(['[', '*', '\\', '.*', '[a-z]', 'ca(', '', ' '])(
  '"%s" is plain text and finds nothing',
  (query) => {
    expect(findHeadwords(query)).toEqual([]);
  },
);

test('every hit and suggestion of any query can be explained', () => {
  const query = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.stringMatching(/^[a-z' ]{1,5}$/),
  );
  const property = fc.property(query, (text) => {
    const hits = [...searchCourse(text, 'de'), ...suggestSpellings(text, 'de')];
    expect(() => hits.map(explainHit)).not.toThrow();
  });
  fc.assert(property, { seed: 1, examples: [['\u0001'], ['a\u0001']] });
});

test.each([
  ['camonna', 'camona'],
  ['kamona', 'camona'],
  ['chasa', 'casa'],
  ['mountian', 'cuolm'],
])('"%s" suggests %s', (query, expectedHeadword) => {
  expect(suggestSpellings(query, 'en').map((hit) => hit.word.headword)).toContain(expectedHeadword);
});
