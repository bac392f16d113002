const LESSONS_PER_CHAPTER = 5;
const LESSON_COUNT = 85;
const DIALOGUE_COUNT = 24;
const FREE_DIALOGUE_COUNT = 2;
const WORD_COUNT = 1537;
const STAGE_BY_CHAPTER_ORDER = { 1: 'valley', 9: 'hut', 17: 'summit' };

/** Builds an outline with one lesson for each array in `wordIdsByLesson`. Chapter 1 is free. */
export function buildOutline(wordIdsByLesson, lessonsPerChapter = LESSONS_PER_CHAPTER) {
  const lessons = wordIdsByLesson.map((wordIds, index) => ({
    id: `lesson-${index + 1}`,
    chapterId: `chapter-${Math.floor(index / lessonsPerChapter) + 1}`,
    order: (index % lessonsPerChapter) + 1,
    premium: index >= lessonsPerChapter,
    wordIds,
  }));
  const chapterIds = [...new Set(lessons.map((lesson) => lesson.chapterId))];
  return {
    lessons,
    chapters: chapterIds.map((id, index) => ({
      id,
      order: index + 1,
      stage: STAGE_BY_CHAPTER_ORDER[index + 1] ?? 'path',
      premium: index > 0,
      lessonIds: lessons.filter((lesson) => lesson.chapterId === id).map((lesson) => lesson.id),
    })),
    dialogues: Array.from({ length: DIALOGUE_COUNT }, (_, index) => ({
      id: `dialogue-${index + 1}`,
      order: index + 1,
      premium: index >= FREE_DIALOGUE_COUNT,
    })),
    lessonById: new Map(lessons.map((lesson) => [lesson.id, lesson])),
    lessonByWordId: new Map(
      lessons.flatMap((lesson) => lesson.wordIds.map((wordId) => [wordId, lesson])),
    ),
  };
}

/** Returns an outline of the real course's size. Its first word id names an Object property. */
export function createFullOutline() {
  const wordIds = Array.from({ length: WORD_COUNT }, (_, index) =>
    index === 0 ? 'constructor' : `word${index}`,
  );
  const getStartIndex = (lessonIndex) => Math.floor((lessonIndex * WORD_COUNT) / LESSON_COUNT);
  return buildOutline(
    Array.from({ length: LESSON_COUNT }, (_, index) =>
      wordIds.slice(getStartIndex(index), getStartIndex(index + 1)),
    ),
  );
}
