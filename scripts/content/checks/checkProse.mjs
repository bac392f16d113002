import { createFault } from '../faults.mjs';
import { hasBalancedMarkup, visitShippedStrings } from '../passages.mjs';

// The app shows these fields verbatim.
const PLAIN_TEXT_KEYS = ['sentence', 'rm', 'forms', 'meanings', 'sentenceMeanings'];

function getMarkupError(text, keyPath) {
  // In a Latin etymon, an asterisk marks a reconstructed form.
  if (!text.includes('*') || keyPath.includes('latin')) {
    return null;
  }
  const isRomanshCell = keyPath[0] === 'table' && typeof keyPath.at(-1) === 'number';
  if (isRomanshCell || keyPath.some((key) => PLAIN_TEXT_KEYS.includes(key))) {
    return 'this field is plain text and must not contain asterisks';
  }
  if (text.includes('**')) {
    return 'Romansh stands between single asterisks, not "**"';
  }
  return text.split('\n').every(hasBalancedMarkup) ? null : 'the asterisks are unbalanced';
}

/** Checks the markup and the Swiss spelling of every text in `item`. */
export function checkProse(item) {
  const faults = [];
  visitShippedStrings(item.value, (text, keyPath) => {
    const markupError = getMarkupError(text, keyPath);
    if (markupError) {
      faults.push(createFault(item, keyPath, { rule: 'markup', cause: markupError }));
    }
    if (/[ßẞ]/.test(text)) {
      const cause = 'Swiss spelling has "ss" for "ß"';
      faults.push(createFault(item, keyPath, { rule: 'swiss-spelling', cause }));
    }
  });
  return faults;
}

export function checkNoteTable(item) {
  const { header, rows = [] } = item.value.table ?? {};
  return rows.flatMap((row, index) => {
    if (header.length === 0 || row.length === header.length) {
      return [];
    }
    const cause = `the row has ${row.length} cells and the header ${header.length}`;
    return [createFault(item, ['table', 'rows', index], { rule: 'table', cause })];
  });
}
