import { convertToColumns, convertToRecords } from './columns.js';
import { listTableKeys, readEntry, writeEntry } from './storageEntries.js';
import { TABLES } from './tables.js';
import { isCount } from './validators.js';

/**
 * Reads and writes the table `tableName`. A damaged key is never written: the table moves to the
 * next fallback key, and the values are merged if the damaged key becomes readable again.
 */
export function createTableStorage(storage, tableName) {
  const { emptyValue, encode, decode, merge, columns } = TABLES[tableName];
  const keys = listTableKeys(tableName);

  // The in-memory value that storage is known to hold; null forces the next write.
  let savedValue = emptyValue;
  let damagedKeys = [];
  // Valid keys whose content is part of the in-memory value.
  let loadedKeys = [];
  // Stored beside the data while a key is damaged: `dismissedKeys` and `supersedesEarlierKeys`.
  let recovery = {};

  function decodeContent({ data, checkpoint, dismissedKeys = [], supersedesEarlierKeys }) {
    if (!isCount(checkpoint) || !Array.isArray(dismissedKeys)) {
      throw new TypeError(`${tableName} has an invalid checkpoint or dismissedKeys`);
    }
    const value = decode(columns ? convertToRecords(data, columns) : data);
    return { value, checkpoint, dismissedKeys, supersedesEarlierKeys };
  }

  /** Resolves to `{ value, checkpoint, isDamaged, isDamageNew }`; never rejects. */
  async function loadTable() {
    const entries = await Promise.all(keys.map((key) => readEntry(storage, key, decodeContent)));
    const validEntries = entries.filter(({ status }) => status === 'valid');
    damagedKeys = entries.filter(({ status }) => status === 'damaged').map(({ key }) => key);
    loadedKeys = validEntries.map(({ key }) => key);

    let value = emptyValue;
    let checkpoint = 0;
    validEntries.forEach(({ content }, index) => {
      const isBase = index === 0 || content.supersedesEarlierKeys;
      value = isBase ? content.value : merge(value, content.value);
      checkpoint = isBase ? content.checkpoint : Math.max(checkpoint, content.checkpoint);
      recovery = {
        dismissedKeys: content.dismissedKeys,
        supersedesEarlierKeys: recovery.supersedesEarlierKeys || content.supersedesEarlierKeys,
      };
    });
    savedValue = validEntries.length > 1 ? null : value;

    const isDamageNew = damagedKeys.some((key) => !recovery.dismissedKeys?.includes(key));
    return { value, checkpoint, isDamaged: damagedKeys.length > 0, isDamageNew };
  }

  /** Writes this table of `progress` if it changed. Rejects if storage fails. */
  async function saveTable(progress) {
    const value = progress[tableName];
    if (value === savedValue) {
      return;
    }
    const writeKey = keys.find((key) => !damagedKeys.includes(key));
    if (!writeKey) {
      throw new Error(`Cannot write ${tableName}: all of its keys are damaged`);
    }

    // A rejected write may still have reached storage.
    savedValue = null;
    await writeEntry(storage, writeKey, {
      checkpoint: progress.eventSequence,
      ...(damagedKeys.length > 0 ? recovery : {}),
      data: columns ? convertToColumns(encode(value), columns) : encode(value),
    });
    for (const mergedKey of loadedKeys.filter((key) => key !== writeKey)) {
      await storage.removeItem(mergedKey);
    }
    loadedKeys = [writeKey];
    savedValue = value;
  }

  /** Removes every key of the table, damaged ones included. */
  async function clearTable() {
    for (const key of keys) {
      await storage.removeItem(key);
    }
    savedValue = emptyValue;
    damagedKeys = [];
    loadedKeys = [];
    recovery = {};
  }

  /** Makes the next save record that the current damage needs no further notice. */
  function dismissDamage() {
    if (damagedKeys.length > 0) {
      recovery = { ...recovery, dismissedKeys: damagedKeys };
      savedValue = null;
    }
  }

  /** Makes the next save replace the table: damaged keys are kept but never merged back. */
  function supersedeTable() {
    recovery = { dismissedKeys: damagedKeys, supersedesEarlierKeys: true };
    savedValue = null;
  }

  return { loadTable, saveTable, clearTable, dismissDamage, supersedeTable };
}
