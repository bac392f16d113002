// A reference model of the progress store, and the invariants that hold after a restart.

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { BADGES, getBadgeMetrics } from '../../src/rules/badges';
import { getCreditedDate } from '../../src/rules/creditedDate';
import { createCard, getGradeOutcomes } from '../../src/rules/schedule';

/** A card that was never graded is due at once, so its `dueAt` carries no information. */
function normalizeCard(card) {
  return card?.intervalDays === 0 ? { ...card, dueAt: '' } : card;
}

function addXp(xpByDate, date, amount) {
  xpByDate.set(date, (xpByDate.get(date) ?? 0) + amount);
  if (xpByDate.get(date) === 0) {
    xpByDate.delete(date);
  }
  return xpByDate;
}

function sumXpByDate(events) {
  return events.reduce((xpByDate, { date, amount }) => addXp(xpByDate, date, amount), new Map());
}

/** Returns a mutable model that holds the observable content of the store's `state`. */
export function createModel(state) {
  const days = [...state.dayRecords.values()];
  return {
    settings: { ...state.settings },
    finishedIds: new Set([...state.lessonProgress.keys(), ...state.dialogueProgress.keys()]),
    cards: new Map([...state.cards].map(([wordId, card]) => [wordId, normalizeCard(card)])),
    xpByDate: sumXpByDate(days.map(({ date, xp }) => ({ date, amount: xp }))),
    reviewXpByDate: sumXpByDate(state.xpEvents.filter(({ source }) => source === 'review')),
    reportCount: state.reports.length,
  };
}

export function recordPractice(model, creditedDate) {
  addXp(model.xpByDate, creditedDate, 20);
}

export function recordCompletion(model, { content, fullXp, creditedDate }) {
  if (content.premium && !model.settings.premium) {
    return;
  }
  addXp(model.xpByDate, creditedDate, model.finishedIds.has(content.id) ? fullXp / 2 : fullXp);
  model.finishedIds.add(content.id);
  for (const wordId of content.wordIds ?? []) {
    model.cards.set(wordId, model.cards.get(wordId) ?? createCard(wordId, ''));
  }
}

export function recordReview(model, { card, xp, creditedDate }) {
  model.cards.set(card.wordId, normalizeCard(card));
  addXp(model.xpByDate, creditedDate, xp);
  addXp(model.reviewXpByDate, creditedDate, xp);
}

export function recordGrade(model, { wordId, grade, today, creditedDate }) {
  const card = model.cards.get(wordId);
  const isPaid = card.dueAt <= today && (model.reviewXpByDate.get(creditedDate) ?? 0) < 40;
  const gradedCard = getGradeOutcomes(card, today)[grade];
  recordReview(model, { card: gradedCard, xp: isPaid ? 2 : 0, creditedDate });
}

/** `restUsed` is left out, because a later met day sets it on the day that it bridges. */
function getDayOutcome(state, date) {
  const { xp = 0, goalMet = false } = state.dayRecords.get(date) ?? {};
  return { xp, goalMet };
}

export function assertOtherDaysUnchanged(before, after, creditedDate) {
  for (const date of new Set([...before.dayRecords.keys(), ...after.dayRecords.keys()])) {
    if (date !== creditedDate) {
      assert.deepEqual(getDayOutcome(after, date), getDayOutcome(before, date));
    }
  }
}

export function assertTablesAgree(state, outline) {
  const model = createModel(state);
  assert.deepEqual(model.xpByDate, sumXpByDate(state.xpEvents));

  const loggedIds = state.xpEvents.flatMap((event) => event.lessonId ?? event.dialogueId ?? []);
  assert.deepEqual(model.finishedIds, new Set(loggedIds));

  const lessons = outline.lessons.filter(({ id }) => model.finishedIds.has(id));
  assert.deepEqual(new Set(state.cards.keys()), new Set(lessons.flatMap(({ wordIds }) => wordIds)));

  const metrics = getBadgeMetrics(state, outline);
  for (const { id, metric, threshold } of BADGES) {
    assert.ok(metrics[metric] < threshold || state.badges.has(id), `Badge ${id} is missing`);
  }
}

/** Returns the credited date if `state` has it met although its last XP event does not. */
export function findUnloggedMetDate(state) {
  const date = getCreditedDate(state.dayRecords, state.today);
  const lastEvent = state.xpEvents.findLast((event) => event.date === date);
  return getDayOutcome(state, date).goalMet && !lastEvent.goalMet ? date : undefined;
}

/**
 * Asserts that each part of `recovered` is at least as new as the last confirmed save.
 * `states` runs from that save to the kill. `currentStates` is the part of it since the last
 * committed reset or import. `unsavedMetDates` holds the days that a launch marked as met with no
 * save confirmed since.
 */
export function assertNothingLost(recovered, { states, currentStates, unsavedMetDates }) {
  function filterMatches(description, candidates, selectValue) {
    const value = selectValue(recovered);
    const matches = candidates.filter((state) => isDeepStrictEqual(selectValue(state), value));
    assert.ok(matches.length > 0, `${description} matches no state since the last confirmed save`);
    return matches;
  }

  filterMatches('reports', states, (state) => state.reports);
  filterMatches('premium', states, (state) => state.settings.premium);
  filterMatches('settings', currentStates, (state) => ({ ...state.settings, premium: null }));
  filterMatches('xpEvents', currentStates, (state) => state.xpEvents);

  // A record may not be older than the last recovered event that changed it.
  function listStatesSince(isRelevantEvent) {
    const eventCount = recovered.xpEvents.findLastIndex(isRelevantEvent) + 1;
    return currentStates.filter(
      ({ xpEvents }) =>
        xpEvents.length >= eventCount && xpEvents.length <= recovered.xpEvents.length,
    );
  }
  for (const wordId of recovered.cards.keys()) {
    const candidates = listStatesSince((event) => event.card?.wordId === wordId);
    filterMatches(`Card ${wordId}`, candidates, (state) => normalizeCard(state.cards.get(wordId)));
  }
  for (const date of [...recovered.dayRecords.keys()].filter((key) => !unsavedMetDates.has(key))) {
    const candidates = listStatesSince((event) => event.date === date);
    filterMatches(`Day ${date}`, candidates, (state) => getDayOutcome(state, date));
  }
  for (const id of currentStates[0].badges.keys()) {
    assert.ok(recovered.badges.has(id), `Saved badge ${id} is missing`);
  }
}
