import { listWordForms } from '../wordForms';
import { toSearchKey } from './createSearchIndex';

/** Returns the item whose text equals `key`, or else the first that contains it. */
function findClosest(items, getText, key) {
  return (
    items.find((item) => toSearchKey(getText(item)).replace(/^to /, '') === key) ??
    items.find((item) => toSearchKey(getText(item)).startsWith(key)) ??
    items.find((item) => toSearchKey(getText(item)).includes(key))
  );
}

/** Returns what a search hit matched: `{ forms }`, `{ phrase }`, `{ meaning, phrase }` or `{}`. */
export function explainHit({ word, key, field, language }) {
  if (field === 'form') {
    const forms = listWordForms(word);
    const { text } = findClosest(forms, (form) => form.text, key);
    return { forms: forms.filter((form) => form.text === text) };
  }
  if (field === 'phrase') {
    return { phrase: findClosest(word.phrases, (phrase) => phrase.rm, key) };
  }
  if (field === 'meaning') {
    const candidates = [
      ...word.meanings[language].map((meaning) => ({ meaning })),
      ...word.phrases.map((phrase) => ({ meaning: phrase.meanings[language], phrase })),
    ];
    return findClosest(candidates, (candidate) => candidate.meaning, key) ?? {};
  }
  return {};
}
