import packedWords from '../../assets/course/packed/words.json';
import { memoize } from './memoize';
import { createRecordReader, unpackWord } from './packing';

/** Word ids in dictionary order. */
export const WORD_IDS = packedWords.ids;

/** `{ letter, index }` for the first entry of each initial in WORD_IDS. */
export const LETTER_INDEX = packedWords.letters;

export const getWord = createRecordReader(packedWords, unpackWord);

export const listWords = memoize(() => WORD_IDS.map(getWord));
