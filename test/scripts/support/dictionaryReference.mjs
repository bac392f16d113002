// A tiny model-written reference pack. Its counts and corpus lines are test data.

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadReference } from '../../../scripts/content/reference/loadReference.mjs';

const SPELLINGS = `
  casa casas iev ovs seit lampa lampas euro euros cudisch tgaun grond latg latgs gada mesa
  bien buna buns bunas bunamein
  duvrar drovel drovas drova duvrein duvreis drovan drovi drovies drovien duvrau duvrond
  scriver scriva scret screts scretta suttascriver suttascriva suttascret
  ir iu ius ida mondies prenda`;

const TABLES = {
  'open/headwords.tsv': [
    'lemma|pos',
    ...['casa', 'iev', 'seit', 'lampa', 'euro', 'cudisch', 'tgaun'].map((noun) => `${noun}|noun`),
    ...['duvrar', 'scriver', 'ir'].map((verb) => `${verb}|verb`),
  ],
  'open/nouns.tsv': [
    'lemma|plural|gender|gender_evidence|masc_articles|fem_articles',
    'casa|casas|f|articles|0|9',
    'iev|ovs|m|articles|4|0',
    'latg|latgs|m|articles|4|0',
    'seit||m|ending-guess|0|0',
    'lampa|lampas|f|ending-guess|0|0',
    'euro|euros|f|elision|0|0',
  ],
  'open/adjectives.tsv': [
    'lemma|predicative|feminine|masc_pl|fem_pl|adverb',
    'bien|buns|buna|buns|bunas|bunamein',
  ],
  'open/verbs.tsv': [
    'infinitive|pres3|imperfect3',
    'duvrar|drova|duvrava',
    'scriver|scriva|scriveva',
  ],
  'open/frequency.tsv': [
    'form|news_count',
    'latg|900',
    "bun'aura|7",
    'drova|50',
    'scret|40',
    'suttascret|5',
    'ovs|9',
    'ius|30',
  ],
  'open/glosses.tsv': ['sursilvan|german', 'gada|Mal', 'a casa|zu Hause'],
  'open/pronunciation.tsv': [
    'word|rule_ipa|doubtful',
    'cudisch|kuˈdiʃ|',
    'tgaun|cawn|',
    'grond|ɡrɔnd|',
    'femna|ˈfemnə|vowel',
    'scriver|ˈʃkrivər|stress',
  ],
  'open/pronunciation-human.tsv': ['word|ipa', 'femna|fˈɛmnə'],
  'consult/pronunciation-marked.tsv': [
    'word|marked_spelling|ipa_from_marks',
    'cudisch|cu̲disch|ˈkuːdiʃ',
  ],
  'consult/glosses.tsv': [
    'sursilvan|gender|english|german',
    'casa|f|house, home|Haus',
    'lampa|f|(desk) lamp|Lampe',
    'euro|m|euro|Euro',
    'duvrar||use, need|brauchen',
  ],
};

const FILES = {
  ...Object.fromEntries(
    Object.entries(TABLES).map(([name, rows]) => [
      name,
      rows.map((row) => row.replaceAll('|', '\t')),
    ]),
  ),
  'open/hunspell/rm-sursilv.aff': ['SET UTF-8', 'PFX T Y 1', "PFX T 0 ch' [aeiou]"],
  'open/hunspell/rm-sursilv.dic': ['40', ...SPELLINGS.match(/\S+/g).map((form) => `${form}/T`)],
  'open/corpus/sample.txt': [
    'Gion ei ius a casa cun seit.',
    'Anna ei ida a casa cul tgaun.',
    "Anna ha duvrau ina mes'ura.",
    'Gion ha duvrau tschun ovs.',
  ],
};

/** Writes the files whose path starts with `pathPrefix` to a temporary directory and loads it. */
export function createDictionaryReference(pathPrefix = '') {
  const directory = mkdtempSync(path.join(tmpdir(), 'senda-reference-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  for (const name of Object.keys(FILES).filter((key) => key.startsWith(pathPrefix))) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, FILES[name].join('\n'));
  }
  return loadReference(directory);
}
