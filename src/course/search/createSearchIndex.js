// The index is one folded string for each field and language. A search scans those strings.

import { LANGUAGES } from '../languages.js';
import { foldText } from '../text.js';
import { listWordForms } from '../wordForms.js';

// Control characters survive `foldText` and occur in no term.
const TERM_SEPARATOR = '\u0001';
const ENTRY_SEPARATOR = '\u0002';

export const isSeparator = (character) =>
  character === TERM_SEPARATOR || character === ENTRY_SEPARATOR;

/** Returns the search key of `text`: folded, and without sentence punctuation. */
export function toSearchKey(text) {
  return foldText(text).replace(/ ?[!?.,…]/g, '');
}

/** Returns the search key of user input, which must not contain a separator. */
export function toQueryKey(query) {
  return toSearchKey(query.replace(/\p{Cc}/gu, ' ')).trim();
}

/** Returns the folded terms that `column` holds for the word at `entryIndex`. */
export function listEntryTerms({ text, boundaries }, entryIndex) {
  return text.slice(boundaries[entryIndex] + 1, boundaries[entryIndex + 1]).split(TERM_SEPARATOR);
}

/** Calls `onMatch(entryIndex, offset)` for each occurrence of `key` in `column`. */
export function scanColumn({ text, boundaries }, key, onMatch) {
  let entryIndex = 0;
  for (let offset = text.indexOf(key); offset >= 0; offset = text.indexOf(key, offset + 1)) {
    while (boundaries[entryIndex + 1] < offset) {
      entryIndex += 1;
    }
    onMatch(entryIndex, offset);
  }
}

function joinEntries(words, listTerms) {
  const entries = words.map((word) => listTerms(word).join(TERM_SEPARATOR));
  return ENTRY_SEPARATOR + entries.join(ENTRY_SEPARATOR) + ENTRY_SEPARATOR;
}

/** `boundaries` holds the offset of the separator before each entry, and of the last one. */
function createColumn(field, language, joinedEntries) {
  const text = toSearchKey(joinedEntries);
  const boundaries = [];
  for (let offset = 0; offset >= 0; offset = text.indexOf(ENTRY_SEPARATOR, offset + 1)) {
    boundaries.push(offset);
  }
  return { field, language, text, boundaries };
}

export function createSearchIndex(words) {
  const createRomanshColumn = (field, listTerms) =>
    createColumn(field, null, joinEntries(words, listTerms));
  const joinMeanings = (language) =>
    joinEntries(words, (word) =>
      word.meanings[language].concat(word.phrases.map((phrase) => phrase.meanings[language])),
    );

  return {
    words,
    columns: [
      createRomanshColumn('headword', (word) => [word.headword]),
      createRomanshColumn('form', (word) => listWordForms(word).map((form) => form.text)),
      createRomanshColumn('phrase', (word) => word.phrases.map((phrase) => phrase.rm)),
      ...LANGUAGES.map((language) => createColumn('meaning', language, joinMeanings(language))),
    ],
    // German meanings as typed without umlaut keys: "Hütte" is "huette".
    transliterations: toSearchKey(joinMeanings('de').replace(/[äöü]/gi, '$&e')),
  };
}
