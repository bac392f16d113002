import { NUMERALS } from '../lexicon/functionWords.mjs';
import { MASCULINE, formatAlternatives, hasOverlap } from '../lexicon/inflections.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import { listNominalInflections, modifiesNextNoun } from '../syntax/nounPhrases.mjs';
import { findSubject, findSubjectAfter, isUncertainSubject } from '../syntax/subjects.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isConjunction,
  isCopula,
  isNominal,
  isNoun,
  isPersonalPronoun,
  listClauseTokensAfter,
  skipTokens,
  startsClause,
  startsWithConsonant,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const VERBS_WITH_IMPERSONAL_SUBJECT = ['dar', 'far', 'ir', 'plover', 'never', 'vegnir', 'duvrar'];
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
  if (hasOverlap(subject.persons, listPersons(verb)) || isUncertainSubject(subject, verb)) {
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
  // The bare stem of Rumantsch Grischun is often a Sursilvan noun: jeu lavur.
  const isBareStem = token.form === 'jeu' && isNoun(next) && !hasVerbInClause(token);
  const isNonFinite =
    (next.isInfinitive || next.isImperative || isBareStem) && !canBeFiniteVerb(next);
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
  const { form, next } = token;
  if (!startsClause(token)) {
    return null;
  }
  const report = (cause) => createFault('impersonal-subject', [token, next], cause);
  if (next.form === 'ei') {
    return ['ei', 'i'].includes(form)
      ? report('expected "igl ei", or "eis ei" when inverted')
      : null;
  }
  const isImpersonalVerb =
    next.persons.includes('el') &&
    hasOverlap(next.verbLemmas, VERBS_WITH_IMPERSONAL_SUBJECT) &&
    startsWithConsonant(next);
  return ['i', 'igl'].includes(form) && isImpersonalVerb
    ? report(`expected "ei ${next.text}"`)
    : null;
}

/** Returns the token in the position of the participle or infinitive that `auxiliary` governs. */
function findMainVerb(auxiliary) {
  return skipTokens(auxiliary.next, (token) => token.isAdverb || isPersonalPronoun(token));
}

export function checkFutureParticle(verb) {
  if (!verb.verbLemmas.includes('vegnir') || !canBeFiniteVerb(verb)) {
    return null;
  }
  const infinitive = findMainVerb(verb);
  return infinitive.isInfinitive && !isAdjectival(infinitive)
    ? createFault('future', [verb, infinitive], `expected "a" or "ad" before "${infinitive.text}"`)
    : null;
}

export function checkPerfectAuxiliary(verb) {
  if (!verb.verbLemmas.includes('haver')) {
    return null;
  }
  const participle = findMainVerb(verb);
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
  // An inflected participle can be an attribute of the object.
  return participle.isInOpenText || participle.adjectiveInflections.includes(MASCULINE)
    ? null
    : createFault(
        'perfect-auxiliary',
        [verb, participle],
        'expected the plain participle after "haver"',
      );
}
