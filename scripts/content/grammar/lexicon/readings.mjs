// A reading is one analysis of a form: { category, lemma, values }. `values` holds inflections for
// the categories noun, adjective and participle, and persons for the category verb.

import { appendToGroup } from '../../collections.mjs';
import { PERSONS } from './inflections.mjs';

/** Adds `reading` to `index` under each of `forms`: a string, a list of strings, or null. */
export function addReading(index, forms, reading) {
  for (const form of Array.isArray(forms) ? forms : [forms]) {
    if (form) {
      appendToGroup(index, form.toLowerCase(), reading);
    }
  }
}

/** Adds one tense of `lemma`; `forms` is in the order of PERSONS. */
export function addConjugation(index, lemma, forms) {
  PERSONS.forEach((person, personIndex) => {
    addReading(index, forms?.[personIndex], { category: 'verb', lemma, values: [person] });
  });
}

/** Adds `forms[i]` with the inflection `inflections[i]`. */
export function addDeclension(index, { category, lemma, inflections, forms }) {
  inflections.forEach((inflection, formIndex) => {
    addReading(index, forms?.[formIndex], { category, lemma, values: [inflection] });
  });
}
