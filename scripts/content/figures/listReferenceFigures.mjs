import { formatShare } from '../cli/format.mjs';
import { countOccurrences } from '../collections.mjs';
import { compareStress, getHeadwordEvidence, getMeaningEvidence } from '../dictionary/evidence.mjs';
import { evaluateGrammar } from '../grammar/evaluateGrammar.mjs';
import { listCorpusTokens, listFrequencyTokens, measureCoverage } from './measureCoverage.mjs';

const COVERAGE_CORPUS = 'common-voice.txt';
const NOT_MEASURED = 'not measured: the reference lacks the data';

function listDistribution(label, results) {
  return countOccurrences(results).map(([result, count]) => [
    `${label}, ${result ?? 'none'}`,
    formatShare(count, results.length),
  ]);
}

function listEvidenceFigures(words, reference) {
  const listResults = (getResult) => words.map((word) => getResult(word, reference));
  const markedResults = listResults(compareStress).filter((result) => result !== 'unmarked');
  const agreeingCount = markedResults.filter((result) => result === 'agrees').length;
  return [
    ...listDistribution('Headword evidence', listResults(getHeadwordEvidence)),
    ...listDistribution('Meaning evidence', listResults(getMeaningEvidence)),
    ['Stress agrees with the human mark', formatShare(agreeingCount, markedResults.length)],
  ];
}

function listCoverageFigures(lexicon, { corpora, spellings, schoolbookFrequency }) {
  const corpusLines = corpora.get(COVERAGE_CORPUS);
  const corpusTokens = corpusLines && listCorpusTokens(corpusLines, spellings);
  const schoolbookTokens =
    schoolbookFrequency &&
    listFrequencyTokens(Array.from(schoolbookFrequency.keys(), schoolbookFrequency.get), spellings);
  const formatCoverage = (tokens) => {
    const { coveredCount, tokenCount } = measureCoverage(tokens, lexicon);
    return formatShare(coveredCount, tokenCount);
  };
  return [
    [`Coverage of ${COVERAGE_CORPUS}`, corpusTokens ? formatCoverage(corpusTokens) : NOT_MEASURED],
    [
      'Coverage of the schoolbook sample',
      schoolbookTokens ? formatCoverage(schoolbookTokens) : NOT_MEASURED,
    ],
  ];
}

function listGrammarFigures({ words, names }, reference) {
  const evaluation = evaluateGrammar({ words, names, reference });
  if (!evaluation) {
    return [['Planted errors caught', NOT_MEASURED]];
  }
  const { overall, kinds, falseAlarms, falseAlarmsByCorpus } = evaluation;
  const formatRecall = ({ caughtCount, plantedCount }) => formatShare(caughtCount, plantedCount);
  const formatFalseAlarms = ({ flaggedCount, sentenceCount }) =>
    formatShare(flaggedCount, sentenceCount, Math.ceil);
  return [
    ['Planted errors caught', formatRecall(overall)],
    ...Object.entries(kinds).map(([kind, result]) => [`  ${kind}`, formatRecall(result)]),
    ['Untouched sentences flagged', formatFalseAlarms(falseAlarms)],
    ...Object.entries(falseAlarmsByCorpus).map(([name, result]) => [
      `  ${name}`,
      formatFalseAlarms(result),
    ]),
  ];
}

/** Lists the `[label, value]` figures that compare the course with `reference`. */
export function listReferenceFigures(content, lexicon, reference) {
  if (!reference.headwords || !reference.spellings) {
    return [['Evidence, coverage and grammar', NOT_MEASURED]];
  }
  return [
    ...listEvidenceFigures(content.words, reference),
    ...listCoverageFigures(lexicon, reference),
    ...listGrammarFigures(content, reference),
  ];
}
