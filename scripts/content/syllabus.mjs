// The fixed dimensions of the course.

export { LANGUAGES } from '../../src/course/languages.js';
export const COURSE_IDIOM = 'sursilvan';
export const IDIOMS = [COURSE_IDIOM, 'sutsilvan', 'surmiran', 'puter', 'vallader'];

/** A scope is the unit that is checked and fingerprinted: a chapter id or this constant. */
export const LANGUAGE_SCOPE = 'language';

export const FREE_CHAPTER_ORDER = 1;
export const STAGE_BY_CHAPTER_ORDER = { 1: 'valley', 9: 'hut', 17: 'summit' };

export const EXPECTED_COUNTS = {
  dialoguesByChapter: [2, 1, 1, 2, 2, 1, 2, 2, 2, 1, 2, 1, 1, 1, 1, 1, 1],
  lessonsPerChapter: 5,
  wordsPerLesson: [18, 19],
  words: 1537,
  minIdiomRows: 30,
  minRoots: 30,
  minEvents: 12,
};
