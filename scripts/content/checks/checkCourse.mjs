import { createFault } from '../faults.mjs';
import { createLexicon } from '../lexicon.mjs';
import { filterByKind } from '../load/listItems.mjs';
import { listPassages } from '../passages.mjs';
import { EXPECTED_COUNTS, LANGUAGE_SCOPE } from '../syllabus.mjs';
import { checkCounts } from './checkCounts.mjs';
import { checkWordEvidence } from './checkDictionary.mjs';
import { checkStructure } from './checkStructure.mjs';
import { checkUsage } from './checkUsage.mjs';
import { checkTaughtShares, measureTaughtShares } from './checkVocabulary.mjs';
import { createPassageCheck } from './createPassageCheck.mjs';
import { checkExceptionCount, checkUnusedExceptions, removeExceptedFaults } from './exceptions.mjs';

/** Lists the values that `scopes` may contain. */
export function listScopes(content) {
  return [...content.chapters.map((chapter) => chapter.id), LANGUAGE_SCOPE];
}

function checkEntries(items, reference) {
  return filterByKind(items, 'word')
    .filter(({ value }) => value.headword !== '' && value.pos !== '')
    .flatMap((item) =>
      checkWordEvidence(item.value, reference).map((finding) =>
        createFault(item, finding.field.split('.'), finding),
      ),
    );
}

async function checkPassages(items, context) {
  const checkPassage = await createPassageCheck({
    ...context,
    passages: items.flatMap(listPassages),
  });
  return items.flatMap((item) =>
    listPassages(item).flatMap((passage) =>
      checkPassage(passage).map((finding) => createFault(item, passage.keyPath, finding)),
    ),
  );
}

/** Returns whether `fault` only repeats a load fault: an unreadable file or an invalid field. */
function repeatsLoadFault({ source, keyPath }) {
  return (
    source.isUnreadable || source.faults.some((fault) => fault.keyPath.join() === keyPath.join())
  );
}

/**
 * Runs every part of the check that `reference` allows on `scopes`, or on the whole course if
 * `scopes` is empty. Writes nothing. In a scoped run, `warnings` are the faults that belong to no
 * scope, such as those of names.yaml.
 */
export async function checkCourse({
  content,
  reference,
  scopes = [],
  extraCorpusLines = [],
  expectedCounts = EXPECTED_COUNTS,
}) {
  const isWholeCourse = scopes.length === 0;
  const isInScope = ({ scope }) => isWholeCourse || scopes.includes(scope);
  const items = content.items.filter(isInScope);
  const lexicon = createLexicon(content);
  const areEntriesChecked = reference.headwords !== null;
  const taughtShares = measureTaughtShares(content, items, lexicon);

  const ruleFaults = [
    ...(areEntriesChecked ? checkEntries(items, reference) : []),
    ...(await checkPassages(items, { content, lexicon, reference })),
    ...checkStructure(content, items, lexicon),
    ...checkTaughtShares(taughtShares),
  ].filter((fault) => !repeatsLoadFault(fault));

  // With a partial reference, an exception may match a fault that this run cannot detect.
  const detectsEveryFault = isWholeCourse && areEntriesChecked && reference.consultGlosses !== null;
  const faults = [
    ...content.faults,
    ...removeExceptedFaults(ruleFaults, content.exceptions),
    ...checkExceptionCount(content),
    ...(isWholeCourse ? checkCounts(content, expectedCounts) : []),
    ...(detectsEveryFault ? checkUnusedExceptions(content, ruleFaults) : []),
  ];
  const knownScopes = listScopes(content);

  return {
    items,
    faults: faults.filter(isInScope),
    warnings: faults.filter((fault) => !isInScope(fault) && !knownScopes.includes(fault.scope)),
    usageFindings:
      reference.frequency && checkUsage({ items, lexicon, reference, extraCorpusLines }),
    taughtShares,
    areEntriesChecked,
  };
}
