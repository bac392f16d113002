// XP events double as a write-ahead log. An event holds all that is needed to apply it, and the
// same function applies it after an action and again at launch if a table missed it.

import { creditDay } from '../rules/dayRecords.js';

export const MAX_XP_EVENTS = 1000;

/** An event's id is its sequence number in decimal. */
export function getEventSequence(event) {
  return Number(event.id);
}

export function getLastSequence(xpEvents) {
  return xpEvents.reduce((highest, event) => Math.max(highest, getEventSequence(event)), 0);
}

function addIfMissing(table, key, record) {
  return table.has(key) ? table : new Map(table).set(key, record);
}

/**
 * Returns `progress` with `event` applied to each table that lacks it. `checkpoints` holds the
 * sequence of the last event contained in `cards` and in `dayRecords`. Completions are idempotent
 * and need no checkpoint.
 */
export function applyXpEvent(progress, event, checkpoints = { cards: 0, dayRecords: 0 }) {
  const { source, lessonId, dialogueId, card, at: completedAt } = event;
  const sequence = getEventSequence(event);
  let result = progress;

  if (sequence > checkpoints.dayRecords) {
    result = { ...result, dayRecords: creditDay(result.dayRecords, event) };
  }
  if (source === 'review' && sequence > checkpoints.cards) {
    result = { ...result, cards: new Map(result.cards).set(card.wordId, card) };
  }
  if (source === 'lesson') {
    const record = { lessonId, completedAt, completedOn: event.date };
    result = { ...result, lessonProgress: addIfMissing(result.lessonProgress, lessonId, record) };
  }
  if (source === 'dialogue') {
    const record = { dialogueId, completedAt };
    const dialogueProgress = addIfMissing(result.dialogueProgress, dialogueId, record);
    result = { ...result, dialogueProgress };
  }
  return result;
}

/** Returns `progress` with an event made of `eventFields` appended to the log and applied. */
export function appendXpEvent(progress, eventFields) {
  const eventSequence = progress.eventSequence + 1;
  const event = { id: String(eventSequence), ...eventFields };
  const xpEvents = [...progress.xpEvents, event].slice(-MAX_XP_EVENTS);
  return applyXpEvent({ ...progress, eventSequence, xpEvents }, event);
}
