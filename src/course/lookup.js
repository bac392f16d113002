// The one form-to-entry lookup behind word taps, the reader and role play.

import names from '../../assets/course/names.json';
import { memoize } from './memoize';
import { normalizeText, splitWords } from './text';
import { listWordForms } from './wordForms';
import { listWords } from './words';

export const getWordsByForm = memoize(() => {
  const wordsByForm = new Map();
  for (const word of listWords()) {
    for (const form of listWordForms(word)) {
      const key = form.text.toLowerCase();
      const words = wordsByForm.get(key);
      if (!words) {
        wordsByForm.set(key, [word]);
      } else if (!words.includes(word)) {
        words.push(word);
      }
    }
  }
  return wordsByForm;
});

const getNamesByKey = memoize(() => new Map(names.map((name) => [normalizeText(name.text), name])));

const isHeadwordReading = (reading) => reading.forms[0].slot === 'headword';

/** Returns every entry that `text` is a form of, as `{ word, forms }`, headword matches first. */
export function findReadings(text) {
  const key = normalizeText(text);
  return (getWordsByForm().get(key) ?? [])
    .map((word) => ({
      word,
      forms: listWordForms(word).filter((form) => form.text.toLowerCase() === key),
    }))
    .sort((first, second) => isHeadwordReading(second) - isHeadwordReading(first));
}

/** Returns the listed name `{ text, kind }` that `text` spells, or undefined. */
export function findName(text) {
  return getNamesByKey().get(normalizeText(text));
}

const toWordSequence = (text) =>
  ` ${splitWords(text)
    .map((token) => token.text.toLowerCase())
    .join(' ')} `;

/** Returns the set phrases that occur in `sentence` and contain the word `text`. */
export function findPhrases(text, sentence) {
  const key = normalizeText(text);
  const sentenceSequence = toWordSequence(sentence);
  const phrases = listWords()
    .flatMap((word) => word.phrases)
    .filter((phrase) => phrase.rm.includes(' ') && phrase.rm.toLowerCase().includes(key))
    .filter((phrase) => {
      const phraseSequence = toWordSequence(phrase.rm);
      return phraseSequence.includes(` ${key} `) && sentenceSequence.includes(phraseSequence);
    });
  return [...new Map(phrases.map((phrase) => [toWordSequence(phrase.rm), phrase])).values()];
}
