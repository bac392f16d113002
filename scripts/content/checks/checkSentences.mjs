import { normalizeText } from '../../../src/course/text.js';
import { listWordForms } from '../../../src/course/wordForms.js';
import { createFault } from '../faults.mjs';
import { containsPhrase, listTokenKeys } from '../passages.mjs';
import { findDuplicates } from './checkIds.mjs';

const MIN_WORD_COUNT = 4;
const MAX_WORD_COUNT = 10;
const MAX_FRAME_COUNT = 3;
const BLANK = '___';

const getSentenceForm = (word) => normalizeText(word.sentenceForm ?? word.headword);

/** Returns the sentence of `word` without case and punctuation. */
export function getSentenceKey(word) {
  return listTokenKeys(word.sentence).join(' ');
}

/** Returns `getSentenceKey(word)` with the taught word blanked. */
export function getSentenceFrame(word) {
  const form = getSentenceForm(word);
  return listTokenKeys(word.sentence)
    .map((token) => (token === form ? BLANK : token))
    .join(' ');
}

function checkSentenceForm(item) {
  const word = item.value;
  const form = getSentenceForm(word);
  const rule = 'sentence-form';
  if (!listWordForms(word).some(({ text }) => normalizeText(text) === form)) {
    const cause = `sentenceForm "${form}" is not a stored form of "${word.headword}"`;
    return [createFault(item, ['sentenceForm'], { rule, cause })];
  }
  const count = listTokenKeys(word.sentence).filter((token) => token === form).length;
  const advice = count === 0 ? '; set sentenceForm to the form that it uses' : '';
  const cause = `the sentence must contain "${form}" once, not ${count} times${advice}`;
  return count === 1 ? [] : [createFault(item, ['sentence'], { rule, cause })];
}

/** A formula is the sentence of an interjection, or one that uses a set phrase of its word. */
function isFormula({ pos, sentence, phrases = [] }) {
  return pos === 'interjection' || phrases.some(({ rm }) => containsPhrase(sentence, rm));
}

function checkSentenceLength(item) {
  const wordCount = listTokenKeys(item.value.sentence).length;
  if (wordCount <= MAX_WORD_COUNT && (wordCount >= MIN_WORD_COUNT || isFormula(item.value))) {
    return [];
  }
  const cause = `the sentence must have ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT} words, not ${wordCount}`;
  return [createFault(item, ['sentence'], { rule: 'sentence-length', cause })];
}

export function checkSentence(item) {
  return [...checkSentenceForm(item), ...checkSentenceLength(item)];
}

export function checkSentenceVariety(wordItems) {
  const duplicates = findDuplicates(wordItems, (item) => getSentenceKey(item.value));
  const frames = findDuplicates(wordItems, (item) => getSentenceFrame(item.value), MAX_FRAME_COUNT);
  return [
    ...duplicates.map(({ item, others }) => {
      const cause = `the sentence is also that of ${others}`;
      return createFault(item, ['sentence'], { rule: 'duplicate-sentence', cause });
    }),
    ...frames.map(({ item, key, others }) => {
      const cause = `the frame "${key}" is used more than ${MAX_FRAME_COUNT} times: also by ${others}`;
      return createFault(item, ['sentence'], { rule: 'sentence-frame', cause });
    }),
  ];
}
