import { COORDINATORS, OPENING_ADVERBS } from '../lexicon/functionWords.mjs';
import { hasOverlap } from '../lexicon/inflections.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import { isDeterminer, parseNounPhrase } from '../syntax/nounPhrases.mjs';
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
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const TIME_ADVERBS = ['oz', 'ier', 'damaun', 'uonn', 'savens', 'mintgaton'];
const OPENING_SUBORDINATORS = ['sche', "sch'", 'cu'];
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

function isOpeningAdverb(token) {
  return OPENING_ADVERBS.has(token.form) || (token.isAdverb && token.form.endsWith('mein'));
}

/** Returns the token after the adverb, phrase or subordinate clause at `first`, or null. */
function skipOpeningPhrase(first) {
  if (
    first.startsSentence &&
    OPENING_SUBORDINATORS.includes(first.form) &&
    isPersonalPronoun(first.next)
  ) {
    return listClauseTokensAfter(first).at(-1).nextAfterComma;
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
    return /^(sera|endamaun|damaun|suentermiezdi|avonmiezdi)$/.test(next.form) ? next.next : next;
  }
  const isRelativePronoun = [start, start.next].some(({ form }) => /^quala?s?$/.test(form));
  if (isRelativePronoun) {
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
  const isNounSubject = first.nameKind || (first.determiner && first.determiner.kind !== 'fused');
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
  const verb =
    subject && findVerbAfterSubject(subject, { allowsNounSubject: isOpeningAdverb(token) });
  if (!verb) {
    return null;
  }
  return createFault(
    'verb-second',
    [token, verb],
    `expected the verb "${verb.text}" in second position, before the subject`,
  );
}
