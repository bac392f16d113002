import { awardBadges } from '../rules/badges.js';
import { applyDailyGoal } from '../rules/dayRecords.js';
import { addMissingCards } from '../rules/deck.js';
import { mapTables, TABLE_NAMES } from './tables.js';
import { applyXpEvent, getLastSequence } from './xpLog.js';

/** Adds the cards, the met goal and the badges that `progress` implies. Badges are not animated. */
export function reconcileProgress(progress, { outline, timestamp }) {
  const cards = addMissingCards(progress, outline);
  // Before first run, `dailyGoal` is a default that the learner has not chosen.
  const { isFirstRunDone } = progress.settings;
  const dayRecords = isFirstRunDone ? applyDailyGoal(progress) : progress.dayRecords;
  const reconciled = { ...progress, cards, dayRecords };
  const badges = awardBadges(reconciled, outline, { earnedAt: timestamp, seenAnimation: true });
  return { ...reconciled, badges };
}

/** Cards come only from finished lessons, so they identify completions older than the XP log. */
function inferLessonProgress({ cards, lessonProgress, today }, { outline, timestamp }) {
  const inferredEntries = outline.lessons
    .filter(({ id }) => !lessonProgress.has(id))
    .filter(({ wordIds }) => wordIds.every((wordId) => cards.has(wordId)))
    .map(({ id }) => [id, { lessonId: id, completedAt: timestamp, completedOn: today }]);
  return inferredEntries.length > 0
    ? new Map([...lessonProgress, ...inferredEntries])
    : lessonProgress;
}

/**
 * Builds the launch state from `loadedTables`, the result of the repository's `loadTables`.
 * Tables that need no repair keep their identity, so they are not written again.
 */
export function recoverProgress(loadedTables, today, context) {
  const tables = mapTables(TABLE_NAMES, (name) => loadedTables[name].value);
  const checkpoints = mapTables(TABLE_NAMES, (name) => loadedTables[name].checkpoint);
  let progress = {
    ...tables,
    today,
    // The checkpoints keep the sequence increasing when the log itself is damaged.
    eventSequence: Math.max(getLastSequence(tables.xpEvents), ...Object.values(checkpoints)),
    damagedTables: TABLE_NAMES.filter((name) => loadedTables[name].isDamageNew),
  };

  for (const event of tables.xpEvents) {
    progress = applyXpEvent(progress, event, checkpoints);
  }
  if (loadedTables.lessonProgress.isDamaged) {
    progress = { ...progress, lessonProgress: inferLessonProgress(progress, context) };
  }
  return reconcileProgress(progress, context);
}
