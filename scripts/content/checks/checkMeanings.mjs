import { groupBy } from '../collections.mjs';
import { createFault, describeItem } from '../faults.mjs';
import { LANGUAGES } from '../syllabus.mjs';

function areSynonyms(first, second) {
  return first.value.synonyms?.includes(second.id) || second.value.synonyms?.includes(first.id);
}

function checkLanguage(unhintedItems, language) {
  const groups = groupBy(unhintedItems, (item) =>
    [...item.value.meanings[language]].sort().join(', '),
  );
  groups.delete('');
  return [...groups].flatMap(([meanings, group]) =>
    group.flatMap((item) => {
      const other = group.find((candidate) => candidate !== item && !areSynonyms(item, candidate));
      if (!other) {
        return [];
      }
      const cause =
        `"${item.id}" and ${describeItem(other)} both mean "${meanings}" (${language}); ` +
        'add a hint to one or link them with synonyms';
      return [createFault(item, ['meanings', language], { rule: 'same-meaning', cause })];
    }),
  );
}

/** Checks that a learner who sees only the meanings can tell which word is asked for. */
export function checkMeanings(wordItems) {
  const unhintedItems = wordItems.filter((item) => !item.value.hint);
  return LANGUAGES.flatMap((language) => checkLanguage(unhintedItems, language));
}
