import { addDays } from './calendar.js';

export const GRADES = ['again', 'hard', 'good', 'easy'];
export const INITIAL_EASE = 2.5;
export const MIN_EASE = 1.3;
export const MAX_EASE = 3;
export const MASTERED_INTERVAL_DAYS = 21;
export const MAX_INTERVAL_DAYS = 36_500;

const LAPSE_INTERVAL_DAYS = 1;
const FIRST_STEP_DAYS = 1;
const SECOND_STEP_DAYS = 3;
const LEARNING_STEP_DAYS = [FIRST_STEP_DAYS, SECOND_STEP_DAYS];

// Factors are integer percentages, so floating-point error never affects rounding.
const HARD_FACTOR_PERCENT = 120;
const EASY_BONUS_PERCENT = 130;
const EASE_CHANGE_PERCENT = { again: -20, hard: -15, good: 0, easy: 15 };

export function createCard(wordId, today) {
  return {
    wordId,
    ease: INITIAL_EASE,
    intervalDays: 0,
    dueAt: today,
    reps: 0,
    lapses: 0,
    mastered: false,
  };
}

/** A card that was never graded is always due, even after the clock has moved back. */
export function isCardDue(card, today) {
  return card.intervalDays === 0 || card.dueAt <= today;
}

/** Returns whether `card` has lapsed and is being shown again before its next due date. */
export function isRepeatAfterLapse(card, today) {
  const hasLapsed = card.lapses > 0 && card.reps === 0 && card.intervalDays === LAPSE_INTERVAL_DAYS;
  return hasLapsed && !isCardDue(card, today);
}

function getIntervals({ intervalDays, reps }, easePercent) {
  const baseDays = Math.max(1, intervalDays);
  const isLearning = reps < LEARNING_STEP_DAYS.length && intervalDays < SECOND_STEP_DAYS;
  const good = isLearning ? LEARNING_STEP_DAYS[reps] : Math.round((baseDays * easePercent) / 100);
  return {
    again: LAPSE_INTERVAL_DAYS,
    hard: Math.round((baseDays * HARD_FACTOR_PERCENT) / 100),
    good,
    easy: Math.max(good, Math.round((baseDays * easePercent * EASY_BONUS_PERCENT) / 10_000)),
  };
}

/** Returns `{ again, hard, good, easy }`: the card that results from each grade on `today`. */
export function getGradeOutcomes(card, today) {
  const easePercent = Math.round(card.ease * 100);
  const intervals = getIntervals(card, easePercent);

  function getOutcome(grade, counters) {
    const intervalDays = Math.min(intervals[grade], MAX_INTERVAL_DAYS);
    const ease = (easePercent + EASE_CHANGE_PERCENT[grade]) / 100;
    return {
      ...card,
      ...counters,
      ease: Math.min(MAX_EASE, Math.max(MIN_EASE, ease)),
      intervalDays,
      dueAt: addDays(today, intervalDays),
      mastered: intervalDays >= MASTERED_INTERVAL_DAYS,
    };
  }

  // One lapse is penalized once, however often the card returns in its round.
  const isRepeat = isRepeatAfterLapse(card, today);
  return {
    again: isRepeat ? card : getOutcome('again', { reps: 0, lapses: card.lapses + 1 }),
    hard: isRepeat ? card : getOutcome('hard', {}),
    good: getOutcome('good', { reps: card.reps + 1 }),
    easy: getOutcome('easy', { reps: card.reps + 1 }),
  };
}
