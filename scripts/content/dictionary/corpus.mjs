import { normalizeText, splitWords } from '../../../src/course/text.js';

const indexByReference = new WeakMap();

function splitTokens(text) {
  return splitWords(normalizeText(text)).map((word) => word.text);
}

/** Unlike running text, a query may end in an elided word, which keeps its apostrophe. */
function splitQuery(query) {
  const tokens = splitTokens(query);
  return query.endsWith("'") ? [...tokens.slice(0, -1), `${tokens.at(-1)}'`] : tokens;
}

function buildIndex(lines) {
  const occurrencesByToken = new Map();
  for (const line of lines) {
    const tokens = splitTokens(line);
    tokens.forEach((token, index) => {
      if (!occurrencesByToken.has(token)) {
        occurrencesByToken.set(token, []);
      }
      occurrencesByToken.get(token).push({ line, tokens, index });
    });
  }
  return occurrencesByToken;
}

/** Lists the corpus occurrences of a word or phrase as `{ line, tokens, index }`. */
export function findOccurrences(phrase, reference) {
  if (!indexByReference.has(reference)) {
    indexByReference.set(reference, buildIndex(reference.corpusLines ?? []));
  }
  const phraseTokens = splitQuery(phrase);
  const candidates = indexByReference.get(reference).get(phraseTokens[0]) ?? [];
  return candidates.filter(({ tokens, index }) =>
    phraseTokens.every((token, offset) => tokens[index + offset] === token),
  );
}
