import { createGrammarChecker } from '../grammar/createGrammarChecker.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';
import { createSpellingCheck } from './checkSpelling.mjs';

/** Parts 2 and 3. Returns `checkPassage(passage) => [{ rule, text, cause }]` for `passages`. */
export async function createPassageCheck({ passages, content, lexicon, reference }) {
  const checkSpelling = await createSpellingCheck({ passages, lexicon, reference });
  const checkGrammar = createGrammarChecker({
    words: content.words,
    names: content.names,
    reference,
  });

  return function checkPassage(passage) {
    const hasSyntax = passage.idiom === COURSE_IDIOM && passage.type !== 'form';
    return [...checkSpelling(passage), ...(hasSyntax ? checkGrammar(passage.text) : [])];
  };
}
