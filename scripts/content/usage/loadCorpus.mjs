import { readdirSync } from 'node:fs';
import path from 'node:path';

import { normalizeText, splitWords } from '../../../src/course/text.js';
import { readTextFile } from '../files.mjs';

/** Returns the lines of every .txt file in `directory` and its subdirectories. */
export function readCorpusDirectory(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.toLowerCase().endsWith('.txt'))
    .flatMap((name) => readTextFile(path.join(directory, name)).split('\n'));
}

/** Returns a Map from each lower-case token of `lines` to its count. */
export function countTokens(lines) {
  const counts = new Map();
  for (const line of lines) {
    for (const { text } of splitWords(normalizeText(line))) {
      counts.set(text, (counts.get(text) ?? 0) + 1);
    }
  }
  return counts;
}
