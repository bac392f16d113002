import { normalizeText, splitWords } from '../../../src/course/text.js';
import { appendToGroup, memoize } from '../collections.mjs';

// A corpus repeats most of its space-separated strings, so each is tokenized once.
const splitString = memoize((text) => splitWords(normalizeText(text)).map((word) => word.text));

function splitTokens(text) {
  const tokens = [];
  for (const string of text.split(' ')) {
    tokens.push(...splitString(string));
  }
  return tokens;
}

/** Unlike running text, a query may end in an elided word, which keeps its apostrophe. */
function splitQuery(query) {
  const tokens = splitTokens(query);
  return query.endsWith("'") ? [...tokens.slice(0, -1), `${tokens.at(-1)}'`] : tokens;
}

/** Maps each token of `lines` to the `{ line, tokens }` of each of its occurrences. */
const getIndex = memoize((lines) => {
  const sentencesByToken = new Map();
  for (const line of lines) {
    const sentence = { line, tokens: splitTokens(line) };
    for (const token of sentence.tokens) {
      appendToGroup(sentencesByToken, token, sentence);
    }
  }
  return sentencesByToken;
});

/** Counts the occurrences of one normalized `token` in `corpusLines`. */
export function countToken(token, corpusLines) {
  return getIndex(corpusLines).get(token)?.length ?? 0;
}

/** Lists the corpus occurrences of a word or phrase as `{ line, tokens, index }`. */
export function findOccurrences(phrase, reference) {
  const phraseTokens = splitQuery(phrase);
  const sentences = new Set(getIndex(reference.corpusLines).get(phraseTokens[0]));
  const occurrences = [];
  for (const { line, tokens } of sentences) {
    for (const index of tokens.keys()) {
      if (phraseTokens.every((token, offset) => tokens[index + offset] === token)) {
        occurrences.push({ line, tokens, index });
      }
    }
  }
  return occurrences;
}
