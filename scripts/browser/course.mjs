import { readFileSync } from 'node:fs';

const readTable = (name) =>
  JSON.parse(readFileSync(new URL(`../../assets/course/${name}.json`, import.meta.url), 'utf8'));

export const words = readTable('words');
export const chapters = readTable('chapters');
export const lessons = readTable('lessons');
export const notes = readTable('notes');
export const dialogues = readTable('dialogues');

export function getWordByHeadword(headword) {
  return words.find((word) => word.headword === headword);
}
