import * as fc from 'fast-check';

import { findSentenceToken, hasIrregularPlural } from '../../../src/course/grammar';
import { LANGUAGES } from '../../../src/course/languages';
import { outline } from '../../../src/course/outline';
import { getWord, listWords } from '../../../src/course/words';
import { judgeTypedAnswer } from '../../../src/rules/practice/answers';
import {
  createArticleItem,
  createGapItem,
  createHeadwordItem,
  createMatchingItem,
  createMeaningItem,
  createPluralItem,
  createTypingItem,
  createVerbFormItem,
} from '../../../src/rules/practice/items';
import { createSeededRandom } from '../../helpers/createSeededRandom';

const WORDS = listWords();

const hasDuplicates = (items) => new Set(items).size < items.length;

describe.each(LANGUAGES)('for every word, in %s', (language) => {
  const listMeanings = (word) => word.meanings[language].map((meaning) => meaning.toLowerCase());
  const wordsByMeaning = new Map();
  for (const word of WORDS) {
    listMeanings(word).forEach((meaning) =>
      wordsByMeaning.set(meaning, [...(wordsByMeaning.get(meaning) ?? []), word]),
    );
  }

  /** The word itself, its synonyms, and all that share a meaning with it. */
  const listRightWords = (word) => [
    ...word.synonyms.map(getWord),
    ...listMeanings(word).flatMap((meaning) => wordsByMeaning.get(meaning)),
  ];

  /** Draws from the hardest pool: every rival answer and only a few other words. */
  function expectForEveryWord(createItem, isValid) {
    const property = fc.property(fc.nat(), (seed) => {
      const random = createSeededRandom(seed);
      const invalidWords = WORDS.filter((word) => {
        const lessonWords = outline.lessonById.get(word.lessonId).wordIds.slice(0, 10).map(getWord);
        const pool = [...listRightWords(word), ...lessonWords];
        return !isValid(createItem(word, { pool, language, random }));
      });
      expect(invalidWords.map((word) => word.id)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 2, endOnFailure: true });
  }

  function hasOneRightOption({ options, answer }, isRight) {
    return !hasDuplicates(options) && options.filter(isRight).join('|') === answer;
  }

  test('a choice of meanings has one right answer', () => {
    expectForEveryWord(createMeaningItem, (item) =>
      hasOneRightOption(item, (option) =>
        listRightWords(item.word).some((word) => word.meanings[language].join(', ') === option),
      ),
    );
  });

  test('a choice of headwords has one right answer', () => {
    expectForEveryWord(createHeadwordItem, (item) =>
      hasOneRightOption(item, (option) =>
        listRightWords(item.word).some((word) => word.headword === option),
      ),
    );
  });

  test('a gap has one right answer', () => {
    expectForEveryWord(createGapItem, (item) =>
      hasOneRightOption(item, (option) =>
        listRightWords(item.word).some((word) => word.sentenceForm === option),
      ),
    );
  });

  test('no two matching tiles share a meaning', () => {
    expectForEveryWord(
      createMatchingItem,
      ({ words }) => !hasDuplicates(words.flatMap((word) => [...new Set(listMeanings(word))])),
    );
  });

  test('the headword and each taught synonym are accepted when typed', () => {
    expectForEveryWord(createTypingItem, (item) => {
      const rightWords = [item.word, ...item.word.synonyms.map(getWord)];
      const context = { taughtWords: listRightWords(item.word), language };
      return rightWords.every((word) => judgeTypedAnswer(item, word.headword, context) === 'right');
    });
  });
});

test('every sentence has a gap', () => {
  expect(WORDS.filter((word) => !findSentenceToken(word))).toEqual([]);
});

test('every irregular plural is accepted when typed', () => {
  const verdicts = WORDS.filter(hasIrregularPlural).map((word) =>
    judgeTypedAnswer(createPluralItem(word), word.plural, {}),
  );
  expect(new Set(verdicts)).toEqual(new Set(['right']));
});

test('every verb-form item offers its answer exactly once', () => {
  const random = createSeededRandom(1);
  const items = WORDS.map((word) => createVerbFormItem(word, { random })).filter(Boolean);
  const counts = items.map(
    ({ options, answer }) => options.filter((option) => option === answer).length,
  );
  expect(new Set(counts)).toEqual(new Set([1]));
});

test.each([
  ["L'aua ei freida.", 'aua', 2],
  ['Jeu hai dus ovs.', 'ovs', 12],
  ['Ella ed el.', 'el', 8],
])('the gap in "%s" is the whole word %s', (sentence, sentenceForm, expectedStart) => {
  expect(findSentenceToken({ sentence, sentenceForm })).toMatchObject({
    text: sentenceForm,
    start: expectedStart,
  });
});

test.each([
  ['paun', 'il'],
  ['affon', 'igl'],
  ['casa', 'la'],
  ['aua', "l'"],
])('the article of %s is %s', (wordId, expectedArticle) => {
  expect(createArticleItem(getWord(wordId)).answer).toBe(expectedArticle);
});

test.each(['geniturs', 'hotel', 'uiara', 'nadal', 'tema', 'ir'])(
  '%s has no article item',
  (wordId) => {
    expect(createArticleItem(getWord(wordId))).toBeNull();
  },
);
