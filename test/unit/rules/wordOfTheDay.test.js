import { addDays } from '../../../src/rules/calendar';
import { hashText, listWordsOfTheDay } from '../../../src/rules/wordOfTheDay';
import { buildLessonProgress, TODAY } from '../../helpers/progressRecords';
import { buildOutline, createFullOutline } from '../../helpers/syntheticOutline';

const OUTLINE = createFullOutline();
const ARCHIVE_DATES = Array.from({ length: 31 }, (_, index) => addDays(TODAY, -index));
const FUTURE_DATES = Array.from({ length: 60 }, (_, index) => addDays(TODAY, index + 1));

function listWordIds(dates, lessonProgress, outline = OUTLINE) {
  return listWordsOfTheDay(dates, lessonProgress, outline).map(({ wordId }) => wordId);
}

test('the hash is 32-bit FNV-1a', () => {
  expect(['', 'a', 'foobar'].map(hashText)).toEqual([0x811c9dc5, 0xe40c292c, 0xbf9cf968]);
});

test('the hash of the date indexes the words in id order', () => {
  const wordIds = listWordIds(FUTURE_DATES, new Map(), buildOutline([['c', 'a'], ['b']]));
  expect(wordIds).toEqual(FUTURE_DATES.map((date) => 'abc'[hashText(date) % 3]));
});

test('without learned words the word comes from Basics', () => {
  const lessons = listWordIds(FUTURE_DATES, new Map()).map((id) => OUTLINE.lessonByWordId.get(id));
  expect(new Set(lessons.map((lesson) => lesson.chapterId))).toEqual(new Set(['chapter-1']));
});

test('a finished lesson supplies the words from the next day on', () => {
  const lesson = OUTLINE.lessons[20];
  const wordIds = listWordIds([TODAY, ...FUTURE_DATES], buildLessonProgress([lesson]));
  expect(lesson.wordIds).toEqual(expect.arrayContaining(wordIds.slice(1)));
});

test("finishing a lesson changes neither today's word nor the archive", () => {
  const before = buildLessonProgress(OUTLINE.lessons.slice(0, 2), '2026-12-20');
  const after = new Map([...before, ...buildLessonProgress([OUTLINE.lessons[2]])]);
  expect(listWordIds(ARCHIVE_DATES, after)).toEqual(listWordIds(ARCHIVE_DATES, before));
});

test('consecutive dates scatter over the learned words', () => {
  const wordIds = listWordIds(FUTURE_DATES, buildLessonProgress(OUTLINE.lessons));
  expect(new Set(wordIds.map((id) => OUTLINE.lessonByWordId.get(id))).size).toBeGreaterThan(30);
});
