import { hasIrregularPlural } from '../../course/grammar';
import { isWeakCard } from '../deck';
import { isCardDue } from '../schedule';
import {
  createArticleItem,
  createGapItem,
  createHeadwordItem,
  createMatchingItem,
  createMeaningItem,
  createPluralItem,
  createTypingItem,
  createVerbFormItem,
} from './items';
import { pickOne, shuffleItems } from './random';

export const MIN_PRACTICE_WORD_COUNT = 4;

const BASE_KINDS = ['choice', 'gap', 'typing', 'matching'];
const SESSION_KINDS = [...BASE_KINDS, ...BASE_KINDS, 'choice', 'gap'];
const DISTRACTOR_POOL_SIZE = 40;
const GRAMMAR_ITEM_PROBABILITY = 0.4;

const PRACTICE_ITEM_COUNT = SESSION_KINDS.length;

const ITEM_FACTORIES = {
  matching: createMatchingItem,
  typing: (word) => (hasIrregularPlural(word) ? createPluralItem(word) : createTypingItem(word)),
  gap: (word, context) =>
    (context.random() < GRAMMAR_ITEM_PROBABILITY && createVerbFormItem(word, context)) ||
    createGapItem(word, context),
  choice: (word, context) =>
    (context.random() < GRAMMAR_ITEM_PROBABILITY && createArticleItem(word)) ||
    pickOne([createMeaningItem, createHeadwordItem], context.random)(word, context),
};

export function getCardWeight(card, today) {
  return isCardDue(card, today) || isWeakCard(card) ? 2 : 1;
}

/** Draws by weight. A word repeats only after all others were drawn, and never twice running. */
export function drawPracticeWordIds(cards, today, random) {
  const weightedIds = cards.flatMap((card) => Array(getCardWeight(card, today)).fill(card.wordId));
  const drawnIds = [];
  let remainingIds = weightedIds;

  while (drawnIds.length < PRACTICE_ITEM_COUNT) {
    const wordId = pickOne(remainingIds, random);
    drawnIds.push(wordId);
    remainingIds = remainingIds.filter((id) => id !== wordId);
    if (remainingIds.length === 0) {
      remainingIds = weightedIds.filter((id) => id !== wordId);
    }
  }
  return drawnIds;
}

/** Returns one kind for each word. The first irregular plural takes over a typing slot. */
function assignKinds(words, random) {
  const kinds = shuffleItems(
    words.map((_, index) => SESSION_KINDS[index % SESSION_KINDS.length]),
    random,
  );
  const pluralIndex = words.findIndex(hasIrregularPlural);
  const typingIndex = kinds.indexOf('typing');
  if (pluralIndex >= 0 && typingIndex >= 0) {
    [kinds[typingIndex], kinds[pluralIndex]] = [kinds[pluralIndex], kinds[typingIndex]];
  }
  return kinds;
}

/** Returns one item for each of `wordIds`, with distractors from the learner's own `cards`. */
export function createPracticeItems(wordIds, { cards, getWord, language, random }) {
  const words = wordIds.map(getWord);
  const pool = shuffleItems(cards, random)
    .slice(0, DISTRACTOR_POOL_SIZE)
    .map((card) => getWord(card.wordId));

  const items = [];
  assignKinds(words, random).forEach((kind, index) => {
    // Words of the adjacent items stay out of this one whenever the pool is large enough.
    const adjacentWords = [...(items.at(-1)?.words ?? []), words[index + 1]];
    const otherWords = pool.filter((word) => !adjacentWords.includes(word));
    const itemPool = otherWords.length >= MIN_PRACTICE_WORD_COUNT ? otherWords : pool;
    items.push(ITEM_FACTORIES[kind](words[index], { pool: itemPool, language, random }));
  });
  return items;
}
