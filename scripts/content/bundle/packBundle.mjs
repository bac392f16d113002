import { packValue, packWord } from '../../../src/course/packing.js';
import { foldText } from '../../../src/course/text.js';

function packTable(records, packRecord = packValue) {
  return { ids: records.map((record) => record.id), records: records.map(packRecord) };
}

function packWords(words) {
  const { compare } = new Intl.Collator('en');
  const sortedWords = words.toSorted((first, second) => compare(first.headword, second.headword));
  const initials = sortedWords.map((word) => foldText(word.headword)[0].toUpperCase());
  const letters = [...new Set(initials)].map((letter) => ({
    letter,
    index: initials.indexOf(letter),
  }));
  return { ...packTable(sortedWords, packWord), letters };
}

/** Returns the files that the app imports, keyed by path. See src/course/packing.js. */
export function packBundle({
  words,
  chapters,
  lessons,
  notes,
  dialogues,
  idioms,
  language,
  manifest,
}) {
  const dialogueHeaders = dialogues.map(({ setting, lines, ...header }) => header);

  return {
    'packed/outline': {
      value: packValue({ ...manifest, chapters, lessons, dialogues: dialogueHeaders }),
    },
    'packed/words': packWords(words),
    'packed/notes': packTable(notes),
    'packed/dialogues': packTable(dialogues),
    'packed/language': { value: packValue({ ...language, idiomRows: idioms }) },
  };
}
