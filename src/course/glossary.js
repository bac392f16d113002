import { findName, findReadings } from './lookup';
import { normalizeText, splitWords } from './text';

export const MAX_TEXT_LENGTH = 20000;

// Text copied from a PDF keeps the hyphen of a word that was split across two lines.
const LINE_END_HYPHEN_PATTERN = /-[ \t]*\r?\n\s*(?=\p{Ll})/gu;

function countForms(text) {
  const counts = new Map();
  for (const token of splitWords(normalizeText(text.replace(LINE_END_HYPHEN_PATTERN, '')))) {
    counts.set(token.text, (counts.get(token.text) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns the course's entries in `text` in order of appearance, as `{ word, forms, isLearned }`,
 * with counts of running words. Listed names are not counted.
 */
export function buildGlossary(text, isLearned) {
  const entries = new Map();
  const counts = { wordCount: 0, taughtCount: 0, learnedCount: 0 };

  for (const [formText, occurrenceCount] of countForms(text)) {
    const readings = findReadings(formText);
    if (readings.length === 0 && findName(formText)) {
      continue;
    }

    counts.wordCount += occurrenceCount;
    if (readings.length > 0) {
      counts.taughtCount += occurrenceCount;
    }
    if (readings.some(({ word }) => isLearned(word.id))) {
      counts.learnedCount += occurrenceCount;
    }

    for (const { word, forms } of readings) {
      if (!entries.has(word.id)) {
        entries.set(word.id, { word, forms: [], isLearned: isLearned(word.id) });
      }
      entries.get(word.id).forms.push(...forms);
    }
  }
  return { entries: [...entries.values()], ...counts };
}
