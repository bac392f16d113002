import { deriveAuxiliary } from './auxiliary.mjs';
import {
  formatGenderEvidence,
  isGenderConfirmed,
  listGenderEvidence,
  selectGender,
} from './gender.mjs';
import { deriveAdjectiveForms, deriveNounForms, derivePlural } from './nominalForms.mjs';
import { deriveVerbForms } from './verbForms.mjs';

function deriveNounFields(headword, reference) {
  const evidence = listGenderEvidence(headword, reference);
  const gender = selectGender(evidence);
  const { plural, doubts } = derivePlural(headword, reference);
  if (!isGenderConfirmed(gender, evidence)) {
    doubts.push(`gender needs second evidence (${formatGenderEvidence(evidence)})`);
  }
  // Under a feminine noun the dictionary's feminine column holds spelling variants.
  const forms = gender === 'm' ? deriveNounForms(headword, reference) : {};
  return { gender, plural, forms, doubts };
}

function deriveVerbFields(headword, reference) {
  const { forms, doubts: formDoubts } = deriveVerbForms(headword, reference);
  const { auxiliary, doubts } = deriveAuxiliary(headword, forms.participle, reference);
  return { auxiliary, forms, doubts: [...formDoubts, ...doubts] };
}

const FIELD_DERIVERS = {
  noun: deriveNounFields,
  verb: deriveVerbFields,
  adjective: deriveAdjectiveForms,
};

/**
 * Suggests the grammatical fields that `pos` has: `gender`, `plural`, `auxiliary` and `forms`.
 * An unconfirmed value is null; `doubts` lists what an editor must decide.
 */
export function deriveGrammar(headword, pos, reference) {
  return FIELD_DERIVERS[pos]?.(headword, reference) ?? { forms: {}, doubts: [] };
}
