import { listWordForms } from '../../../src/course/wordForms.js';
import { isAttested, isInHunspell } from './attestation.mjs';
import { isRegularForm } from './irregularForms.mjs';
import { isDictionaryForm } from './listedForms.mjs';

// A person, tense or agreement ending, with the h or i that only adjusts the stem's spelling.
const ENDING_PATTERN =
  /(?<=.)[hi]?(?:[ae]v(?:el|a[sn]?)|[ae]ss(?:e[sn])?|(?:e?i|î)(?:e?[sn])?|[ai](?:us?|das?)|[oe]nd|e[lsn]|a[isn]?|s)?$/;

function removeEnding(text) {
  return text.replace(ENDING_PATTERN, '').replace(/(.)\1$/, '$1');
}

function hasAttestedStem(word, form, reference) {
  const stem = removeEnding(form.text);
  return listWordForms(word).some(
    ({ text }) => removeEnding(text) === stem && isAttested(text, reference),
  );
}

/**
 * Tells whether the reference confirms `form`, an item of `listWordForms(word)`. Hunspell must list
 * it, and it must be elided, regular, attested, in a dictionary, or a regular ending on a stem that
 * another form of `word` attests.
 */
export function isFormConfirmed(word, form, reference) {
  return (
    isInHunspell(form.text, reference) &&
    (form.text.endsWith("'") ||
      isRegularForm(word, form) ||
      isAttested(form.text, reference) ||
      isDictionaryForm(word, form, reference) ||
      hasAttestedStem(word, form, reference))
  );
}

/** Returns `forms` with `mapCell(text, slot, index)` applied to each cell that is not null. */
export function mapForms(forms, mapCell) {
  return Object.fromEntries(
    Object.entries(forms).map(([slot, value]) => {
      const cells = [value].flat().map((text, index) => text && mapCell(text, slot, index));
      return [slot, Array.isArray(value) ? cells : cells[0]];
    }),
  );
}

/** Returns `word.forms` with null in place of each unconfirmed form, and the rejected texts. */
export function confirmForms(word, reference) {
  const rejectedTexts = new Set();
  const forms = mapForms(word.forms, (text, slot, index) => {
    if (isFormConfirmed(word, { text, slot, index }, reference)) {
      return text;
    }
    rejectedTexts.add(text);
    return null;
  });
  return { forms, rejectedTexts: [...rejectedTexts] };
}
