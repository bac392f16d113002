// Names word forms in the learner's language. All results are marked-up prose.

import { IMPERATIVE_PRONOUNS, PERSON_PRONOUNS, TENSES } from '../course/grammar';
import { listWordForms } from '../course/wordForms';
import { getStrings } from './getStrings';

const VERB_TABLE_SLOTS = [...TENSES, 'participle', 'imperative'];
const UNTABULATED_SLOTS = ['headword', 'phrase'];

const markRomansh = (text) => `*${text}*`;

/** Returns the label of the cell that `form` occupies within a verb table. */
function getCellLabel({ slot, index }, strings) {
  if (slot === 'participle') {
    return strings.participleCells[index];
  }
  return markRomansh((slot === 'imperative' ? IMPERATIVE_PRONOUNS : PERSON_PRONOUNS)[index]);
}

function describeForm(word, form, language) {
  const strings = getStrings(language).word;
  if (form.slot === 'fused') {
    return form.parts.map(markRomansh).join(' + ');
  }
  if (form.slot === 'phrase') {
    return word.phrases[form.index].meanings[language];
  }
  const slotName = strings.slots[form.slot];
  return VERB_TABLE_SLOTS.includes(form.slot)
    ? `${slotName}, ${getCellLabel(form, strings)}`
    : slotName;
}

/** Returns one line for each inflected spelling among `forms`, such as "ovs → iev, plural". */
export function describeFormsMet(word, forms, language) {
  const inflectedForms = forms.filter((form) => form.text !== word.headword);

  return [...new Set(inflectedForms.map((form) => form.text))].map((text) => {
    const readings = inflectedForms.filter((form) => form.text === text);
    const description = readings.map((form) => describeForm(word, form, language)).join('; ');
    const namesHeadword = !['fused', 'phrase'].includes(readings[0].slot);
    const origin = namesHeadword ? `${markRomansh(word.headword)}, ${description}` : description;
    return `${markRomansh(text)} → ${origin}`;
  });
}

/** Returns the tables of an entry as `{ title, rows }`, where a row is `[label, form]`. */
export function listFormTables(word, language) {
  const strings = getStrings(language).word;
  const forms = listWordForms(word).filter((form) => !UNTABULATED_SLOTS.includes(form.slot));

  const verbTables = VERB_TABLE_SLOTS.map((slot) => ({
    title: strings.slots[slot],
    rows: [
      ...(slot === 'participle' && word.auxiliary ? [[strings.auxiliary, word.auxiliary]] : []),
      ...forms
        .filter((form) => form.slot === slot)
        .map((form) => [getCellLabel(form, strings), form.text]),
    ],
  }));
  const otherTable = {
    title: word.pos === 'verb' ? strings.otherForms : strings.forms,
    rows: forms
      .filter((form) => !VERB_TABLE_SLOTS.includes(form.slot))
      .map((form) => [describeForm(word, form, language), form.text]),
  };

  return [...verbTables, otherTable].filter((table) => table.rows.length > 0);
}
