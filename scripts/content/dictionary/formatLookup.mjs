import { cleanText, normalizeText, splitWords } from '../../../src/course/text.js';
import { getFrequencies, getRows, isInHunspell } from './attestation.mjs';
import { findOccurrences } from './corpus.mjs';
import { deriveGrammar } from './deriveGrammar.mjs';
import { formatGenderEvidence, listGenderEvidence } from './gender.mjs';
import { findGlossedPhrases, listGlosses } from './glosses.mjs';
import { findLemmas } from './lemmas.mjs';
import { listDictionaryForms } from './listedForms.mjs';
import { derivePronunciation } from './pronunciation.mjs';
import { listIrregularInfinitives } from './verbForms.mjs';

const MAX_LINE_LENGTH = 200;
const MAX_PHRASE_COUNT = 6;
const PREFERRED_EXAMPLE_LENGTH = 35;

function formatField(label, values, separator = '; ') {
  const text = [...new Set(values)].filter(Boolean).join(separator);
  return text ? [`${label}: ${text}`] : [];
}

function truncateLine(line) {
  return line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line;
}

function formatStatus(text, reference) {
  const posList = getRows(reference.headwords, text).map((row) => row.pos);
  const { news, corpus, schoolbooks } = getFrequencies(text, reference);
  const lemmas = findLemmas(text, reference).map(({ headword, slot }) => `${headword} (${slot})`);
  return [
    ...formatField('status', [
      isInHunspell(text, reference) ? 'in Hunspell' : 'NOT in Hunspell',
      posList.length > 0 ? `headword (${posList.join(', ')})` : 'not in the headword list',
      reference.lookalikes?.has(normalizeText(text)) && 'Rumantsch Grischun look-alike',
    ]),
    `frequency: news ${news}, corpus ${corpus}, schoolbooks ${schoolbooks}`,
    ...formatField('form of', lemmas),
  ];
}

function listInflectedPos(text, reference) {
  const key = normalizeText(text);
  const isIrregularVerb = listIrregularInfinitives().includes(key) && isInHunspell(key, reference);
  return [
    (reference.nouns?.has(key) || reference.consultGenders?.has(key)) && 'noun',
    reference.adjectives?.has(key) && 'adjective',
    (reference.verbs?.has(key) || isIrregularVerb) && 'verb',
  ].filter(Boolean);
}

function formatNounEvidence(headword, reference) {
  const collectives = listDictionaryForms({ headword, pos: 'noun' }, 'collective', reference);
  return [
    `gender evidence: ${formatGenderEvidence(listGenderEvidence(headword, reference))}`,
    ...formatField('collective or variant', collectives),
  ];
}

function formatGrammar(text, pos, reference) {
  const headword = pos === 'noun' ? text : normalizeText(text);
  const { forms, doubts, ...fields } = deriveGrammar(headword, pos, reference);
  const cells = Object.entries({ ...fields, ...forms }).map(([name, value]) => {
    const texts = [value].flat().map((cell) => cell ?? '–');
    return `${name}: ${texts.join(' ')}`;
  });
  const lines = [
    ...(pos === 'verb' ? cells : [cells.join('; ')]),
    ...(pos === 'noun' ? formatNounEvidence(headword, reference) : []),
    ...formatField('doubts', doubts),
  ];
  return [`as ${pos}:`, ...lines.map((line) => `  ${line}`)];
}

function formatGlosses(text, reference) {
  const { en, de } = listGlosses(text, reference);
  const phraseLines = findGlossedPhrases(text, reference)
    .map((phrase) => ({ phrase, count: findOccurrences(phrase, reference).length }))
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_PHRASE_COUNT)
    .map(({ phrase }) => {
      const glosses = listGlosses(phrase, reference);
      return `phrase: ${phrase} = ${[...glosses.en, ...glosses.de].join('; ')}`;
    });
  return [...formatField('English', en), ...formatField('German', de), ...phraseLines];
}

function formatPronunciation(text, reference) {
  const { pronunciation, doubts } = derivePronunciation(text, reference);
  const humanMarks = [
    ...getRows(reference.markedPronunciations, text).map((row) => row.marked_spelling),
    ...getRows(reference.humanPronunciations, text).map((row) => row.ipa),
  ];
  return formatField('pronunciation', [
    pronunciation,
    ...formatField('human marks', humanMarks, ', '),
    ...doubts,
  ]);
}

/** Prefers the lines whose length is closest to that of a course sentence. */
function formatCorpusLines(text, reference, lineCount) {
  const getRank = (line) => Math.abs(line.length - PREFERRED_EXAMPLE_LENGTH);
  return [...new Set(findOccurrences(text, reference).map(({ line }) => line))]
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, lineCount)
    .map((line) => `> ${line}`);
}

function formatWord(text, reference) {
  return [
    ...formatStatus(text, reference),
    ...formatPronunciation(text, reference),
    ...listInflectedPos(text, reference).flatMap((pos) => formatGrammar(text, pos, reference)),
  ];
}

function formatPhrase(text, reference) {
  // The news list keeps an elision joined ("l'aua"), but has no phrases with spaces.
  const { news } = getFrequencies(text, reference);
  const corpus = findOccurrences(text, reference).length;
  return formatField('frequency', [news > 0 && `news ${news}`, `corpus ${corpus}`], ', ');
}

/** Returns what the reference knows of a word or phrase, with `lineCount` corpus lines at most. */
export function formatLookup(query, reference, lineCount) {
  const text = cleanText(query);
  const isPhrase = splitWords(text).length > 1;
  const lines = [
    ...(isPhrase ? formatPhrase(text, reference) : formatWord(text, reference)),
    ...formatGlosses(text, reference).map(truncateLine),
    ...formatCorpusLines(text, reference, lineCount),
  ];
  return [text, ...lines.map((line) => `  ${line}`)].join('\n');
}
