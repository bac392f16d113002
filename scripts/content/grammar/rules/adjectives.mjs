import { COORDINATORS, LANGUAGE_NAMES, createWordSet } from '../lexicon/functionWords.mjs';
import {
  MASCULINE,
  PLURALS,
  PREDICATIVE,
  formatAlternatives,
  hasOverlap,
} from '../lexicon/inflections.mjs';
import { isDegreeAdverb, modifiesNextNoun } from '../syntax/nounPhrases.mjs';
import { findSubject } from '../syntax/subjects.mjs';
import {
  canBeFiniteVerb,
  hasVerbInClause,
  isAdjectival,
  isCopula,
  isNoun,
  isPreposition,
  listClauseTokensBefore,
  skipTokens,
} from '../syntax/tokenQueries.mjs';
import { createFault } from './createFault.mjs';

const PARTICIPLE_PATTERN = /([ai]u|[ai]da|ai|tga?|ess|essa|[ie][ae]rta?|scrett?a?|schiet)s?$/;
const MEASURE_NOUNS = createWordSet('tec pèr pau zic tozzel gram grams kilo kilos liter liters');
// Without a determiner these nouns qualify the adjective: per part, dus meters.
const QUALIFYING_NOUNS = createWordSet('part colur meter meters kilometers onns');
const LANGUAGE_VERBS = [
  'tschintschar',
  'discuorer',
  'plidar',
  'emprender',
  'capir',
  'saver',
  'scriver',
  'leger',
  'cantar',
  'instruir',
];
const OBJECT_PREDICATE_VERBS = ['anflar', 'schar', 'laschar', 'render', 'sesentir'];
const RELATIONAL_ADJECTIVE_PATTERN = /..(al|ic|iv)a?s?$/;
const RULE = 'adjective-agreement';

/** Plain adjective forms that are commonly adverbs. */
export const ADVERBIAL_ADJECTIVES = createWordSet(`
  spert plaun mal meglier bien pauc ditg tard baul lunsch datier damaneivel maneivel direct exact
  precis segir franc ferm dretg endretg agradsi grad cuort sez avunda dabia detg liber extra
  gratuit cumplein probabel pusseivel absolut bunmarcau gest meins immediat rodund pulit relativ
  miez tuts tuttas nundetg bufatg mender`);

function reportAdjective(adjective, { head, inflections }) {
  return createFault(
    RULE,
    [adjective, head],
    `expected the ${formatAlternatives(inflections)} of "${adjective.text}" with "${head.text}"`,
  );
}

export function checkAdjectiveBeforeNoun(phrase) {
  const { determiner, numeral, adjectives, head, inflections } = phrase;
  const adjective = adjectives.find(
    (token) => !hasOverlap(token.adjectiveInflections, inflections),
  );
  if (!adjective) {
    return null;
  }
  const isBare = !determiner && !numeral;
  const canBeSeparate =
    (head.isInOpenText && !isPreposition(phrase.first.previous)) ||
    adjective.participleLemmas.length > 0 ||
    adjective.isLikelyVerb ||
    isPreposition(adjective) ||
    (ADVERBIAL_ADJECTIVES.has(adjective.form) && adjective.form !== 'bien') ||
    ['ver', 'niev', 'secund'].includes(adjective.form) ||
    !head.isKnown ||
    head.isInfinitive ||
    head.participleLemmas.length > 0;
  return isBare && canBeSeparate ? null : reportAdjective(adjective, phrase);
}

function canBeParticiple(token) {
  return token.participleLemmas.length > 0 || PARTICIPLE_PATTERN.test(token.form);
}

/** Returns the preposition or fused article that governs `phrase`, or null. */
function getPreposition({ first, determiner }) {
  if (determiner?.determiner.kind === 'fused') {
    return determiner;
  }
  return isPreposition(first.previous) ? first.previous : null;
}

/** True if `adjective` can modify a noun before `phrase`: la casa da scola nova. */
function canModifyEarlierNoun(adjective, phrase) {
  const values = adjective.adjectiveInflections;
  if (COORDINATORS.has(phrase.first.previous.form)) {
    return hasOverlap(values, PLURALS);
  }
  const preposition = getPreposition(phrase);
  if (!preposition) {
    return false;
  }
  const agreesWithAdjective = (token) => hasOverlap(token.nounInflections, values);
  if (canBeParticiple(adjective) || !phrase.determiner) {
    return listClauseTokensBefore(preposition).some(agreesWithAdjective);
  }
  const isIndefinite = phrase.determiner.determiner.kind === 'indefinite';
  return !isIndefinite && !values.includes(MASCULINE) && agreesWithAdjective(preposition.previous);
}

/** True if `adjective` can be a participle of the clause's verb, or open a reduced clause. */
function canBeVerbalParticiple(adjective, phrase) {
  const values = adjective.adjectiveInflections;
  const tokens = listClauseTokensBefore(phrase.first);
  const isPerfect =
    values.includes(MASCULINE) && tokens.some((token) => token.verbLemmas.includes('haver'));
  const isReducedClause = values.includes(PREDICATIVE) && phrase.inflections.includes(MASCULINE);
  return canBeParticiple(adjective) && (isPerfect || isReducedClause || tokens.some(isCopula));
}

/** True if `adjective` can be a predicate of the clause's subject or object. */
function canBePredicate(adjective, phrase) {
  const values = adjective.adjectiveInflections;
  const tokens = listClauseTokensBefore(phrase.first);
  const hasPreposition = getPreposition(phrase) !== null;
  if (phrase.determiner?.determiner.kind === 'indefinite') {
    return false;
  }
  if (!tokens.some(isCopula)) {
    const lemmas = tokens.flatMap((token) => [...token.verbLemmas, ...token.participleLemmas]);
    return values.includes(PREDICATIVE) && hasOverlap(lemmas, OBJECT_PREDICATE_VERBS);
  }
  const verb = tokens.findLast((token) => token.isLikelyVerb && !isNoun(token));
  const isRelational = RELATIONAL_ADJECTIVE_PATTERN.test(adjective.form);
  const subject = verb && findSubject(verb);
  if (subject) {
    return hasOverlap(subject.predicates, values) && !(hasPreposition && isRelational);
  }
  return (
    !isRelational &&
    (values.includes(PREDICATIVE) || (hasPreposition && !values.includes(MASCULINE)))
  );
}

/** True if `token` can be the object of "speak" or "learn": cheu tschontscha la glieud romontsch. */
function canBeLanguageObject(token) {
  const isLanguageVerb = ({ verbLemmas, participleLemmas }) =>
    hasOverlap([...verbLemmas, ...participleLemmas], LANGUAGE_VERBS);
  return (
    LANGUAGE_NAMES.has(token.form) && listClauseTokensBefore(token.previous).some(isLanguageVerb)
  );
}

/** True if `token` can be a verb, noun, preposition or adverb in its position. */
function hasNonAdjectiveReading(token) {
  if (RELATIONAL_ADJECTIVE_PATTERN.test(token.form) && !(token.isKnown && token.isLikelyVerb)) {
    return ADVERBIAL_ADJECTIVES.has(token.form);
  }
  const hasVerbForm = canBeFiniteVerb(token) || token.form.endsWith('ai');
  const canBeVerb =
    token.isLikelyVerb || (hasVerbForm && !token.next.isBoundary && !hasVerbInClause(token));
  const canBeNoun =
    (isNoun(token) && /...(ur|er|di|dia|au)s?$/.test(token.form)) || canBeLanguageObject(token);
  return (
    canBeVerb ||
    canBeNoun ||
    token.isInfinitive ||
    isPreposition(token) ||
    ADVERBIAL_ADJECTIVES.has(token.form)
  );
}

function hasCertainHead({ determiner, head }) {
  if (MEASURE_NOUNS.has(head.form)) {
    return false;
  }
  if (determiner) {
    return isNoun(head) || !head.isKnown;
  }
  const hasOtherReading =
    head.isLikelyVerb || head.isInfinitive || head.canBeAdverb || isAdjectival(head);
  return !hasOtherReading && !head.isInOpenText && !QUALIFYING_NOUNS.has(head.form);
}

export function checkAdjectiveAfterNoun(phrase) {
  const adjective = skipTokens(phrase.head.next, isDegreeAdverb);
  if (!isAdjectival(adjective) || hasOverlap(adjective.adjectiveInflections, phrase.inflections)) {
    return null;
  }
  const isAttribute =
    hasCertainHead(phrase) &&
    !hasNonAdjectiveReading(adjective) &&
    !modifiesNextNoun(adjective) &&
    !canModifyEarlierNoun(adjective, phrase) &&
    !canBeVerbalParticiple(adjective, phrase) &&
    !canBePredicate(adjective, phrase);
  return isAttribute ? reportAdjective(adjective, phrase) : null;
}
