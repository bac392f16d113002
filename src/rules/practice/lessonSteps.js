import { selectDistinctWords } from './distractors';
import {
  createGapItem,
  createHeadwordItem,
  createMeaningItem,
  createPairsItem,
  createTypingItem,
} from './items';
import { shuffleItems } from './random';

const GROUP_COUNT = 4;

// The check moves from recognition to recall.
const CHECK_ITEM_FACTORIES = [
  createMeaningItem,
  createHeadwordItem,
  createGapItem,
  createGapItem,
  createTypingItem,
  createTypingItem,
];

function splitIntoGroups(words) {
  const getBoundary = (index) => Math.floor((index * words.length) / GROUP_COUNT);
  return Array.from({ length: GROUP_COUNT }, (_, index) =>
    words.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

/**
 * Returns a lesson's steps: the words in small groups, each followed by a matching item, then the
 * notes, then the check. A step has a `phase` and one of `word`, `note` or `item`.
 */
export function createLessonSteps({ words, notes, language, random }) {
  const wordSteps = splitIntoGroups(words).flatMap((group) => [
    ...group.map((word) => ({ phase: 'words', word })),
    {
      phase: 'words',
      item: createPairsItem(selectDistinctWords(group, group.length, language), random),
    },
  ]);

  const checkedWords = shuffleItems(words, random);
  const checkSteps = CHECK_ITEM_FACTORIES.map((createCheckItem, index) => ({
    phase: 'check',
    item: createCheckItem(checkedWords[index], { pool: words, language, random }),
  }));

  return [...wordSteps, ...notes.map((note) => ({ phase: 'note', note })), ...checkSteps];
}
