import { createTableStorage } from './createTableStorage.js';
import { JOURNAL_KEY, readEntry, writeEntry } from './storageEntries.js';
import {
  decodeTables,
  DERIVED_TABLE_NAMES,
  encodeTables,
  mapTables,
  TABLE_NAMES,
} from './tables.js';
import { getLastSequence } from './xpLog.js';

function decodeJournal({ operation, data }) {
  const tables = decodeTables(Object.keys(data), data);
  return { operation, tables, checkpoint: getLastSequence(tables.xpEvents) };
}

/** Resolves to whether `promise` fulfills. */
function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/**
 * Persists all tables so that the process can be killed between any two writes.
 * The caller must not overlap calls of `saveTables` and `commitReplacement`.
 */
export function createProgressRepository(storage) {
  const tableStorages = mapTables(TABLE_NAMES, (name) => createTableStorage(storage, name));
  // A committed reset or import, `{ operation, tables }`, that is not yet in the tables' keys.
  let pendingReplacement = null;
  let mayHaveJournal = false;

  /** Resolves to `{ [name]: { value, checkpoint, isDamaged, isDamageNew } }`; never rejects. */
  async function loadTables() {
    const [journal, ...entries] = await Promise.all([
      readEntry(storage, JOURNAL_KEY, decodeJournal),
      ...TABLE_NAMES.map(async (name) => [name, await tableStorages[name].loadTable()]),
    ]);
    const loadedTables = Object.fromEntries(entries);

    mayHaveJournal = journal.status !== 'missing';
    if (journal.status === 'valid') {
      pendingReplacement = journal.content;
      const { tables, checkpoint } = journal.content;
      for (const [name, value] of Object.entries(tables)) {
        loadedTables[name] = { value, checkpoint, isDamaged: false, isDamageNew: false };
      }
    }
    return loadedTables;
  }

  async function applyJournal(progress) {
    for (const name of Object.keys(pendingReplacement?.tables ?? {})) {
      if (pendingReplacement.operation === 'reset') {
        await tableStorages[name].clearTable();
      } else {
        tableStorages[name].supersedeTable();
      }
      await tableStorages[name].saveTable(progress);
    }
    // The journal may be gone even if its removal rejects, so the tables are not cleared again.
    pendingReplacement = null;
    await storage.removeItem(JOURNAL_KEY);
    mayHaveJournal = false;
  }

  /** Applies and removes the journal, if any. Resolves to whether storage now has none. */
  async function settleJournal(progress) {
    return !mayHaveJournal || isFulfilled(applyJournal(progress));
  }

  /** Tries each of `tableNames`, also after a failure. Resolves to whether all were saved. */
  async function saveEachTable(tableNames, progress) {
    const results = [];
    for (const name of tableNames) {
      results.push(await isFulfilled(tableStorages[name].saveTable(progress)));
    }
    return results.every(Boolean);
  }

  /** Writes the changed tables of `progress`. Resolves to whether all of it is now stored. */
  async function saveTables(progress) {
    // A journal overrides the tables at launch, so nothing newer is safe until it is removed.
    if (!(await settleJournal(progress))) {
      return false;
    }
    const isLogSaved = await saveEachTable(['xpEvents'], progress);
    const areDerivedSaved = isLogSaved && (await saveEachTable(DERIVED_TABLE_NAMES, progress));
    const areOthersSaved = await saveEachTable(['reports', 'settings'], progress);
    return areDerivedSaved && areOthersSaved;
  }

  /**
   * Replaces `tables` atomically, with one write to the journal key; the next `saveTables` moves
   * them to their own keys. `operation` is 'reset' or 'import', and `progress` is the state before
   * it. Resolves to whether the replacement is committed.
   */
  async function commitReplacement({ operation, tables }, progress) {
    // The journal may hold the only complete copy of an earlier replacement.
    if (!(await settleJournal(progress))) {
      return false;
    }
    const data = encodeTables(Object.keys(tables), tables);
    mayHaveJournal = true;
    const isCommitted = await isFulfilled(writeEntry(storage, JOURNAL_KEY, { operation, data }));
    if (isCommitted) {
      pendingReplacement = { operation, tables };
    }
    return isCommitted;
  }

  function dismissDamage() {
    TABLE_NAMES.forEach((name) => tableStorages[name].dismissDamage());
  }

  return { loadTables, saveTables, commitReplacement, dismissDamage };
}
