import { FRAGMENT_SEPARATOR } from '../../../src/course/packing.js';
import { foldText } from '../../../src/course/text.js';
import { encodeTexts } from './encodeTexts.mjs';

function packTable(records, packValue) {
  return { ids: records.map((record) => record.id), records: records.map(packValue) };
}

function packWords(words, packValue) {
  const { compare } = new Intl.Collator('en');
  const sortedWords = words.toSorted((first, second) => compare(first.headword, second.headword));
  const initials = sortedWords.map((word) => foldText(word.headword)[0].toUpperCase());
  const letters = [...new Set(initials)].map((letter) => ({
    letter,
    index: initials.indexOf(letter),
  }));
  const records = sortedWords.map(({ checked, sentenceMeanings, ...record }) => record);
  return {
    ...packTable(records, packValue),
    sentenceMeanings: sortedWords.map((word) => packValue(word.sentenceMeanings)),
    letters,
  };
}

function createFiles(bundle, packValue) {
  const { words, chapters, lessons, notes, dialogues, idioms, language, manifest } = bundle;
  const dialogueHeaders = dialogues.map(({ setting, lines, ...header }) => header);

  return {
    'packed/outline': {
      value: packValue({ ...manifest, chapters, lessons, dialogues: dialogueHeaders }),
    },
    'packed/words': packWords(words, packValue),
    'packed/notes': packTable(notes, packValue),
    'packed/dialogues': packTable(dialogues, packValue),
    'packed/language': { value: packValue({ ...language, idiomRows: idioms }) },
  };
}

/** Returns the files that the app imports, keyed by path. See src/course/packing.js. */
export function packBundle(bundle) {
  // The fragment table depends on every text, so a first pass only collects them.
  const texts = [];
  createFiles(bundle, (value) => texts.push(JSON.stringify(value)));
  const { fragments, encodedByText } = encodeTexts(texts);

  return {
    ...createFiles(bundle, (value) => encodedByText.get(JSON.stringify(value))),
    'packed/fragments': { value: fragments.join(FRAGMENT_SEPARATOR) },
  };
}
