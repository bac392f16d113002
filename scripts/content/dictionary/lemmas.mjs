import { normalizeText } from '../../../src/course/text.js';
import { listWordForms } from '../../../src/course/wordForms.js';
import { isInHunspell } from './attestation.mjs';
import { DICTIONARY_TABLES, listDictionaryForms } from './listedForms.mjs';
import { listIrregularInfinitives, predictVerbForms } from './verbForms.mjs';

// A form that the verb table omits differs from one that it lists in at most this many letters.
const MAX_ENDING_LENGTH = 3;
const MIN_FRAGMENT_LENGTH = 3;

/** Lists the keys of `table` whose row or rows have a cell that contains `fragment`. */
function findKeys(table, fragment) {
  const containsFragment = (row) =>
    Object.values(row).some((cell) => String(cell).toLowerCase().includes(fragment));
  return [...(table?.keys() ?? [])].filter((key) => [table.get(key)].flat().some(containsFragment));
}

function listNominalCandidates(key, reference) {
  return Object.entries(DICTIONARY_TABLES).flatMap(([pos, { tableName, columnBySlot }]) =>
    findKeys(reference[tableName], key).flatMap((headword) =>
      Object.keys(columnBySlot).flatMap((slot) =>
        listDictionaryForms({ headword, pos }, slot, reference).map((text) => ({
          headword,
          slot,
          text,
        })),
      ),
    ),
  );
}

function listVerbCandidates(key, reference) {
  const fragment = key.slice(0, Math.max(MIN_FRAGMENT_LENGTH, key.length - MAX_ENDING_LENGTH));
  const infinitives = new Set([
    ...findKeys(reference.verbs, fragment),
    ...listIrregularInfinitives(),
  ]);
  return [...infinitives]
    .filter((headword) => isInHunspell(headword, reference))
    .flatMap((headword) => {
      const { forms } = predictVerbForms(headword, reference);
      return listWordForms({ headword, forms })
        .filter(({ slot }) => slot !== 'headword')
        .map(({ text, slot }) => ({ headword, slot, text }));
    });
}

/** Lists the dictionary forms of which `text` is an inflection as `{ headword, slot }`. */
export function findLemmas(text, reference) {
  if (!isInHunspell(text, reference)) {
    return [];
  }
  const key = normalizeText(text);
  return [...listNominalCandidates(key, reference), ...listVerbCandidates(key, reference)]
    .filter((candidate) => normalizeText(candidate.text) === key && candidate.headword !== key)
    .map(({ headword, slot }) => ({ headword, slot }));
}
