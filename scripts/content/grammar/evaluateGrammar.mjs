import { createGrammarChecker } from './createGrammarChecker.mjs';
import { ERROR_KINDS } from './evaluation/errorKinds.mjs';
import { hashText, plantError } from './evaluation/plantError.mjs';

/** Returns the distinct `lines` of `split`, which is 'development' or 'held-out'. */
export function selectSplit(lines, split) {
  const remainder = split === 'development' ? 0 : 1;
  return [...new Set(lines)].filter((line) => hashText(line) % 2 === remainder);
}

function hasNewFault(faults, originalFaults) {
  return faults.some(
    ({ rule, text }) => !originalFaults.some((fault) => fault.rule === rule && fault.text === text),
  );
}

function summarizeResults(results) {
  const caughtCount = results.filter(Boolean).length;
  const recall = results.length > 0 ? caughtCount / results.length : null;
  return { plantedCount: results.length, caughtCount, recall };
}

function measureFalseAlarms(samples) {
  const flaggedCount = samples.filter(({ faults }) => faults.length > 0).length;
  return { sentenceCount: samples.length, flaggedCount, rate: flaggedCount / samples.length };
}

/**
 * Measures the checker on one half of the corpus. Rules are tuned on the 'development' split only.
 * Each sentence receives one error of every kind that has a site in it, one at a time. An error is
 * caught when it causes a fault that the untouched sentence lacks.
 *
 * Returns `{ overall, kinds, falseAlarms, falseAlarmsByCorpus }`, or null when `reference` has no
 * corpus. Recall is `{ plantedCount, caughtCount, recall }`, and false alarms are
 * `{ sentenceCount, flaggedCount, rate }`. Ratios are between 0 and 1.
 */
export function evaluateGrammar({ words, names, reference, split = 'held-out' }) {
  if (reference.corpusLines.length === 0) {
    return null;
  }
  const checkGrammar = createGrammarChecker({ words, names, reference });
  const samples = selectSplit(reference.corpusLines, split).map((sentence) => ({
    sentence,
    faults: checkGrammar(sentence),
  }));

  const resultsByKind = Object.entries(ERROR_KINDS).map(([kind, mutations]) => {
    const results = samples.flatMap(({ sentence, faults }) => {
      const mutatedSentence = plantError(sentence, mutations);
      return mutatedSentence ? [hasNewFault(checkGrammar(mutatedSentence), faults)] : [];
    });
    return { kind, results };
  });

  return {
    kinds: Object.fromEntries(
      resultsByKind.map(({ kind, results }) => [kind, summarizeResults(results)]),
    ),
    overall: summarizeResults(resultsByKind.flatMap(({ results }) => results)),
    falseAlarms: measureFalseAlarms(samples),
    falseAlarmsByCorpus: Object.fromEntries(
      Array.from(reference.corpora, ([name, lines]) => {
        const sentences = new Set(lines);
        return [
          name,
          measureFalseAlarms(samples.filter(({ sentence }) => sentences.has(sentence))),
        ];
      }),
    ),
  };
}
