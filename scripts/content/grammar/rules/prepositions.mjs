import { DETERMINERS } from '../lexicon/functionWords.mjs';
import { createFault } from './createFault.mjs';

const DA_PARADIGM = DETERMINERS.get('dil').paradigm;
const A_PARADIGM = DETERMINERS.get('al').paradigm;
const FUSED_PARADIGMS = new Map([
  ['da', DA_PARADIGM],
  ['dad', DA_PARADIGM],
  ["d'", DA_PARADIGM],
  ['a', A_PARADIGM],
  ['ad', A_PARADIGM],
]);
const RUMANTSCH_GRISCHUN_FORMS = new Map([
  ['dal', 'dil'],
  ['dals', 'dils'],
]);

export function checkFusedPreposition(token) {
  const { form, next } = token;
  const isInsideName = token.previous.nameKind && next.nameKind;
  if (RUMANTSCH_GRISCHUN_FORMS.has(form) && !isInsideName) {
    return createFault(
      'fused-preposition',
      [token],
      `expected "${RUMANTSCH_GRISCHUN_FORMS.get(form)}"`,
    );
  }
  if (!FUSED_PARADIGMS.has(form) || next.determiner?.kind !== 'definite') {
    return null;
  }
  const isPartOfName = next.text !== next.form;
  // The open form is standard in "in a l'auter" and "da l'autra vart".
  const isIdiom = next.form === "l'" && ['auter', 'autra'].includes(next.next.form);
  const expected = FUSED_PARADIGMS.get(form)[next.determiner.slot];
  return isPartOfName || isIdiom
    ? null
    : createFault('fused-preposition', [token, next], `expected "${expected}"`);
}
