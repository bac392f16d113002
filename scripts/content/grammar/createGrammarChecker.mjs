import { cleanText, splitWords } from '../../../src/course/text.js';
import { createGrammarLexicon } from './lexicon/createGrammarLexicon.mjs';
import { checkAdjectiveAfterNoun, checkAdjectiveBeforeNoun } from './rules/adjectives.mjs';
import {
  checkArticleBeforePossessive,
  checkArticleForm,
  checkDemonstrativeForm,
  checkDeterminerAgreement,
  checkNumeralAgreement,
  checkTutBeforeArticle,
} from './rules/determiners.mjs';
import { checkElision, checkLinking } from './rules/linking.mjs';
import { checkNegation } from './rules/negation.mjs';
import { checkPredicateAgreement } from './rules/predicates.mjs';
import { checkFusedPreposition } from './rules/prepositions.mjs';
import {
  checkObjectPronounPosition,
  checkPronounAfterPreposition,
  checkSeparateReflexive,
} from './rules/pronouns.mjs';
import {
  checkFiniteVerbAfterPronoun,
  checkImpersonalSubject,
  checkFutureParticle,
  checkPerfectAuxiliary,
  checkSubjectAgreement,
} from './rules/verbs.mjs';
import { checkAdverbPosition, checkVerbSecond } from './rules/wordOrder.mjs';
import { listNounPhrases } from './syntax/nounPhrases.mjs';
import { tokenizeText } from './syntax/tokenizeText.mjs';

// A rule takes one noun phrase or one token, and returns a fault or null.
const NOUN_PHRASE_RULES = [
  checkDeterminerAgreement,
  checkNumeralAgreement,
  checkAdjectiveBeforeNoun,
  checkAdjectiveAfterNoun,
];
const TOKEN_RULES = [
  checkImpersonalSubject,
  checkArticleForm,
  checkArticleBeforePossessive,
  checkDemonstrativeForm,
  checkTutBeforeArticle,
  checkSubjectAgreement,
  checkFiniteVerbAfterPronoun,
  checkFutureParticle,
  checkPerfectAuxiliary,
  checkPredicateAgreement,
  checkFusedPreposition,
  checkLinking,
  checkElision,
  checkNegation,
  checkSeparateReflexive,
  checkObjectPronounPosition,
  checkPronounAfterPreposition,
  checkVerbSecond,
  checkAdverbPosition,
];

function applyRules(rules, inputs) {
  const faults = [];
  for (const checkRule of rules) {
    for (const input of inputs) {
      const fault = checkRule(input);
      if (fault) {
        faults.push(fault);
      }
    }
  }
  return faults;
}

function isFirstOnItsSpan(fault, index, faults) {
  return faults.findIndex(({ start, end }) => start === fault.start && end === fault.end) === index;
}

/**
 * Returns `checkGrammar(sentence)`, which lists `{ rule, text, cause }` in text order. `sentence`
 * may be several sentences or a fragment.
 *
 * A text made of the course's `words` and `names` is judged by those alone, so its result does not
 * depend on the reference. An open text, which has any other word, also takes readings from
 * `reference`, whose tables are all optional.
 */
export function createGrammarChecker({ words, names, reference }) {
  const courseLexicon = createGrammarLexicon({ words, names, reference: {} });
  let openLexicon;

  function getLexicon(isOpenText) {
    if (!isOpenText) {
      return courseLexicon;
    }
    openLexicon ??= createGrammarLexicon({ words, names, reference });
    return openLexicon;
  }

  return function checkGrammar(sentence) {
    const text = cleanText(sentence);
    const isOpenText = !splitWords(text).every((word) => courseLexicon.isCourseWord(word.text));
    const tokens = tokenizeText(text, getLexicon(isOpenText), isOpenText);
    return [
      ...applyRules(NOUN_PHRASE_RULES, listNounPhrases(tokens)),
      ...applyRules(TOKEN_RULES, tokens),
    ]
      .filter(isFirstOnItsSpan)
      .sort((first, second) => first.start - second.start)
      .map(({ rule, start, end, cause }) => ({ rule, text: text.slice(start, end), cause }));
  };
}
