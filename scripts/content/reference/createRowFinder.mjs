import { appendToGroup } from '../collections.mjs';
import { splitAlternatives } from './parseTable.mjs';

const ENDING_LENGTH = 2;
const MIN_STEM_LENGTH = 2;

function removeEnding(form) {
  return form.slice(0, Math.max(MIN_STEM_LENGTH, form.length - ENDING_LENGTH)).toLowerCase();
}

/** Lists stems such that `key` and each form in `formColumns` of `rows` start with one of them. */
function listStems(key, rows, formColumns) {
  const stems = [removeEnding(key)];
  for (const row of rows) {
    for (const column of formColumns) {
      for (const form of splitAlternatives(row[column])) {
        if (!stems.some((stem) => form.length > stem.length && form.startsWith(stem))) {
          stems.push(removeEnding(form));
        }
      }
    }
  }
  return stems;
}

/**
 * Returns `findRows(form)`, which lists the rows of `table` that have a form in `formColumns` with
 * the same stem. The result is a superset of the rows that `form` belongs to. `table` may be missing.
 */
export function createRowFinder(table, formColumns) {
  const getRows = (key) => [].concat(table.get(key));
  const keysByStem = new Map();
  for (const key of table?.keys() ?? []) {
    for (const stem of listStems(key, getRows(key), formColumns)) {
      appendToGroup(keysByStem, stem, key);
    }
  }

  return function findRows(form) {
    const keys = new Set();
    for (let length = 1; length <= form.length; length += 1) {
      keysByStem.get(form.slice(0, length))?.forEach((key) => keys.add(key));
    }
    return [...keys].flatMap(getRows);
  };
}
