import { existsSync } from 'node:fs';
import path from 'node:path';

import { memoize } from '../collections.mjs';
import { listTextFiles, readTextFile } from '../files.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';
import { parseElidedPrefixes, parseSpellings, readHunspellFiles } from './hunspellFiles.mjs';
import { parseTable } from './parseTable.mjs';

const CORPUS_DIRECTORIES = ['open/corpus', 'open/share-alike/corpus'];

// Tables with one row per key. Values are [file, key column].
const UNIQUE_TABLES = {
  frequency: ['open/frequency.tsv', 'form'],
  schoolbookFrequency: ['consult/frequency-schoolbooks.tsv', 'form'],
  lookalikes: ['open/rumantsch-grischun-lookalikes.tsv', 'form'],
  verbs: ['open/verbs.tsv', 'infinitive'],
};

// Tables with several rows per key, whose `get` returns a list.
const GROUPED_TABLES = {
  headwords: ['open/headwords.tsv', 'lemma'],
  nouns: ['open/nouns.tsv', 'lemma'],
  adjectives: ['open/adjectives.tsv', 'lemma'],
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

function readLines(filePath) {
  return readTextFile(filePath).split('\n').filter(Boolean);
}

function readTable(filePath, keyColumn, selectValue) {
  return existsSync(filePath) ? parseTable(readLines(filePath), keyColumn, selectValue) : null;
}

function readCorpora(directory) {
  const filePaths = CORPUS_DIRECTORIES.filter((name) =>
    existsSync(path.join(directory, name)),
  ).flatMap((name) => listTextFiles(path.join(directory, name)));
  return new Map(filePaths.map((filePath) => [path.basename(filePath), readLines(filePath)]));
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
 * Opens the reference in `directory`. Each property is read on first access.
 *
 * - One table per entry of UNIQUE_TABLES and GROUPED_TABLES, keyed by `normalizeText(word)`, or null
 *   when its file is missing. Rows use the file's column names; count columns are numbers.
 * - `corpora`: a Map from each corpus file's name to its lines. `corpusLines`: all of those lines.
 * - `getHunspellFiles(idiom)`, and the Sursilvan `spellings` and `elidedPrefixes`: see
 *   hunspellFiles.mjs. Null when the files are missing.
 */
export function loadReference(directory) {
  const getHunspellFiles = memoize((idiom) => readHunspellFiles(directory, idiom));
  const reference = { directory, getHunspellFiles };

  const defineTables = (tables, selectValue) => {
    for (const [name, [file, keyColumn]] of Object.entries(tables)) {
      const filePath = path.join(directory, file);
      defineLazyProperty(reference, name, () => readTable(filePath, keyColumn, selectValue));
    }
  };
  defineTables(UNIQUE_TABLES, (rows) => rows.at(-1));
  defineTables(GROUPED_TABLES, (rows) => rows);

  defineLazyProperty(reference, 'corpora', () => readCorpora(directory));
  defineLazyProperty(reference, 'corpusLines', () => [...reference.corpora.values()].flat());
  defineLazyProperty(reference, 'spellings', () => {
    const files = getHunspellFiles(COURSE_IDIOM);
    return files && parseSpellings(files.dictionary);
  });
  defineLazyProperty(reference, 'elidedPrefixes', () => {
    const files = getHunspellFiles(COURSE_IDIOM);
    return files && parseElidedPrefixes(files.affixes);
  });
  return reference;
}
