import packedDialogues from '../../assets/course/packed/dialogues.json';
import packedLanguageSection from '../../assets/course/packed/language.json';
import packedNotes from '../../assets/course/packed/notes.json';
import { memoize } from './memoize';
import { createRecordReader, unpackValue } from './records';

export const getNote = createRecordReader(packedNotes);

export const getDialogue = createRecordReader(packedDialogues);

export const getLanguageSection = memoize(() => unpackValue(packedLanguageSection.value));
