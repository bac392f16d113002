// Shape checks for stored and imported records. Each accepts any JSON value.

import { LANGUAGES } from '../course/languages.js';
import { MAX_EASE, MAX_INTERVAL_DAYS, MIN_EASE } from '../rules/schedule.js';
import { DAILY_GOALS } from '../rules/xp.js';

export const THEMES = ['system', 'light', 'dark'];

const MAIL_FIELDS = ['host', 'port', 'user', 'fromAddress', 'editorAddress'];
const REPORT_STATUSES = ['outbox', 'sent'];
const LOCAL_DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const EVENT_ID_PATTERN = /^[1-9]\d{0,14}$/;

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isLocalDate = (value) => isString(value) && LOCAL_DATE_PATTERN.test(value);
const isEase = (value) => typeof value === 'number' && value >= MIN_EASE && value <= MAX_EASE;

export function isCount(value) {
  return Number.isSafeInteger(value) && value >= 0;
}

export function isTimestamp(value) {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

export function isSettings(settings) {
  return (
    isBoolean(settings?.isFirstRunDone) &&
    LANGUAGES.includes(settings.metaLang) &&
    DAILY_GOALS.includes(settings.dailyGoal) &&
    isBoolean(settings.streakEnabled) &&
    THEMES.includes(settings.theme) &&
    isBoolean(settings.premium) &&
    MAIL_FIELDS.every((field) => isString(settings.mail?.[field]))
  );
}

export function isCard(card) {
  return (
    isString(card?.wordId) &&
    isEase(card.ease) &&
    isCount(card.intervalDays) &&
    card.intervalDays <= MAX_INTERVAL_DAYS &&
    isLocalDate(card.dueAt) &&
    isCount(card.reps) &&
    isCount(card.lapses) &&
    isBoolean(card.mastered)
  );
}

export function isLessonProgress(record) {
  return (
    isString(record?.lessonId) && isTimestamp(record.completedAt) && isLocalDate(record.completedOn)
  );
}

export function isDialogueProgress(record) {
  return isString(record?.dialogueId) && isTimestamp(record.completedAt);
}

export function isDayRecord(record) {
  return (
    isLocalDate(record?.date) &&
    isCount(record.xp) &&
    isBoolean(record.goalMet) &&
    isBoolean(record.restUsed)
  );
}

export function isBadge(badge) {
  return isString(badge?.id) && isTimestamp(badge.earnedAt) && isBoolean(badge.seenAnimation);
}

function hasEventPayload(event) {
  switch (event.source) {
    case 'lesson':
      return isString(event.lessonId);
    case 'dialogue':
      return isString(event.dialogueId);
    case 'review':
      return isCard(event.card);
    default:
      return event.source === 'practice';
  }
}

export function isXpEvent(event) {
  return (
    isString(event?.id) &&
    EVENT_ID_PATTERN.test(event.id) &&
    isTimestamp(event.at) &&
    isLocalDate(event.date) &&
    Number.isSafeInteger(event.amount) &&
    isBoolean(event.goalMet) &&
    hasEventPayload(event)
  );
}

export function isReport(report) {
  return (
    isString(report?.id) &&
    isString(report.comment) &&
    isTimestamp(report.createdAt) &&
    REPORT_STATUSES.includes(report.status)
  );
}
