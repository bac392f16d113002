import {
  COORDINATORS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../lexicon/functionWords.mjs';

export function isNoun(token) {
  return token.nounInflections.length > 0;
}

/** True for adjectives and participles. */
export function isAdjectival(token) {
  return token.adjectiveInflections.length > 0;
}

export function isNominal(token) {
  return isNoun(token) || isAdjectival(token);
}

/** True if `token` has a finite reading, whatever its other readings. */
export function canBeFiniteVerb(token) {
  return token.persons.length > 0;
}

/** True if `token` has no reading but the finite one. */
export function isUnambiguousVerb(token) {
  return token.isLikelyVerb && !isNominal(token);
}

export function isPreposition(token) {
  return (
    PREPOSITIONS.has(token.form) ||
    (['plein', 'spir'].includes(token.form) && isNominal(token.next))
  );
}

export function startsPrepositionalPhrase(token) {
  return isPreposition(token) || token.determiner?.kind === 'fused';
}

export function isConjunction(token) {
  return COORDINATORS.has(token.form) || SUBORDINATORS.has(token.form);
}

export function startsClause({ previous }) {
  return (
    previous.isBoundary ||
    isConjunction(previous) ||
    (previous.form === 'mo' && previous.previous.isBoundary)
  );
}

export function isPersonalPronoun(token) {
  return PERSONAL_PRONOUNS.has(token.form);
}

export function startsWithVowel(token) {
  return /^[aeiouàèéìòù]/i.test(token.text) && !/^\p{Lu}{2}/u.test(token.text);
}

/** Words in h-, j- and y- and abbreviations count as neither vowel nor consonant: usage varies. */
export function startsWithConsonant(token) {
  return /^[b-df-gk-np-tv-xz]/i.test(token.text) && /^.\p{Ll}/u.test(token.text);
}

/** Returns the first token from `token` onwards for which `predicate` is false, or the boundary. */
export function skipTokens(token, predicate) {
  let current = token;
  while (!current.isBoundary && predicate(current)) {
    current = current.next;
  }
  return current;
}

export function skipAdverbs(token) {
  return skipTokens(token, (current) => current.isAdverb);
}

/** Lists, in text order, the tokens between `token` and the last boundary or subordinator. */
export function listClauseTokensBefore(token) {
  const tokens = [];
  let current = token.previous;
  while (!current.isBoundary && !SUBORDINATORS.has(current.form)) {
    tokens.unshift(current);
    current = current.previous;
  }
  return tokens;
}

/** Lists the tokens between `token` and the next boundary or conjunction. */
export function listClauseTokensAfter(token) {
  const tokens = [];
  for (
    let current = token.next;
    !current.isBoundary && !isConjunction(current);
    current = current.next
  ) {
    tokens.push(current);
  }
  return tokens;
}

const COPULAS = ['esser', 'vegnir', 'restar', 'daventar', 'star', 'parer'];

/** True for any form of a verb that links a subject to an agreeing adjective or participle. */
export function isCopula(token) {
  return COPULAS.some(
    (lemma) => token.verbLemmas.includes(lemma) || token.participleLemmas.includes(lemma),
  );
}

/** True if the clause of `token` has another word that is certainly a finite verb. */
export function hasVerbInClause(token) {
  const tokensBefore = listClauseTokensBefore(token);
  const tokens = [
    ...tokensBefore.slice(tokensBefore.findLastIndex(isConjunction) + 1),
    ...listClauseTokensAfter(token),
  ];
  return tokens.some(
    (other) => isUnambiguousVerb(other) && !(other.isAdverb && other.start > token.start),
  );
}
