import { groupBy } from '../collections.mjs';
import { listTokens, listWrittenWords } from '../passages.mjs';
import { findHunspellPath, loadSpellChecker } from '../spelling/loadSpellChecker.mjs';
import { SURSILVAN_BY_RUMANTSCH_GRISCHUN } from '../spelling/rumantschGrischun.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';

function checkHunspell({ text, idiom }, isSpelledCorrectly, lexicon) {
  // Hunspell lists only the commonest elisions. Part 1 confirms the others ("mes'" for "mesa").
  const isStoredElision = (token) =>
    lexicon.findForms(token).length > 0 && isSpelledCorrectly(token.replace(/'$/, 'a'));
  return listWrittenWords(text)
    .filter((word) => !isSpelledCorrectly(word))
    .flatMap(listTokens)
    .filter(
      (token) => !lexicon.isName(token) && !isSpelledCorrectly(token) && !isStoredElision(token),
    )
    .map((token) => ({
      rule: 'spelling',
      text: token,
      cause: `"${token}" is not in the ${idiom} Hunspell dictionary`,
    }));
}

function checkRumantschGrischun({ text }, lexicon) {
  return listTokens(text).flatMap((token) => {
    const equivalent = SURSILVAN_BY_RUMANTSCH_GRISCHUN.get(token.toLowerCase());
    if (!equivalent || lexicon.isName(token)) {
      return [];
    }
    const cause = `"${token}" is Rumantsch Grischun; Sursilvan has "${equivalent}"`;
    return [{ rule: 'rumantsch-grischun', text: token, cause }];
  });
}

/**
 * Part 2. Loads the dictionaries that `passages` need and returns
 * `checkSpelling(passage) => [{ rule, text, cause }]`.
 */
export async function createSpellingCheck({ passages, lexicon, referenceDirectory }) {
  const spellCheckers = new Map();
  for (const [idiom, idiomPassages] of groupBy(passages, (passage) => passage.idiom)) {
    const hunspellPath = findHunspellPath(referenceDirectory, idiom);
    const texts = idiom === COURSE_IDIOM ? undefined : idiomPassages.map(({ text }) => text);
    spellCheckers.set(idiom, hunspellPath && (await loadSpellChecker(hunspellPath, texts)));
  }

  return function checkSpelling(passage) {
    const isSpelledCorrectly = spellCheckers.get(passage.idiom);
    if (!isSpelledCorrectly) {
      const cause = `the ${passage.idiom} Hunspell files are missing from ${referenceDirectory}`;
      return [{ rule: 'spelling', cause }];
    }
    if (lexicon.citesLetters(passage)) {
      return [];
    }
    return [
      ...checkHunspell(passage, isSpelledCorrectly, lexicon),
      ...(passage.idiom === COURSE_IDIOM ? checkRumantschGrischun(passage, lexicon) : []),
    ];
  };
}
