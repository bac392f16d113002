import { NEGATIONS } from '../lexicon/functionWords.mjs';
import { hasOverlap } from '../lexicon/inflections.mjs';
import { isDeterminer, modifiesNextNoun } from './nounPhrases.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isNominal,
  isNoun,
  isPersonalPronoun,
  isPreposition,
  listClauseTokensBefore,
  startsClause,
} from './tokenQueries.mjs';

/** Tells "era" (was) from "era" (also). */
function isVerbEra(token) {
  const { previous, next } = token;
  const opensClause = startsClause(token) || ['mo', 'denton'].includes(previous.form);
  const precedesVerb = [next, next.next].some(
    (other) => other.isLikelyVerb && !isAdjectival(other),
  );
  return !hasVerbInClause(token) && (!opensClause || isPersonalPronoun(next)) && !precedesVerb;
}

/** Tells a verb from its noun or adjective homograph, such as "porta" (carries, door). */
function isVerbOfNominalHomograph(token) {
  const { previous, next } = token;
  if (isPreposition(previous) || (isDeterminer(previous) && !isPersonalPronoun(next))) {
    return false;
  }
  if (['jeu', 'ti', 'ins'].includes(next.form)) {
    return !canBeFiniteVerb(next.next) || isNominal(next.next) || next.next.isAdverb;
  }
  const precedesPronoun = isPersonalPronoun(next) && !isDeterminer(next);
  const followsHead =
    (isNoun(previous) || previous.nameKind) &&
    !modifiesNextNoun(previous) &&
    !previous.isLikelyVerb;
  // The adjective readings of "vegn" (twenty) and "van" (vain) are negligible after a noun.
  const canBeAttribute =
    !['vegn', 'van'].includes(token.form) &&
    hasOverlap(previous.nounInflections, token.adjectiveInflections);
  const hasOtherVerb =
    hasVerbInClause(token) ||
    listClauseTokensBefore(token).some((other) => other.isLikelyVerb && !other.previous.determiner);
  return (
    token.isLikelyVerb && !hasOtherVerb && (precedesPronoun || (followsHead && !canBeAttribute))
  );
}

/** True if `token` is the finite verb of its clause, and not a homograph. */
export function isClauseVerb(token) {
  const { previous, next } = token;
  const isFinalAlso =
    token.form === 'era' && (NEGATIONS.has(next.form) ? next.next : next).isBoundary;
  if (!canBeFiniteVerb(token) || isFinalAlso) {
    return false;
  }
  if (isPersonalPronoun(previous) && startsClause(previous)) {
    return !previous.determiner || !isNominal(token) || !hasVerbInClause(token);
  }
  if (token.form === 'era') {
    return isVerbEra(token);
  }
  if (token.form === 'vi') {
    // "Vi" is both "I want" and the particle "over".
    return !hasVerbInClause(token) && (isPersonalPronoun(previous) || isPersonalPronoun(next));
  }
  return !isNominal(token) || isVerbOfNominalHomograph(token);
}
