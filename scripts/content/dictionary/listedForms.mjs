import { normalizeText } from '../../../src/course/text.js';
import { splitAlternatives } from '../reference/parseTable.mjs';
import { getRows } from './attestation.mjs';

// The verb table is derived from Hunspell, so it does not count as a dictionary.
export const DICTIONARY_TABLES = {
  noun: {
    tableName: 'nouns',
    columnBySlot: { plural: 'plural', feminine: 'feminine', collective: 'collective_or_variant' },
  },
  adjective: {
    tableName: 'adjectives',
    columnBySlot: {
      feminine: 'feminine',
      masculinePlural: 'masc_pl',
      femininePlural: 'fem_pl',
      predicative: 'predicative',
      adverb: 'adverb',
    },
  },
};

/** Lists the forms that the dictionary gives for `slot` of a word. */
export function listDictionaryForms({ headword, pos }, slot, reference) {
  const { tableName, columnBySlot } = DICTIONARY_TABLES[pos] ?? {};
  return getRows(reference[tableName], headword).flatMap((row) =>
    splitAlternatives(row[columnBySlot[slot]]),
  );
}

export function isDictionaryForm(word, { text, slot }, reference) {
  return listDictionaryForms(word, slot, reference)
    .map(normalizeText)
    .includes(normalizeText(text));
}
