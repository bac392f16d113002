import { sumFrequencies, isAttested, isInHunspell, selectMostFrequent } from './attestation.mjs';
import { confirmForms } from './confirmForms.mjs';
import { listDictionaryForms } from './listedForms.mjs';
import { addPluralEnding, getRegularDeclension } from './nominalParadigm.mjs';

// A noun with this many occurrences and none in the plural is probably a mass noun.
const MIN_MASS_NOUN_COUNT = 150;
const MIN_ADVERB_COUNT = 50;

function selectSpelling(candidates, reference) {
  const spellings = candidates.filter((text) => isInHunspell(text, reference));
  return selectMostFrequent(spellings, reference);
}

/** Returns the `plural` of a noun, or null when it is unconfirmed, and `doubts`. */
export function derivePlural(headword, reference) {
  const listedPlurals = listDictionaryForms({ headword, pos: 'noun' }, 'plural', reference);
  const regularPlural = addPluralEnding(headword);
  const plural = selectSpelling([...listedPlurals, regularPlural], reference);
  if (!plural) {
    return { plural: null, doubts: ['no plural in Hunspell'] };
  }

  const isRare = sumFrequencies([headword], reference) < MIN_MASS_NOUN_COUNT;
  if (!isAttested(plural, reference) && !isRare) {
    return { plural: null, doubts: [`plural ${plural} is unattested; mass noun?`] };
  }
  const isDisputed = listedPlurals.length > 0 && !listedPlurals.includes(plural);
  const doubts = isDisputed ? [`the dictionary lists the plural ${listedPlurals.join(', ')}`] : [];
  return { plural, doubts };
}

/** Returns the `forms` of a noun: its feminine, when the dictionary lists an attested one. */
export function deriveNounForms(headword, reference) {
  const candidates = listDictionaryForms({ headword, pos: 'noun' }, 'feminine', reference);
  const feminine = selectSpelling(candidates, reference);
  if (!feminine || feminine === headword || !isAttested(feminine, reference)) {
    return {};
  }
  return { feminine, femininePlural: selectSpelling([addPluralEnding(feminine)], reference) };
}

/** Returns the `forms` of an adjective, with null in each unconfirmed cell, and `doubts`. */
export function deriveAdjectiveForms(headword, reference) {
  const regularForms = getRegularDeclension(headword);
  const selectForm = (slot) => {
    const listedForms = listDictionaryForms({ headword, pos: 'adjective' }, slot, reference);
    const inflectedForms = listedForms.filter((text) => text !== headword);
    return (
      selectSpelling(inflectedForms, reference) ?? selectSpelling(regularForms[slot], reference)
    );
  };

  const feminine = selectForm('feminine');
  const candidates = {
    feminine,
    masculinePlural: selectForm('masculinePlural'),
    femininePlural: feminine && addPluralEnding(feminine),
    predicative: selectForm('predicative'),
  };
  const adverb = selectForm('adverb');
  if (adverb?.endsWith('mein') && sumFrequencies([adverb], reference) >= MIN_ADVERB_COUNT) {
    candidates.adverb = adverb;
  }

  const { forms } = confirmForms({ headword, pos: 'adjective', forms: candidates }, reference);
  const emptySlots = Object.keys(forms).filter((slot) => !forms[slot]);
  const doubts = emptySlots.length > 0 ? [`no confirmed ${emptySlots.join(', ')}`] : [];
  if (!reference.adjectives?.has(headword)) {
    doubts.push('not in the adjective table');
  }
  return { forms, doubts };
}
