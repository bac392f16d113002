import { cleanText } from '../../../src/course/text.js';
import { createLineFault, findEncodingFault } from '../faults.mjs';
import { readTextFile } from '../files.mjs';
import { createLexicon } from '../lexicon.mjs';
import { createPassage } from '../passages.mjs';
import { createPassageCheck } from './createPassageCheck.mjs';

/** Applies parts 2 and 3 to the file at `filePath`, which has one sentence a line. */
export async function checkTextFile({ filePath, content, reference }) {
  const text = readTextFile(filePath);
  const encodingFault = findEncodingFault(filePath, text);
  if (encodingFault) {
    return [encodingFault];
  }
  if (text.trim() === '') {
    return [createLineFault(filePath, 1, { rule: 'file', cause: 'the file is empty' })];
  }

  const passages = text.split('\n').map((line) => createPassage('sentence', cleanText(line), []));
  const lexicon = createLexicon(content);
  const checkPassage = await createPassageCheck({ passages, content, lexicon, reference });
  return passages.flatMap((passage, index) =>
    checkPassage(passage).map((finding) => createLineFault(filePath, index + 1, finding)),
  );
}
