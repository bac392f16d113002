import * as fc from 'fast-check';

import { outline } from '../../../src/course/outline';
import { getWord, WORD_IDS } from '../../../src/course/words';
import { createLessonSteps } from '../../../src/rules/practice/lessonSteps';
import {
  createPracticeItems,
  drawPracticeWordIds,
  getCardWeight,
} from '../../../src/rules/practice/practiceSession';
import { createCard } from '../../../src/rules/schedule';
import { createSeededRandom } from '../../helpers/createSeededRandom';

const TODAY = '2027-01-04';
const NOT_DUE = { intervalDays: 3, dueAt: '2027-01-07' };

const buildCard = (wordId, fields) => ({ ...createCard(wordId, TODAY), ...fields });

function assertForEverySession(wordCount, assertSession) {
  const wordIds = fc.uniqueArray(fc.constantFrom(...WORD_IDS), {
    minLength: wordCount,
    maxLength: wordCount,
  });
  const property = fc.property(wordIds, fc.nat(), (learnedIds, seed) => {
    const random = createSeededRandom(seed);
    const cards = learnedIds.map((wordId) => buildCard(wordId));
    const drawnIds = drawPracticeWordIds(cards, TODAY, random);
    assertSession(
      createPracticeItems(drawnIds, { cards, getWord, language: 'de', random }),
      learnedIds,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
}

test('four learned words still give 10 items', () => {
  assertForEverySession(4, (items) => expect(items).toHaveLength(10));
});

test('no word is asked twice running', () => {
  assertForEverySession(4, (items) =>
    expect(items.filter((item, index) => item.word === items[index - 1]?.word)).toEqual([]),
  );
});

test('a session mixes the four kinds of exercise', () => {
  assertForEverySession(18, (items) =>
    expect(new Set(items.map((item) => item.kind))).toEqual(
      new Set(['choice', 'gap', 'matching', 'typing']),
    ),
  );
});

test('a session uses learned words only', () => {
  assertForEverySession(18, (items, learnedIds) =>
    expect(learnedIds).toEqual(
      expect.arrayContaining(items.flatMap((item) => item.words).map((word) => word.id)),
    ),
  );
});

test.each([
  ['a card that is neither due nor weak', NOT_DUE, 1],
  ['a due card', {}, 2],
  ['a card with a lapse', { ...NOT_DUE, lapses: 1 }, 2],
  ['a card with an ease under 2.5', { ...NOT_DUE, ease: 2.35 }, 2],
  ['a card that is both due and weak', { lapses: 1 }, 2],
  ['a mastered card with a lapse', { ...NOT_DUE, lapses: 1, mastered: true }, 1],
])('the weight of %s', (_, fields, expectedWeight) => {
  expect(getCardWeight(buildCard('paun', fields), TODAY)).toBe(expectedWeight);
});

test('a due card is drawn twice as often as another', () => {
  const cards = [buildCard('paun'), buildCard('aua', NOT_DUE)];
  const firstDraws = [0.1, 0.5, 0.9].map(
    (value) => drawPracticeWordIds(cards, TODAY, () => value)[0],
  );
  expect(firstDraws).toEqual(['paun', 'paun', 'aua']);
});

describe('a lesson', () => {
  const words = outline.lessons[0].wordIds.map(getWord);
  const steps = createLessonSteps({
    words,
    notes: [{}],
    language: 'en',
    random: createSeededRandom(1),
  });

  test('runs from words through the note to the check', () => {
    expect([...new Set(steps.map((step) => step.phase))]).toEqual(['words', 'note', 'check']);
  });

  test('presents each word once, in order', () => {
    expect(steps.map((step) => step.word).filter(Boolean)).toEqual(words);
  });

  test('asks for recall after at most five new words', () => {
    expect(steps.map((step) => (step.word ? 'w' : '-')).join('')).not.toMatch(/w{6}/);
  });
});
