import { LANGUAGES } from '../../src/course/languages';
import { TABLE_NAMES } from '../../src/progress/tables';
import { BADGES } from '../../src/rules/badges';
import { MAIL_ERROR_CODES } from '../../src/services/mailer';
import { formatDate, formatTimestamp } from '../../src/strings/formatDate';
import { getStrings } from '../../src/strings/getStrings';
import { roundInterval } from '../../src/strings/numbers';

/** Replaces each text by its type, and each function by its arity. */
function getShape(value) {
  if (typeof value === 'object') {
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, getShape(item)]));
  }
  return typeof value === 'function' ? value.length : typeof value;
}

const english = getStrings('en');

test.each(LANGUAGES.slice(1))('the %s table has the shape of the English one', (language) => {
  expect(getShape(getStrings(language))).toEqual(getShape(english));
});

test.each([
  ['badge', english.badges.names, BADGES.map((badge) => badge.id)],
  ['mail error', english.mailErrors, MAIL_ERROR_CODES],
  ['stored table', english.storage.tables, TABLE_NAMES],
])('every %s has a text', (_, texts, expectedKeys) => {
  expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
});

test.each([
  ['en', 0, '0 cards due'],
  ['en', 1, '1 card due'],
  ['en', 1537, '1,537 cards due'],
  ['de', 1537, '1’537 Karten fällig'],
  ['it', 1, '1 scheda da ripassare'],
  ['fr', 0, '0 carte à réviser'],
])('%s counts %i as "%s"', (language, count, expectedText) => {
  expect(getStrings(language).home.cardsDue(count)).toBe(expectedText);
});

test.each([
  [99, [99, 'days']],
  [120, [4, 'months']],
  [36500, [100, 'years']],
])('an interval of %i days reads as %j', (dayCount, expected) => {
  expect(roundInterval(dayCount)).toEqual(expected);
});

test('a local date is written in the chosen language', () => {
  expect(formatDate('2027-03-28', 'weekday', 'de')).toBe('Sonntag, 28. März');
});

test('a timestamp is shown on its local date', () => {
  expect(formatTimestamp('2026-12-31T23:30:00Z', 'en')).toBe('1 Jan 2027');
});
