import packedWords from '../../assets/course/packed/words.json';
import { memoize } from './memoize';
import { createRecordReader, unpackValue } from './records';

/** Word ids in dictionary order. */
export const WORD_IDS = packedWords.ids;

/** `{ letter, index }` for the first entry of each initial in WORD_IDS. */
export const LETTER_INDEX = packedWords.letters;

// `sentenceMeanings` is the largest field and no index reads it, so it is unpacked on access.
function unpackWord(encodedText, index) {
  return Object.defineProperty(unpackValue(encodedText), 'sentenceMeanings', {
    enumerable: true,
    get: () => unpackValue(packedWords.sentenceMeanings[index]),
  });
}

export const getWord = createRecordReader(packedWords, unpackWord);

export const listWords = memoize(() => WORD_IDS.map(getWord));
