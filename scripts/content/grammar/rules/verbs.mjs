import { NUMERALS } from '../lexicon/functionWords.mjs';
import { MASCULINE, formatAlternatives, hasOverlap } from '../lexicon/inflections.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import { listNominalInflections, modifiesNextNoun } from '../syntax/nounPhrases.mjs';
import { findSubject, findSubjectAfter } from '../syntax/subjects.mjs';
import {
  canBeFiniteVerb,
  isAdjectival,
  isConjunction,
  isCopula,
  isNominal,
  isNoun,
  isPersonalPronoun,
  listClauseTokensAfter,
  skipTokens,
  startsClause,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const ESSER_PARTICIPLE_LEMMAS = ['esser', 'ir', 'vegnir'];

function listPersons(verb) {
  // These first persons have a short variant that equals the third: jeu era, jeu vegn.
  const hasShortVariant = /(^era|[aeu]va|[tv]egn|^crei)$/.test(verb.form);
  return hasShortVariant ? [...verb.persons, 'jeu'] : verb.persons;
}

/** Returns the form that `verb` must take before its inverted `pronoun`, if that form is special. */
function getInvertedForm(verb, pronoun) {
  if (pronoun.form === 'ins') {
    // A subjunctive in -i keeps its form.
    const takesSuffix = verb.persons.includes('el') && /([aeou]|ei)$/.test(verb.form);
    return takesSuffix ? `${verb.form}n` : null;
  }
  return verb.form === 'ei' && ['el', 'ella', 'ei'].includes(pronoun.form) ? 'eis' : null;
}

function canBeArticle({ determiner, next }) {
  const startsNounPhrase = modifiesNextNoun(next) || !isAdjectival(next);
  return (
    determiner &&
    startsNounPhrase &&
    !isCopula(next) &&
    hasOverlap(determiner.inflections, listNominalInflections(next))
  );
}

function isInvertedForm(verb, pronoun) {
  if (pronoun.form === 'ins') {
    return verb.persons.includes('els') || verb.form === 'eis';
  }
  return verb.form === 'eis' && ['el', 'ella', 'ei'].includes(pronoun.form);
}

function hasObjectAfter(verb) {
  const { determiner, nounInflections, participleLemmas, isInfinitive } = verb.next;
  return (
    Boolean(determiner) ||
    (nounInflections.length > 0 && participleLemmas.length === 0 && !isInfinitive)
  );
}

/** True if a noun subject that disagrees with `verb` can instead be its object or predicate. */
function hasAlternativeSubject(verb, subject) {
  const other = subject.first.start < verb.start ? findSubjectAfter(verb) : null;
  const hasOmittedSubject =
    (verb.isImperative && subject.first.start > verb.start) ||
    (verb.persons.includes('ti') && !(subject.first.start < verb.start && hasObjectAfter(verb)));
  const isCoordinated =
    verb.persons.includes('els') &&
    subject.first.start > verb.start &&
    isConjunction(listClauseTokensAfter(verb).at(-1).next);
  const isAmount = NUMERALS.has(subject.first.form) && isCopula(verb);
  return (
    isCoordinated ||
    isAmount ||
    subject.canBeAdverbial ||
    hasOmittedSubject ||
    hasOverlap(other?.persons ?? [], verb.persons)
  );
}

export function checkSubjectAgreement(verb) {
  const subject = isClauseVerb(verb) && findSubject(verb);
  if (!subject) {
    return null;
  }
  const span = [subject.first, subject.last, verb];
  if (subject.first === verb.next) {
    const invertedForm = getInvertedForm(verb, subject.first);
    if (invertedForm && !canBeArticle(subject.first)) {
      return createFault('inverted-verb', span, `expected "${invertedForm} ${subject.first.text}"`);
    }
    if (isInvertedForm(verb, subject.first)) {
      return null;
    }
  }
  if (hasOverlap(subject.persons, listPersons(verb))) {
    return null;
  }
  if (!subject.isPronoun && hasAlternativeSubject(verb, subject)) {
    return null;
  }
  return createFault(
    'subject-verb-agreement',
    span,
    `expected the verb form for ${formatAlternatives(subject.persons)}; "${verb.text}" is the form for ${formatAlternatives(verb.persons)}`,
  );
}

export function checkFiniteVerbAfterPronoun(token) {
  const { next } = token;
  const isNonFinite = (next.isInfinitive || next.isImperative) && !canBeFiniteVerb(next);
  if (
    !isPersonalPronoun(token) ||
    !token.startsSentence ||
    !isNonFinite ||
    (token.determiner && isNominal(next))
  ) {
    return null;
  }
  return createFault(
    'subject-verb-agreement',
    [token, next],
    `expected a finite verb after "${token.text}"`,
  );
}

export function checkImpersonalSubject(token) {
  if (token.form !== 'ei' || token.next.form !== 'ei' || !startsClause(token)) {
    return null;
  }
  return createFault(
    'impersonal-subject',
    [token, token.next],
    'expected "igl ei", or "eis ei" when inverted',
  );
}

export function checkPerfectAuxiliary(verb) {
  if (!verb.verbLemmas.includes('haver')) {
    return null;
  }
  const participle = skipTokens(verb.next, (token) => token.isAdverb || isPersonalPronoun(token));
  if (
    participle.participleLemmas.length === 0 ||
    isNoun(participle) ||
    modifiesNextNoun(participle)
  ) {
    return null;
  }
  if (hasOverlap(participle.participleLemmas, ESSER_PARTICIPLE_LEMMAS)) {
    return createFault(
      'perfect-auxiliary',
      [verb, participle],
      `expected a form of "esser" with "${participle.text}"`,
    );
  }
  return participle.adjectiveInflections.includes(MASCULINE)
    ? null
    : createFault(
        'perfect-auxiliary',
        [verb, participle],
        'expected the plain participle after "haver"',
      );
}
