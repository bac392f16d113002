import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { normalizeText } from '../../../src/course/text.js';

export const DEFAULT_REFERENCE_DIRECTORY = '../shared/reference';

const HUNSPELL_DIRECTORY = 'open/hunspell';
const CORPUS_DIRECTORIES = ['open/corpus', 'open/share-alike/corpus'];

// Tables with one row per key: Map<key, row>. Values are [file, key column].
const UNIQUE_TABLES = {
  frequency: ['open/frequency.tsv', 'form'],
  schoolbookFrequency: ['consult/frequency-schoolbooks.tsv', 'form'],
  lookalikes: ['open/rumantsch-grischun-lookalikes.tsv', 'form'],
  verbs: ['open/verbs.tsv', 'infinitive'],
  parallel: ['open/parallel.tsv', 'id'],
  idiomSentences: ['open/idioms-sentences.tsv', 'id'],
};

// Tables with several rows per key: Map<key, row[]>. A row is indexed under each alternative.
const GROUPED_TABLES = {
  headwords: ['open/headwords.tsv', 'lemma'],
  nouns: ['open/nouns.tsv', 'lemma'],
  adjectives: ['open/adjectives.tsv', 'lemma'],
  verbModels: ['open/verbs-models.tsv', 'infinitive'],
  germanGlosses: ['open/glosses.tsv', 'sursilvan'],
  englishGlosses: ['open/share-alike/glosses-english.tsv', 'lemma'],
  pronunciations: ['open/pronunciation.tsv', 'word'],
  humanPronunciations: ['open/pronunciation-human.tsv', 'word'],
  swadeshIdioms: ['open/idioms-swadesh.tsv', 'sursilvan'],
  wiktionaryIdioms: ['open/share-alike/idioms.tsv', 'sursilvan'],
  consultIdioms: ['consult/idioms.tsv', 'sursilvan_search_keys'],
  consultGlosses: ['consult/glosses.tsv', 'sursilvan'],
  consultGenders: ['consult/nouns-gender.tsv', 'lemma'],
  markedPronunciations: ['consult/pronunciation-marked.tsv', 'word'],
};

const NUMERIC_COLUMN_PATTERN = /count|_articles$|_elisions$/;

/** Splits a table cell into its alternative forms. An empty cell has none. */
export function splitAlternatives(cell) {
  return (cell ?? '').split(/[,;] /).filter(Boolean);
}

function readLines(file) {
  return existsSync(file) ? readFileSync(file, 'utf8').split(/\r?\n/).filter(Boolean) : null;
}

function readRows(file) {
  const lines = readLines(file);
  if (!lines) {
    return null;
  }
  const columns = lines[0]
    .split('\t')
    .map((name) => ({ name, isNumeric: NUMERIC_COLUMN_PATTERN.test(name) }));
  return lines.slice(1).map((line) => {
    const cells = line.split('\t');
    const row = {};
    columns.forEach(({ name, isNumeric }, index) => {
      const cell = cells[index] ?? '';
      row[name] = isNumeric ? Number(cell) : cell;
    });
    return row;
  });
}

function readUniqueTable(file, keyColumn) {
  const rows = readRows(file);
  return rows && new Map(rows.map((row) => [normalizeText(row[keyColumn]), row]));
}

function readGroupedTable(file, keyColumn) {
  const rows = readRows(file);
  if (!rows) {
    return null;
  }
  const table = new Map();
  for (const row of rows) {
    for (const key of new Set(splitAlternatives(row[keyColumn]).map(normalizeText))) {
      table.set(key, [...(table.get(key) ?? []), row]);
    }
  }
  return table;
}

function readCorpusLines(directory) {
  const lines = CORPUS_DIRECTORIES.map((name) => path.join(directory, name))
    .filter((corpusDirectory) => existsSync(corpusDirectory))
    .flatMap((corpusDirectory) =>
      readdirSync(corpusDirectory)
        .filter((name) => name.endsWith('.txt'))
        .sort()
        .flatMap((name) => readLines(path.join(corpusDirectory, name))),
    );
  return lines.length > 0 ? lines : null;
}

function readSpellings(file) {
  // The first line of a .dic file is the entry count; affix flags follow a slash.
  const lines = readLines(file);
  return lines && new Set(lines.slice(1).map((line) => line.split('/')[0]));
}

function readElidedPrefixes(file) {
  const lines = readLines(file);
  const prefixes = lines?.map((line) => /^PFX \S+ 0 (\p{L}+')/u.exec(line)?.[1]).filter(Boolean);
  return lines && new Set(prefixes.map(normalizeText));
}

function defineLazyProperty(target, name, loadValue) {
  Object.defineProperty(target, name, {
    configurable: true,
    get() {
      const value = loadValue();
      Object.defineProperty(target, name, { value });
      return value;
    },
  });
}

/**
 * Opens the reference pack in `directory`. Each property is read on first access, and is null
 * when its file is missing.
 *
 * - One Map per entry of UNIQUE_TABLES and GROUPED_TABLES, keyed by `normalizeText(word)`.
 *   Rows use the file's column names; count columns are numbers.
 * - `corpusLines`: string[].
 * - `spellings`: the case-sensitive Set of forms in the Sursilvan .dic file.
 * - `elidedPrefixes`: the Set of lower-case prefixes in the Sursilvan .aff file ("l'", "ch'").
 */
export function loadReference(directory) {
  // The publisher's download has its Hunspell files at the top level.
  const packDirectory = path.join(directory, HUNSPELL_DIRECTORY);
  const hunspellDirectory = existsSync(packDirectory) ? packDirectory : directory;
  const getHunspellPath = (extension) => path.join(hunspellDirectory, `rm-sursilv.${extension}`);

  const reference = { directory };
  for (const [name, [file, key]] of Object.entries(UNIQUE_TABLES)) {
    defineLazyProperty(reference, name, () => readUniqueTable(path.join(directory, file), key));
  }
  for (const [name, [file, key]] of Object.entries(GROUPED_TABLES)) {
    defineLazyProperty(reference, name, () => readGroupedTable(path.join(directory, file), key));
  }
  defineLazyProperty(reference, 'corpusLines', () => readCorpusLines(directory));
  defineLazyProperty(reference, 'spellings', () => readSpellings(getHunspellPath('dic')));
  defineLazyProperty(reference, 'elidedPrefixes', () => readElidedPrefixes(getHunspellPath('aff')));
  return reference;
}
