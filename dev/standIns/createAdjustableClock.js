import { formatLocalDate } from '../../src/rules/calendar.js';

const MILLISECONDS_PER_HOUR = 3_600_000;

/**
 * Creates a clock that tests and the dev panel can move. With `fixedTime` (any argument of `Date`)
 * it stands still between adjustments; without it, it runs with the system clock.
 */
export function createAdjustableClock(fixedTime) {
  let adjustmentMs = 0;
  // null selects the system time zone.
  let utcOffsetHours = null;

  function getBaseTime() {
    return fixedTime === undefined ? Date.now() : new Date(fixedTime).getTime();
  }

  function getNow() {
    return new Date(getBaseTime() + adjustmentMs);
  }

  function setNow(time) {
    adjustmentMs = new Date(time).getTime() - getBaseTime();
  }

  return {
    getNow,
    setNow,
    getLocalDate() {
      if (utcOffsetHours === null) {
        return formatLocalDate(getNow());
      }
      const localTime = getNow().getTime() + utcOffsetHours * MILLISECONDS_PER_HOUR;
      return new Date(localTime).toISOString().slice(0, 10);
    },
    /** Moves by `dayCount` calendar days, which may be negative, and keeps the time of day. */
    advanceDays(dayCount) {
      const time = getNow();
      if (utcOffsetHours === null) {
        time.setDate(time.getDate() + dayCount);
      } else {
        time.setUTCDate(time.getUTCDate() + dayCount);
      }
      setNow(time);
    },
    /** Simulates travel to the time zone UTC+`hours`. The instant stays the same. */
    setUtcOffset(hours) {
      utcOffsetHours = hours;
    },
  };
}
