// Text primitives shared by the app and the content check.

const APOSTROPHE_PATTERN = /[’‘ʼ`´]/g;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u2060\ufeff]/g;
// An elided word keeps its apostrophe: "L'aua" is the two words "L'" and "aua".
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*(?:['’](?=\p{L}))?/gu;
const MARKUP_DELIMITER = '*';

/** Unifies Unicode composition, apostrophes and whitespace. Case and accents are preserved. */
export function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Returns the case-insensitive, accent-sensitive key for answers and form lookups. */
export function normalizeText(text) {
  return cleanText(text).toLowerCase();
}

/** Returns the search key: `normalizeText` without accents and ligatures. */
export function foldText(text) {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae');
}

/** Returns the words of `text` as `{ text, start, end }`, with offsets into `text`. */
export function splitWords(text) {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Splits prose into `{ text, isRomansh }` spans. Romansh stands between asterisks. */
export function splitMarkup(text) {
  return text
    .split(MARKUP_DELIMITER)
    .map((spanText, index) => ({ text: spanText, isRomansh: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

/** An affix such as "-s" or "se-" is set as Romansh but is not a word. */
export function isAffix(text) {
  return text.startsWith('-') || text.endsWith('-');
}
