import { listMeaningKeys } from '../../course/meanings';
import { listWordForms } from '../../course/wordForms';
import { shuffleItems } from './random';

const listSpellings = (word) => listWordForms(word).map((form) => form.text.toLowerCase());

const haveCommonItem = (first, second) => first.some((item) => second.includes(item));

/** Two words conflict when either could pass for the other as an answer. */
function haveConflict(first, second, language) {
  return (
    first.synonyms.includes(second.id) ||
    haveCommonItem(listMeaningKeys(first, language), listMeaningKeys(second, language)) ||
    haveCommonItem(listSpellings(first), listSpellings(second))
  );
}

/** Returns up to `count` of `candidates`, in order, no two of which conflict. */
export function selectDistinctWords(candidates, count, language) {
  const selected = [];
  for (const candidate of candidates) {
    if (selected.length === count) {
      break;
    }
    if (!selected.some((word) => haveConflict(word, candidate, language))) {
      selected.push(candidate);
    }
  }
  return selected;
}

/** Returns `word` and up to `count - 1` distractors from `pool`, same part of speech first. */
export function addDistractors(word, count, { pool, language, random }) {
  const shuffled = shuffleItems(pool, random);
  const candidates = [
    word,
    ...shuffled.filter((candidate) => candidate.pos === word.pos),
    ...shuffled.filter((candidate) => candidate.pos !== word.pos),
  ];
  return selectDistinctWords(candidates, count, language);
}
