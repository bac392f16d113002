import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadModule } from 'hunspell-asm';

import { readTextFile } from '../files.mjs';
import { listTokenKeys } from '../passages.mjs';

const VARIETY_BY_IDIOM = { sursilvan: 'sursilv', sutsilvan: 'sutsilv' };
const HUNSPELL_DIRECTORIES = ['open/hunspell', '.'];

let hunspellFactory;

/** Returns the path of the Hunspell files of `idiom`, without extension, or undefined. */
export function findHunspellPath(referenceDirectory, idiom) {
  const name = `rm-${VARIETY_BY_IDIOM[idiom] ?? idiom}`;
  return HUNSPELL_DIRECTORIES.map((directory) =>
    path.join(referenceDirectory, directory, name),
  ).find((basePath) => existsSync(`${basePath}.aff`) && existsSync(`${basePath}.dic`));
}

// The dictionaries list full forms, and their affixes attach at an apostrophe. An entry can
// therefore match a word only if it starts with one of that word's tokens.
function filterDictionary(dictionary, texts) {
  const tokens = new Set(texts.flatMap(listTokenKeys).map((token) => token.replace("'", '')));
  const entries = dictionary.match(new RegExp(`^'?(?:${[...tokens].join('|')}).*`, 'gim')) ?? [];
  // The first line sizes Hunspell's hash table and must be positive.
  return `${entries.length + 1}\n${entries.join('\n')}\n`;
}

/**
 * Loads the Hunspell files at `hunspellPath` and returns `isSpelledCorrectly(word)`. With `texts`,
 * it loads only the entries that can occur in them, which is faster for a few dozen words.
 */
export async function loadSpellChecker(hunspellPath, texts) {
  hunspellFactory ??= await loadModule();
  const affixes = readTextFile(`${hunspellPath}.aff`);
  const dictionary = readTextFile(`${hunspellPath}.dic`);
  const hunspell = hunspellFactory.create(
    hunspellFactory.mountBuffer(Buffer.from(affixes)),
    hunspellFactory.mountBuffer(
      Buffer.from(texts ? filterDictionary(dictionary, texts) : dictionary),
    ),
  );
  // Hunspell knows an elided word ("ch'") only as a prefix of the next word.
  const isElidedPrefix = (word) =>
    word.endsWith("'") && affixes.includes(` 0 ${word.toLowerCase()} `);
  return (word) => hunspell.spell(word) || isElidedPrefix(word);
}
