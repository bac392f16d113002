import { foldText, normalizeText } from '../../../src/course/text.js';
import { getRows } from './attestation.mjs';

const GLOSS_TABLES = [
  'consultGlosses',
  'consultIdioms',
  'germanGlosses',
  'englishGlosses',
  'wiktionaryIdioms',
  'swadeshIdioms',
];
const ANNOTATION_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;
const LIST_ANNOTATION_PATTERN = /\([^)]*[,;|/!?][^)]*\)/g;
const SENSE_DELIMITER_PATTERN = /[,;|/!?]/;
// Infinitive markers, articles and object placeholders, which sources include or omit at will.
const LEADING_PARTICLE_PATTERN = /^(?:(?:to|the|an?|be|sich|der|die|das|etw|etwas|jdn|jdm) )+/;

/** Returns the human-made glosses of `text` as `{ en, de }`, one string per source row. */
export function listGlosses(text, reference) {
  const rows = GLOSS_TABLES.flatMap((name) => getRows(reference[name], text));
  const listCells = (column) => [...new Set(rows.map((row) => row[column]).filter(Boolean))];
  return { en: listCells('english'), de: listCells('german') };
}

/** Splits a gloss or a meaning into senses that can be compared for equality. */
export function splitSenses(gloss) {
  const text = foldText(gloss);
  // A parenthesis is an annotation ("hand (anatomy)") or an optional word ("mobile (phone)").
  return [text.replace(ANNOTATION_PATTERN, ''), text.replace(LIST_ANNOTATION_PATTERN, '')]
    .flatMap((reading) => reading.split(SENSE_DELIMITER_PATTERN))
    .map((sense) => sense.replace(/[^\p{L}\p{N}]+/gu, ' ').trim())
    .map((sense) => sense.replace(LEADING_PARTICLE_PATTERN, '').replaceAll(' ', ''))
    .filter(Boolean);
}

/** Lists the glossed multi-word entries that contain `text`. */
export function findGlossedPhrases(text, reference) {
  const key = normalizeText(text);
  const padWords = (phrase) => ` ${phrase.replaceAll("'", "' ")} `;
  const phrases = GLOSS_TABLES.flatMap((name) => [...(reference[name]?.keys() ?? [])]).filter(
    (phrase) => phrase !== key && phrase.includes(key) && padWords(phrase).includes(padWords(key)),
  );
  return [...new Set(phrases)];
}
