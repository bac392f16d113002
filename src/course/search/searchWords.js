import { normalizeText } from '../text.js';
import { isSeparator, scanColumn, toQueryKey } from './createSearchIndex.js';

const LEADING_WORDS = [
  'il|igl|la|ils|las|in|ina',
  'to|the|a|an',
  'der|die|das|den|dem|ein|eine|einen',
  'lo|i|gli|le|un|uno|una',
  'les|une|des',
].join('|');
const LEADING_WORD_PATTERN = new RegExp(`^(?:(?:${LEADING_WORDS}) |[a-z]+' ?)(?=.)`);
const TRANSLITERATED_UMLAUT_PATTERN = /(a|o|(?<![aeq])u)e/g;
// From this length a query also matches inside a compound: "Hütte" in "Berghütte".
const MIN_INFIX_LENGTH = 4;
const WORD_BOUNDARIES = " '-(";
const INFINITIVE_MARKER = 'to ';

// The rank of a match by what matched and how. Lower is better; a missing rank is no match.
const RANKS = {
  headword: { exact: 2, prefix: 6 },
  phrase: { exact: 1, prefix: 9 },
  meaning: { exact: 3, prefix: 7, infix: 8 },
  form: { exact: 4, prefix: 9 },
  otherMeaning: { exact: 5, prefix: 10, infix: 11 },
};
// An exact headword whose accents match too: "pèr" before "per".
const SAME_ACCENTS_RANK = 1;

/** Returns the keys to try for `query`: as typed, without a leading article, and with umlauts. */
function listKeys(index, query) {
  const typed = toQueryKey(query);
  const keys = new Set([typed, typed.replace(LEADING_WORD_PATTERN, '')]);
  for (const key of [...keys]) {
    const keyWithUmlauts = key.replace(TRANSLITERATED_UMLAUT_PATTERN, '$1');
    if (keyWithUmlauts !== key && index.transliterations.includes(key)) {
      keys.add(keyWithUmlauts);
    }
  }
  return [...keys].filter(Boolean);
}

/** Classifies the occurrence of `key` at `offset` as 'exact', 'prefix', 'infix' or 'none'. */
function classifyMatch(text, offset, key) {
  const previous = text[offset - 1];
  if (!isSeparator(previous) && !WORD_BOUNDARIES.includes(previous)) {
    return key.length >= MIN_INFIX_LENGTH ? 'infix' : 'none';
  }
  const markerOffset = offset - INFINITIVE_MARKER.length;
  const termOffset = text.startsWith(INFINITIVE_MARKER, markerOffset) ? markerOffset : offset;
  return isSeparator(text[termOffset - 1]) && isSeparator(text[offset + key.length])
    ? 'exact'
    : 'prefix';
}

/**
 * Returns the hits for `query`, best first and in index order within a rank. A hit is
 * `{ word, key, field, language }`; `language` is set when `field` is 'meaning'.
 */
export function searchWords(index, query, chosenLanguage) {
  const spelling = normalizeText(query);
  const bestHits = new Array(index.words.length).fill(null);

  for (const key of listKeys(index, query)) {
    for (const column of index.columns) {
      const { field, language, text } = column;
      const ranks = RANKS[language && language !== chosenLanguage ? 'otherMeaning' : field];

      scanColumn(column, key, (entryIndex, offset) => {
        const rank = ranks[classifyMatch(text, offset, key)];
        if (rank && rank < (bestHits[entryIndex]?.rank ?? Infinity)) {
          const word = index.words[entryIndex];
          const hasSameAccents =
            rank === RANKS.headword.exact && spelling.endsWith(word.headword.toLowerCase());
          bestHits[entryIndex] = {
            word,
            key,
            field,
            language,
            rank: hasSameAccents ? SAME_ACCENTS_RANK : rank,
          };
        }
      });
    }
  }

  // The sort is stable.
  return bestHits.filter(Boolean).sort((first, second) => first.rank - second.rank);
}
