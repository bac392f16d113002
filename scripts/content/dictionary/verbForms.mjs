import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { listWordForms } from '../../../src/course/wordForms.js';
import { isInHunspell } from './attestation.mjs';
import { confirmForms, mapForms } from './confirmForms.mjs';
import { conjugateVerb, listThemeVowels } from './verbParadigm.mjs';
import { findVerbStems, listTableStems } from './verbStems.mjs';

const IRREGULAR_VERBS_FILE = new URL('./irregularVerbs.yaml', import.meta.url);
const REFLEXIVE_PREFIX = 'se';
const THIRD_PERSON_INDEX = 2;

/** Returns a Map from each irregular or prefixed infinitive to `{ prefix, baseVerb, entry }`. */
function loadIrregularVerbs() {
  const entries = Object.entries(parse(readFileSync(IRREGULAR_VERBS_FILE, 'utf8')));
  return new Map(
    entries.flatMap(([baseVerb, { prefixes = [], ...entry }]) =>
      ['', ...prefixes]
        .flatMap((prefix) => [prefix, REFLEXIVE_PREFIX + prefix])
        .map((prefix) => [prefix + baseVerb, { prefix, baseVerb, entry }]),
    ),
  );
}

const irregularVerbs = loadIrregularVerbs();

export function listIrregularInfinitives() {
  return [...irregularVerbs.keys()];
}

function isImpersonalCell(slot, index) {
  return ['participle', 'gerund'].includes(slot) ? index === 0 : index === THIRD_PERSON_INDEX;
}

/** Returns the unconfirmed `forms` that the reference suggests for `infinitive`, with `doubts`. */
export function predictVerbForms(infinitive, reference) {
  const { prefix = '', baseVerb = infinitive, entry = {} } = irregularVerbs.get(infinitive) ?? {};
  const { stems: irregularStems, isImpersonal, ...irregularSlots } = entry;
  const { stems, doubts } = findVerbStems(baseVerb, reference);
  const baseForms = {
    ...conjugateVerb(baseVerb, { ...stems, ...irregularStems }),
    ...irregularSlots,
  };

  const forms = mapForms(baseForms, (cell, slot, index) => {
    if (isImpersonal && !isImpersonalCell(slot, index)) {
      return null;
    }
    const alternatives = cell.split('/').map((text) => prefix + text);
    return alternatives.find((text) => isInHunspell(text, reference)) ?? alternatives[0];
  });
  return { forms, doubts: irregularStems || irregularSlots.present ? [] : doubts };
}

/** Returns the `forms` of `infinitive`, with null in each unconfirmed cell, and `doubts`. */
export function deriveVerbForms(infinitive, reference) {
  const prediction = predictVerbForms(infinitive, reference);
  const word = { headword: infinitive, pos: 'verb', forms: prediction.forms };
  const confirmation = confirmForms(word, reference);

  const { variant = [], ...forms } = confirmation.forms;
  const variants = variant.filter((text) => text && !forms.present.includes(text));
  const doubts = [...prediction.doubts];
  if (confirmation.rejectedTexts.length > 0) {
    doubts.push(`unconfirmed forms: ${confirmation.rejectedTexts.join(', ')}`);
  }
  return { forms: variants.length > 0 ? { ...forms, variant: variants } : forms, doubts };
}

/**
 * Lists the conjugated forms of `word` that the reference does not assign to their cell. A cell may
 * hold the predicted form, a variant or, in a slot with regular endings, a form with another listed
 * stem or theme vowel.
 */
export function listUnexpectedVerbForms(word, reference) {
  const infinitive = word.headword;
  const { forms: predictedForms } = predictVerbForms(infinitive, reference);
  const { stems } = findVerbStems(infinitive, reference);
  const stressedStems = [stems.stressedStem, ...listTableStems(infinitive, reference)];
  const conjugations = stressedStems.flatMap((stressedStem) =>
    listThemeVowels(infinitive).map((themeVowel) =>
      conjugateVerb(infinitive, { ...stems, stressedStem, themeVowel }),
    ),
  );
  const irregularSlots = irregularVerbs.get(infinitive)?.entry ?? {};
  const listParadigms = (slot) => [predictedForms, ...(slot in irregularSlots ? [] : conjugations)];
  const isExpected = ({ text, slot, index }) =>
    listParadigms(slot).some((forms) => [forms[slot]].flat()[index] === text) ||
    predictedForms.variant?.includes(text);
  return listWordForms(word).filter((form) => form.slot in conjugations[0] && !isExpected(form));
}
