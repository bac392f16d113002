import { getRows } from '../../dictionary/attestation.mjs';
import { addPluralEnding } from '../../dictionary/nominalParadigm.mjs';
import { createRowFinder } from '../../reference/createRowFinder.mjs';
import { splitAlternatives } from '../../reference/parseTable.mjs';
import { COMPOUND_PATTERN } from './guessReadings.mjs';
import {
  ADJECTIVE_INFLECTIONS,
  FEMININE,
  FEMININE_PLURAL,
  PLURALS,
  SINGULARS,
  filterByGender,
  hasOverlap,
} from './inflections.mjs';
import { addConjugation, addDeclension, addReading } from './readings.mjs';

const NOUN_COLUMNS = ['plural', 'feminine', 'collective_or_variant'];
const ADJECTIVE_COLUMNS = ['attributive', 'predicative', 'feminine', 'masc_pl', 'fem_pl'];
const PRESENT_COLUMNS = ['pres1', 'pres2', 'pres3', 'pres4', 'pres5', 'pres6'];
const PARTICIPLE_COLUMNS = [
  'participle',
  'participle_m_predicative',
  'participle_f',
  'participle_mpl',
  'participle_fpl',
];
const IMPERATIVE_COLUMNS = ['imperative_sg', 'imperative_pl'];
// The table has one person of these tenses. Each row is [listed ending, derived ending, persons].
const DERIVED_PERSONS = {
  imperfect3: [
    ['a', 'a', ['el']],
    ['a', 'el', ['jeu']],
    ['a', 'as', ['ti', 'vus']],
    ['a', 'an', ['nus', 'els']],
    ['a', 'i', ['jeu', 'el']],
    ['a', 'ien', ['nus', 'els']],
  ],
  conditional1: [
    ['', '', ['jeu', 'el']],
    ['', 'es', ['ti', 'vus']],
    ['', 'en', ['nus', 'els']],
    ['', 'i', ['jeu', 'el']],
    ['', 'ien', ['nus', 'els']],
  ],
  subjunctive3: [
    ['', '', ['jeu', 'el']],
    ['', 'es', ['ti', 'vus']],
    ['', 'en', ['nus', 'els']],
  ],
};
const VERB_COLUMNS = [
  ...PRESENT_COLUMNS,
  ...PARTICIPLE_COLUMNS,
  ...IMPERATIVE_COLUMNS,
  ...Object.keys(DERIVED_PERSONS),
  'gerund',
];
// A noun whose rarer article gender reaches both minimums is a homograph with two genders.
const MINIMUM_ARTICLE_COUNT = 2;
const MINIMUM_ARTICLE_SHARE = 0.15;
const RELIABLE_ENDING_PATTERN = /(a|[^l]iun|dad|tad|ment|er|el|adi|et|ist|issem|em|i|al|at|ar)$/;

function readCells(row, columns) {
  return columns.map((column) => splitAlternatives(row[column]));
}

/** A lemma in -is or -us takes no -s, so a variant among its `inflectedForms` is a plain form too. */
function listVariantsInS(lemma, inflectedForms) {
  return /[iu]s$/.test(lemma)
    ? inflectedForms.filter((form) => form.endsWith(lemma.slice(-2)))
    : [];
}

/** Returns 'm', 'f', or null when the evidence allows both genders. */
function resolveGender(row, consultGender) {
  const rarerCount = Math.min(row.masc_articles, row.fem_articles);
  const rarerShare = rarerCount / (row.masc_articles + row.fem_articles);
  if (rarerCount >= MINIMUM_ARTICLE_COUNT && rarerShare >= MINIMUM_ARTICLE_SHARE) {
    return null;
  }
  if (['articles', 'pair'].includes(row.gender_evidence)) {
    return row.gender;
  }
  if (consultGender) {
    return consultGender === row.gender ? row.gender : null;
  }
  const isUnreliable =
    row.gender_evidence === 'ending-guess' &&
    (!RELIABLE_ENDING_PATTERN.test(row.lemma) || COMPOUND_PATTERN.test(row.lemma));
  return isUnreliable ? null : row.gender;
}

/** True for a row whose lemma is a plural; its gender is then guessed from the wrong ending. */
function isPluralRow({ lemma, gender_evidence: evidence }, nouns) {
  const hasSingularRow = /[^s]s$/.test(lemma) && nouns.has(lemma.slice(0, -1).toLowerCase());
  return evidence === 'ending-guess' && (hasSingularRow || /[aeiou].*as$/.test(lemma));
}

function addNoun(index, row, consultGender) {
  const { lemma } = row;
  const gender = resolveGender(row, consultGender);
  const addForms = (forms, values) => addReading(index, forms, { category: 'noun', lemma, values });
  const regularPlural = addPluralEnding(lemma);
  const plurals = splitAlternatives(row.plural).filter((form) => form !== lemma);
  const feminines = splitAlternatives(row.feminine);

  addForms([lemma, ...listVariantsInS(lemma, plurals)], filterByGender(SINGULARS, gender));
  addForms([...new Set([regularPlural, ...plurals])], filterByGender(PLURALS, gender));
  addForms(feminines, [FEMININE]);
  addForms(
    feminines.map((form) => `${form}s`),
    [FEMININE_PLURAL],
  );
  addForms(
    splitAlternatives(row.collective_or_variant).filter((form) => form.endsWith('a')),
    [FEMININE],
  );
}

function addAdjective(index, row) {
  const { lemma } = row;
  const forms = readCells(row, ADJECTIVE_COLUMNS);
  const [attributive, predicative, feminine, masculinePlural, femininePlural] = forms;
  const isInvariable = feminine.length === 0 && (predicative.length === 0 || lemma.endsWith('a'));
  if (isInvariable && /(al|ic|iv|nt|ar)$/.test(lemma)) {
    const regularDeclension = ['', 's', 'a', 's', 'as'].map((ending) => lemma + ending);
    addDeclension(index, {
      category: 'adjective',
      lemma,
      inflections: ADJECTIVE_INFLECTIONS,
      forms: regularDeclension,
    });
    return;
  }
  if (isInvariable) {
    addReading(index, lemma, { category: 'adjective', lemma, values: ADJECTIVE_INFLECTIONS });
    return;
  }
  // Cells are often missing where the form is the regular one in -s.
  const regularForms = attributive.filter((form) => !/[ai]u$/.test(form)).map(addPluralEnding);
  const isRegular =
    predicative.length === 0 || hasOverlap(regularForms, [...predicative, ...attributive]);
  const extraForms = isRegular ? regularForms : [];
  const plural = masculinePlural.length > 0 ? masculinePlural : predicative;
  addDeclension(index, {
    category: 'adjective',
    lemma,
    inflections: ADJECTIVE_INFLECTIONS,
    forms: [
      [...attributive, ...listVariantsInS(lemma, predicative)],
      [...predicative, ...extraForms],
      feminine,
      [...plural, ...extraForms],
      femininePlural,
    ],
  });
}

function addVerb(index, stemIndex, row) {
  const lemma = row.infinitive;
  addReading(index, lemma, { category: 'infinitive', lemma });
  addReading(index, readCells(row, IMPERATIVE_COLUMNS).flat(), { category: 'imperative', lemma });
  addReading(index, splitAlternatives(row.gerund), { category: 'gerund', lemma });
  addConjugation(index, lemma, readCells(row, PRESENT_COLUMNS));
  for (const column of Object.keys(DERIVED_PERSONS)) {
    addReading(stemIndex, splitAlternatives(row[column]), { column, lemma });
  }
  addDeclension(index, {
    category: 'participle',
    lemma,
    inflections: ADJECTIVE_INFLECTIONS,
    forms: readCells(row, PARTICIPLE_COLUMNS),
  });
}

function listDerivedReadings(form, stemIndex) {
  return Object.entries(DERIVED_PERSONS).flatMap(([column, derivations]) =>
    derivations
      .filter(([, ending]) => form.endsWith(ending))
      .flatMap(([listedEnding, ending, values]) => {
        const listedForm = form.slice(0, form.length - ending.length) + listedEnding;
        return (stemIndex.get(listedForm) ?? [])
          .filter((stem) => stem.column === column)
          .map(({ lemma }) => ({ category: 'verb', lemma, values }));
      }),
  );
}

/** Returns `listReadings(form)` over the tables of `reference`. Missing tables add nothing. */
export function indexReference({ nouns, adjectives, verbs, consultGenders }) {
  const findNounRows = createRowFinder(nouns, NOUN_COLUMNS);
  const findAdjectiveRows = createRowFinder(adjectives, ADJECTIVE_COLUMNS);
  const findVerbRows = createRowFinder(verbs, VERB_COLUMNS);
  const getConsultGender = ({ lemma }) => getRows(consultGenders, lemma)[0]?.mypledari_gender;

  return function listReadings(form) {
    const index = new Map();
    const stemIndex = new Map();
    findNounRows(form)
      .filter((row) => !isPluralRow(row, nouns))
      .forEach((row) => addNoun(index, row, getConsultGender(row)));
    findAdjectiveRows(form).forEach((row) => addAdjective(index, row));
    findVerbRows(form).forEach((row) => addVerb(index, stemIndex, row));
    return [...(index.get(form) ?? []), ...listDerivedReadings(form, stemIndex)];
  };
}
