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

/**
 * Returns the streak length in days on `deviceDate`, which may be in the future. Rest days count,
 * recorded or not. The credited day counts once its goal is met and is pending until then.
 */
export function getStreak(dayRecords, deviceDate) {
  const creditedDate = getCreditedDate(dayRecords, deviceDate);
  let pastDayCount = listBridgedDates(dayRecords, creditedDate).length;
  let date = addDays(creditedDate, -pastDayCount - 1);
  while (isStreakDay(dayRecords.get(date))) {
    pastDayCount += 1;
    date = addDays(date, -1);
  }
  return isStreakDay(dayRecords.get(creditedDate)) ? pastDayCount + 1 : pastDayCount;
}
