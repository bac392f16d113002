import { normalizeText, splitWords } from '../../course/text';
import { shuffleItems } from './random';

const SENTENCE_START_PATTERN = /(^|[.!?…])[\s«"]*$/;

const toKey = (tokens) => normalizeText(tokens.map((token) => token.text).join(' '));

/** Tiles with the same spelling are interchangeable. */
export function matchesLine(tiles, line) {
  return toKey(tiles) === toKey(splitWords(line));
}

/**
 * Returns the words of `line` as shuffled tiles `{ id, text }`. A capital that only marks the start
 * of a sentence is removed, since it would reveal the order.
 */
export function createLineTiles(line, { isName, random }) {
  const tiles = splitWords(line).map(({ text, start }, id) => {
    const isSentenceStart = SENTENCE_START_PATTERN.test(line.slice(0, start));
    return { id, text: isSentenceStart && !isName(text) ? text.toLowerCase() : text };
  });

  const shuffled = shuffleItems(tiles, random);
  return matchesLine(shuffled, line) ? [...shuffled.slice(1), shuffled[0]] : shuffled;
}
