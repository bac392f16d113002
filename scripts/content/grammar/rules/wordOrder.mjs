import { COORDINATORS, OPENING_ADVERBS } from '../lexicon/functionWords.mjs';
import { hasOverlap } from '../lexicon/inflections.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import { isDeterminer, parseNounPhrase } from '../syntax/nounPhrases.mjs';
import { ADVERBIAL_NOUN_PATTERN } from '../syntax/subjects.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isNominal,
  isPersonalPronoun,
  isPreposition,
  listClauseTokensAfter,
  skipAdverbs,
  skipTokens,
  startsPrepositionalPhrase,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const TIME_ADVERBS = ['oz', 'ier', 'damaun', 'uonn', 'savens', 'mintgaton'];
const OPENING_SUBORDINATORS = ['sche', "sch'", 'cu'];
const CONJUNCTIONS_WITH_CHE = [
  'cura',
  'cu',
  'perquei',
  'avon',
  'suenter',
  'duront',
  'dapi',
  'schebein',
];
const DAYTIME_PATTERN = /^(sera|endamaun|damaun|suentermiezdi|avonmiezdi)$/;
const QUESTION_WORDS = ['tgei', 'nua', 'co', 'cura', 'daco', 'danunder'];
// English puts the equivalents of these between subject and verb.
const FREQUENCY_ADVERBS = ['mai', 'adina', 'savens', 'mintgaton', 'magari', 'beinduras'];
const OTHER_SUBJECT_PRONOUNS = ['ei', 'igl', 'quei'];

function skipNounPhrase(first) {
  if (first.nameKind) {
    return skipTokens(first, (token) => token.nameKind);
  }
  const phrase = parseNounPhrase(first);
  return (
    phrase &&
    skipTokens(
      phrase.head.next,
      (token) =>
        isAdjectival(token) &&
        !token.isLikelyVerb &&
        hasOverlap(token.adjectiveInflections, phrase.inflections),
    )
  );
}

/** True if `first` starts a phrase of time or place: la sera, a Glion. */
function startsAdverbial(first) {
  return startsPrepositionalPhrase(first) || ADVERBIAL_NOUN_PATTERN.test(first.next.form);
}

function isOpeningAdverb(token) {
  return OPENING_ADVERBS.has(token.form) || (token.isAdverb && token.form.endsWith('mein'));
}

/** Returns the last word of the conjunction that opens the sentence at `first`, or null. */
function findOpeningSubordinator(first) {
  if (!first.startsSentence) {
    return null;
  }
  if (CONJUNCTIONS_WITH_CHE.includes(first.form) && ['che', "ch'"].includes(first.next.form)) {
    return first.next;
  }
  return OPENING_SUBORDINATORS.includes(first.form) ? first : null;
}

/** Returns the token after the adverb, phrase or subordinate clause at `first`, or null. */
function skipOpeningPhrase(first) {
  const subordinator = findOpeningSubordinator(first);
  if (subordinator) {
    return listClauseTokensAfter(subordinator).at(-1)?.nextAfterComma;
  }
  if (
    first.startsSentence &&
    QUESTION_WORDS.includes(first.form) &&
    isPersonalPronoun(first.next)
  ) {
    return first.next;
  }
  if (first.form === 'suenter' && isPersonalPronoun(first.next)) {
    return first.next.next.next.determiner ? null : first.next;
  }
  const start = isPreposition(first) ? first.next : first;
  if (isOpeningAdverb(start)) {
    if (start.next.isBoundary && TIME_ADVERBS.includes(start.form) && start.startsSentence) {
      return start.nextAfterComma;
    }
    const next = skipAdverbs(start.next);
    return DAYTIME_PATTERN.test(next.form) ? next.next : next;
  }
  const isRelativePronoun = [start, start.next].some(({ form }) => /^quala?s?$/.test(form));
  // After a comma, a phrase can continue a list in the previous clause.
  if (isRelativePronoun || (first.isInOpenText && !first.startsSentence)) {
    return null;
  }
  return start === first && !first.determiner ? null : skipNounPhrase(start);
}

/** Returns the finite verb directly after the subject that starts at `first`, or null. */
function findVerbAfterSubject(first, { allowsNounSubject }) {
  const isPronoun = isPersonalPronoun(first) || OTHER_SUBJECT_PRONOUNS.includes(first.form);
  if (
    isPronoun &&
    canBeFiniteVerb(first.next) &&
    !isDeterminer(first) &&
    !hasVerbInClause(first.next)
  ) {
    const isVerbAndAdverb =
      first.form === 'ei' && (first.next.canBeAdverb || isNominal(first.next));
    return isVerbAndAdverb ? null : first.next;
  }
  const isNounSubject = first.nameKind || (first.determiner && !startsAdverbial(first));
  const verb = allowsNounSubject && isNounSubject ? skipNounPhrase(first) : null;
  const hasInvertedSubject =
    verb && (isPersonalPronoun(verb.next) || verb.next.form === 'ei') && !isDeterminer(verb.next);
  return verb?.isLikelyVerb && !hasInvertedSubject && isClauseVerb(verb) ? verb : null;
}

export function checkVerbSecond(token) {
  const { previous } = token;
  const opensClause =
    previous.isBoundary ||
    ((COORDINATORS.has(previous.form) || previous.form === 'mo') && isOpeningAdverb(token));
  const subject = opensClause && token.form !== 'ei' && skipOpeningPhrase(token);
  const allowsNounSubject =
    isOpeningAdverb(token) ||
    (!token.isInOpenText && token.startsSentence && startsAdverbial(token));
  const verb = subject && findVerbAfterSubject(subject, { allowsNounSubject });
  if (!verb) {
    return null;
  }
  return createFault(
    'verb-second',
    [token, verb],
    `expected the verb "${verb.text}" in second position, before the subject`,
  );
}

export function checkAdverbPosition(adverb) {
  const { previous: subject, next: verb } = adverb;
  const followsSubject = isPersonalPronoun(subject) && subject.startsSentence;
  if (!FREQUENCY_ADVERBS.includes(adverb.form) || !followsSubject || !canBeFiniteVerb(verb)) {
    return null;
  }
  return createFault(
    'verb-second',
    [subject, verb],
    `expected "${adverb.text}" after the verb "${verb.text}"`,
  );
}
