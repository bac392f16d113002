// An item is `{ kind, task, word, words }` plus the fields of its kind:
//   'choice' and 'gap': `options` (strings) and `answer`
//   'typing': `answer`
//   'matching': `meaningOrder`, the same words in the order of the second column
// `words` lists every word that the item tests. `context` is `{ pool, language, random }`.

import { getSingularArticle, SINGULAR_ARTICLES } from '../../course/grammar';
import { formatMeanings, listMeaningKeys } from '../../course/meanings';
import { foldText } from '../../course/text';
import { addDistractors } from './distractors';
import { pickOne, shuffleItems } from './random';

const OPTION_COUNT = 4;
const PAIR_COUNT = 4;
const MIN_OPTION_COUNT = 2;

const createItem = (kind, task, word, fields) => ({ kind, task, word, words: [word], ...fields });

export function createTypingItem(word) {
  return createItem('typing', 'typeWord', word, { answer: word.headword });
}

export function createPluralItem(word) {
  return createItem('typing', 'typePlural', word, { answer: word.plural });
}

/** Falls back to typing when `context.pool` has no distractor for `word`. */
function createOptionItem(kind, task, word, getLabel, context) {
  const words = addDistractors(word, OPTION_COUNT, context);
  if (words.length < MIN_OPTION_COUNT) {
    return createTypingItem(word);
  }
  const options = shuffleItems(words.map(getLabel), context.random);
  return createItem(kind, task, word, { options, answer: getLabel(word) });
}

export function createMeaningItem(word, context) {
  const getLabel = (option) => formatMeanings(option, context.language);
  return createOptionItem('choice', 'chooseMeaning', word, getLabel, context);
}

export function createHeadwordItem(word, context) {
  return createOptionItem('choice', 'chooseWord', word, (option) => option.headword, context);
}

export function createGapItem(word, context) {
  // A word whose meaning stands in the sentence's translation could fill the gap too.
  const translation = ` ${foldText(word.sentenceMeanings[context.language]).replace(/\W+/g, ' ')} `;
  const isInTranslation = (key) =>
    translation.includes(` ${key.replace(/^to /, '').replace(/\W+/g, ' ')} `);
  const pool = context.pool.filter(
    (candidate) => !listMeaningKeys(candidate, context.language).some(isInTranslation),
  );
  const getLabel = (option) => option.sentenceForm;
  return createOptionItem('gap', 'fillSentence', word, getLabel, { ...context, pool });
}

/** Returns null unless `word` is a noun with one certain article. A note may name a second one. */
export function createArticleItem(word) {
  const answer = word.irregularNote ? null : getSingularArticle(word);
  return (
    answer && createItem('choice', 'chooseArticle', word, { options: SINGULAR_ARTICLES, answer })
  );
}

/** Returns null unless `word` is a verb with a complete present tense. */
export function createVerbFormItem(word, { random }) {
  const present = word.forms.present;
  if (!present?.every(Boolean)) {
    return null;
  }

  const personIndex = pickOne([...present.keys()], random);
  const answer = present[personIndex];
  const otherForms = [...new Set(present)].filter((form) => form !== answer);
  const distractors = shuffleItems(otherForms, random).slice(0, OPTION_COUNT - 1);
  const options = shuffleItems([answer, ...distractors], random);
  return createItem('gap', 'fillVerbForm', word, { options, answer, personIndex });
}

/** `words` must be free of conflicts; see `selectDistinctWords`. */
export function createPairsItem(words, random) {
  return createItem('matching', 'matchPairs', words[0], {
    words: shuffleItems(words, random),
    meaningOrder: shuffleItems(words, random),
  });
}

export function createMatchingItem(word, context) {
  const words = addDistractors(word, PAIR_COUNT, context);
  return words.length < MIN_OPTION_COUNT
    ? createTypingItem(word)
    : createPairsItem(words, context.random);
}
