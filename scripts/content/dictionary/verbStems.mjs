import { splitAlternatives } from '../reference/parseTable.mjs';
import { isInHunspell, selectMostFrequent } from './attestation.mjs';
import { getStem, joinEnding, listRegularStems, listThemeVowels } from './verbParadigm.mjs';

const STEM_VOWELS = ['a', 'e', 'i', 'o', 'u', 'ai', 'au', 'ei', 'ia', 'ie', 'uo', 'ov'];
const LAST_VOWEL_PATTERN = /[aeiou]+(?=[^aeiou]+i?$|$)/;
const STRESSED_ENDINGS = ['a', 'an'];
// The ending -a is left out of frequency comparisons because it often coincides with a noun.
const UNAMBIGUOUS_STRESSED_ENDINGS = ['el', 'an', 'ien'];

function inflectStem(infinitive, stem, endings) {
  return endings.map((ending) => joinEnding(infinitive, stem, ending));
}

function filterStems(infinitive, stems, endings, reference) {
  return [...new Set(stems)].filter((stem) =>
    inflectStem(infinitive, stem, endings).every((text) => isInHunspell(text, reference)),
  );
}

/** Lists the stem with each possible last vowel, except the stems of other infinitives. */
function listVowelAlternations(infinitive, reference) {
  return STEM_VOWELS.map((vowel) => getStem(infinitive).replace(LAST_VOWEL_PATTERN, vowel)).filter(
    (stem) =>
      !inflectStem(infinitive, stem, ['ar', 'er', 'ir']).some(
        (text) => text !== infinitive && reference.verbs?.has(text),
      ),
  );
}

/** Lists the stressed stems that the verb table gives for `infinitive`. */
export function listTableStems(infinitive, reference) {
  return splitAlternatives(reference.verbs?.get(infinitive)?.pres3)
    .filter((text) => text.endsWith('a'))
    .map((text) => text.slice(0, -1));
}

function findStressedStem(infinitive, reference) {
  const filterStressed = (stems) => filterStems(infinitive, stems, STRESSED_ENDINGS, reference);
  const selectStem = (stems) =>
    selectMostFrequent(stems, reference, (stem) =>
      inflectStem(infinitive, stem, UNAMBIGUOUS_STRESSED_ENDINGS),
    );

  const tableStems = listTableStems(infinitive, reference);
  const stems = tableStems.length > 0 ? tableStems : filterStressed(listRegularStems(infinitive));
  if (stems.length > 0) {
    const stressedStem = selectStem(stems);
    const doubt = `stressed stem ${stressedStem}- is the most frequent of ${stems.join('-, ')}-`;
    return { stressedStem, doubts: stems.length > 1 ? [doubt] : [] };
  }

  const inferredStem = selectStem(filterStressed(listVowelAlternations(infinitive, reference)));
  return inferredStem
    ? { stressedStem: inferredStem, doubts: [`stressed stem ${inferredStem}- is inferred`] }
    : { stressedStem: getStem(infinitive), doubts: ['no stressed stem in Hunspell'] };
}

function findUnstressedStem(infinitive, reference) {
  const [imperfect] = splitAlternatives(reference.verbs?.get(infinitive)?.imperfect3);
  if (imperfect?.endsWith('va')) {
    return getStem(infinitive, imperfect.replace(/[ae]va$/, ''));
  }
  const candidates = [getStem(infinitive), ...listVowelAlternations(infinitive, reference)];
  const ending = infinitive.endsWith('ar') ? 'ava' : 'eva';
  return filterStems(infinitive, candidates, [ending], reference)[0] ?? getStem(infinitive);
}

function findThemeVowel(infinitive, unstressedStem, reference) {
  const listPlurals = (vowel) =>
    inflectStem(infinitive, unstressedStem, [`${vowel}n`, `${vowel}s`]);
  const vowels = listThemeVowels(infinitive);
  const listedVowels = vowels.filter((vowel) =>
    listPlurals(vowel).every((text) => isInHunspell(text, reference)),
  );
  return selectMostFrequent(listedVowels, reference, listPlurals) ?? vowels[0];
}

/** Finds the `stems` argument of `conjugateVerb` in the reference. Returns `{ stems, doubts }`. */
export function findVerbStems(infinitive, reference) {
  const { stressedStem, doubts } = findStressedStem(infinitive, reference);
  const unstressedStem = findUnstressedStem(infinitive, reference);
  const themeVowel = findThemeVowel(infinitive, unstressedStem, reference);
  return { stems: { stressedStem, unstressedStem, themeVowel }, doubts };
}
