import path from 'node:path';

import { createLineFault } from '../faults.mjs';
import { filterByKind } from '../load/listItems.mjs';

function createCountFault(filePath, cause) {
  return createLineFault(filePath, 1, { rule: 'count', cause });
}

function checkCount(filePath, label, entries, allowedCounts) {
  const cause = `expected ${allowedCounts.join(' or ')} ${label}, found ${entries.length}`;
  return allowedCounts.includes(entries.length) ? [] : [createCountFault(filePath, cause)];
}

function checkMinimum(source, key, minCount) {
  const count = source.value[key].length;
  const cause = `expected at least ${minCount} ${key}, found ${count}`;
  return count >= minCount ? [] : [createCountFault(source.filePath, cause)];
}

function checkNumbering(filePath, label, entries) {
  const orders = entries.map((entry) => entry.order);
  const cause = `${label} must be numbered consecutively from 1, not ${orders.join(', ')}`;
  return orders.every((order, index) => order === index + 1)
    ? []
    : [createCountFault(filePath, cause)];
}

function checkChapterCounts(content, expectedCounts) {
  return filterByKind(content.items, 'chapter').flatMap(({ id, source: { filePath } }, index) => {
    const lessons = content.lessons.filter((lesson) => lesson.chapterId === id);
    const dialogues = content.dialogues.filter((dialogue) => dialogue.chapterId === id);
    return [
      ...checkCount(filePath, 'lessons', lessons, [expectedCounts.lessonsPerChapter]),
      ...checkNumbering(filePath, 'lessons', lessons),
      ...checkCount(filePath, 'dialogues', dialogues, [
        expectedCounts.dialoguesByChapter[index] ?? 0,
      ]),
    ];
  });
}

/** Checks the size of the whole course against `expectedCounts` (see syllabus.mjs). */
export function checkCounts(content, expectedCounts) {
  const { directory, chapters, lessons, words, dialogues, sources } = content;
  const chaptersPath = path.join(directory, 'chapters');
  return [
    ...checkCount(chaptersPath, 'chapters', chapters, [expectedCounts.dialoguesByChapter.length]),
    ...checkCount(chaptersPath, 'words', words, [expectedCounts.words]),
    ...checkNumbering(chaptersPath, 'chapters', chapters),
    ...checkNumbering(path.join(directory, 'dialogues'), 'dialogues', dialogues),
    ...checkChapterCounts(content, expectedCounts),
    ...filterByKind(content.items, 'lesson').flatMap(({ source }, index) =>
      checkCount(source.filePath, 'words', lessons[index].words, expectedCounts.wordsPerLesson),
    ),
    ...checkMinimum(sources.idioms, 'rows', expectedCounts.minIdiomRows),
    ...checkMinimum(sources.roots, 'roots', expectedCounts.minRoots),
    ...checkMinimum(sources.timeline, 'events', expectedCounts.minEvents),
  ];
}
