import { createHash } from 'node:crypto';

/** Returns an unsigned 32-bit hash of `text` that is the same on every machine. */
export function hashText(text) {
  return createHash('sha256').update(text).digest().readUInt32BE(0);
}

function copyInitialCase(source, target) {
  const isUpperCase = source[0] !== source[0].toLowerCase();
  return isUpperCase ? target[0].toUpperCase() + target.slice(1) : target;
}

/**
 * Applies one of `mutations` at one site of `sentence`, chosen by the sentence's hash. Returns null
 * if no mutation matches.
 */
export function plantError(sentence, mutations) {
  const lowerCaseSentence = sentence.toLowerCase();
  const sites = mutations.flatMap(({ pattern, replacement }) =>
    Array.from(lowerCaseSentence.matchAll(pattern), (match) => ({ match, replacement })),
  );
  if (sites.length === 0) {
    return null;
  }
  const { match, replacement } = sites[hashText(`site:${sentence}`) % sites.length];
  return (
    sentence.slice(0, match.index) +
    copyInitialCase(sentence.slice(match.index), replacement(match)) +
    sentence.slice(match.index + match[0].length)
  );
}
