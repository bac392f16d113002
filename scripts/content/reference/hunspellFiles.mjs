import { existsSync } from 'node:fs';
import path from 'node:path';

import { readTextFile } from '../files.mjs';

const VARIETY_BY_IDIOM = { sursilvan: 'sursilv', sutsilvan: 'sutsilv' };

/** Returns the text of the .aff and .dic files of `idiom` as `{ affixes, dictionary }`, or null. */
export function readHunspellFiles(referenceDirectory, idiom) {
  const name = `rm-${VARIETY_BY_IDIOM[idiom] ?? idiom}`;
  // The layouts of the full reference, of the publisher's dictionaries/, and of loose files.
  const basePath = ['open/hunspell', name, '.']
    .map((directory) => path.join(referenceDirectory, directory, name))
    .find((candidate) => existsSync(`${candidate}.aff`) && existsSync(`${candidate}.dic`));
  return basePath
    ? { affixes: readTextFile(`${basePath}.aff`), dictionary: readTextFile(`${basePath}.dic`) }
    : null;
}

/** Returns the case-sensitive Set of the forms in the text of a .dic file. */
export function parseSpellings(dictionary) {
  // The first line is the entry count; affix flags follow a slash.
  return new Set(dictionary.match(/(?<=\n)[^/\n]+/g));
}

/** Returns the Set of the elided words ("l'", "ch'") in the text of an .aff file, in lower case. */
export function parseElidedPrefixes(affixes) {
  const matches = affixes.matchAll(/^PFX \S+ 0 (\p{L}+')/gmu);
  return new Set(Array.from(matches, ([, prefix]) => prefix.toLowerCase()));
}
