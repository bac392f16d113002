import { COORDINATORS, MODAL_VERBS, NUMERALS, createWordSet } from '../lexicon/functionWords.mjs';
import {
  FEMININE,
  FEMININE_PLURAL,
  MASCULINE,
  MASCULINE_PLURAL,
  PLURALS,
  PREDICATIVE,
  SINGULARS,
  hasOverlap,
} from '../lexicon/inflections.mjs';
import { isLocativeArticle, parseNounPhrase } from './nounPhrases.mjs';
import {
  isAdjectival,
  isConjunction,
  isCopula,
  isNoun,
  isPersonalPronoun,
  isPreposition,
  isUnambiguousVerb,
  listClauseTokensBefore,
  skipAdverbs,
  skipTokens,
  startsPrepositionalPhrase,
} from './tokenQueries.mjs';

const EITHER_SINGULAR = [PREDICATIVE, FEMININE];
// Each value is [verb persons, predicate inflections].
const PRONOUN_AGREEMENT = new Map([
  ['jeu', [['jeu'], EITHER_SINGULAR]],
  ['ti', [['ti'], EITHER_SINGULAR]],
  ['el', [['el'], [PREDICATIVE]]],
  ['ella', [['el'], [FEMININE]]],
  ['nus', [['nus'], PLURALS]],
  ['vus', [['vus'], [...EITHER_SINGULAR, ...PLURALS]]],
  ['els', [['els'], [MASCULINE_PLURAL]]],
  ['ellas', [['els'], [FEMININE_PLURAL]]],
  ['ins', [['el'], [PREDICATIVE, MASCULINE, MASCULINE_PLURAL]]],
  ['quel', [['el'], [PREDICATIVE]]],
  ['quella', [['el'], [FEMININE]]],
  ['quels', [['els'], [MASCULINE_PLURAL]]],
  ['quellas', [['els'], [FEMININE_PLURAL]]],
  ['quei', [['el', 'els'], [MASCULINE]]],
  ["gl'", [['el', 'els'], [MASCULINE]]],
  ['igl', [['el', 'els'], [MASCULINE]]],
  ['ei', [['el', 'els'], [MASCULINE]]],
  ['tut', [['el', 'els'], [MASCULINE]]],
]);
const NAME_PREDICATES = {
  male: [PREDICATIVE],
  female: [FEMININE],
  place: [...EITHER_SINGULAR, MASCULINE],
};
const NOMINATIVE_PRONOUNS = createWordSet('jeu ti ins ei');
// A phrase with one of these heads is often an adverbial of time or a quantity, not the subject.
export const ADVERBIAL_NOUN_PATTERN =
  /^(onn|di|gi|ga|gada|sera|damaun|notg|jamna|meins|temps|ura|stad|unviern|atun|primavera|gliendisdis|mardis|mesjamna|gievgia|venderdis|sonda|dumengia|suentermiezdi|avonmiezdi|mument|part|pèr|mesadad|massa|maioritad|diember|fin)s?$/;
const NEUTER_PRONOUNS = createWordSet("quei igl gl' ei tut");

// A subject is { first, last, persons, predicates, isPronoun, isNeuter, canBeAdverbial }.
function createPronounSubject(token) {
  const [persons, predicates] = PRONOUN_AGREEMENT.get(token.form);
  return {
    first: token,
    last: token,
    persons,
    predicates,
    isPronoun: isPersonalPronoun(token),
    isNeuter: NEUTER_PRONOUNS.has(token.form),
  };
}

function parseNameSubject(first) {
  const last = skipTokens(first, (token) => token.next.nameKind);
  const predicates = NAME_PREDICATES[first.nameKind] ?? EITHER_SINGULAR;
  const canBePlural = !NAME_PREDICATES[first.nameKind] && last.form.endsWith('s');
  return canBePlural ? null : { first, last, persons: ['el'], predicates };
}

function parseNounSubject(first) {
  const phrase = parseNounPhrase(first.form === 'tut' ? first.next : first);
  const isDetermined = phrase?.determiner || phrase?.numeral;
  if (!isDetermined || phrase.determiner?.determiner.kind === 'fused') {
    return null;
  }
  const { head, inflections } = phrase;
  return {
    first,
    last: head,
    persons: [
      ...(hasOverlap(inflections, SINGULARS) ? ['el'] : []),
      ...(hasOverlap(inflections, PLURALS) ? ['els'] : []),
    ],
    predicates: inflections.map((value) => (value === MASCULINE ? PREDICATIVE : value)),
    canBeAdverbial: ADVERBIAL_NOUN_PATTERN.test(head.form),
  };
}

function parseSubject(first) {
  return first.nameKind ? parseNameSubject(first) : parseNounSubject(first);
}

/** Parses "A e B" where it fills the whole clause before `verb`. */
function parseCoordinatedSubject(first, verb) {
  const left = first.startsSentence ? parseSubject(first) : null;
  const coordinator = left?.last.next;
  const right = ['e', 'ed'].includes(coordinator?.form) ? parseSubject(coordinator.next) : null;
  if (right?.last.next !== verb || left.canBeAdverbial) {
    return null;
  }
  const canBeFeminine = [left, right].every(({ predicates }) =>
    hasOverlap(predicates, [FEMININE, FEMININE_PLURAL]),
  );
  const predicates = canBeFeminine ? PLURALS : [MASCULINE_PLURAL];
  return { first, last: right.last, persons: ['els'], predicates };
}

function isAuxiliary(verb) {
  return isCopula(verb) || hasOverlap(verb.verbLemmas, ['haver', ...MODAL_VERBS]);
}

function agreesWith(pronoun, verb) {
  return hasOverlap(PRONOUN_AGREEMENT.get(pronoun.form)[0], verb.persons);
}

/** Returns the subject directly or, for a noun phrase, anywhere in the clause before `verb`. */
function findSubjectBefore(verb) {
  const tokens = listClauseTokensBefore(verb);
  const lastVerbIndex = tokens.findLastIndex(isUnambiguousVerb);
  const coordinatorIndex = tokens.findLastIndex((token) => COORDINATORS.has(token.form));
  const isCoordinatedSubject = coordinatorIndex > 0 && lastVerbIndex === -1;
  const isCompared =
    tokens[0]?.previous.form === 'sco' &&
    !tokens[0].previous.previous.isBoundary &&
    !tokens[0].previous.previous.canBeAdverb;
  if (isCompared) {
    return null;
  }
  if (isCoordinatedSubject) {
    return parseCoordinatedSubject(tokens[0], verb);
  }
  const { previous } = verb;
  const governor = previous.previous;
  const isObject =
    isPreposition(governor) ||
    governor.isInfinitive ||
    (isUnambiguousVerb(governor) && !governor.isAdverb);
  if (PRONOUN_AGREEMENT.has(previous.form) && !isObject) {
    return createPronounSubject(previous);
  }
  const first = tokens[coordinatorIndex + 1];
  return first && lastVerbIndex <= coordinatorIndex ? parseSubject(first) : null;
}

/** Returns the pronoun or phrase after `verb` that can be its inverted subject. */
export function findSubjectAfter(verb) {
  const first = skipAdverbs(verb.next);
  const isBareDemonstrative =
    !isNoun(first.next) || (isAdjectival(first.next) && !isNoun(first.next.next));
  if (isPersonalPronoun(first) || first.form === 'ei') {
    const precedesName =
      first.determiner && first.next.nameKind && !agreesWith(first, verb) && verb.form !== 'eis';
    return isLocativeArticle(first) || precedesName ? null : createPronounSubject(first);
  }
  if (PRONOUN_AGREEMENT.has(first.form) && isBareDemonstrative && !first.next.determiner) {
    return first.form === 'igl' ? null : createPronounSubject(first);
  }
  return parseSubject(first);
}

/** True if `verb` can take its subject from an earlier clause or be a command. */
function canBeObjectPronoun(pronoun, verb) {
  const { previous } = verb;
  const hasSharedSubject =
    COORDINATORS.has(previous.form) || /^(che|ch'|tgi|mo|negin|entgins)$/.test(previous.form);
  const isCommandOrList =
    previous.isBoundary && !isAuxiliary(verb) && (verb.isImperative || !verb.startsSentence);
  const followsConjunction = listClauseTokensBefore(verb).slice(1).some(isConjunction);
  return hasSharedSubject || isCommandOrList || followsConjunction || pronoun !== verb.next;
}

/** Returns the subject of the finite `verb`, or null where word order does not determine it. */
export function findSubject(verb) {
  const before = findSubjectBefore(verb);
  if (before?.isPronoun && agreesWith(before.first, verb)) {
    return before;
  }
  const after = findSubjectAfter(verb);
  const isPronounAfter = after?.isPronoun || after?.first.form === 'ei';
  if (isPronounAfter && NOMINATIVE_PRONOUNS.has(after.first.form)) {
    return before?.isPronoun && NOMINATIVE_PRONOUNS.has(before.first.form) ? before : after;
  }
  if (isPronounAfter && !before) {
    return canBeObjectPronoun(after.first, verb) &&
      !agreesWith(after.first, verb) &&
      verb.form !== 'eis'
      ? null
      : after;
  }
  if (isPronounAfter && !before.isPronoun && !hasOverlap(before.persons, verb.persons)) {
    return after;
  }
  if (before) {
    // An amount after the verb is its complement: ina notg cuosta tschien francs.
    const isInverted = before.canBeAdverbial && after && !NUMERALS.has(after.first.form);
    return isInverted ? after : before;
  }
  return hasOpenSubjectPosition(verb) ? after : null;
}

/** True if nothing before `verb` can be its subject: a question, or an opening adverbial. */
function hasOpenSubjectPosition(verb) {
  const tokens = listClauseTokensBefore(verb);
  if (tokens.length === 0) {
    return verb.startsSentence || /^(nua|co|daco|cura|cu|danunder)$/.test(verb.previous.form);
  }
  const [first] = tokens;
  const opensWithAdverbial =
    startsPrepositionalPhrase(first) ||
    tokens.every(
      (token) =>
        token.isAdverb || (token.canBeAdverb && !token.determiner && !token.form.endsWith('s')),
    );
  const hasOtherClause = tokens.some(isUnambiguousVerb);
  return first.previous.isBoundary && opensWithAdverbial && !hasOtherClause;
}

/** True if `verb` precedes a bare noun or a numeral, which can be its subject. */
function precedesBareNoun(verb) {
  const next = skipAdverbs(verb.next);
  const isPluralNoun = hasOverlap(next.nounInflections, PLURALS) && !isAdjectival(next);
  return verb.persons.includes('els') && (isPluralNoun || NUMERALS.has(next.form));
}

/** True if `subject` stands in an open text, in a position where it can have another role. */
export function isUncertainSubject(subject, verb) {
  const { first, last } = subject;
  if (!verb.isInOpenText || subject.isNeuter || NOMINATIVE_PRONOUNS.has(first.form)) {
    return false;
  }
  if (subject.isPronoun) {
    return (
      first.start > verb.start && !isAuxiliary(verb) && hasOverlap(verb.persons, ['el', 'els'])
    );
  }
  const isSimplePhrase = parseSubject(first)?.last === last && first.nameKind !== 'unlisted';
  const afterAttributes = skipTokens(last.next, (token) => token !== verb && isAdjectival(token));
  return !isSimplePhrase || afterAttributes !== verb || precedesBareNoun(verb);
}
