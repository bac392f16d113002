import { listWordForms } from '../../../src/course/wordForms.js';
import { getRows, isInHunspell } from './attestation.mjs';
import { findOccurrences } from './corpus.mjs';
import { listGlosses, splitSenses } from './glosses.mjs';
import { hasSameStress, isPolysyllabic } from './ipa.mjs';
import { listHumanTranscriptions } from './pronunciation.mjs';

const GLOSS_LANGUAGES = ['en', 'de'];

/**
 * Returns why `word.headword` counts as a dictionary form, or null. Hunspell must list it, and it
 * must be a 'lemma' of the headword list, have its own 'gloss', or have an editor's 'record'.
 */
export function getHeadwordEvidence(word, reference) {
  if (!isInHunspell(word.headword, reference)) {
    return null;
  }
  if (getRows(reference.headwords, word.headword).length > 0) {
    return 'lemma';
  }
  const glosses = listGlosses(word.headword, reference);
  if (GLOSS_LANGUAGES.some((language) => glosses[language].length > 0)) {
    return 'gloss';
  }
  return word.evidence?.headword ? 'record' : null;
}

/**
 * Returns 'gloss' when an English or German meaning equals a sense of a human-made gloss, 'corpus'
 * when the word has an `evidence.meaning` record and a form in the corpus, and otherwise null.
 */
export function getMeaningEvidence(word, reference) {
  const glosses = listGlosses(word.headword, reference);
  const hasMatchingGloss = GLOSS_LANGUAGES.some((language) => {
    const glossSenses = glosses[language].flatMap(splitSenses);
    const senses = (word.meanings?.[language] ?? []).flatMap(splitSenses);
    return senses.some((sense) => glossSenses.includes(sense));
  });
  if (hasMatchingGloss) {
    return 'gloss';
  }
  const isInCorpus = listWordForms(word).some(
    ({ text }) => findOccurrences(text, reference).length > 0,
  );
  return word.evidence?.meaning && isInCorpus ? 'corpus' : null;
}

/**
 * Compares the stressed syllable of `word.pronunciation` with the human marks. Returns 'agrees',
 * 'differs' or 'unmarked'. A monosyllable is 'unmarked', since it has no stress to compare.
 */
export function compareStress({ headword, pronunciation }, reference) {
  const transcriptions = listHumanTranscriptions(headword, reference);
  if (transcriptions.length === 0 || !isPolysyllabic(headword, pronunciation ?? '')) {
    return 'unmarked';
  }
  return transcriptions.some((ipa) => hasSameStress(pronunciation, ipa)) ? 'agrees' : 'differs';
}
