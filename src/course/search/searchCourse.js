import { memoize } from '../memoize';
import { listWords } from '../words';
import { createSearchIndex } from './createSearchIndex';
import { findNearSpellings } from './findNearSpellings';
import { searchWords } from './searchWords';

export const getSearchIndex = memoize(() => createSearchIndex(listWords()));

export function searchCourse(query, language) {
  return searchWords(getSearchIndex(), query, language);
}

export function suggestSpellings(query, language) {
  return findNearSpellings(getSearchIndex(), query, language);
}
