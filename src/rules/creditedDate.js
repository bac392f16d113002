import { addDays, getDayDifference } from './calendar.js';

// Time zones span 26 hours, so travel west can move the date back by two days.
export const MAX_TRAVEL_DAYS = 2;

// A table is never mutated, so its bounds are computed once. The widgets ask for 60 dates at a time.
const boundsByTable = new WeakMap();

function getBounds(dayRecords) {
  if (!boundsByTable.has(dayRecords)) {
    const dates = [...dayRecords.keys()];
    const newestDate = dates.reduce((newest, date) => (date > newest ? date : newest), '');
    boundsByTable.set(dayRecords, { newestDate, lastCreditedDate: dates.at(-1) });
  }
  return boundsByTable.get(dayRecords);
}

/**
 * Returns the date that receives XP earned on `deviceDate`. It differs from `deviceDate` only
 * after the clock has moved back. The last key of `dayRecords` is the date credited last.
 */
export function getCreditedDate(dayRecords, deviceDate) {
  const { newestDate, lastCreditedDate } = getBounds(dayRecords);
  if (newestDate <= deviceDate) {
    return deviceDate;
  }

  // A corrected clock that advances toward a future-dated record has not moved back.
  // Crediting that record early would skip days and break the streak.
  const isAdvancing = lastCreditedDate < deviceDate && !dayRecords.has(deviceDate);
  if (isAdvancing || lastCreditedDate === deviceDate) {
    return deviceDate;
  }

  if (getDayDifference(newestDate, deviceDate) <= MAX_TRAVEL_DAYS) {
    return newestDate;
  }

  // A day is closed once the day after it has a record.
  let openDate = deviceDate;
  while (dayRecords.has(addDays(openDate, 1))) {
    openDate = addDays(openDate, 1);
  }
  return openDate;
}
