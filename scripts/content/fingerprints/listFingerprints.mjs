import { createHash } from 'node:crypto';

import { listWordForms } from '../../../src/course/wordForms.js';
import { listPassages } from '../passages.mjs';

const HASH_LENGTH = 12;

function computeHash(values) {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, HASH_LENGTH);
}

function listEntryValues(word) {
  const forms = listWordForms(word).map(({ slot, index, parts, text }) =>
    [slot, parts ?? index, text].join(':'),
  );
  const { pos, gender, pluralOnly, auxiliary, pronunciation } = word;
  return [pos, gender, Boolean(pluralOnly), auxiliary, pronunciation, forms.sort()];
}

function listTextValues(item) {
  const texts = listPassages(item)
    .filter((passage) => passage.type !== 'form')
    .map((passage) => passage.text);
  const { sentenceForm, lines = [], name, ipa, spellings = [] } = item.value;
  const speakers = lines.map((line) => line.speaker);
  return [...texts, sentenceForm, ...speakers, name, ipa, ...spellings].filter(Boolean);
}

/**
 * Lists the fingerprints of `item` as `{ item, key, hash, isEntry }`. Every item has one for its
 * Romansh text. A word has a second one for its dictionary entry (`isEntry`), which only part 1
 * of the check can confirm.
 */
export function listFingerprints(item) {
  const { kind, id, value } = item;
  const text = {
    item,
    key: `${kind}:${id}`,
    hash: computeHash(listTextValues(item)),
    isEntry: false,
  };
  if (kind !== 'word') {
    return [text];
  }
  return [
    { item, key: `entry:${id}`, hash: computeHash(listEntryValues(value)), isEntry: true },
    text,
  ];
}
