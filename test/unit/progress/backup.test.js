import * as fc from 'fast-check';

import { createSampleLearner } from '../../../dev/sampleLearners';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../../src/progress/backup';
import { getTotalXp } from '../../../src/rules/xp';
import { FULL_OUTLINE, MONDAY } from '../../helpers/progressHarness';
import { buildCard } from '../../helpers/progressRecords';

const EXPORTED_AT = '2027-01-04T11:00:00.000Z';
const LEARNER = createSampleLearner('basics', { outline: FULL_OUTLINE, today: MONDAY });
const BACKUP_TEXT = serializeBackup(LEARNER, new Date(EXPORTED_AT));

function editFile(fields) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...fields });
}

function editTables(tables) {
  return editFile({ tables: { ...JSON.parse(BACKUP_TEXT).tables, ...tables } });
}

function getErrorCode(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    return error.code;
  }
}

test('the summary describes the file', () => {
  expect(parseBackup(BACKUP_TEXT).summary).toEqual({
    exportedAt: EXPORTED_AT,
    lessonCount: 5,
    dialogueCount: 2,
    cardCount: 90,
    dayCount: 5,
    totalXp: getTotalXp(LEARNER),
  });
});

test('a backup holds neither premium nor the mail account', () => {
  expect(BACKUP_TEXT).not.toMatch(/premium|mail/);
});

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
])('a file with %s reads the same', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test('a file cut at any length is refused as truncated', () => {
  const property = fc.property(fc.nat(BACKUP_TEXT.trim().length - 1), (length) => {
    expect(getErrorCode(BACKUP_TEXT.slice(0, length))).toBe('truncated');
  });
  fc.assert(property, { seed: 1, examples: [[0], [5]] });
});

test.each([
  ['plain text', 'foreign', 'Shopping list'],
  ['JSON null', 'foreign', 'null'],
  ["another app's JSON", 'foreign', editFile({ app: 'other' })],
  ['format 2', 'newerFormat', editFile({ format: 2, tables: null })],
  ['a format that is not a number', 'invalid', editFile({ format: '1' })],
  ['an invalid export time', 'invalid', editFile({ exportedAt: 'yesterday' })],
  ['an unknown language', 'invalid', BACKUP_TEXT.replace('"en"', '"xx"')],
  ['a missing table', 'invalid', editTables({ cards: undefined })],
  ['a null record', 'invalid', editTables({ xpEvents: [null] })],
  ['a negative interval', 'invalid', editTables({ cards: [buildCard({ intervalDays: -1 })] })],
  ['a month 13', 'invalid', editTables({ cards: [buildCard({ dueAt: '2027-13-01' })] })],
  ['duplicate cards', 'invalid', editTables({ cards: [buildCard(), buildCard()] })],
  ['over 10 MB of UTF-8', 'tooLarge', 'é'.repeat(MAX_BACKUP_BYTES / 2 + 1)],
])('a file with %s is refused as %s', (_, expectedCode, text) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('data that Android could store but not read again is refused as too large', () => {
  const cards = Array.from({ length: 20_000 }, (_, index) => buildCard({ wordId: `word${index}` }));
  expect(getErrorCode(editTables({ cards }))).toBe('tooLarge');
});
