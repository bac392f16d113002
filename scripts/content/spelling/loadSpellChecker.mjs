import { loadModule } from 'hunspell-asm';

import { memoize } from '../collections.mjs';
import { parseElidedPrefixes } from '../reference/hunspellFiles.mjs';

let hunspellFactory;

// The dictionaries list full forms, and their affixes attach at an apostrophe. An entry can
// therefore match a word only if its first run of letters is one of that word's.
function filterDictionary(dictionary, texts) {
  const letterRuns = new Set(
    texts
      .join(' ')
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
  const entryPattern = new RegExp(`^'?(?:${[...letterRuns].join('|')})(?![a-z]).*`, 'gim');
  const entries = dictionary.match(entryPattern) ?? [];
  // The first line sizes Hunspell's hash table and must be positive.
  return `${entries.length + 1}\n${entries.join('\n')}\n`;
}

/**
 * Returns `isSpelledCorrectly(word)` for the words of `texts`. Hunspell loads only the entries that
 * can occur in them, since a whole dictionary takes it about a second.
 */
export async function loadSpellChecker({ affixes, dictionary }, texts) {
  hunspellFactory ??= await loadModule();
  const hunspell = hunspellFactory.create(
    hunspellFactory.mountBuffer(Buffer.from(affixes)),
    hunspellFactory.mountBuffer(Buffer.from(filterDictionary(dictionary, texts))),
  );
  // Hunspell knows an elided word ("ch'") only as a prefix of the next word.
  const elidedPrefixes = parseElidedPrefixes(affixes);
  return memoize((word) => hunspell.spell(word) || elidedPrefixes.has(word.toLowerCase()));
}
