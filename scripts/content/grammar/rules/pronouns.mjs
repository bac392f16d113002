import { COORDINATORS, createWordSet } from '../lexicon/functionWords.mjs';
import {
  canBeFiniteVerb,
  isNominal,
  isPersonalPronoun,
  isPreposition,
  startsClause,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const REFLEXIVE_PARTICLES = createWordSet("se ma ta ans as m' t' me te");
const OBJECT_PRONOUNS = createWordSet(
  "mi mei ti tei nus vus el ella els ellas il igl la l' ils las al als sa",
);
const IMPERSONAL_SUBJECTS = createWordSet('quei ei');
const DATIVE_FORMS = new Map([
  ['mei', 'mi'],
  ['jeu', 'mi'],
  ['tei', 'ti'],
]);
const OBJECT_FORMS = new Map([
  ['mi', 'mei'],
  ['jeu', 'mei'],
  ['ti', 'tei'],
]);

function isOpeningSubject(token) {
  const isSubject = isPersonalPronoun(token) || IMPERSONAL_SUBJECTS.has(token.form);
  return isSubject && startsClause(token);
}

export function checkSeparateReflexive(token) {
  const { next } = token;
  const isVerbForm = canBeFiniteVerb(next) || next.isInfinitive || next.participleLemmas.length > 0;
  const isBeforeVerb =
    isVerbForm || isOpeningSubject(token.previous) || (token.form === 'se' && !next.isKnown);
  if (!REFLEXIVE_PARTICLES.has(token.form) || next.isBoundary || !isBeforeVerb) {
    return null;
  }
  return createFault(
    'separate-reflexive',
    [token, next],
    'expected "se-" joined to the verb in every person, or an object pronoun after the verb',
  );
}

export function checkObjectPronounPosition(token) {
  const { form, previous, next } = token;
  if (!OBJECT_PRONOUNS.has(form) || !canBeFiniteVerb(next) || isPreposition(previous)) {
    return null;
  }
  const isUnambiguousObject =
    ['mi', 'mei', 'tei'].includes(form) &&
    !previous.isBoundary &&
    !previous.isLikelyVerb &&
    !COORDINATORS.has(previous.form) &&
    !isNominal(next);
  const canBeQuestion = previous.form === 'ei' && isNominal(next);
  if (next.isAdverb || canBeQuestion || !(isOpeningSubject(previous) || isUnambiguousObject)) {
    return null;
  }
  return createFault(
    'object-pronoun-position',
    [previous, next],
    'expected the object pronoun after the verb',
  );
}

export function checkPronounAfterPreposition(token) {
  if (!isPreposition(token)) {
    return null;
  }
  const forms = ['a', 'ad'].includes(token.form) ? DATIVE_FORMS : OBJECT_FORMS;
  const expected = forms.get(token.next.form);
  return expected
    ? createFault('pronoun-case', [token, token.next], `expected "${token.text} ${expected}"`)
    : null;
}
