// Byte-pair encoding: frequent pairs of adjacent fragments merge into longer fragments.

import { FIRST_FRAGMENT_CODE } from '../../../src/course/packing.js';

const MAX_FRAGMENT_COUNT = 16000;
const MIN_PAIR_COUNT = 4;
// The growth of the fragment table in one pass. A smaller rate encodes better and builds slower.
const GROWTH_RATE = 0.5;

const getPairKey = (left, right) => left * MAX_FRAGMENT_COUNT + right;

/** Returns the recurring pairs in `sequences` as `{ left, right, count }`, most frequent first. */
function listFrequentPairs(sequences) {
  const pairs = new Map();
  for (const sequence of sequences) {
    for (let offset = 1; offset < sequence.length; offset += 1) {
      const left = sequence[offset - 1];
      const right = sequence[offset];
      const pair = pairs.get(getPairKey(left, right));
      if (pair) {
        pair.count += 1;
      } else {
        pairs.set(getPairKey(left, right), { left, right, count: 1 });
      }
    }
  }
  return [...pairs.values()]
    .filter((pair) => pair.count >= MIN_PAIR_COUNT)
    .sort((first, second) => second.count - first.count);
}

function mergePairs(sequence, indexByPairKey) {
  const merged = [];
  let offset = 0;
  while (offset < sequence.length - 1) {
    const mergedIndex = indexByPairKey.get(getPairKey(sequence[offset], sequence[offset + 1]));
    merged.push(mergedIndex ?? sequence[offset]);
    offset += mergedIndex === undefined ? 1 : 2;
  }
  return merged.concat(sequence.slice(offset));
}

function encodeSequence(sequence) {
  return sequence.map((index) => String.fromCharCode(FIRST_FRAGMENT_CODE + index)).join('');
}

/**
 * Returns a table of `fragments`, and `encodedByText`, which maps each of `texts` to a string with
 * one character for each fragment. `decodeText` in src/course/packing.js reverses it.
 */
export function encodeTexts(texts) {
  const fragments = [...new Set(texts.join(''))];
  const indexByCharacter = new Map(fragments.map((character, index) => [character, index]));
  let sequences = texts.map((text) =>
    [...text].map((character) => indexByCharacter.get(character)),
  );

  while (fragments.length < MAX_FRAGMENT_COUNT) {
    const pairLimit = Math.min(
      Math.ceil(fragments.length * GROWTH_RATE),
      MAX_FRAGMENT_COUNT - fragments.length,
    );
    const pairs = listFrequentPairs(sequences).slice(0, pairLimit);
    if (pairs.length === 0) {
      break;
    }

    const indexByPairKey = new Map();
    for (const { left, right } of pairs) {
      indexByPairKey.set(getPairKey(left, right), fragments.length);
      fragments.push(fragments[left] + fragments[right]);
    }
    sequences = sequences.map((sequence) => mergePairs(sequence, indexByPairKey));
  }

  const encodedByText = new Map(
    texts.map((text, index) => [text, encodeSequence(sequences[index])]),
  );
  return { fragments, encodedByText };
}
