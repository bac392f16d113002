// Part 1 of the content check: every dictionary fact of a word has evidence in the reference.

import { listWordForms } from '../../../src/course/wordForms.js';
import { isAttested, isInHunspell } from '../dictionary/attestation.mjs';
import { isFormConfirmed } from '../dictionary/confirmForms.mjs';
import { compareStress, getHeadwordEvidence, getMeaningEvidence } from '../dictionary/evidence.mjs';
import {
  formatGenderEvidence,
  isGenderConfirmed,
  isGenderRefuted,
  listGenderEvidence,
} from '../dictionary/gender.mjs';
import { isPolysyllabic, listInvalidSigns, STRESS_MARK } from '../dictionary/ipa.mjs';
import { isRegularForm } from '../dictionary/irregularForms.mjs';
import { isDictionaryForm, listDictionaryForms } from '../dictionary/listedForms.mjs';
import { listHumanTranscriptions } from '../dictionary/pronunciation.mjs';
import { listUnexpectedVerbForms } from '../dictionary/verbForms.mjs';

/** Without consult/, missing evidence proves nothing, so only contradictions are reported. */
function hasAllSources(reference) {
  return reference.consultGlosses !== null;
}

function createSpellingFinding(field, rule, text) {
  return { field, rule, text, cause: `"${text}" is not in the Sursilvan Hunspell dictionary` };
}

function checkHeadword(word, reference) {
  const text = word.headword;
  if (!isInHunspell(text, reference)) {
    return [createSpellingFinding('headword', 'headword', text)];
  }
  if (!hasAllSources(reference) || getHeadwordEvidence(word, reference)) {
    return [];
  }
  const cause = `"${text}" is not a listed lemma and has no gloss; replace it or add evidence.headword`;
  return [{ field: 'headword', rule: 'headword', text, cause }];
}

function checkMeaning(word, reference) {
  if (!hasAllSources(reference) || getMeaningEvidence(word, reference)) {
    return [];
  }
  const remedy = word.evidence?.meaning
    ? 'evidence.meaning does not apply, because the word is not in the corpus'
    : 'use a sense that content:lookup prints, or add evidence.meaning';
  const cause = `no English or German meaning of "${word.headword}" matches a gloss; ${remedy}`;
  return [{ field: 'meanings', rule: 'meaning', text: word.headword, cause }];
}

function checkGender(word, reference) {
  const { headword, gender } = word;
  if (word.pos !== 'noun' || !gender) {
    return [];
  }
  const evidence = listGenderEvidence(headword, reference);
  const createFinding = (problem) => ({
    field: 'gender',
    rule: 'gender',
    text: headword,
    cause: `gender ${gender} of "${headword}" ${problem} (${formatGenderEvidence(evidence)})`,
  });

  if (word.evidence?.gender || isGenderConfirmed(gender, evidence)) {
    return [];
  }
  if (isGenderRefuted(gender, evidence)) {
    return [createFinding('contradicts the reference; correct it or add evidence.gender')];
  }
  return hasAllSources(reference) ? [createFinding('needs evidence.gender')] : [];
}

/** Frequency alone does not confirm a plural, because it does not show whose plural a form is. */
function isPluralConfirmed(word, reference) {
  const { plural } = word;
  const hasListedPlural = listDictionaryForms(word, 'plural', reference).length > 0;
  const form = { text: plural, slot: 'plural', index: 0 };
  return (
    isDictionaryForm(word, form, reference) ||
    (isRegularForm(word, form) && (!hasListedPlural || isAttested(plural, reference)))
  );
}

function checkPlural(word, reference) {
  const text = word.plural;
  if (!text) {
    return [];
  }
  if (!isInHunspell(text, reference)) {
    return [createSpellingFinding('plural', 'plural', text)];
  }
  if (!hasAllSources(reference) || word.evidence?.plural || isPluralConfirmed(word, reference)) {
    return [];
  }
  const cause = `no dictionary lists "${text}" as the plural of "${word.headword}"; correct it or add evidence.plural`;
  return [{ field: 'plural', rule: 'plural', text, cause }];
}

function checkForm(word, form, reference) {
  const { text } = form;
  const field = `forms.${form.slot}`;
  if (!isInHunspell(text, reference)) {
    return [createSpellingFinding(field, 'form', text)];
  }
  if (!hasAllSources(reference) || word.evidence?.forms || isFormConfirmed(word, form, reference)) {
    return [];
  }
  const cause = `"${text}" is neither regular nor attested; set it to null or add evidence.forms`;
  return [{ field, rule: 'form', text, cause }];
}

function checkForms(word, reference) {
  return listWordForms(word)
    .filter((form) => form.slot in (word.forms ?? {}))
    .flatMap((form) => checkForm(word, form, reference));
}

/** Spelling and frequency do not show that a form belongs to this verb and this cell. */
function checkConjugation(word, reference) {
  if (word.pos !== 'verb' || word.evidence?.forms || !reference.verbs) {
    return [];
  }
  return listUnexpectedVerbForms(word, reference)
    .filter(({ text }) => isInHunspell(text, reference))
    .map(({ text, slot, index }) => ({
      field: `forms.${slot}`,
      rule: 'conjugation',
      text,
      cause: `"${text}" is not ${slot}[${index}] of "${word.headword}" in the reference; correct it or add evidence.forms`,
    }));
}

function checkPronunciation(word, reference) {
  const { headword, pronunciation } = word;
  if (!pronunciation) {
    return [];
  }
  const createFinding = (rule, problem) => ({
    field: 'pronunciation',
    rule,
    text: headword,
    cause: `"${pronunciation}" ${problem}`,
  });

  const invalidSigns = listInvalidSigns(pronunciation);
  if (invalidSigns.length > 0) {
    const signs = invalidSigns.map((sign) => `"${sign}"`).join(', ');
    return [createFinding('pronunciation', `has signs outside the IPA convention: ${signs}`)];
  }
  const markCount = pronunciation.split(STRESS_MARK).length - 1;
  const expectedMarkCount = isPolysyllabic(headword, pronunciation) ? 1 : 0;
  if (markCount !== expectedMarkCount) {
    const problem = `has ${markCount} stress marks; expected ${expectedMarkCount}`;
    return [createFinding('pronunciation', problem)];
  }
  if (compareStress(word, reference) === 'differs') {
    const [humanIpa] = listHumanTranscriptions(headword, reference);
    return [
      createFinding('stress', `stresses another syllable than the human mark in ${humanIpa}`),
    ];
  }
  return [];
}

const WORD_CHECKS = [
  checkHeadword,
  checkMeaning,
  checkGender,
  checkPlural,
  checkForms,
  checkConjugation,
  checkPronunciation,
];

/**
 * Checks one word of a lesson file against `reference`. Returns findings as
 * `{ field, rule, text, cause }`, where `field` is a dotted key path within the word.
 */
export function checkWordEvidence(word, reference) {
  return WORD_CHECKS.flatMap((check) => check(word, reference));
}
