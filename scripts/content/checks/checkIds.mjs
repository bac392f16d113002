import { foldText, normalizeText } from '../../../src/course/text.js';
import { groupBy } from '../collections.mjs';
import { createFault, describeItem } from '../faults.mjs';
import { filterByKind } from '../load/listItems.mjs';

const FILE_KINDS = ['chapter', 'lesson', 'dialogue'];

/**
 * Returns `{ item, key, others }` for each item whose non-empty `getKey(item)` occurs more than
 * `maxCount` times. Every occurrence is returned, so that each chapter involved sees the fault.
 */
export function findDuplicates(items, getKey, maxCount = 1) {
  return [...groupBy(items, getKey)]
    .filter(([key, group]) => key !== '' && group.length > maxCount)
    .flatMap(([key, group]) =>
      group.map((item) => {
        const others = group.filter((other) => other !== item).slice(0, maxCount);
        return { item, key, others: others.map(describeItem).join(', ') };
      }),
    );
}

function checkIdFormat(item) {
  const { id, headword } = item.value;
  if (FILE_KINDS.includes(item.kind) && id !== item.id) {
    const cause = `id "${id}" must be "${item.id}", as in the path`;
    return [createFault(item, ['id'], { rule: 'id', cause })];
  }
  if (item.kind === 'word' && headword !== '' && id.split('-')[0] !== foldText(headword)) {
    const cause = `id "${id}" must be "${foldText(headword)}", with a suffix only on a collision`;
    return [createFault(item, ['id'], { rule: 'id', cause })];
  }
  return [];
}

function checkUniqueness(items) {
  // A note shares its lesson's id.
  const identifiedItems = items.filter((item) => item.kind !== 'note' && item.id !== '');
  const idFaults = findDuplicates(identifiedItems, (item) => `${item.kind} id "${item.id}"`).map(
    ({ item, key, others }) =>
      createFault(item, ['id'], {
        rule: 'duplicate-id',
        cause: `${key} is also used by ${others}`,
      }),
  );
  const headwordFaults = findDuplicates(filterByKind(items, 'word'), (item) =>
    normalizeText(item.value.headword),
  ).map(({ item, key, others }) => {
    const cause = `"${key}" is also the headword of ${others}`;
    return createFault(item, ['headword'], { rule: 'duplicate-headword', cause });
  });
  return [...idFaults, ...headwordFaults];
}

function checkSynonymIds(item, wordIds) {
  return (item.value.synonyms ?? [])
    .filter((id) => id === item.id || !wordIds.has(id))
    .map((id) => {
      const cause = `synonym "${id}" is not the id of another word`;
      return createFault(item, ['synonyms'], { rule: 'unresolved-id', cause });
    });
}

function checkDialogueReferences(item, { chapters, names }) {
  const { chapterId, lines } = item.value;
  const faults = [];
  if (!chapters.some((chapter) => chapter.id === chapterId)) {
    const cause = `chapterId "${chapterId}" is not the id of a chapter`;
    faults.push(createFault(item, ['chapterId'], { rule: 'unresolved-id', cause }));
  }
  const personNames = [...names.female, ...names.male, ...names.family];
  lines.forEach(({ speaker }, index) => {
    if (!personNames.includes(speaker)) {
      const cause = `speaker "${speaker}" is not a person in names.yaml`;
      faults.push(createFault(item, ['lines', index, 'speaker'], { rule: 'speaker', cause }));
    }
  });
  return faults;
}

/** Checks that ids and headwords are unique and that every reference resolves. */
export function checkIds(content) {
  const { items, words } = content;
  const wordIds = new Set(words.map((word) => word.id));
  return [
    ...items.flatMap(checkIdFormat),
    ...checkUniqueness(items),
    ...filterByKind(items, 'word').flatMap((item) => checkSynonymIds(item, wordIds)),
    ...filterByKind(items, 'dialogue').flatMap((item) => checkDialogueReferences(item, content)),
  ];
}
