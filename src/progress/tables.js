// Each table definition has:
// - emptyValue: the in-memory value on a fresh install;
// - encode(value), decode(data): conversion to and from JSON data; decode throws on a wrong shape;
// - merge(older, newer): joins a value that was unreadable for a while with its substitute.
//   Merging the same pair twice gives the same result;
// - columns: for a large table, the fields that are stored as columns.

import {
  isBadge,
  isCard,
  isDayRecord,
  isDialogueProgress,
  isLessonProgress,
  isReport,
  isSettings,
  isXpEvent,
} from './validators.js';
import { getEventSequence, MAX_XP_EVENTS } from './xpLog.js';

export const FORMAT_VERSION = 1;

export const DEFAULT_SETTINGS = {
  isFirstRunDone: false,
  metaLang: 'en',
  dailyGoal: 50,
  streakEnabled: true,
  theme: 'system',
  premium: false,
  mail: { host: '', port: '', user: '', fromAddress: '', editorAddress: '' },
};

/** Returns `settings`, or throws a TypeError if a field is missing or invalid. */
export function validateSettings(settings) {
  if (!isSettings(settings)) {
    throw new TypeError('settings has a missing or invalid field');
  }
  return settings;
}

function validateRecords(records, isRecord) {
  if (!Array.isArray(records) || !records.every(isRecord)) {
    throw new TypeError(`records must be an array whose elements satisfy ${isRecord.name}`);
  }
  return records;
}

function indexRecords(records, keyField) {
  const recordsByKey = new Map();
  records.forEach((record) => recordsByKey.set(record[keyField], record));
  return recordsByKey;
}

function defineMapTable(keyField, isRecord, resolveConflict = (older) => older) {
  return {
    emptyValue: new Map(),
    encode: (table) => [...table.values()],
    decode(records) {
      const table = indexRecords(validateRecords(records, isRecord), keyField);
      if (table.size !== records.length) {
        throw new TypeError(`records contains a duplicate ${keyField}`);
      }
      return table;
    },
    merge(older, newer) {
      const merged = new Map(older);
      for (const [key, record] of newer) {
        merged.set(key, older.has(key) ? resolveConflict(older.get(key), record) : record);
      }
      return merged;
    },
  };
}

function defineListTable(isRecord, merge) {
  return {
    emptyValue: [],
    encode: (records) => records,
    decode: (records) => validateRecords(records, isRecord),
    merge,
  };
}

function mergeById(older, newer) {
  return [...indexRecords([...older, ...newer], 'id').values()];
}

function mergeXpEvents(older, newer) {
  return mergeById(older, newer)
    .sort((first, second) => getEventSequence(first) - getEventSequence(second))
    .slice(-MAX_XP_EVENTS);
}

function mergeSettings(older, newer) {
  return {
    ...(newer.isFirstRunDone ? newer : older),
    premium: older.premium || newer.premium,
    mail: Object.values(newer.mail).some(Boolean) ? newer.mail : older.mail,
  };
}

// A substitute card starts as a new card or as a possibly outdated copy from the XP log.
// It wins only if it has a longer interval and has missed no lapse.
function mergeCard(older, newer) {
  return newer.intervalDays > older.intervalDays && newer.lapses >= older.lapses ? newer : older;
}

// A substitute day is rebuilt from the XP log, so adding the two amounts would double XP.
function mergeDayRecord(older, newer) {
  const goalMet = older.goalMet || newer.goalMet;
  const restUsed = !goalMet && (older.restUsed || newer.restUsed);
  return { date: older.date, xp: Math.max(older.xp, newer.xp), goalMet, restUsed };
}

export const TABLES = {
  xpEvents: {
    ...defineListTable(isXpEvent, mergeXpEvents),
    columns: ['id', 'at', 'date', 'source', 'amount', 'goalMet', 'lessonId', 'dialogueId', 'card'],
  },
  dayRecords: {
    ...defineMapTable('date', isDayRecord, mergeDayRecord),
    columns: ['date', 'xp', 'goalMet', 'restUsed'],
  },
  lessonProgress: defineMapTable('lessonId', isLessonProgress),
  dialogueProgress: defineMapTable('dialogueId', isDialogueProgress),
  cards: {
    ...defineMapTable('wordId', isCard, mergeCard),
    columns: ['wordId', 'ease', 'intervalDays', 'dueAt', 'reps', 'lapses', 'mastered'],
  },
  badges: defineMapTable('id', isBadge),
  reports: defineListTable(isReport, mergeById),
  settings: {
    emptyValue: DEFAULT_SETTINGS,
    encode: (settings) => settings,
    decode: validateSettings,
    merge: mergeSettings,
  },
};

export const TABLE_NAMES = Object.keys(TABLES);

/** The tables that XP events change. They are written only after `xpEvents`. */
export const DERIVED_TABLE_NAMES = [
  'dayRecords',
  'lessonProgress',
  'dialogueProgress',
  'cards',
  'badges',
];

/** Returns `{ [name]: getValue(name) }` for each of `tableNames`. */
export function mapTables(tableNames, getValue) {
  return Object.fromEntries(tableNames.map((name) => [name, getValue(name)]));
}

export function createEmptyTables() {
  return mapTables(TABLE_NAMES, (name) => TABLES[name].emptyValue);
}

export function encodeTables(tableNames, tables) {
  return mapTables(tableNames, (name) => TABLES[name].encode(tables[name]));
}

export function decodeTables(tableNames, data) {
  return mapTables(tableNames, (name) => TABLES[name].decode(data[name]));
}
