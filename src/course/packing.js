// The app imports the course as JSON strings and parses each one on first use. The strings are
// ASCII because Hermes stores any other string at two bytes a character.

const WORD_FIELDS = [
  'id',
  'headword',
  'gender',
  'plural',
  'pluralOnly',
  'pos',
  'pronunciation',
  'auxiliary',
  'forms',
  'irregularForms',
  'meanings',
  'hint',
  'synonyms',
  'sentence',
  'sentenceForm',
  'sentenceMeanings',
  'irregularNote',
  'phrases',
  'lessonId',
];

export function packValue(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packWord(word) {
  return packValue(WORD_FIELDS.map((field) => word[field]));
}

export function unpackWord(packedWord) {
  const values = JSON.parse(packedWord);
  const word = {};
  WORD_FIELDS.forEach((field, index) => {
    word[field] = values[index];
  });
  return word;
}

/** Returns `getRecord(id)` over a packed table. An unknown `id` yields undefined. */
export function createRecordReader({ ids, records }, unpackRecord = JSON.parse) {
  const indexById = new Map(ids.map((id, index) => [id, index]));
  const cache = new Array(ids.length);

  return (id) => {
    const index = indexById.get(id);
    return index === undefined ? undefined : (cache[index] ??= unpackRecord(records[index]));
  };
}
