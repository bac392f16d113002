import { addDays, getIsoWeekday } from './calendar.js';
import { getCreditedDate } from './creditedDate.js';

const DAYS_PER_WEEK = 7;

function isStreakDay(dayRecord) {
  return dayRecord !== undefined && (dayRecord.goalMet || dayRecord.restUsed);
}

function listIsoWeekDates(date) {
  const monday = addDays(date, 1 - getIsoWeekday(date));
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(monday, offset));
}

/**
 * Lists the missed dates between the last streak day and `date`, if one rest day per ISO week
 * covers them all. Otherwise the streak is broken and the list is empty.
 */
export function listBridgedDates(dayRecords, date) {
  const bridgedDates = [];
  const isRestDate = (weekDate) =>
    weekDate < date && (bridgedDates.includes(weekDate) || dayRecords.get(weekDate)?.restUsed);

  let missedDate = addDays(date, -1);
  while (!isStreakDay(dayRecords.get(missedDate))) {
    if (listIsoWeekDates(missedDate).some(isRestDate)) {
      return [];
    }
    bridgedDates.push(missedDate);
    missedDate = addDays(missedDate, -1);
  }
  return bridgedDates;
}

/** Counts the consecutive streak days that end on `lastDate`, and caches that in `countsByDate`. */
function countStreakDays(dayRecords, lastDate, countsByDate) {
  let dayCount = 0;
  let date = lastDate;
  while (!countsByDate.has(date) && isStreakDay(dayRecords.get(date))) {
    dayCount += 1;
    date = addDays(date, -1);
  }
  countsByDate.set(lastDate, dayCount + (countsByDate.get(date) ?? 0));
  return countsByDate.get(lastDate);
}

/**
 * Lists the streak length in days on each of `deviceDates`, which may be in the future. Rest days
 * count, recorded or not. The credited day counts once its goal is met and is pending until then.
 * Ascending dates share one pass over the history.
 */
export function listStreaks(dayRecords, deviceDates) {
  const countsByDate = new Map();
  return deviceDates.map((deviceDate) => {
    const creditedDate = getCreditedDate(dayRecords, deviceDate);
    const bridgedCount = listBridgedDates(dayRecords, creditedDate).length;
    const lastRecordedDate = addDays(creditedDate, -bridgedCount - 1);
    const pastDayCount = bridgedCount + countStreakDays(dayRecords, lastRecordedDate, countsByDate);
    return isStreakDay(dayRecords.get(creditedDate)) ? pastDayCount + 1 : pastDayCount;
  });
}

export function getStreak(dayRecords, deviceDate) {
  return listStreaks(dayRecords, [deviceDate])[0];
}
