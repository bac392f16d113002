import { canOpen } from './access.js';
import { addDays } from './calendar.js';
import { createCard, INITIAL_EASE, isCardDue } from './schedule.js';

/** Lists, in course order, the cards whose word is in the course and in an open lesson. */
export function listActiveCards({ cards, settings }, outline) {
  const activeCards = [];
  for (const lesson of outline.lessons.filter((candidate) => canOpen(candidate, settings))) {
    for (const wordId of lesson.wordIds) {
      const card = cards.get(wordId);
      if (card) {
        activeCards.push(card);
      }
    }
  }
  return activeCards;
}

function compareDueDates(first, second) {
  if (first.dueAt === second.dueAt) {
    return 0;
  }
  return first.dueAt < second.dueAt ? -1 : 1;
}

/** Lists the due cards, most overdue first, with ties in course order. */
export function listDueCards(progress, outline) {
  return listActiveCards(progress, outline)
    .filter((card) => isCardDue(card, progress.today))
    .sort(compareDueDates);
}

/** Returns a Map from date to card count. Overdue cards count under `progress.today`. */
function countCardsByDueDate(progress, outline) {
  const cardCounts = new Map();
  for (const card of listActiveCards(progress, outline)) {
    const date = isCardDue(card, progress.today) ? progress.today : card.dueAt;
    cardCounts.set(date, (cardCounts.get(date) ?? 0) + 1);
  }
  return cardCounts;
}

/** Returns `{ date, cardCount }` for the first date after today with due cards, or null. */
export function getNextReview(progress, outline) {
  const cardCounts = countCardsByDueDate(progress, outline);
  const [date] = [...cardCounts.keys()].filter((dueAt) => dueAt > progress.today).sort();
  return date ? { date, cardCount: cardCounts.get(date) } : null;
}

/** Returns `{ date, cardCount }` for `dayCount` days. Index 0 is today, overdue cards included. */
export function getDueForecast(progress, outline, dayCount) {
  const cardCounts = countCardsByDueDate(progress, outline);
  return Array.from({ length: dayCount }, (_, offset) => {
    const date = addDays(progress.today, offset);
    return { date, cardCount: cardCounts.get(date) ?? 0 };
  });
}

export function isWeakCard(card) {
  return !card.mastered && (card.lapses > 0 || card.ease < INITIAL_EASE);
}

/** Returns `cards` with a card for each word of a finished lesson; the same Map if none is new. */
export function addMissingCards({ cards, lessonProgress, today }, outline) {
  const newEntries = outline.lessons
    .filter((lesson) => lessonProgress.has(lesson.id))
    .flatMap((lesson) => lesson.wordIds.filter((wordId) => !cards.has(wordId)))
    .map((wordId) => [wordId, createCard(wordId, today)]);
  return newEntries.length > 0 ? new Map([...cards, ...newEntries]) : cards;
}
