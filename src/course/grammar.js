import { foldText, splitWords } from './text.js';

/** The subject pronoun of each cell in a six-person tense. */
export const PERSON_PRONOUNS = ['jeu', 'ti', 'el', 'nus', 'vus', 'els'];

export const IMPERATIVE_PRONOUNS = ['ti', 'vus'];

export const TENSES = ['present', 'imperfect', 'conditional', 'subjunctive'];

/** Every letter outside a to z that a typed answer can need. */
export const ACCENTED_LETTERS = ['è', 'é'];

export const SINGULAR_ARTICLES = ['il', 'igl', 'la', "l'"];

export const PLURAL_ARTICLES = { m: 'ils', f: 'las' };

/** Returns the singular definite article of a noun, or null where usage is not uniform. */
export function getSingularArticle(word) {
  const spelling = foldText(word.headword);
  const isProperNoun = word.headword !== word.headword.toLowerCase();
  const startsWithGlide = /^([hjy]|[iu][aeiou])/.test(spelling);
  if (word.pos !== 'noun' || word.pluralOnly || isProperNoun || startsWithGlide) {
    return null;
  }

  const startsWithVowel = /^[aeiou]/.test(spelling);
  if (word.gender === 'm') {
    return startsWithVowel ? 'igl' : 'il';
  }
  return startsWithVowel ? "l'" : 'la';
}

/** Joins words with spaces, except after an elision. */
export function joinWords(words) {
  return words.join(' ').replace(/' /g, "'");
}

export function hasIrregularPlural(word) {
  return word.irregularForms.includes(word.plural);
}

/** Returns the token `{ text, start, end }` of `word` in its own example sentence. */
export function findSentenceToken(word) {
  const form = word.sentenceForm.toLowerCase();
  return splitWords(word.sentence).find((token) => token.text.toLowerCase() === form);
}
