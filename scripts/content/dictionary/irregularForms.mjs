import { listWordForms } from '../../../src/course/wordForms.js';
import { memoize } from '../collections.mjs';
import { getRegularDeclension } from './nominalParadigm.mjs';
import { listRegularConjugations } from './verbParadigm.mjs';

const getRegularConjugations = memoize(listRegularConjugations);

/** Returns the regular spellings of `form`, or null when its slot belongs to no paradigm. */
function listRegularSpellings(word, { slot, index }) {
  if (word.pos !== 'verb') {
    // The regular comparative is a phrase with "pli", so a stored one is always irregular.
    return slot === 'comparative' ? [] : (getRegularDeclension(word.headword)[slot] ?? null);
  }
  const conjugations = getRegularConjugations(word.headword);
  return slot in conjugations[0] ? conjugations.map((forms) => [forms[slot]].flat()[index]) : null;
}

/** Tells whether the regular paradigm predicts `form`, an item of `listWordForms(word)`. */
export function isRegularForm(word, form) {
  return listRegularSpellings(word, form)?.includes(form.text) ?? false;
}

/**
 * Lists the texts of `word.plural` and `word.forms` that the regular paradigm does not predict.
 * Slots outside any paradigm (variant, beforeVowel, fused, object, dative, inverted) are skipped.
 */
export function listIrregularForms(word) {
  const texts = listWordForms(word)
    .filter((form) => listRegularSpellings(word, form) !== null && !isRegularForm(word, form))
    .map((form) => form.text);
  return [...new Set(texts)];
}
