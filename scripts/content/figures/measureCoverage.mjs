import { cleanText, splitWords } from '../../../src/course/text.js';

const isLowerCase = (token) => token === token.toLowerCase();

/**
 * Returns `{ token, count }` for the running words of `lines`, without names. A name is a
 * capitalized token whose lower-case spelling is not in `spellings`.
 */
export function listCorpusTokens(lines, spellings) {
  return lines
    .flatMap((line) => splitWords(cleanText(line)))
    .filter(({ text }) => isLowerCase(text) || spellings.has(text.toLowerCase()))
    .map(({ text }) => ({ token: text, count: 1 }));
}

/**
 * Returns `{ token, count }` for the `rows` of a lower-cased frequency list, without names. A name
 * is a token that `spellings` has only capitalized.
 */
export function listFrequencyTokens(rows, spellings) {
  const isName = (token) =>
    !spellings.has(token) && spellings.has(token[0].toUpperCase() + token.slice(1));
  return rows
    .flatMap(({ form, count }) => splitWords(form).map(({ text }) => ({ token: text, count })))
    .filter(({ token }) => !isName(token));
}

/**
 * Counts the `tokens` that are stored forms of taught words. Elided particles are excluded, and a
 * one-word phrase does not count as a form.
 */
export function measureCoverage(tokens, lexicon) {
  const sumCounts = (entries) => entries.reduce((sum, { count }) => sum + count, 0);
  const countedTokens = tokens.filter(({ token }) => !token.endsWith("'"));
  const coveredTokens = countedTokens.filter(({ token }) =>
    lexicon.findForms(token).some((form) => form.slot !== 'phrase'),
  );
  return { coveredCount: sumCounts(coveredTokens), tokenCount: sumCounts(countedTokens) };
}
