import { groupBy } from '../collections.mjs';
import { isInHunspell } from '../dictionary/attestation.mjs';
import { listTokens, listWrittenWords } from '../passages.mjs';
import { loadSpellChecker } from '../spelling/loadSpellChecker.mjs';
import { SURSILVAN_BY_RUMANTSCH_GRISCHUN } from '../spelling/rumantschGrischun.mjs';
import { COURSE_IDIOM } from '../syllabus.mjs';

function restoreElidedVowels(text) {
  return text.replaceAll("'", 'a ').trimEnd();
}

function checkHunspell({ text, idiom }, { isSpelledCorrectly, lexicon, reference }) {
  // Hunspell lists only the commonest elisions. Another ("mes'" for "mesa") must be attested, or be
  // a stored form, which part 1 has confirmed.
  const isKnownElision = (token) =>
    token.endsWith("'") &&
    isSpelledCorrectly(restoreElidedVowels(token)) &&
    (lexicon.findForms(token).length > 0 || isInHunspell(token, reference));
  return listWrittenWords(text)
    .filter((word) => !isSpelledCorrectly(word))
    .flatMap(listTokens)
    .filter(
      (token) => !lexicon.isName(token) && !isSpelledCorrectly(token) && !isKnownElision(token),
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
export async function createSpellingCheck({ passages, lexicon, reference }) {
  // Most passages are stored forms that the .dic file lists verbatim.
  const needsHunspell = ({ type, text }) => type !== 'form' || !reference.spellings.has(text);
  const spellCheckers = new Map();
  for (const [idiom, idiomPassages] of groupBy(passages, (passage) => passage.idiom)) {
    const files = reference.getHunspellFiles(idiom);
    const texts = idiomPassages
      .filter(needsHunspell)
      .flatMap(({ text }) => [text, restoreElidedVowels(text)]);
    spellCheckers.set(idiom, files && (await loadSpellChecker(files, texts)));
  }

  return function checkSpelling(passage) {
    const isSpelledCorrectly = spellCheckers.get(passage.idiom);
    if (!isSpelledCorrectly) {
      const cause = `the ${passage.idiom} Hunspell files are missing from ${reference.directory}`;
      return [{ rule: 'spelling', cause }];
    }
    if (lexicon.citesLetters(passage)) {
      return [];
    }
    return [
      ...(needsHunspell(passage)
        ? checkHunspell(passage, { isSpelledCorrectly, lexicon, reference })
        : []),
      ...(passage.idiom === COURSE_IDIOM ? checkRumantschGrischun(passage, lexicon) : []),
    ];
  };
}
