import { LANGUAGES } from '../languages.js';
import { foldText } from '../text.js';
import { listWordForms } from '../wordForms.js';

// Control characters survive `foldText` and occur in no term.
export const TERM_SEPARATOR = '\u0001';
const FIELD_SEPARATOR = '\u0002';
const ENTRY_SEPARATOR = '\u0003';

const UMLAUT_PATTERN = /[äöü]/gi;

const joinTerms = (terms) => TERM_SEPARATOR + terms.join(TERM_SEPARATOR) + TERM_SEPARATOR;

function serializeEntry(word) {
  return [
    word.headword,
    joinTerms(listWordForms(word).map((form) => form.text)),
    joinTerms(word.phrases.map((phrase) => phrase.rm)),
    ...LANGUAGES.map((language) =>
      joinTerms([
        ...word.meanings[language],
        ...word.phrases.map((phrase) => phrase.meanings[language]),
      ]),
    ),
  ].join(FIELD_SEPARATOR);
}

/** Returns the search key of `text`: folded, and without sentence punctuation. */
export function toSearchKey(text) {
  return foldText(text.replace(/\s*[!?.,…]/g, ''));
}

/** Returns the search key of user input, which must not contain a separator. */
export function toQueryKey(query) {
  return toSearchKey(query.replace(/\p{Cc}/gu, ' '));
}

/** Returns the folded fields of an index entry, splitting them on first use. */
export function getEntryFields(entry) {
  if (!entry.fields) {
    const [headword, forms, phrases, ...meanings] = entry.text.split(FIELD_SEPARATOR);
    entry.fields = { headword, forms, phrases, meanings };
  }
  return entry.fields;
}

/** Folds the searchable text of all `words` in one pass. A search scans the result. */
export function createSearchIndex(words) {
  const texts = toSearchKey(words.map(serializeEntry).join(ENTRY_SEPARATOR)).split(ENTRY_SEPARATOR);
  const umlautTerms = words
    .flatMap((word) => [...word.meanings.de, ...word.phrases.map((phrase) => phrase.meanings.de)])
    .filter((meaning) => meaning.search(UMLAUT_PATTERN) >= 0);

  return {
    entries: words.map((word, index) => ({ word, text: texts[index], fields: null })),
    // German meanings as typed without umlaut keys: "Hütte" is "huette".
    transliterations: toSearchKey(joinTerms(umlautTerms).replace(UMLAUT_PATTERN, '$&e')),
  };
}
