import { addDays } from './calendar.js';
import { getCreditedDate } from './creditedDate.js';
import { listBridgedDates } from './streak.js';

function getDayRecord(dayRecords, date) {
  return dayRecords.get(date) ?? { date, xp: 0, goalMet: false, restUsed: false };
}

/** Returns the record of the day that receives XP now; an empty record if it has none yet. */
export function getCreditedDay({ dayRecords, today }) {
  return getDayRecord(dayRecords, getCreditedDate(dayRecords, today));
}

/** Mutates `dayRecords`. A day with neither XP nor a rest has no record. */
function storeDayRecord(dayRecords, dayRecord) {
  if (dayRecord.xp > 0 || dayRecord.restUsed) {
    dayRecords.set(dayRecord.date, dayRecord);
  } else {
    dayRecords.delete(dayRecord.date);
  }
}

function setRestUsed(dayRecords, date, restUsed) {
  storeDayRecord(dayRecords, { ...getDayRecord(dayRecords, date), restUsed });
}

function listRestDatesBefore(dayRecords, date) {
  const restDates = [];
  let restDate = addDays(date, -1);
  while (dayRecords.get(restDate)?.restUsed) {
    restDates.push(restDate);
    restDate = addDays(restDate, -1);
  }
  return restDates;
}

/**
 * Returns a copy of `dayRecords` in which `date` has `amount` more XP and the given `goalMet`.
 * Meeting the goal records the rest days that it bridges; undoing that removes them.
 */
export function creditDay(dayRecords, { date, amount, goalMet }) {
  const previousDay = getDayRecord(dayRecords, date);
  const updatedRecords = new Map(dayRecords);

  if (goalMet && !previousDay.goalMet) {
    for (const restDate of listBridgedDates(dayRecords, date)) {
      setRestUsed(updatedRecords, restDate, true);
    }
  } else if (!goalMet && previousDay.goalMet) {
    for (const restDate of listRestDatesBefore(dayRecords, date)) {
      setRestUsed(updatedRecords, restDate, false);
    }
  }

  // Deleting first makes `date` the last key, which getCreditedDate relies on.
  updatedRecords.delete(date);
  storeDayRecord(updatedRecords, { ...previousDay, xp: previousDay.xp + amount, goalMet });
  return updatedRecords;
}

/** Returns `progress.dayRecords`, with the credited day met if its XP reaches the daily goal. */
export function applyDailyGoal(progress) {
  const { date, xp, goalMet } = getCreditedDay(progress);
  if (goalMet || xp < progress.settings.dailyGoal) {
    return progress.dayRecords;
  }
  return creditDay(progress.dayRecords, { date, amount: 0, goalMet: true });
}
