import { getCreditedDay } from './dayRecords.js';

export const DAILY_GOALS = [50, 100, 200];
export const LESSON_XP = 50;
const LESSON_REPEAT_XP = 25;
const DIALOGUE_XP = 30;
const DIALOGUE_REPEAT_XP = 15;
export const PRACTICE_XP = 20;
export const REVIEW_XP = 2;
export const DAILY_REVIEW_XP_CAP = 40;

/** Returns the XP of the credited day, which the goal ring shows. */
export function getTodayXp(progress) {
  return getCreditedDay(progress).xp;
}

export function getTotalXp({ dayRecords }) {
  let totalXp = 0;
  for (const dayRecord of dayRecords.values()) {
    totalXp += dayRecord.xp;
  }
  return totalXp;
}

/** Returns the XP that finishing `lessonId` pays now. */
export function getLessonXp({ lessonProgress }, lessonId) {
  return lessonProgress.has(lessonId) ? LESSON_REPEAT_XP : LESSON_XP;
}

/** Returns the XP that finishing `dialogueId` pays now. */
export function getDialogueXp({ dialogueProgress }, dialogueId) {
  return dialogueProgress.has(dialogueId) ? DIALOGUE_REPEAT_XP : DIALOGUE_XP;
}

/** Returns the XP that reviewing a due card pays now: 0 once the credited day is at the cap. */
export function getReviewXp(progress) {
  const { date } = getCreditedDay(progress);
  const earnedXp = progress.xpEvents
    .filter((event) => event.date === date && event.source === 'review')
    .reduce((sum, event) => sum + event.amount, 0);
  return earnedXp < DAILY_REVIEW_XP_CAP ? REVIEW_XP : 0;
}
