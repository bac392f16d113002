import { DEGREE_ADVERBS, NUMERALS, createWordSet } from '../lexicon/functionWords.mjs';
import { NOUN_INFLECTIONS, PLURALS, hasOverlap, intersectLists } from '../lexicon/inflections.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isNominal,
  isNoun,
  isPersonalPronoun,
  isPreposition,
  isUnambiguousVerb,
  startsClause,
} from './tokenQueries.mjs';

// These adjectives modify a following noun even where they have a noun homograph.
const PRENOMINAL_ADJECTIVES = createWordSet(`
  bien bi grond pign niev vegl giuven emprem secund tierz quart davos auter entir medem agen
  proxim liung cuort ault bass ferm car pauper ver sulet mez meglier schliet gries different
  ulteriur pauc singul numerus vargau tal cert impurtont spir mender endretg dretg biar`);
// An unlisted word after one of these is a noun of its gender and number.
const ARTICLES = createWordSet('il la ils las in ina dil dalla dils dallas');
// Determiners that also stand alone as pronouns.
const PRONOUN_HOMOGRAPHS = createWordSet('el ella els ellas');

export function listNominalInflections(token) {
  return [...token.nounInflections, ...token.adjectiveInflections, ...token.nameInflections];
}

/** True if `token` is el, ella, els or ellas in the sense "in the". */
export function isLocativeArticle(token) {
  const { previous, next } = token;
  if (!PRONOUN_HOMOGRAPHS.has(token.form) || isPreposition(previous)) {
    return false;
  }
  if (!(isNoun(next) || modifiesNextNoun(next)) || next.isInfinitive) {
    return false;
  }
  const person = token.form.endsWith('s') ? 'els' : 'el';
  const hasSubject =
    isPersonalPronoun(previous.previous) && !isPreposition(previous.previous.previous);
  // Before an inverted el or ella the verb is "eis".
  const canBeInvertedSubject =
    previous.persons.includes(person) &&
    !hasSubject &&
    !(previous.form === 'ei' && isNoun(previous.previous));
  const canBePredicate = isAdjectival(next) && !modifiesNextNoun(next);
  const canBeUnlistedVerb =
    startsClause(token) &&
    next.form.endsWith('a') &&
    !next.next.isBoundary &&
    !hasVerbInClause(next);
  const canBeVerb =
    !isUnambiguousVerb(previous) &&
    (next.isLikelyVerb || next.persons.includes(person) || canBeUnlistedVerb);
  if (hasSubject && canBeFiniteVerb(previous)) {
    return !canBePredicate && !next.canBeAdverb;
  }
  return !canBeInvertedSubject && !canBePredicate && !canBeVerb;
}

/** True if `token` is the noun "egl" (eye), and not "in the". */
export function isNounEgl({ form, previous }) {
  return form === 'egl' && (Boolean(previous.determiner) || isPreposition(previous));
}

function canBePronoun({ determiner, form }) {
  return (
    !form.endsWith("'") && ['demonstrative', 'indefinite', 'quantifier'].includes(determiner.kind)
  );
}

/** True if `token` is a determiner in its context, and not a pronoun homograph. */
export function isDeterminer(token) {
  const { determiner, form, next } = token;
  if (!determiner || isNounEgl(token)) {
    return false;
  }
  if (PRONOUN_HOMOGRAPHS.has(form)) {
    return isLocativeArticle(token);
  }
  const precedesInvertedVerb =
    isPersonalPronoun(next.next) && !isLocativeArticle(next.next) && !hasVerbInClause(next);
  if (canBePronoun(token) && precedesInvertedVerb) {
    return false;
  }
  if (!next.isLikelyVerb || (!canBePronoun(token) && form !== 'igl')) {
    return true;
  }
  const person = hasOverlap(determiner.inflections, PLURALS) ? 'els' : 'el';
  if (isAdjectival(next) && next.participleLemmas.length > 0 && !isNoun(next)) {
    return false;
  }
  const canBeSubject =
    determiner.kind !== 'indefinite' && !isPreposition(token.previous) && !hasVerbInClause(next);
  return isNominal(next) && !(canBeSubject && next.persons.includes(person));
}

/** True if `token` is an adjective in front of its noun. */
export function modifiesNextNoun(token) {
  const { next } = token;
  if (isPreposition(token) && !(token.form === 'davos' && token.previous.determiner)) {
    return false;
  }
  const isUsuallyPrenominal = token.adjectiveLemmas.some((lemma) =>
    PRENOMINAL_ADJECTIVES.has(lemma),
  );
  if (isUsuallyPrenominal) {
    const canBeVerb =
      next.isLikelyVerb &&
      !hasOverlap(token.adjectiveInflections, next.nounInflections) &&
      !next.next.isBoundary &&
      !hasVerbInClause(next);
    return !canBeVerb && (isNoun(next) || modifiesNextNoun(next));
  }
  return (
    token.adjectiveLemmas.length > 0 &&
    token.participleLemmas.length === 0 &&
    !isNoun(token) &&
    isNoun(next) &&
    !next.isLikelyVerb
  );
}

/** True if `token` is "meins" (minus) in a time of day, and not the noun "month": las nov meins tschun. */
function isClockMinus({ form, previous, next }) {
  const followsHour =
    (NUMERALS.has(previous.form) || previous.form === 'ina') &&
    /(las|l')$/.test(previous.previous.form);
  return form === 'meins' && followsHour && !next.isBoundary;
}

/** True if `token` only looks like the head of a phrase: quella davos la casa, ils rodund 200. */
function isFunctionWordInContext(token) {
  const { next } = token;
  const precedesObject =
    (next.determiner && next.determiner.kind !== 'fused') ||
    isPersonalPronoun(next) ||
    next.nameKind ||
    ['mei', 'tei'].includes(next.form);
  const modifiesNumber = token.precedesDigit && isAdjectival(token) && !isNoun(token);
  return (isPreposition(token) && precedesObject) || modifiesNumber || isClockMinus(token);
}

/** Lists the inflections of `head` after `determiner`; none if it cannot head a noun phrase. */
function listHeadInflections(head, determiner) {
  const inflections = intersectLists(NOUN_INFLECTIONS, listNominalInflections(head));
  const isSingleName = head.nameKind && !head.next.nameKind;
  const isUnlisted = isSingleName || (!head.isKnown && !head.nameKind && head.form !== '');
  if (isUnlisted && ARTICLES.has(determiner?.form) && inflections.length === 0) {
    return determiner.determiner.inflections;
  }
  const canBeHead = isNoun(head) || (determiner && (isAdjectival(head) || isSingleName));
  return canBeHead && !isFunctionWordInContext(head) ? inflections : [];
}

/**
 * Parses the noun phrase that starts at `first`, up to its head. Returns
 * `{ first, determiner, numeral, adjectives, head, inflections }` or null. `inflections` holds what
 * the head allows, narrowed by the determiner where they agree.
 */
export function parseNounPhrase(first) {
  const determiner = isDeterminer(first) ? first : null;
  let current = determiner ? first.next : first;
  const numeral = NUMERALS.has(current.form) ? current : null;
  if (numeral) {
    current = current.next;
  }

  const adjectives = [];
  while (modifiesNextNoun(current) || isDegreeAdverb(current)) {
    if (!isDegreeAdverb(current)) {
      adjectives.push(current);
    }
    current = current.next;
  }

  const head = current;
  const headInflections = listHeadInflections(head, determiner);
  if (headInflections.length === 0) {
    return null;
  }
  const shared = intersectLists(headInflections, determiner?.determiner.inflections ?? []);
  const inflections = shared.length > 0 ? shared : headInflections;
  return { first, determiner, numeral, adjectives, head, inflections };
}

export function isDegreeAdverb(token) {
  return (
    DEGREE_ADVERBS.has(token.form) &&
    (token.isAdverb || modifiesNextNoun(token.next)) &&
    isAdjectival(token.next)
  );
}

/** Lists the noun phrases among `tokens`, without overlap. */
export function listNounPhrases(tokens) {
  const phrases = [];
  for (const token of tokens) {
    const isConsumed = token.start < (phrases.at(-1)?.head.end ?? 0);
    const phrase = isConsumed ? null : parseNounPhrase(token);
    if (phrase) {
      phrases.push(phrase);
    }
  }
  return phrases;
}
