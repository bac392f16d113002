/** Returns the members of `sounds` in `pronunciation`, in order. The longest sign wins. */
export function listSoundsIn(pronunciation, sounds) {
  const longestFirst = [...sounds].sort((first, second) => second.ipa.length - first.ipa.length);
  const found = new Set();

  let offset = 0;
  while (offset < pronunciation.length) {
    const sound = longestFirst.find(({ ipa }) => pronunciation.startsWith(ipa, offset));
    if (sound) {
      found.add(sound);
    }
    offset += sound?.ipa.length ?? 1;
  }
  return [...found];
}

export function formatPronunciation(word) {
  return `[${word.pronunciation}]`;
}
