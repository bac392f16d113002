import * as fc from 'fast-check';

import { isCard } from '../../../src/progress/validators';
import { getGradeOutcomes, GRADES, isCardDue } from '../../../src/rules/schedule';
import { buildCard, TODAY } from '../../helpers/progressRecords';

function getOutcomes(cardFields) {
  return getGradeOutcomes(buildCard(cardFields), TODAY);
}

/** Returns the card after each of `grades`, with the card due at every review. */
function listHistory(grades) {
  let card = buildCard();
  return grades.map((grade) => {
    card = getOutcomes({ ...card, dueAt: TODAY })[grade];
    return card;
  });
}

function assertForReachableCards(assertCard) {
  const grades = fc.array(fc.constantFrom(...GRADES), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(grades, (history) => listHistory(history).forEach(assertCard)),
    { seed: 1 },
  );
}

test('acceptance check 7: Good at interval 3 and ease 2.5 gives 8 days', () => {
  const { good } = getOutcomes({ intervalDays: 3, ease: 2.5 });
  expect(good).toMatchObject({ intervalDays: 8, dueAt: '2027-01-12', ease: 2.5 });
});

test.each([
  ['good good good good good good', [1, 3, 8, 20, 50, 125]],
  ['easy easy easy easy easy', [3, 10, 36, 138, 538]],
  ['hard hard hard', [1, 1, 1]],
  ['again again again', [1, 1, 1]],
  ['good good hard hard hard', [1, 3, 4, 5, 6]],
  ['good good good again good good good', [1, 3, 8, 1, 1, 3, 7]],
  ['good hard good good', [1, 1, 3, 7]],
  ['easy good good', [3, 8, 21]],
])('the grades "%s" give the intervals %j', (grades, expectedIntervals) => {
  expect(listHistory(grades.split(' ')).map((card) => card.intervalDays)).toEqual(
    expectedIntervals,
  );
});

test.each([
  ['again', { intervalDays: 1, ease: 2.3, reps: 0, lapses: 1 }],
  ['hard', { intervalDays: 12, ease: 2.35, reps: 3, lapses: 0 }],
  ['good', { intervalDays: 25, ease: 2.5, reps: 4, lapses: 0 }],
  ['easy', { intervalDays: 33, ease: 2.65, reps: 4, lapses: 0 }],
])('%s computes the interval from the old ease, then changes the ease', (grade, expected) => {
  expect(getOutcomes({ intervalDays: 10, reps: 3 })[grade]).toMatchObject(expected);
});

test('5 times 2.1 gives 11, despite floating-point error in the ease', () => {
  expect(getOutcomes({ intervalDays: 5, ease: 2.5 - 0.2 - 0.2 }).good.intervalDays).toBe(11);
});

test('ease stays between 1.3 and 3', () => {
  expect(getOutcomes({ ease: 1.4 }).again.ease).toBe(1.3);
  expect(getOutcomes({ ease: 2.95 }).easy.ease).toBe(3);
});

test('the interval is capped at 36,500 days', () => {
  expect(getOutcomes({ intervalDays: 30_000 }).easy.intervalDays).toBe(36_500);
});

test('a card is mastered from an interval of 21 days', () => {
  expect(getOutcomes({ intervalDays: 10, ease: 2 }).good.mastered).toBe(false);
  expect(getOutcomes({ intervalDays: 10, ease: 2.1 }).good.mastered).toBe(true);
});

test('a lapse ends mastery', () => {
  expect(getOutcomes({ intervalDays: 50, mastered: true }).again.mastered).toBe(false);
});

test.each(['again', 'hard'])('%s on the day of a lapse adds no second penalty', (grade) => {
  const lapsedCard = getOutcomes({ intervalDays: 8 }).again;
  expect(getOutcomes(lapsedCard)[grade]).toEqual(lapsedCard);
});

test('a new card is due even after the clock has moved back', () => {
  expect(isCardDue(buildCard(), '2026-12-01')).toBe(true);
});

test('Easy never gives less than Good', () => {
  assertForReachableCards((card) => {
    const { easy, good } = getOutcomes(card);
    expect(easy.intervalDays).toBeGreaterThanOrEqual(good.intervalDays);
  });
});

test('every reachable card passes the storage validator', () => {
  assertForReachableCards((card) => expect(isCard(card)).toBe(true));
});
