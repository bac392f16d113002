/**
 * Lists every single-word spelling that belongs to `word` as `{ text, slot, index }`.
 * `slot` is 'headword', 'plural', 'phrase' or a key of `word.forms`; `index` is the position
 * within a list slot. A 'fused' form has `parts` in place of `index`.
 */
export function listWordForms(word) {
  const forms = [{ text: word.headword, slot: 'headword', index: 0 }];
  if (word.plural) {
    forms.push({ text: word.plural, slot: 'plural', index: 0 });
  }

  const { fused = {}, ...inflections } = word.forms ?? {};
  for (const [slot, value] of Object.entries(inflections)) {
    (Array.isArray(value) ? value : [value]).forEach((text, index) => {
      if (text) {
        forms.push({ text, slot, index });
      }
    });
  }
  for (const [text, parts] of Object.entries(fused)) {
    forms.push({ text, slot: 'fused', parts });
  }

  (word.phrases ?? []).forEach((phrase, index) => {
    if (!phrase.rm.includes(' ')) {
      forms.push({ text: phrase.rm, slot: 'phrase', index });
    }
  });
  return forms;
}
