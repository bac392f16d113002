import { canOpen } from './access.js';

/**
 * Returns the first unfinished lesson that is open, otherwise the first locked one.
 * Returns null when the course is finished.
 */
export function getCurrentLesson({ lessonProgress, settings }, outline) {
  const unfinishedLessons = outline.lessons.filter((lesson) => !lessonProgress.has(lesson.id));
  const openLesson = unfinishedLessons.find((lesson) => canOpen(lesson, settings));
  return openLesson ?? unfinishedLessons[0] ?? null;
}

/** Returns the chapter of the current lesson, or the last chapter when the course is finished. */
export function getCurrentChapter(progress, outline) {
  const lesson = getCurrentLesson(progress, outline);
  return lesson
    ? outline.chapters.find((chapter) => chapter.id === lesson.chapterId)
    : outline.chapters[outline.chapters.length - 1];
}
