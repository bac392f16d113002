import { memoize } from '../../collections.mjs';
import {
  ADVERBS,
  AUXILIARY_CONJUGATIONS,
  COORDINATORS,
  DETERMINERS,
  NUMERALS,
  OTHER_FUNCTION_WORDS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  QUANTIFIER_DECLENSIONS,
  SUBORDINATORS,
  TWO_GENDER_NOUNS,
} from './functionWords.mjs';
import { guessReadings } from './guessReadings.mjs';
import { indexCourseWords } from './indexCourseWords.mjs';
import { indexReference } from './indexReference.mjs';
import {
  ADJECTIVE_INFLECTIONS,
  FEMININE,
  FEMININE_PLURAL,
  MASCULINE,
  PLURALS,
  SINGULARS,
} from './inflections.mjs';
import { addConjugation, addDeclension, addReading } from './readings.mjs';

// A verb this many times rarer than its nominal homograph is not the likely reading.
const RARE_VERB_RATIO = 20;
const NOMINAL_CATEGORIES = ['noun', 'adjective', 'participle'];
const NAME_INFLECTIONS = { male: [MASCULINE], female: [FEMININE], family: [], ambiguous: [] };
const FUNCTION_WORDS = new Set([
  ...ADVERBS,
  ...COORDINATORS,
  ...DETERMINERS.keys(),
  ...NUMERALS,
  ...OTHER_FUNCTION_WORDS,
  ...PERSONAL_PRONOUNS,
  ...PREPOSITIONS,
  ...SUBORDINATORS,
]);

function indexClosedClasses() {
  const index = new Map();
  for (const [lemma, tenses] of Object.entries(AUXILIARY_CONJUGATIONS)) {
    addReading(index, lemma, { category: 'infinitive', lemma });
    tenses.forEach((tense) => addConjugation(index, lemma, tense.split(' ')));
  }
  for (const forms of QUANTIFIER_DECLENSIONS.map((declension) => declension.split(' '))) {
    addDeclension(index, {
      category: 'adjective',
      lemma: forms[0],
      inflections: ADJECTIVE_INFLECTIONS,
      forms,
    });
  }
  for (const lemma of TWO_GENDER_NOUNS) {
    addReading(index, lemma, { category: 'noun', lemma, values: SINGULARS });
    addReading(index, `${lemma}s`, { category: 'noun', lemma, values: PLURALS });
  }
  addReading(index, 'ga', { category: 'noun', lemma: 'ga', values: [FEMININE, FEMININE_PLURAL] });
  return index;
}

function indexNames(names) {
  const index = new Map();
  for (const [kind, texts] of Object.entries(names)) {
    (texts ?? []).forEach((text) => index.set(text, index.has(text) ? 'ambiguous' : kind));
  }
  return index;
}

function selectReadings(readings, ...categories) {
  return readings.filter(({ category }) => categories.includes(category));
}

function listValues(readings, ...categories) {
  return [...new Set(selectReadings(readings, ...categories).flatMap(({ values }) => values))];
}

function listLemmas(readings, ...categories) {
  return [...new Set(selectReadings(readings, ...categories).map(({ lemma }) => lemma))];
}

function createEntry(form, listedReadings, headwords) {
  const isUninflectedHeadword = (headwords?.get(form) ?? []).some(({ pos }) =>
    pos.includes('other'),
  );
  const isKnown =
    listedReadings.length > 0 ||
    FUNCTION_WORDS.has(form) ||
    isUninflectedHeadword ||
    form.endsWith('mein');
  const readings = isKnown ? listedReadings : guessReadings(form);
  const hasCategory = (...categories) => selectReadings(readings, ...categories).length > 0;
  const getHighestCount = (...categories) =>
    Math.max(
      0,
      ...listLemmas(readings, ...categories).map(
        (lemma) => headwords?.get(lemma)?.[0].news_count ?? 0,
      ),
    );
  const persons = listValues(readings, hasCategory('verb') ? 'verb' : 'verbVariant');
  const isRareVerb =
    getHighestCount('verb') * RARE_VERB_RATIO < getHighestCount(...NOMINAL_CATEGORIES);
  const isAdverb = ADVERBS.has(form) || (/...mein$/.test(form) && persons.length === 0);

  return {
    form,
    determiner: DETERMINERS.get(form) ?? null,
    nounInflections: listValues(readings, 'noun'),
    adjectiveInflections: listValues(readings, 'adjective', 'participle'),
    adjectiveLemmas: listLemmas(readings, 'adjective'),
    participleLemmas: listLemmas(readings, 'participle'),
    persons,
    verbLemmas: listLemmas(readings, 'verb', 'verbVariant', 'infinitive'),
    isLikelyVerb: persons.length > 0 && !isRareVerb,
    isInfinitive: hasCategory('infinitive'),
    isImperative: hasCategory('imperative'),
    isAdverb,
    canBeAdverb: isAdverb || hasCategory('adverb') || isUninflectedHeadword,
    isFunctionWord: FUNCTION_WORDS.has(form),
    isKnown,
    nameKind: null,
    nameInflections: [],
    isBoundary: false,
  };
}

/**
 * Returns `{ getEntry(text, startsSentence), isCourseWord(text), emptyEntry }`. An entry merges all
 * readings of a form. Within a category the course's `words` replace the readings of `reference`.
 */
export function createGrammarLexicon({ words, names, reference }) {
  const closedClassIndex = indexClosedClasses();
  const courseIndex = indexCourseWords(words);
  const listReferenceReadings = indexReference(reference);
  const nameIndex = indexNames(names);
  const emptyEntry = createEntry('', [], null);

  function listReadings(form) {
    if (closedClassIndex.has(form) || FUNCTION_WORDS.has(form)) {
      return closedClassIndex.get(form) ?? [];
    }
    const courseReadings = courseIndex.get(form) ?? [];
    const isReplaced = ({ category, lemma }) =>
      selectReadings(courseReadings, category).some(
        (reading) => category === 'noun' || reading.lemma === lemma,
      );
    return [
      ...courseReadings,
      ...listReferenceReadings(form).filter((reading) => !isReplaced(reading)),
    ];
  }

  const getFormEntry = memoize((form) =>
    createEntry(form, listReadings(form), reference.headwords),
  );

  function getEntry(text, startsSentence) {
    const form = text.toLowerCase();
    const entry = getFormEntry(form);
    if (form === text || (entry.isFunctionWord && (startsSentence || text.length > 1))) {
      return entry;
    }
    const nameKind = nameIndex.get(text);
    const isName = nameKind || !startsSentence || !entry.isKnown;
    if (!isName) {
      return entry;
    }
    const hasReliableGender = entry.isKnown || form.endsWith('a');
    const wordInflections = hasReliableGender
      ? [...entry.nounInflections, ...entry.adjectiveInflections]
      : [];
    const nameInflections = NAME_INFLECTIONS[nameKind] ?? wordInflections;
    return { ...emptyEntry, form, nameKind: nameKind ?? 'unlisted', nameInflections };
  }

  function isCourseWord(text) {
    const form = text.toLowerCase();
    return (
      nameIndex.has(text) ||
      [courseIndex, closedClassIndex, FUNCTION_WORDS].some((index) => index.has(form))
    );
  }

  return { getEntry, isCourseWord, emptyEntry };
}
