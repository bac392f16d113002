const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the unsigned 32-bit FNV-1a hash of the ASCII string `text`. */
export function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/**
 * Returns `{ date, wordId }` for each of `dates`. A date draws on the lessons whose `completedOn`
 * is before it, or on the first chapter if there is none.
 */
export function listWordsOfTheDay(dates, lessonProgress, outline) {
  const basicsLessons = outline.chapters[0].lessonIds.map((id) => outline.lessonById.get(id));
  const finishedLessons = outline.lessons.filter(({ id }) => lessonProgress.has(id));
  // The set of learned lessons only grows with the date, so its size identifies it.
  const wordIdsByLessonCount = new Map();

  function listCandidateWordIds(date) {
    const lessons = finishedLessons.filter(({ id }) => lessonProgress.get(id).completedOn < date);
    if (!wordIdsByLessonCount.has(lessons.length)) {
      const sourceLessons = lessons.length > 0 ? lessons : basicsLessons;
      const wordIds = sourceLessons.flatMap((lesson) => lesson.wordIds).sort();
      wordIdsByLessonCount.set(lessons.length, wordIds);
    }
    return wordIdsByLessonCount.get(lessons.length);
  }

  return dates.map((date) => {
    const wordIds = listCandidateWordIds(date);
    return { date, wordId: wordIds[hashText(date) % wordIds.length] };
  });
}
