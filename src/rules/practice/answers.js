import { getSingularArticle, joinWords, PLURAL_ARTICLES } from '../../course/grammar';
import { LANGUAGES } from '../../course/languages';
import { foldText, normalizeText } from '../../course/text';

/** The prompt shows the meanings, part of speech and hint of `word`. */
function fitsPrompt(candidate, word, language) {
  if (candidate.id === word.id || word.synonyms.includes(candidate.id)) {
    return true;
  }
  if (word.hint || candidate.pos !== word.pos) {
    return false;
  }

  // A secondary meaning counts only when a second language confirms that it is no homonym.
  const sharesMeaning = (code) =>
    word.meanings[code].some((meaning) => candidate.meanings[code].includes(meaning));
  return (
    candidate.meanings[language].includes(word.meanings[language][0]) ||
    (sharesMeaning(language) && LANGUAGES.filter(sharesMeaning).length > 1)
  );
}

/** A noun's variants include plurals, which end in -s. A verb's variants are conjugated forms. */
function listVariants(word, { isPlural }) {
  const variants = word.pos === 'verb' ? [] : [word.forms.variant ?? []].flat();
  return variants.filter((variant) => word.pos !== 'noun' || variant.endsWith('s') === isPlural);
}

function listWordAnswers(word, language) {
  const article = word.pluralOnly ? PLURAL_ARTICLES[word.gender] : getSingularArticle(word);
  const variants = listVariants(word, { isPlural: word.pluralOnly });
  // An English prompt such as "teacher" names no gender.
  const feminine = word.pos === 'noun' && language === 'en' && !word.hint && word.forms.feminine;
  return [word.headword, article && joinWords([article, word.headword]), ...variants, feminine]
    .flat()
    .filter(Boolean);
}

function listAcceptedAnswers({ task, word }, taughtWords, language) {
  if (task === 'typePlural') {
    const plurals = [word.plural, ...listVariants(word, { isPlural: true })];
    return plurals.flatMap((plural) => [plural, joinWords([PLURAL_ARTICLES[word.gender], plural])]);
  }
  return taughtWords
    .filter((candidate) => fitsPrompt(candidate, word, language))
    .flatMap((candidate) => listWordAnswers(candidate, language));
}

/** Returns 'right', 'wrong', or 'accent' for an answer that differs by accents alone. */
export function judgeTypedAnswer(item, typedText, { taughtWords, language }) {
  const acceptedAnswers = listAcceptedAnswers(item, taughtWords, language);
  if (acceptedAnswers.map(normalizeText).includes(normalizeText(typedText))) {
    return 'right';
  }
  return acceptedAnswers.map(foldText).includes(foldText(typedText)) ? 'accent' : 'wrong';
}

/** Returns the result of a single-word item: `{ verdict, answer, missedWords }`. */
export function createResult(item, answer, verdict) {
  return { verdict, answer, missedWords: verdict === 'right' ? [] : [item.word] };
}

export function summarizeResults(results) {
  return {
    itemCount: results.length,
    rightCount: results.filter((result) => result.verdict === 'right').length,
    missedWords: [...new Set(results.flatMap((result) => result.missedWords))],
  };
}
