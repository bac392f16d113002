import {
  FEMININE_PLURAL,
  MASCULINE,
  MASCULINE_PLURAL,
  PLURALS,
  PREDICATIVE,
  formatAlternatives,
  hasOverlap,
} from '../lexicon/inflections.mjs';
import { DETERMINERS } from '../lexicon/functionWords.mjs';
import { isNounEgl, listNominalInflections, parseNounPhrase } from '../syntax/nounPhrases.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isConjunction,
  isCopula,
  isNoun,
  isPersonalPronoun,
  isPreposition,
  startsWithConsonant,
  startsWithVowel,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const ATTRIBUTIVE_DEMONSTRATIVES = new Map([
  ['quel', 'quei'],
  ['tschel', 'tschei'],
]);
// These stand alone more often than before a noun.
const SUBJECT_DETERMINERS = ['negin', 'lez'];
const NOUN_SUFFIX_PATTERN = /(iun|tad|ment|[ai]da|etta|[eo]nza|ientscha)s?$/;
const NUMERAL_INFLECTIONS = { dus: [MASCULINE_PLURAL], duas: [FEMININE_PLURAL] };

/** True if the determiner can be a pronoun, with `head` as its predicate or participle. */
function canBePronounAndPredicate({ determiner, numeral, adjectives, head }) {
  const canBeVerbal = canBeFiniteVerb(head) || head.participleLemmas.length > 0 || !isNoun(head);
  if (SUBJECT_DETERMINERS.includes(determiner.form) && adjectives.length === 0 && canBeVerbal) {
    return true;
  }
  if (determiner.determiner.kind !== 'demonstrative' || isPreposition(determiner.previous)) {
    return false;
  }
  if (determiner.previous.isBoundary) {
    return false;
  }
  const canBeUninflected = adjectives.length === 0 && head.adjectiveInflections.includes(MASCULINE);
  // A predicate noun ends its phrase: ei quei aua?
  const canBePredicateNoun =
    determiner.form === 'quei' &&
    isCopula(determiner.previous) &&
    (head.next.isBoundary ||
      isPreposition(head.next) ||
      isConjunction(head.next) ||
      head.form === 'caussa');
  // An amount follows its inverted subject: cul paun fa quei trenta francs.
  const precedesAmount =
    determiner.form === 'quei' && numeral && canBeFiniteVerb(determiner.previous);
  return canBeUninflected || canBePredicateNoun || precedesAmount;
}

/** True if, in an open text, the head's inflection is a guess or the determiner can be a pronoun. */
function isUncertainPhrase({ determiner, head }) {
  const { kind } = determiner.determiner;
  const isGuessed = !head.isKnown && !head.nameKind && !NOUN_SUFFIX_PATTERN.test(head.form);
  const canBePronoun =
    isPersonalPronoun(determiner) ||
    (kind === 'quantifier' && (isAdjectival(head) || canBeFiniteVerb(head)));
  return head.isInOpenText && (isGuessed || canBePronoun);
}

function listAgreeingForms({ paradigm = {} }, inflections) {
  return Object.values(paradigm).filter((form) =>
    hasOverlap(DETERMINERS.get(form).inflections, inflections),
  );
}

export function checkDeterminerAgreement(phrase) {
  const { determiner, head, inflections } = phrase;
  if (!determiner || hasOverlap(determiner.determiner.inflections, inflections)) {
    return null;
  }
  const isNominalizedInfinitive =
    head.isInfinitive && determiner.determiner.inflections.includes(MASCULINE);
  // "L'auter" is the one masculine that takes the elided article.
  const isElidedAuter = determiner.form.endsWith("l'") && determiner.next.form === 'auter';
  // A superlative predicate takes -s: el ei il pli gronds.
  const isSuperlative =
    determiner.form === 'il' &&
    head.previous.form === 'pli' &&
    head.adjectiveInflections.includes(PREDICATIVE);
  if (
    isUncertainPhrase(phrase) ||
    isSuperlative ||
    isElidedAuter ||
    canBePronounAndPredicate(phrase) ||
    isNominalizedInfinitive
  ) {
    return null;
  }
  const forms = listAgreeingForms(determiner.determiner, inflections).map((form) => `"${form}"`);
  return createFault(
    'determiner-agreement',
    [determiner, head],
    `"${head.text}" is ${formatAlternatives(inflections)}: expected ${formatAlternatives(forms) || 'a determiner that agrees'}`,
  );
}

export function checkNumeralAgreement({ numeral, head }) {
  if (
    !numeral ||
    !isNoun(head) ||
    head.isLikelyVerb ||
    head.canBeAdverb ||
    head.participleLemmas.length > 0
  ) {
    return null;
  }
  const expected = NUMERAL_INFLECTIONS[numeral.form] ?? PLURALS;
  // Some units of measure are invariable: tschien pertschien.
  const canBeUnit = head.isInOpenText && !hasOverlap(head.nounInflections, PLURALS);
  if (canBeUnit || hasOverlap(expected, listNominalInflections(head))) {
    return null;
  }
  return createFault(
    'numeral-agreement',
    [numeral, head],
    `expected a ${formatAlternatives(expected)} noun after "${numeral.text}"`,
  );
}

export function checkArticleForm(token) {
  const { determiner, next } = token;
  if (!determiner?.paradigm || isNounEgl(token)) {
    return null;
  }
  const { kind, slot, paradigm } = determiner;
  const report = (expectedSlot, sound) =>
    createFault(
      'article-form',
      [token, next],
      `expected "${paradigm[expectedSlot]}" before a ${sound}`,
    );

  if (slot.endsWith('BeforeVowel')) {
    return startsWithConsonant(next) ? report(slot.replace('BeforeVowel', ''), 'consonant') : null;
  }
  const vowelSlot = `${slot}BeforeVowel`;
  const isArticle = ['definite', 'indefinite', 'fused'].includes(kind);
  const isPronoun = /^(el|ella|ina)$/.test(token.form) && !parseNounPhrase(token);
  // Native writers often leave "ina" and fused feminines such as "dalla" whole before a vowel,
  // and "la" before i-.
  const isOptional = slot === 'feminine' && (kind !== 'definite' || next.form.startsWith('i'));
  const needsVowelForm =
    isArticle &&
    !isOptional &&
    !isPronoun &&
    paradigm[vowelSlot] &&
    startsWithVowel(next) &&
    !next.nameKind;
  return needsVowelForm ? report(vowelSlot, 'vowel') : null;
}

export function checkArticleBeforePossessive(token) {
  const { determiner, next } = token;
  const isArticle =
    ['definite', 'fused'].includes(determiner?.kind) && !/^el(la)?s?$/.test(token.form);
  if (!isArticle || next.determiner?.kind !== 'possessive' || !parseNounPhrase(next)) {
    return null;
  }
  return createFault(
    'article-before-possessive',
    [token, next],
    'expected no article before a possessive and its noun',
  );
}

export function checkDemonstrativeForm(token) {
  const expected = ATTRIBUTIVE_DEMONSTRATIVES.get(token.form);
  const phrase = expected && parseNounPhrase(token.next);
  if (!phrase || phrase.determiner || !phrase.inflections.includes(MASCULINE)) {
    return null;
  }
  const { next, previous } = token;
  const canBePredicate =
    next.isLikelyVerb ||
    next.participleLemmas.length > 0 ||
    next.adjectiveInflections.includes(PREDICATIVE) ||
    next.isInfinitive;
  if (
    canBePredicate &&
    (!isPreposition(previous) ||
      (next.isLikelyVerb && !hasVerbInClause(next) && !next.next.isBoundary))
  ) {
    return null;
  }
  return createFault('demonstrative-form', [token, next], `expected "${expected}" before a noun`);
}

export function checkTutBeforeArticle(token) {
  const isInflected = ['tuts', 'tutta', 'tuttas'].includes(token.form);
  if (
    !isInflected ||
    !['definite', 'possessive', 'demonstrative'].includes(token.next.determiner?.kind)
  ) {
    return null;
  }
  return createFault(
    'tut-before-article',
    [token, token.next],
    'expected uninflected "tut" before a determiner',
  );
}
