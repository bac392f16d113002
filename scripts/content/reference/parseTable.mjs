import { normalizeText } from '../../../src/course/text.js';
import { appendToGroup } from '../collections.mjs';

const NUMERIC_COLUMN_PATTERN = /count|_articles$|_elisions$/;
const NORMALIZED_KEY_PATTERN = /^[a-z]+$/;

/** Splits a table cell into its alternative forms. An empty cell has none. */
export function splitAlternatives(cell) {
  if (!cell) {
    return [];
  }
  return cell.includes(' ') ? cell.split(/[,;] /).filter(Boolean) : [cell];
}

function listKeys(cell) {
  return NORMALIZED_KEY_PATTERN.test(cell)
    ? [cell]
    : new Set(splitAlternatives(cell).map(normalizeText));
}

function parseRow(line, columns) {
  const cells = line.split('\t');
  const row = {};
  columns.forEach(({ name, isNumeric }, index) => {
    const cell = cells[index] ?? '';
    row[name] = isNumeric ? Number(cell) : cell;
  });
  return row;
}

/**
 * Indexes tab-separated `lines`, of which the first is the header, under each alternative in
 * `keyColumn`. Returns `has`, `keys` and `get` as a Map has them; `get` returns `selectValue(rows)`.
 * Rows are parsed on access, because a check reads few of them.
 */
export function parseTable([header, ...lines], keyColumn, selectValue) {
  const columns = header
    .split('\t')
    .map((name) => ({ name, isNumeric: NUMERIC_COLUMN_PATTERN.test(name) }));
  const keyIndex = columns.findIndex(({ name }) => name === keyColumn);
  const linesByKey = new Map();
  for (const line of lines) {
    for (const key of listKeys(line.split('\t', keyIndex + 1)[keyIndex])) {
      appendToGroup(linesByKey, key, line);
    }
  }
  return {
    has: (key) => linesByKey.has(key),
    keys: () => linesByKey.keys(),
    get(key) {
      const rows = linesByKey.get(key)?.map((line) => parseRow(line, columns));
      return rows && selectValue(rows);
    },
  };
}
