import { memoize } from '../collections.mjs';
import { createGrammarChecker } from '../grammar/createGrammarChecker.mjs';
import { listTokens } from '../passages.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';
import { createSpellingCheck } from './checkSpelling.mjs';

/** Parts 2 and 3. Returns `checkPassage(passage) => [{ rule, text, cause }]` for `passages`. */
export async function createPassageCheck({ passages, content, lexicon, reference }) {
  const checkSpelling = await createSpellingCheck({ passages, lexicon, reference });
  const { words, names } = content;
  // The Romansh in prose recurs in each of its translations.
  const checkGrammar = memoize(createGrammarChecker({ words, names, reference }));

  return function checkPassage(passage) {
    const hasSyntax = passage.idiom === COURSE_IDIOM && listTokens(passage.text).length > 1;
    return [...checkSpelling(passage), ...(hasSyntax ? checkGrammar(passage.text) : [])];
  };
}
