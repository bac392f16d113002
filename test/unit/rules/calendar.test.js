import * as fc from 'fast-check';

import {
  addDays,
  formatLocalDate,
  getDayDifference,
  getIsoWeekday,
} from '../../../src/rules/calendar';

test('the local date changes at local midnight, not at UTC midnight', () => {
  expect(formatLocalDate(new Date('2027-01-04T22:59:59Z'))).toBe('2027-01-04');
  expect(formatLocalDate(new Date('2027-01-04T23:00:00Z'))).toBe('2027-01-05');
});

test.each([
  ['a 23-hour day', '2027-03-28', '2027-03-29'],
  ['a 25-hour day', '2027-10-31', '2027-11-01'],
  ['the end of February', '2027-02-28', '2027-03-01'],
  ['a leap day', '2028-02-28', '2028-02-29'],
  ['the end of a year', '2026-12-31', '2027-01-01'],
])('%s counts as one calendar day', (_, date, nextDate) => {
  expect(addDays(date, 1)).toBe(nextDate);
  expect(addDays(nextDate, -1)).toBe(date);
  expect(getDayDifference(nextDate, date)).toBe(1);
});

test('addDays agrees with local calendar arithmetic', () => {
  const getDate = (offset) => formatLocalDate(new Date(2027, 0, 1 + offset, 12));
  const property = fc.property(fc.nat(4000), fc.integer({ min: -40, max: 40 }), (offset, count) => {
    expect(addDays(getDate(offset), count)).toBe(getDate(offset + count));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('ISO weekdays run from Monday as 1 to Sunday as 7', () => {
  expect(['2027-01-04', '2027-01-09', '2027-01-10'].map(getIsoWeekday)).toEqual([1, 6, 7]);
});
