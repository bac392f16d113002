import { filterByKind } from '../load/listItems.mjs';
import { checkIds } from './checkIds.mjs';
import { checkMeanings } from './checkMeanings.mjs';
import { checkNoteTable, checkProse } from './checkProse.mjs';
import { checkSentence, checkSentenceVariety } from './checkSentences.mjs';
import { checkSoundGuide } from './checkSoundGuide.mjs';
import { checkResolution } from './checkVocabulary.mjs';
import { checkWordFields } from './checkWordFields.mjs';

/**
 * Part 5, for `items`. Rules that compare items run on the whole of `content`, so the result may
 * include faults in other scopes.
 */
export function checkStructure(content, items, lexicon) {
  const allWordItems = filterByKind(content.items, 'word');
  const wordItems = filterByKind(items, 'word').filter((item) => item.value.headword !== '');
  return [
    ...checkIds(content),
    ...checkSentenceVariety(allWordItems),
    ...checkMeanings(allWordItems),
    ...checkSoundGuide(content),
    ...wordItems.flatMap(checkWordFields),
    ...wordItems.flatMap(checkSentence),
    ...filterByKind(items, 'note').flatMap(checkNoteTable),
    ...items.flatMap(checkProse),
    ...checkResolution(items, lexicon),
  ];
}
