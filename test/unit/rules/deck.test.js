import {
  getDueForecast,
  getNextReview,
  isWeakCard,
  listActiveCards,
  listDueCards,
} from '../../../src/rules/deck';
import { buildCard, buildProgress } from '../../helpers/progressRecords';
import { buildOutline } from '../../helpers/syntheticOutline';

const OUTLINE = buildOutline([['c', 'b', 'a', 'd'], ['paid']], 1);

function buildDeck(dueDates, premium = false) {
  const cards = Object.entries(dueDates).map(([wordId, dueAt]) => ({
    wordId,
    dueAt,
    intervalDays: 1,
  }));
  return buildProgress({ cards, premium });
}

test('the card of a removed word is inactive', () => {
  expect(listActiveCards(buildDeck({ removed: '2027-01-01' }), OUTLINE)).toEqual([]);
});

test('the card of a premium lesson is active only with premium', () => {
  expect(listActiveCards(buildDeck({ paid: '2027-01-01' }), OUTLINE)).toHaveLength(0);
  expect(listActiveCards(buildDeck({ paid: '2027-01-01' }, true), OUTLINE)).toHaveLength(1);
});

test('due cards come most overdue first, with ties in course order', () => {
  const deck = buildDeck({ a: '2027-01-04', b: '2027-01-05', c: '2027-01-04', d: '2027-01-01' });
  expect(listDueCards(deck, OUTLINE).map((card) => card.wordId)).toEqual(['d', 'c', 'a']);
});

test('the next review is the first future date that has active cards', () => {
  const deck = buildDeck({ a: '2027-01-07', b: '2027-01-07', c: '2027-01-09', paid: '2027-01-05' });
  expect(getNextReview(deck, OUTLINE)).toEqual({ date: '2027-01-07', cardCount: 2 });
});

test('an empty deck has no next review', () => {
  expect(getNextReview(buildDeck({}), OUTLINE)).toBeNull();
});

test('the forecast starts today and counts overdue cards there', () => {
  const deck = buildDeck({ a: '2027-01-01', b: '2027-01-04', c: '2027-01-06', d: '2027-01-07' });
  expect(getDueForecast(deck, OUTLINE, 3)).toEqual([
    { date: '2027-01-04', cardCount: 2 },
    { date: '2027-01-05', cardCount: 0 },
    { date: '2027-01-06', cardCount: 1 },
  ]);
});

test.each([
  [{}, false],
  [{ lapses: 1 }, true],
  [{ ease: 2.35 }, true],
  [{ lapses: 1, ease: 2.3, mastered: true }, false],
])('a card with %j is weak: %s', (fields, expected) => {
  expect(isWeakCard(buildCard(fields))).toBe(expected);
});
