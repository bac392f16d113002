import * as fc from 'fast-check';

import { addDays } from '../../../src/rules/calendar';
import { creditDay } from '../../../src/rules/dayRecords';
import { getStreak, listStreaks } from '../../../src/rules/streak';
import { buildDayRecords } from '../../helpers/progressRecords';

const MONDAY = '2027-01-04';
const [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [1, 2, 3, 4, 5].map((offset) =>
  addDays(MONDAY, offset),
);

function listRestDates(dayRecords) {
  return [...dayRecords.keys()].filter((date) => dayRecords.get(date).restUsed).sort();
}

test('acceptance check 5: met Monday and Wednesday gives 3, with Tuesday as a rest day', () => {
  const dayRecords = buildDayRecords([MONDAY, WEDNESDAY]);
  expect(getStreak(dayRecords, WEDNESDAY)).toBe(3);
  expect(dayRecords.get(TUESDAY)).toEqual({ date: TUESDAY, xp: 0, goalMet: false, restUsed: true });
});

test('acceptance check 6: a second miss in the week resets the streak to 0', () => {
  expect(getStreak(buildDayRecords([MONDAY, WEDNESDAY]), FRIDAY)).toBe(0);
});

test('today is pending while its goal is unmet', () => {
  expect(getStreak(buildDayRecords([MONDAY, WEDNESDAY]), THURSDAY)).toBe(3);
});

test('a projection counts one rest day and then falls to 0', () => {
  const dayRecords = buildDayRecords([MONDAY]);
  const dates = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, addDays(MONDAY, 60)];
  expect(listStreaks(dayRecords, dates)).toEqual([1, 1, 2, 0, 0]);
});

test('dates that share a pass over the history each count their own days', () => {
  const dayRecords = buildDayRecords([MONDAY, TUESDAY, WEDNESDAY]);
  expect(listStreaks(dayRecords, [WEDNESDAY, THURSDAY, FRIDAY])).toEqual([3, 3, 4]);
});

test('the streak is 0 without records', () => {
  expect(getStreak(new Map(), TUESDAY)).toBe(0);
});

test('no rest day is spent at streak 0', () => {
  expect(listRestDates(buildDayRecords([TUESDAY]))).toEqual([]);
});

test('a gap that broke the streak leaves the rest day of its week unspent', () => {
  expect(listRestDates(buildDayRecords([MONDAY, THURSDAY, SATURDAY]))).toEqual([FRIDAY]);
});

test('a missed Sunday and Monday are both covered', () => {
  const dayRecords = buildDayRecords([SATURDAY, '2027-01-12']);
  expect(listRestDates(dayRecords)).toEqual(['2027-01-10', '2027-01-11']);
  expect(getStreak(dayRecords, '2027-01-12')).toBe(4);
});

test('31 December 2026 and 2 January 2027 share one rest day', () => {
  const dayRecords = buildDayRecords(['2026-12-30', '2027-01-01', '2027-01-03']);
  expect(getStreak(dayRecords, '2027-01-03')).toBe(1);
});

test('a day below the goal keeps its XP when it becomes a rest day', () => {
  const partial = creditDay(buildDayRecords([MONDAY]), {
    date: TUESDAY,
    amount: 20,
    goalMet: false,
  });
  const bridged = creditDay(partial, { date: WEDNESDAY, amount: 50, goalMet: true });
  expect(bridged.get(TUESDAY)).toMatchObject({ xp: 20, goalMet: false, restUsed: true });
});

test.each(['2027-03-28', '2027-10-31'])('the daylight saving change on %s is one day', (date) => {
  const dates = [addDays(date, -1), date, addDays(date, 1)];
  expect(getStreak(buildDayRecords(dates), dates[2])).toBe(3);
});

test('the streak ignores a record dated far ahead', () => {
  expect(getStreak(buildDayRecords([MONDAY, '2030-06-01', TUESDAY]), TUESDAY)).toBe(2);
});

/** Reference model: counts forward over `metFlags`, whose index 0 is a Monday. */
function simulateStreak(metFlags) {
  let streak = 0;
  let spentWeeks = [];
  let pendingWeeks = [];
  metFlags.forEach((isMet, dayIndex) => {
    const week = Math.floor(dayIndex / 7);
    if (isMet) {
      streak += 1;
      spentWeeks = [...spentWeeks, ...pendingWeeks];
    } else if (streak > 0 && ![...spentWeeks, ...pendingWeeks].includes(week)) {
      streak += 1;
      pendingWeeks.push(week);
    } else {
      streak = 0;
      pendingWeeks = [];
    }
  });
  return streak;
}

test('the streak agrees with a day-by-day model', () => {
  const isMet = fc.nat(3).map((value) => value > 0);
  const property = fc.property(fc.array(isMet, { maxLength: 40, size: 'max' }), (metFlags) => {
    const metDates = metFlags.flatMap((flag, index) => (flag ? [addDays(MONDAY, index)] : []));
    const streak = getStreak(buildDayRecords(metDates), addDays(MONDAY, metFlags.length));
    expect(streak).toBe(simulateStreak(metFlags));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
