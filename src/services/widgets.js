/**
 * What both widgets show on one local date. All text is finished and translated.
 *
 * @typedef {object} WidgetDay
 * @property {string} date Local Gregorian date, as YYYY-MM-DD.
 * @property {string} headword
 * @property {string} pronunciation Shown as is, so it includes any slashes or brackets.
 * @property {string} meaning
 * @property {string} sentence
 * @property {string} wordUrl Link that the word widget opens; ASCII only.
 * @property {number} goalFraction Filled share of the ring, from 0 to 1.
 * @property {string} goalText Text inside the ring, such as "20/50".
 * @property {string} goalLabel What a screen reader says in place of the ring and `goalText`.
 * @property {string} streakText Empty when the streak is off.
 */

/**
 * Everything that the native widgets read. Every key is required and none may be null: the
 * widgets treat a snapshot that they cannot decode, or of another `version`, as missing.
 *
 * @typedef {object} WidgetSnapshot
 * @property {1} version
 * @property {string} wordTitle
 * @property {string} goalTitle
 * @property {string} staleText Shown when `days` has no row for today.
 * @property {string} homeUrl Link that the goal widget and `staleText` open.
 * @property {WidgetDay[]} days One row a date, from two days back to 60 or more days ahead.
 */

/**
 * @typedef {object} Widgets
 * @property {(snapshot: WidgetSnapshot) => Promise<void>} writeSnapshot Replaces the stored
 *   snapshot and redraws the widgets.
 */

export {};
