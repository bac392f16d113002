import { listIrregularForms } from '../dictionary/irregularForms.mjs';
import { createFault } from '../faults.mjs';
import { containsPhrase } from '../passages.mjs';

const POS_BY_FIELD = { gender: 'noun', plural: 'noun', pluralOnly: 'noun', auxiliary: 'verb' };
const POS_BY_FORM_SLOT = {
  present: 'verb',
  imperfect: 'verb',
  conditional: 'verb',
  subjunctive: 'verb',
  participle: 'verb',
  imperative: 'verb',
  gerund: 'verb',
  inverted: 'verb',
  adverb: 'adjective',
  comparative: 'adjective',
  collective: 'noun',
};
const REQUIRED_FIELD_BY_POS = { noun: 'gender', verb: 'auxiliary' };
// Shorter headwords (in, la, per) are also ordinary words of the hint's own language.
const MIN_REVEALING_HEADWORD_LENGTH = 4;

function checkFieldsForPos(item) {
  const word = item.value;
  const createFieldFault = (keyPath, cause) => createFault(item, keyPath, { rule: 'field', cause });
  const listMisplaced = (value, posByKey, parentPath) =>
    Object.entries(posByKey)
      .filter(([key, pos]) => value?.[key] && word.pos !== pos)
      .map(([key, pos]) => createFieldFault([...parentPath, key], `${key} requires pos: ${pos}`));

  const faults = [
    ...listMisplaced(word, POS_BY_FIELD, []),
    ...listMisplaced(word.forms, POS_BY_FORM_SLOT, ['forms']),
  ];
  const requiredField = REQUIRED_FIELD_BY_POS[word.pos];
  if (requiredField && !word[requiredField]) {
    const cause = `the ${word.pos} "${word.headword}" has no ${requiredField}`;
    faults.push(createFieldFault([requiredField], cause));
  }
  if (word.pluralOnly && word.plural) {
    faults.push(createFieldFault(['plural'], 'a pluralOnly noun must not have a plural'));
  }
  return faults;
}

function checkIrregularNote(item) {
  const word = item.value;
  if (word.irregularNote || !['noun', 'verb'].includes(word.pos)) {
    return [];
  }
  const irregularForms = listIrregularForms(word);
  if (irregularForms.length === 0) {
    return [];
  }
  const cause = `"${word.headword}" needs an irregularNote for ${irregularForms.slice(0, 4).join(', ')}`;
  return [
    createFault(item, ['irregularNote'], { rule: 'irregular-note', cause, text: word.headword }),
  ];
}

function checkHint(item) {
  const { headword, hint = {} } = item.value;
  const revealsHeadword = (text) =>
    headword.length >= MIN_REVEALING_HEADWORD_LENGTH && containsPhrase(text, headword);
  return Object.entries(hint)
    .filter(([, text]) => text.includes('*') || revealsHeadword(text))
    .map(([language]) => {
      const cause = `a hint must not contain "${headword}" or any other Romansh`;
      return createFault(item, ['hint', language], { rule: 'hint', cause });
    });
}

/** Checks the rules that relate two fields of one word. */
export function checkWordFields(item) {
  return [checkFieldsForPos, checkIrregularNote, checkHint].flatMap((check) => check(item));
}
