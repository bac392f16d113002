import { normalizeText, splitWords } from '../../../src/course/text.js';
import { memoize } from '../collections.mjs';
import { countToken } from './corpus.mjs';

/** Returns the rows for `text` in a grouped reference table, which may be missing. */
export function getRows(table, text) {
  return table?.get(normalizeText(text)) ?? [];
}

// The news list keeps an elided word joined to the next one: "curont'onns".
const listElidedWords = memoize((frequency) => {
  const joinedForms = [...(frequency?.keys() ?? [])].filter((form) => form.includes("'"));
  return new Set(joinedForms.map((form) => splitWords(form)[0]?.text));
});

function isElisionAttested(text, reference) {
  return (
    listElidedWords(reference.frequency).has(normalizeText(text)) || isAttested(text, reference)
  );
}

/**
 * Tells whether Hunspell lists `text`. An elided form must be one of its prefixes ("ch'"), or be
 * attested and stand for a listed form in -a ("mes'" for "mesa").
 */
export function isInHunspell(text, reference) {
  const hasEntry = (entries, entry) =>
    Boolean(entries?.has(entry) || entries?.has(normalizeText(entry)));
  if (!text.endsWith("'")) {
    return hasEntry(reference.spellings, text);
  }
  return (
    hasEntry(reference.elidedPrefixes, text) ||
    (hasEntry(reference.spellings, text.replace("'", 'a')) && isElisionAttested(text, reference))
  );
}

/** Returns the occurrence counts of the single word `text` as `{ news, corpus, schoolbooks }`. */
export function getFrequencies(text, reference) {
  const key = normalizeText(text);
  return {
    news: reference.frequency?.get(key)?.news_count ?? 0,
    corpus: countToken(key, reference.corpusLines),
    schoolbooks: reference.schoolbookFrequency?.get(key)?.count ?? 0,
  };
}

/** Returns the total occurrence count of `texts` in all sources. */
export function sumFrequencies(texts, reference) {
  return texts
    .flatMap((text) => Object.values(getFrequencies(text, reference)))
    .reduce((total, count) => total + count, 0);
}

export function isAttested(text, reference) {
  return sumFrequencies([text], reference) > 0;
}

/** Returns the candidate whose `listTexts(candidate)` occur most often; the first wins a tie. */
export function selectMostFrequent(candidates, reference, listTexts = (text) => [text]) {
  const counts = candidates.map((candidate) => sumFrequencies(listTexts(candidate), reference));
  return candidates[counts.indexOf(Math.max(...counts))] ?? null;
}
