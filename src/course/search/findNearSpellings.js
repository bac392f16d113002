import { distance } from 'fastest-levenshtein';

import { listEntryTerms, scanColumn, toQueryKey } from './createSearchIndex';

const MAX_SUGGESTION_COUNT = 4;
const MIN_QUERY_LENGTH = 3;
const MAX_SHORT_QUERY_LENGTH = 5;

/** `maxDistance` edits leave one of `maxDistance + 1` segments intact, which narrows the search. */
function listCandidateIndexes(column, queryKey, maxDistance) {
  const getBoundary = (position) => Math.floor((position * queryKey.length) / (maxDistance + 1));
  const entryIndexes = new Set();
  for (let position = 0; position <= maxDistance; position += 1) {
    const segment = queryKey.slice(getBoundary(position), getBoundary(position + 1));
    scanColumn(column, segment, (entryIndex) => entryIndexes.add(entryIndex));
  }
  return entryIndexes;
}

/** Returns search hits whose Romansh or meaning in `language` is one or two edits from `query`. */
export function findNearSpellings(index, query, language) {
  const queryKey = toQueryKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const maxDistance = queryKey.length <= MAX_SHORT_QUERY_LENGTH ? 1 : 2;
  const hasNearLength = (key) => Math.abs(key.length - queryKey.length) <= maxDistance;

  const hits = new Map();
  for (const column of index.columns.filter(
    (candidate) => (candidate.language ?? language) === language,
  )) {
    for (const entryIndex of listCandidateIndexes(column, queryKey, maxDistance)) {
      for (const key of listEntryTerms(column, entryIndex).filter(hasNearLength)) {
        const rank = distance(queryKey, key);
        if (rank < (hits.get(entryIndex)?.rank ?? maxDistance + 1)) {
          hits.set(entryIndex, {
            word: index.words[entryIndex],
            key,
            field: column.field,
            language,
            rank,
          });
        }
      }
    }
  }
  return [...hits.values()]
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_SUGGESTION_COUNT);
}
