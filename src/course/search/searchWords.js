import { LANGUAGES } from '../languages.js';
import { normalizeText } from '../text.js';
import { getEntryFields, TERM_SEPARATOR, toQueryKey } from './createSearchIndex.js';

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

const RANK = {
  exactSpelling: 0,
  exactHeadword: 1,
  exactMeaning: 2,
  exactForm: 3,
  exactOtherMeaning: 4,
  headwordPrefix: 5,
  meaningPrefix: 6,
  meaningInfix: 7,
  formPrefix: 8,
  otherMeaningPrefix: 9,
  otherMeaningInfix: 10,
};

const hasTerm = (field, key) => field.includes(key.term);
const hasMeaning = (field, key) => hasTerm(field, key) || field.includes(key.infinitive);
const hasPrefix = (field, key) => key.prefixes.some((prefix) => field.includes(prefix));

function createKey(text) {
  return {
    text,
    term: TERM_SEPARATOR + text + TERM_SEPARATOR,
    infinitive: `${TERM_SEPARATOR}to ${text}${TERM_SEPARATOR}`,
    prefixes: [TERM_SEPARATOR, ' ', "'", '-', '('].map((boundary) => boundary + text),
  };
}

/** Returns the keys to try for `query`: as typed, without a leading article, and with umlauts. */
function listKeys(index, query) {
  const typed = toQueryKey(query);
  const texts = new Set([typed, typed.replace(LEADING_WORD_PATTERN, '')]);
  for (const text of [...texts]) {
    if (index.transliterations.includes(text)) {
      texts.add(text.replace(TRANSLITERATED_UMLAUT_PATTERN, '$1'));
    }
  }
  return [...texts].filter(Boolean).map(createKey);
}

function rankMeanings(field, key, isChosenLanguage) {
  if (!field.includes(key.text)) {
    return Infinity;
  }
  if (hasMeaning(field, key)) {
    return isChosenLanguage ? RANK.exactMeaning : RANK.exactOtherMeaning;
  }
  if (hasPrefix(field, key)) {
    return isChosenLanguage ? RANK.meaningPrefix : RANK.otherMeaningPrefix;
  }
  if (key.text.length >= MIN_INFIX_LENGTH) {
    return isChosenLanguage ? RANK.meaningInfix : RANK.otherMeaningInfix;
  }
  return Infinity;
}

function matchRomansh(entry, key, spelling) {
  const { headword, forms, phrases } = getEntryFields(entry);
  if (headword === key.text) {
    const hasSameAccents = spelling.endsWith(entry.word.headword.toLowerCase());
    return { field: 'headword', rank: hasSameAccents ? RANK.exactSpelling : RANK.exactHeadword };
  }
  if (hasTerm(forms, key)) {
    return { field: 'form', rank: RANK.exactForm };
  }
  if (hasTerm(phrases, key)) {
    return { field: 'phrase', rank: RANK.exactSpelling };
  }
  if (headword.startsWith(key.text)) {
    return { field: 'headword', rank: RANK.headwordPrefix };
  }
  if (forms.includes(key.prefixes[0])) {
    return { field: 'form', rank: RANK.formPrefix };
  }
  return { field: 'phrase', rank: hasPrefix(phrases, key) ? RANK.formPrefix : Infinity };
}

function matchEntry(entry, key, spelling, chosenLanguage) {
  let { field, rank } = matchRomansh(entry, key, spelling);
  let language = null;

  getEntryFields(entry).meanings.forEach((meanings, index) => {
    const meaningRank = rankMeanings(meanings, key, LANGUAGES[index] === chosenLanguage);
    if (meaningRank < rank) {
      field = 'meaning';
      rank = meaningRank;
      language = LANGUAGES[index];
    }
  });
  return { word: entry.word, key: key.text, field, language, rank };
}

/**
 * Returns the hits for `query`, best first and in index order within a rank. A hit is
 * `{ word, key, field, language }`; `language` is set when `field` is 'meaning'.
 */
export function searchWords(index, query, chosenLanguage) {
  const keys = listKeys(index, query);
  const spelling = normalizeText(query);
  const hitsByRank = Object.values(RANK).map(() => []);

  for (const entry of index.entries) {
    let bestHit = null;
    for (const key of keys) {
      if (entry.text.includes(key.text)) {
        const hit = matchEntry(entry, key, spelling, chosenLanguage);
        bestHit = hit.rank < (bestHit?.rank ?? Infinity) ? hit : bestHit;
      }
    }
    if (bestHit) {
      hitsByRank[bestHit.rank].push(bestHit);
    }
  }
  return [].concat(...hitsByRank);
}
