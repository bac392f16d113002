/**
 * The source of the current time.
 *
 * @typedef {object} Clock
 * @property {() => Date} getNow Returns a new Date on each call.
 * @property {() => string} getLocalDate Returns the date in the device's time zone as YYYY-MM-DD.
 */

export {};
