// A local date is a 'YYYY-MM-DD' string, so string order is date order.
// Arithmetic runs in UTC, which has no daylight saving time.

const MILLISECONDS_PER_DAY = 86_400_000;
const SHORTEST_MONTH_LENGTH = 28;

function padNumber(value, length) {
  return String(value).padStart(length, '0');
}

/** Returns the local date of the instant `date` in the device's time zone. */
export function formatLocalDate(date) {
  const year = padNumber(date.getFullYear(), 4);
  return `${year}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Returns the local date `count` calendar days after `localDate`. `count` may be negative. */
export function addDays(localDate, count) {
  // Fast path without a Date: the streak calls this once for each day of history.
  const dayOfMonth = Number(localDate.slice(8)) + count;
  if (dayOfMonth >= 1 && dayOfMonth <= SHORTEST_MONTH_LENGTH) {
    return localDate.slice(0, 8) + padNumber(dayOfMonth, 2);
  }
  return new Date(Date.parse(localDate) + count * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of calendar days from `earlier` to `later`. */
export function getDayDifference(later, earlier) {
  return (Date.parse(later) - Date.parse(earlier)) / MILLISECONDS_PER_DAY;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(localDate) {
  return new Date(localDate).getUTCDay() || 7;
}
