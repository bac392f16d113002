import { normalizeText } from '../../../src/course/text.js';
import { findOccurrences } from './corpus.mjs';

/** Returns the rows for `text` in a grouped reference table, which may be missing. */
export function getRows(table, text) {
  return table?.get(normalizeText(text)) ?? [];
}

/**
 * Tells whether Hunspell lists `text`. An elided form must be one of its prefixes ("ch'"), or occur
 * in the corpus and stand for a listed form in -a ("mes'" for "mesa").
 */
export function isInHunspell(text, reference) {
  const hasEntry = (entries, entry) =>
    Boolean(entries?.has(entry) || entries?.has(normalizeText(entry)));
  if (!text.endsWith("'")) {
    return hasEntry(reference.spellings, text);
  }
  return (
    hasEntry(reference.elidedPrefixes, text) ||
    (hasEntry(reference.spellings, text.replace("'", 'a')) && isAttested(text, reference))
  );
}

/** Returns the occurrence counts of `text` as `{ news, corpus, schoolbooks }`. */
export function getFrequencies(text, reference) {
  const key = normalizeText(text);
  return {
    news: reference.frequency?.get(key)?.news_count ?? 0,
    corpus: findOccurrences(key, reference).length,
    schoolbooks: reference.schoolbookFrequency?.get(key)?.count ?? 0,
  };
}

/** Returns the total occurrence count of `texts` in all sources. */
export function countOccurrences(texts, reference) {
  return texts
    .flatMap((text) => Object.values(getFrequencies(text, reference)))
    .reduce((total, count) => total + count, 0);
}

export function isAttested(text, reference) {
  return countOccurrences([text], reference) > 0;
}

/** Returns the candidate whose `listTexts(candidate)` occur most often; the first wins a tie. */
export function selectMostFrequent(candidates, reference, listTexts = (text) => [text]) {
  const counts = candidates.map((candidate) => countOccurrences(listTexts(candidate), reference));
  return candidates[counts.indexOf(Math.max(...counts))] ?? null;
}
