import { createProgressRepository } from '../src/progress/createProgressRepository.js';
import { reconcileProgress } from '../src/progress/recovery.js';
import { createEmptyTables, DEFAULT_SETTINGS, validateSettings } from '../src/progress/tables.js';
import {
  finishDialogue,
  finishLesson,
  gradeCard,
  markBadgeSeen,
} from '../src/progress/transitions.js';
import { MAX_XP_EVENTS } from '../src/progress/xpLog.js';
import { addDays } from '../src/rules/calendar.js';
import { listDueCards } from '../src/rules/deck.js';
import { MASTERED_INTERVAL_DAYS } from '../src/rules/schedule.js';
import { DAILY_REVIEW_XP_CAP, PRACTICE_XP, REVIEW_XP } from '../src/rules/xp.js';

const BASICS_GRADES = ['good', 'good', 'easy', 'good', 'hard', 'good', 'again'];
const VETERAN_DAY_COUNT = 3653;
const VETERAN_REST_PERIOD_DAYS = 45;
const REVIEWS_PER_DAY = DAILY_REVIEW_XP_CAP / REVIEW_XP;

function getNoonTimestamp(date) {
  return new Date(`${date}T12:00:00`).toISOString();
}

function createNewLearner({ today }) {
  const settings = { ...DEFAULT_SETTINGS, isFirstRunDone: true };
  return { ...createEmptyTables(), settings, today, eventSequence: 0 };
}

/** Plays one lesson a day until yesterday, with the free dialogues and each day's reviews. */
function createBasicsLearner({ outline, today }) {
  const { lessonIds } = outline.chapters[0];
  const freeDialogues = outline.dialogues.filter((dialogue) => !dialogue.premium);
  let progress = createNewLearner({ today });

  lessonIds.forEach((lessonId, dayIndex) => {
    const date = addDays(today, dayIndex - lessonIds.length);
    const context = { outline, timestamp: getNoonTimestamp(date) };
    progress = { ...progress, today: date };
    listDueCards(progress, outline).forEach(({ wordId }, cardIndex) => {
      const grade = BASICS_GRADES[(cardIndex + dayIndex) % BASICS_GRADES.length];
      ({ progress } = gradeCard(progress, { wordId, grade }, context));
    });
    ({ progress } = finishLesson(progress, lessonId, context));
    if (dayIndex < freeDialogues.length) {
      ({ progress } = finishDialogue(progress, freeDialogues[dayIndex].id, context));
    }
  });
  return { ...[...progress.badges.keys()].reduce(markBadgeSeen, progress), today };
}

/** Every third card is due, which is enough for a benchmark of 500 grades. */
function createVeteranCard(wordId, index, today) {
  const intervalDays = 3 + ((index * 37) % 400);
  const dueOffset = index % 3 === 0 ? -(index % 4) : 1 + (index % (intervalDays - 1));
  return {
    wordId,
    ease: (170 + (index % 14) * 10) / 100,
    intervalDays,
    dueAt: addDays(today, dueOffset),
    reps: 2 + (index % 9),
    lapses: index % 5,
    mastered: intervalDays >= MASTERED_INTERVAL_DAYS,
  };
}

function createVeteranDay(date, index) {
  const restUsed = (index + 1) % VETERAN_REST_PERIOD_DAYS === 0;
  const xp = restUsed ? 0 : DAILY_REVIEW_XP_CAP + PRACTICE_XP;
  return { date, xp, goalMet: !restUsed, restUsed };
}

/** Returns a full log that agrees with `days`: reviews up to the cap, then one practice. */
function createVeteranEvents(days, cards) {
  const loggedDayCount = Math.ceil(MAX_XP_EVENTS / (REVIEWS_PER_DAY + 1));
  const loggedDays = days.filter(({ goalMet }) => goalMet).slice(-loggedDayCount);
  const events = loggedDays.flatMap(({ date }, dayIndex) => {
    const at = getNoonTimestamp(date);
    const reviews = Array.from({ length: REVIEWS_PER_DAY }, (_, reviewIndex) => {
      const card = cards[(dayIndex * REVIEWS_PER_DAY + reviewIndex) % cards.length];
      return { at, date, goalMet: false, source: 'review', amount: REVIEW_XP, card };
    });
    return [...reviews, { at, date, goalMet: true, source: 'practice', amount: PRACTICE_XP }];
  });
  return events.slice(-MAX_XP_EVENTS).map((event, index) => ({ id: String(index + 1), ...event }));
}

// Built from records, since playing ten years of actions takes many seconds.
function createVeteranLearner({ outline, today }) {
  const dates = Array.from({ length: VETERAN_DAY_COUNT }, (_, index) =>
    addDays(today, index - VETERAN_DAY_COUNT),
  );
  const days = dates.map(createVeteranDay);
  const cards = outline.lessons
    .flatMap((lesson) => lesson.wordIds)
    .map((wordId, index) => createVeteranCard(wordId, index, today));
  const lessonEntries = outline.lessons.map(({ id }, index) => [
    id,
    { lessonId: id, completedAt: getNoonTimestamp(dates[index]), completedOn: dates[index] },
  ]);
  const dialogueEntries = outline.dialogues.map(({ id }, index) => [
    id,
    { dialogueId: id, completedAt: getNoonTimestamp(dates[index]) },
  ]);

  const newLearner = createNewLearner({ today });
  const progress = {
    ...newLearner,
    settings: { ...newLearner.settings, premium: true },
    cards: new Map(cards.map((card) => [card.wordId, card])),
    lessonProgress: new Map(lessonEntries),
    dialogueProgress: new Map(dialogueEntries),
    dayRecords: new Map(days.map((day) => [day.date, day])),
    xpEvents: createVeteranEvents(days, cards),
    eventSequence: MAX_XP_EVENTS,
  };
  return reconcileProgress(progress, { outline, timestamp: getNoonTimestamp(dates[365]) });
}

const LEARNER_FACTORIES = {
  new: createNewLearner,
  basics: createBasicsLearner,
  veteran: createVeteranLearner,
};

export const SAMPLE_LEARNER_NAMES = Object.keys(LEARNER_FACTORIES);

/** Returns the progress of the sample learner `name` on the local date `today`, before any XP. */
export function createSampleLearner(name, { outline, today }) {
  if (!SAMPLE_LEARNER_NAMES.includes(name)) {
    throw new RangeError(`name must be one of ${SAMPLE_LEARNER_NAMES.join(', ')}; got ${name}`);
  }
  return LEARNER_FACTORIES[name]({ outline, today });
}

/** Replaces the content of `storage` with `learner`. Undefined overrides are ignored. */
export async function writeSampleLearner(storage, learner, settingsOverrides = {}) {
  const overrides = Object.entries(settingsOverrides).filter(([, value]) => value !== undefined);
  const settings = validateSettings({ ...learner.settings, ...Object.fromEntries(overrides) });
  const progress = { ...learner, settings };

  const repository = createProgressRepository(storage);
  const reset = { operation: 'reset', tables: createEmptyTables() };
  const isWritten =
    (await repository.commitReplacement(reset, progress)) &&
    (await repository.saveTables(progress));
  if (!isWritten) {
    throw new Error('Cannot write the sample learner: storage rejected a write');
  }
}
