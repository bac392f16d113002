import { createEmptyTables, DEFAULT_SETTINGS } from '../../src/progress/tables';
import { creditDay } from '../../src/rules/dayRecords';
import { createCard } from '../../src/rules/schedule';

export const TODAY = '2027-01-04';

export function buildCard(fields = {}) {
  return { ...createCard('word1', TODAY), ...fields };
}

export function buildLessonProgress(lessons, completedOn = TODAY) {
  const completedAt = `${completedOn}T11:00:00.000Z`;
  return new Map(lessons.map(({ id }) => [id, { lessonId: id, completedAt, completedOn }]));
}

/** Returns the day records after meeting the goal on each of `metDates`, in that order. */
export function buildDayRecords(metDates) {
  return metDates.reduce(
    (dayRecords, date) => creditDay(dayRecords, { date, amount: 50, goalMet: true }),
    new Map(),
  );
}

export function buildProgress({
  cards = [],
  finishedLessons = [],
  premium = false,
  ...tables
} = {}) {
  return {
    ...createEmptyTables(),
    today: TODAY,
    settings: { ...DEFAULT_SETTINGS, premium },
    cards: new Map(cards.map((fields) => [fields.wordId, buildCard(fields)])),
    lessonProgress: buildLessonProgress(finishedLessons),
    ...tables,
  };
}
