import { formatLocalDate } from '../src/rules/calendar';

/** @type {import('../src/services/clock').Clock} */
export const clock = {
  getNow: () => new Date(),
  getLocalDate: () => formatLocalDate(new Date()),
};
