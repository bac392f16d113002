import {
  COORDINATORS,
  DEGREE_ADVERBS,
  MODAL_VERBS,
  createWordSet,
} from '../lexicon/functionWords.mjs';
import {
  MASCULINE,
  PLURALS,
  PREDICATIVE,
  formatAlternatives,
  hasOverlap,
} from '../lexicon/inflections.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import { modifiesNextNoun, parseNounPhrase } from '../syntax/nounPhrases.mjs';
import { findSubject, isUncertainSubject } from '../syntax/subjects.mjs';
import {
  isAdjectival,
  isConjunction,
  isCopula,
  isNoun,
  isPersonalPronoun,
  isPreposition,
  skipTokens,
  startsPrepositionalPhrase,
} from '../syntax/tokenQueries.mjs';
import { ADVERBIAL_ADJECTIVES } from './adjectives.mjs';
import { createFault } from './createFault.mjs';

// Adverbs that follow a copula and are spelled like an adjective.
const INVARIABLE_PREDICATES = createWordSet(`
  mal ditg tard baul lunsch datier maneivel damaneivel avunda spert plaun direct dabia pauc
  meins grad miez vieti nundetg mender dretg seniester sez tuts tons mesa rodund immediat`);
const ROLE_NOUNS = createWordSet('pur deputau emploiau delegau emprem secund tierz');

function isAdverbial(token) {
  const { next } = token;
  const modifiesNext =
    (DEGREE_ADVERBS.has(token.form) || ADVERBIAL_ADJECTIVES.has(token.form)) && isAdjectival(next);
  const isOpenClassAdverb = token.canBeAdverb && !token.isFunctionWord && !isAdjectival(token);
  return token.isAdverb || token.form === 'tut' || modifiesNext || isOpenClassAdverb;
}

function skipAttributes(head, inflections) {
  return skipTokens(
    head.next,
    (token) =>
      token.nameKind ||
      (token.participleLemmas.length === 0 && hasOverlap(token.adjectiveInflections, inflections)),
  );
}

/** Skips the adverbs from `token` onwards and, except in an open text, the prepositional phrases. */
function skipAdverbials(token) {
  const first = skipTokens(token, isAdverbial);
  if (first.isInOpenText || !startsPrepositionalPhrase(first)) {
    return first;
  }
  const object = isPreposition(first) ? first.next : first;
  const phrase = parseNounPhrase(object);
  const isSingleWord = object.nameKind || (object !== first && isPersonalPronoun(object));
  if (!isSingleWord && (!phrase || phrase.head.isInfinitive)) {
    return first;
  }
  const next = skipAdverbials(skipAttributes(phrase?.head ?? object, phrase?.inflections ?? []));
  const canBeAttribute =
    phrase?.head.next === next &&
    !isCopula(next) &&
    hasOverlap(next.adjectiveInflections, phrase.inflections);
  return canBeAttribute ? first : next;
}

function isPredicate(token) {
  const isAttribute =
    modifiesNextNoun(token) &&
    !isCopula(token) &&
    hasOverlap(token.adjectiveInflections, [
      ...token.next.nounInflections,
      ...token.next.adjectiveInflections,
    ]);
  return isAdjectival(token) && !isAttribute && !isPreposition(token);
}

/** Lists the adjectives and participles that are predicated of the subject from `token` onwards. */
function listPredicates(token) {
  const candidate = skipAdverbials(token);
  if (!isPredicate(candidate)) {
    return [];
  }
  if (isCopula(candidate)) {
    return [candidate, ...listPredicates(candidate.next)];
  }
  const conjunct =
    COORDINATORS.has(candidate.next.form) && skipTokens(candidate.next.next, isAdverbial);
  const isCoordinated =
    conjunct && isAdjectival(conjunct) && conjunct.next.isBoundary && !conjunct.isLikelyVerb;
  return isCoordinated && !token.isInOpenText ? [candidate, conjunct] : [candidate];
}

function findPredicateStart(verb, subject) {
  const { last } = subject;
  let start = verb.next;
  if (last.start > verb.start) {
    const afterAttributes = skipAttributes(last, last.nounInflections);
    start =
      afterAttributes.isBoundary && subject.first.determiner?.kind !== 'indefinite'
        ? last.next
        : afterAttributes;
  }
  if (isCopula(verb)) {
    return start;
  }
  const infinitive = skipAdverbials(start);
  return infinitive.isInfinitive && isCopula(infinitive) ? infinitive.next : null;
}

function canBeUninflected(predicate, subject) {
  const { form, next } = predicate;
  const isSentenceAdverb =
    ['segir', 'franc'].includes(form) && !next.isBoundary && !isConjunction(next);
  // After an adverbial of time the passive can be impersonal: la sera ei vegniu cantau.
  const canBeImpersonal =
    subject.canBeAdverbial &&
    predicate.participleLemmas.length > 0 &&
    !predicate.participleLemmas.includes('esser') &&
    predicate.adjectiveInflections.includes(MASCULINE);
  const hasAbstractSubject = ['medem', 'meglier', 'mender'].includes(subject.last.form);
  // A role or rank is a noun, without -s: el vegn pur.
  const isRole = ROLE_NOUNS.has(form) && subject.predicates.includes(PREDICATIVE);
  const modifiesPreposition = form === 'cuort' && ['avon', 'suenter'].includes(next.form);
  const isTutAuter = form === 'auter' && predicate.previous.form === 'tut';
  // A predicate noun does not agree with its subject.
  const canBeNoun =
    predicate.isInOpenText &&
    !subject.isPronoun &&
    !subject.isNeuter &&
    isNoun(predicate) &&
    predicate.participleLemmas.length === 0;
  return (
    canBeNoun ||
    isTutAuter ||
    INVARIABLE_PREDICATES.has(form) ||
    isRole ||
    modifiesPreposition ||
    isSentenceAdverb ||
    canBeImpersonal ||
    hasAbstractSubject
  );
}

export function checkPredicateAgreement(verb) {
  const isLinking = isCopula(verb) || hasOverlap(verb.verbLemmas, MODAL_VERBS);
  const subject = isLinking && isClauseVerb(verb) && findSubject(verb);
  const start =
    subject &&
    hasOverlap(subject.persons, [...verb.persons, ...(verb.form === 'eis' ? ['el'] : [])]) &&
    findPredicateStart(verb, subject);
  if (!start) {
    return null;
  }
  const isPluralVerb = !verb.persons.includes('el') && verb.persons.includes('els');
  const expected = subject.isNeuter && isPluralVerb ? [MASCULINE, ...PLURALS] : subject.predicates;
  const predicate = listPredicates(start).find(
    (token) => !hasOverlap(token.adjectiveInflections, expected),
  );
  if (!predicate || canBeUninflected(predicate, subject) || isUncertainSubject(subject, verb)) {
    return null;
  }
  const expectedText = subject.isNeuter ? 'plain form' : formatAlternatives(expected);
  return createFault(
    'predicative-agreement',
    [subject.first, verb, predicate],
    `expected the ${expectedText} of "${predicate.text}" with the subject "${subject.last.text}"`,
  );
}
