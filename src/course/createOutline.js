const indexById = (items) => new Map(items.map((item) => [item.id, item]));

/** Links the course's chapters, lessons and dialogue headers: the structure that the rules read. */
export function createOutline(tables) {
  const chapters = tables.chapters.map((chapter) => ({
    ...chapter,
    lessonIds: tables.lessons
      .filter((lesson) => lesson.chapterId === chapter.id)
      .map((lesson) => lesson.id),
  }));
  const chapterById = indexById(chapters);

  const lessons = tables.lessons.map((lesson) => ({
    ...lesson,
    chapterOrder: chapterById.get(lesson.chapterId).order,
    premium: chapterById.get(lesson.chapterId).premium,
  }));

  const lessonByWordId = new Map();
  for (const lesson of lessons) {
    lesson.wordIds.forEach((wordId) => lessonByWordId.set(wordId, lesson));
  }

  return {
    contentVersion: tables.contentVersion,
    chapters,
    lessons,
    dialogues: tables.dialogues,
    chapterById,
    lessonById: indexById(lessons),
    lessonByWordId,
  };
}
