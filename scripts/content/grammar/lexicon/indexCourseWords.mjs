import { TENSES } from '../../../../src/course/grammar.js';
import { listWordForms } from '../../../../src/course/wordForms.js';
import { addPluralEnding } from '../../dictionary/nominalParadigm.mjs';
import { LANGUAGE_NAMES } from './functionWords.mjs';
import {
  ADJECTIVE_INFLECTIONS,
  FEMININE,
  FEMININE_PLURAL,
  PERSONS,
  PLURALS,
  SINGULARS,
  filterByGender,
} from './inflections.mjs';
import { addConjugation, addDeclension, addReading } from './readings.mjs';

function addNoun(index, { headword, gender, plural, pluralOnly }, forms) {
  const addForm = (form, values) =>
    addReading(index, form, { category: 'noun', lemma: headword, values });
  const isInvariable = !plural && headword.endsWith('s');
  addForm(headword, filterByGender(pluralOnly ? PLURALS : SINGULARS, gender));
  addForm(isInvariable ? headword : plural, filterByGender(PLURALS, gender));
  addForm(forms.feminine, [FEMININE]);
  addForm(forms.collective, [FEMININE]);
  addForm(forms.femininePlural, [FEMININE_PLURAL]);
  if (LANGUAGE_NAMES.has(headword) && forms.feminine) {
    const formInS = addPluralEnding(headword);
    addAdjective(index, { headword }, { ...forms, predicative: formInS, masculinePlural: formInS });
  }
}

function addAdjective(index, { headword: lemma }, forms) {
  if (!forms.feminine && !forms.predicative) {
    addReading(index, lemma, { category: 'adjective', lemma, values: ADJECTIVE_INFLECTIONS });
  }
  addDeclension(index, {
    category: 'adjective',
    lemma,
    inflections: ADJECTIVE_INFLECTIONS,
    forms: [lemma, forms.predicative, forms.feminine, forms.masculinePlural, forms.femininePlural],
  });
  addReading(index, forms.beforeVowel, { category: 'adjective', lemma, values: [FEMININE] });
  addReading(index, forms.adverb, { category: 'adverb', lemma });
}

function addVerb(index, { headword: lemma }, forms) {
  addReading(index, lemma, { category: 'infinitive', lemma });
  addReading(index, forms.imperative, { category: 'imperative', lemma });
  addReading(index, forms.gerund, { category: 'gerund', lemma });
  TENSES.forEach((tense) => addConjugation(index, lemma, forms[tense]));
  // The subjunctives of nus and vus have variants that equal those of els and ti.
  addReading(index, forms.subjunctive?.[PERSONS.indexOf('els')], {
    category: 'verb',
    lemma,
    values: ['nus'],
  });
  addReading(index, forms.subjunctive?.[PERSONS.indexOf('ti')], {
    category: 'verb',
    lemma,
    values: ['vus'],
  });
  addDeclension(index, {
    category: 'participle',
    lemma,
    inflections: ADJECTIVE_INFLECTIONS,
    forms: forms.participle,
  });
  // The format does not record the person of a variant.
  addReading(index, forms.variant, { category: 'verbVariant', lemma, values: PERSONS });
}

const INDEXERS = { noun: addNoun, adjective: addAdjective, verb: addVerb };

/** Maps each form of the course's `words` to its readings. */
export function indexCourseWords(words) {
  const index = new Map();
  for (const word of words.filter(({ headword }) => typeof headword === 'string')) {
    const forms = word.forms ?? {};
    const addParadigm = INDEXERS[word.pos] ?? (forms.feminine ? addAdjective : null);
    addParadigm?.(index, word, forms);

    const otherForms = listWordForms(word)
      .map((form) => form.text)
      .filter((text) => !addParadigm || !index.has(text.toLowerCase()));
    addReading(index, otherForms, {
      category: addParadigm ? 'variant' : word.pos,
      lemma: word.headword,
    });
  }
  return index;
}
