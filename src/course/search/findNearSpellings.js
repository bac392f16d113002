import { distance } from 'fastest-levenshtein';

import { LANGUAGES } from '../languages';
import { getEntryFields, TERM_SEPARATOR, toQueryKey } from './createSearchIndex';

const MAX_SUGGESTION_COUNT = 4;
const MIN_QUERY_LENGTH = 3;
const MAX_SHORT_QUERY_LENGTH = 4;

function listTerms(entry, language) {
  const { headword, forms, meanings } = getEntryFields(entry);
  const splitTerms = (text, field) => text.split(TERM_SEPARATOR).map((key) => ({ key, field }));
  return [
    { key: headword, field: 'headword' },
    ...splitTerms(forms, 'form'),
    ...splitTerms(meanings[LANGUAGES.indexOf(language)], 'meaning'),
  ];
}

/** Returns search hits whose headword, form or meaning in `language` is one or two edits away. */
export function findNearSpellings(index, query, language) {
  const queryKey = toQueryKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const maxDistance = queryKey.length <= MAX_SHORT_QUERY_LENGTH ? 1 : 2;

  // `maxDistance` edits leave at least one of `maxDistance + 1` segments of the query intact.
  const getBoundary = (position) => Math.floor((position * queryKey.length) / (maxDistance + 1));
  const segments = Array.from({ length: maxDistance + 1 }, (_, position) =>
    queryKey.slice(getBoundary(position), getBoundary(position + 1)),
  );
  const sortByDistance = (hits) => hits.sort((first, second) => first.distance - second.distance);

  const hits = index.entries
    .filter((entry) => segments.some((segment) => entry.text.includes(segment)))
    .flatMap((entry) => {
      const nearTerms = listTerms(entry, language)
        .filter(({ key }) => Math.abs(key.length - queryKey.length) <= maxDistance)
        .map((term) => ({
          ...term,
          word: entry.word,
          language,
          distance: distance(queryKey, term.key),
        }))
        .filter((hit) => hit.distance <= maxDistance);
      return sortByDistance(nearTerms).slice(0, 1);
    });
  return sortByDistance(hits).slice(0, MAX_SUGGESTION_COUNT);
}
