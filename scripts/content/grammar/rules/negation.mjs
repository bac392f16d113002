import { NEGATIONS } from '../lexicon/functionWords.mjs';
import { isClauseVerb } from '../syntax/isClauseVerb.mjs';
import {
  canBeFiniteVerb,
  isNominal,
  isPersonalPronoun,
  listClauseTokensBefore,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const CAUSE = 'expected the single negation "buca" after the finite verb';

export function checkNegation(token) {
  const { form, previous, next } = token;
  if (form === 'betg') {
    return createFault('negation', [token], CAUSE);
  }
  if (form === "n'" || (form === 'na' && canBeFiniteVerb(next))) {
    return createFault('negation', [token, next], CAUSE);
  }
  // A negative command starts with the negation: buca va!
  const isCommand =
    (previous.isBoundary || previous.form === 'lu') &&
    next.isImperative &&
    !['jeu', 'el', 'ella'].includes(next.next.form);
  if (!NEGATIONS.has(form) || !canBeFiniteVerb(next) || isCommand) {
    return null;
  }
  const followsOpeningPronoun = isPersonalPronoun(previous) && previous.startsSentence;
  // With only adverbs before it, "vegn" is the numeral: aunc buca vegn.
  const isNumeral =
    next.form === 'vegn' && listClauseTokensBefore(token).every((other) => other.isAdverb);
  const precedesVerb = !isNumeral && isClauseVerb(next) && !next.isAdverb && !isNominal(next);
  return followsOpeningPronoun || precedesVerb
    ? createFault('negation', [token, next], CAUSE)
    : null;
}
