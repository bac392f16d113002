import { splitWords } from '../../../../src/course/text.js';

const SENTENCE_END_PATTERN = /[.!?:…«"„“‹–—]/;

/**
 * Returns the words of `text` as tokens that carry their lexicon entry. `previous` and `next` link
 * words that only a space separates; at punctuation they lead to a boundary token, whose `form` is
 * empty and whose links lead to itself. `nextAfterComma` links across a comma.
 *
 * An open text has a word outside the course. The lexicon may lack readings of such a word, so where
 * `isInOpenText` is set the rules skip the constructions that allow a second parse.
 */
export function tokenizeText(text, lexicon, isInOpenText) {
  const boundary = { ...lexicon.emptyEntry, text: '', isBoundary: true };
  boundary.previous = boundary;
  boundary.next = boundary;

  const tokens = [];
  for (const word of splitWords(text)) {
    const lastToken = tokens.at(-1);
    const separator = text.slice(lastToken?.end ?? 0, word.start);
    const startsSentence = !lastToken || SENTENCE_END_PATTERN.test(separator);
    const isCompoundPart = text[word.start - 1] === '-' || text[word.end] === '-';
    const entry = isCompoundPart ? lexicon.emptyEntry : lexicon.getEntry(word.text, startsSentence);
    const token = {
      text: word.text,
      start: word.start,
      end: word.end,
      startsSentence,
      isInOpenText,
      precedesDigit: /^ \d/.test(text.slice(word.end, word.end + 2)),
      previous: boundary,
      next: boundary,
      nextAfterComma: boundary,
      ...entry,
    };
    if (lastToken && separator.trim() === '') {
      token.previous = lastToken;
      lastToken.next = token;
    }
    if (lastToken && separator.trim() === ',') {
      lastToken.nextAfterComma = token;
    }
    tokens.push(token);
  }
  return tokens;
}
