import { getTotalXp } from '../rules/xp.js';
import {
  decodeTables,
  DEFAULT_SETTINGS,
  DERIVED_TABLE_NAMES,
  encodeTables,
  FORMAT_VERSION,
  validateSettings,
} from './tables.js';
import { isTimestamp } from './validators.js';
import { MAX_XP_EVENTS } from './xpLog.js';

export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;

// An import is committed as one value, and Android cannot read a value over about 2 MB.
const MAX_IMPORTED_BYTES = 1_900_000;
const APP_ID = 'senda';
const FILE_SIGNATURE = `{"app":"${APP_ID}"`;
const HEADER_LENGTH = 200;
const BACKUP_TABLE_NAMES = ['xpEvents', ...DERIVED_TABLE_NAMES];

export class BackupError extends Error {
  /** `code` is 'tooLarge', 'truncated', 'foreign', 'newerFormat' or 'invalid'. */
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}

// An allowlist: premium and the mail account neither leave the device nor enter it.
function pickPreferences({ metaLang, dailyGoal, streakEnabled, theme }) {
  return { metaLang, dailyGoal, streakEnabled, theme };
}

/** Returns the text of a backup file for the store's `state`, exported at the Date `now`. */
export function serializeBackup(state, now) {
  const file = {
    app: APP_ID,
    format: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    preferences: pickPreferences(state.settings),
    tables: encodeTables(BACKUP_TABLE_NAMES, state),
  };
  return `${JSON.stringify(file, null, 1)}\n`;
}

function assertByteLimit(text, maxBytes) {
  if (text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes) {
    throw new BackupError('tooLarge', `Backup data exceeds ${maxBytes} bytes`);
  }
}

function parseJson(text) {
  // trim() also removes a byte order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    const header = json.slice(0, HEADER_LENGTH).replace(/\s/g, '');
    const hasSignature = FILE_SIGNATURE.startsWith(header.slice(0, FILE_SIGNATURE.length));
    throw new BackupError(hasSignature ? 'truncated' : 'foreign', error.message);
  }
}

function assertHeader(file) {
  if (file?.app !== APP_ID) {
    throw new BackupError('foreign', `app must be "${APP_ID}"`);
  }
  if (Number.isInteger(file.format) && file.format > FORMAT_VERSION) {
    throw new BackupError('newerFormat', `format ${file.format} is newer than ${FORMAT_VERSION}`);
  }
  if (file.format !== FORMAT_VERSION || !isTimestamp(file.exportedAt)) {
    throw new BackupError('invalid', 'format or exportedAt is invalid');
  }
}

function decodeBackup(file) {
  try {
    const preferences = pickPreferences(file.preferences);
    validateSettings({ ...DEFAULT_SETTINGS, ...preferences });
    const tables = decodeTables(BACKUP_TABLE_NAMES, file.tables);
    return { preferences, tables: { ...tables, xpEvents: tables.xpEvents.slice(-MAX_XP_EVENTS) } };
  } catch (error) {
    throw new BackupError('invalid', error.message);
  }
}

/** Returns `{ backup, summary }` for the file content `text`, or throws a BackupError. */
export function parseBackup(text) {
  assertByteLimit(text, MAX_BACKUP_BYTES);
  const file = parseJson(text);
  assertHeader(file);
  const backup = decodeBackup(file);
  const { tables } = backup;
  assertByteLimit(JSON.stringify(encodeTables(BACKUP_TABLE_NAMES, tables)), MAX_IMPORTED_BYTES);

  const summary = {
    exportedAt: file.exportedAt,
    lessonCount: tables.lessonProgress.size,
    dialogueCount: tables.dialogueProgress.size,
    cardCount: tables.cards.size,
    dayCount: [...tables.dayRecords.values()].filter(({ xp }) => xp > 0).length,
    totalXp: getTotalXp(tables),
  };
  return { backup, summary };
}

/** Returns the tables that importing `backup` replaces, given the device's current `settings`. */
export function getImportedTables({ preferences, tables }, settings) {
  const seenBadges = [...tables.badges].map(([id, badge]) => [
    id,
    { ...badge, seenAnimation: true },
  ]);
  return {
    ...tables,
    badges: new Map(seenBadges),
    settings: { ...settings, ...preferences, isFirstRunDone: true },
  };
}
