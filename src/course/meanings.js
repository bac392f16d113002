import { foldText } from './text.js';

/** Returns the meanings of `word` as one line. */
export function formatMeanings(word, language) {
  return word.meanings[language].join(', ');
}

/** Returns comparable keys for the meanings of `word`, without their bracketed qualifiers. */
export function listMeaningKeys(word, language) {
  return word.meanings[language].map((meaning) => foldText(meaning.replace(/\(.*?\)/g, '')));
}
