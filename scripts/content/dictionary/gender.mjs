import { getRows } from './attestation.mjs';
import { findOccurrences } from './corpus.mjs';

// Determiners and prenominal adjectives that show the gender of the next word.
const MODIFIER_PATTERNS = {
  m: /^(in|(d?i|a|si|pi|cu|tie)(ls?|gl)|egl|[mts]iu|[mts]es|[nv]ies|quests?|negin|entgins|gronds?|niev|novs|buns|bials|emprems?|auters?|entir|biars)$/,
  f: /^(ina|in'|(l|dall|all|sill|cull|tiell)(as?|')|([mts]i|[nv]oss|quest|negin|entgin|grond|nov|bun|bial|emprem|autr|entir|biar|pintg)as?)$/,
};
const MIN_ARTICLE_SHARE = 0.8;
const MAX_ARTICLE_WEIGHT = 3;
const DICTIONARY_PAIR_WEIGHT = 2;
const MIN_CONFIRMED_SCORE = 2;

function countArticles(headword, gender, rows, reference) {
  const corpusCount = findOccurrences(headword, reference).filter(({ tokens, index }) =>
    MODIFIER_PATTERNS[gender].test(tokens[index - 1] ?? ''),
  ).length;
  // The tables count in the same corpus, so the counts overlap and must not be added.
  const column = gender === 'm' ? 'masc_articles' : 'fem_articles';
  return Math.max(corpusCount, ...rows.map((row) => row[column]));
}

function listArticleEvidence(headword, rows, reference) {
  const counts = {
    m: countArticles(headword, 'm', rows, reference),
    f: countArticles(headword, 'f', rows, reference),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0 && count >= (counts.m + counts.f) * MIN_ARTICLE_SHARE)
    .map(([gender, count]) => ({
      gender,
      source: `articles ${count} of ${counts.m + counts.f}`,
      weight: Math.min(count, MAX_ARTICLE_WEIGHT),
    }));
}

/** Lists what each independent source says about a noun's gender as `{ gender, source, weight }`. */
export function listGenderEvidence(headword, reference) {
  const nounRows = getRows(reference.nouns, headword);
  const consultRows = getRows(reference.consultGenders, headword);

  const tableEvidence = nounRows
    .filter((row) => ['pair', 'elision', 'ending-guess'].includes(row.gender_evidence))
    .map(({ gender, gender_evidence: source }) => ({
      gender,
      source,
      weight: source === 'pair' ? DICTIONARY_PAIR_WEIGHT : 1,
    }));
  const learnerGenders = new Set([
    ...consultRows.map((row) => row.mypledari_gender),
    ...getRows(reference.consultGlosses, headword).map((row) => row.gender),
  ]);
  const learnerEvidence = ['m', 'f']
    .filter((gender) => learnerGenders.has(gender))
    .map((gender) => ({ gender, source: "learner's dictionary", weight: 1 }));

  return [
    ...listArticleEvidence(headword, [...nounRows, ...consultRows], reference),
    ...tableEvidence,
    ...learnerEvidence,
  ];
}

/** Returns the weight for `gender` minus the weight against it. An ending never counts against. */
function scoreGender(gender, evidence) {
  return evidence
    .filter((item) => item.gender === gender || item.source !== 'ending-guess')
    .reduce((score, item) => score + (item.gender === gender ? item.weight : -item.weight), 0);
}

export function isGenderConfirmed(gender, evidence) {
  return scoreGender(gender, evidence) >= MIN_CONFIRMED_SCORE;
}

/** Returns the gender with the higher score, or null on a tie. */
export function selectGender(evidence) {
  const difference = scoreGender('m', evidence) - scoreGender('f', evidence);
  if (difference === 0) {
    return null;
  }
  return difference > 0 ? 'm' : 'f';
}

export function formatGenderEvidence(evidence) {
  return evidence.map(({ gender, source }) => `${gender}: ${source}`).join('; ') || 'no evidence';
}

export function isGenderRefuted(gender, evidence) {
  return isGenderConfirmed(gender === 'm' ? 'f' : 'm', evidence);
}
