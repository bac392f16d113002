// Pure state transitions behind the actions of the progress store.
// `context` is `{ outline, timestamp }`, where `timestamp` is the current time in ISO 8601.

import { canOpen } from '../rules/access.js';
import { awardBadges } from '../rules/badges.js';
import { applyDailyGoal, getCreditedDay } from '../rules/dayRecords.js';
import { addMissingCards } from '../rules/deck.js';
import { getGradeOutcomes, GRADES, isCardDue, isRepeatAfterLapse } from '../rules/schedule.js';
import { getDialogueXp, getLessonXp, getReviewXp, PRACTICE_XP } from '../rules/xp.js';
import { validateSettings } from './tables.js';
import { appendXpEvent } from './xpLog.js';

function addEarnedBadges(progress, { outline, timestamp }) {
  const badges = awardBadges(progress, outline, { earnedAt: timestamp, seenAnimation: false });
  return { ...progress, badges };
}

function earnXp(progress, eventFields, context) {
  const day = getCreditedDay(progress);
  const goalMet = day.goalMet || day.xp + eventFields.amount >= progress.settings.dailyGoal;
  const event = { at: context.timestamp, date: day.date, goalMet, ...eventFields };
  return addEarnedBadges(appendXpEvent(progress, event), context);
}

function setCard(progress, card) {
  return { ...progress, cards: new Map(progress.cards).set(card.wordId, card) };
}

function isAvailable(content, settings) {
  return content !== undefined && canOpen(content, settings);
}

/** Returns `{ progress, xp }`. An unknown or locked `lessonId` changes nothing. */
export function finishLesson(progress, lessonId, context) {
  if (!isAvailable(context.outline.lessonById.get(lessonId), progress.settings)) {
    return { progress, xp: 0 };
  }
  const xp = getLessonXp(progress, lessonId);
  const credited = earnXp(progress, { source: 'lesson', amount: xp, lessonId }, context);
  return { progress: { ...credited, cards: addMissingCards(credited, context.outline) }, xp };
}

/** Returns `{ progress, xp }`. An unknown or locked `dialogueId` changes nothing. */
export function finishDialogue(progress, dialogueId, context) {
  const dialogue = context.outline.dialogues.find(({ id }) => id === dialogueId);
  if (!isAvailable(dialogue, progress.settings)) {
    return { progress, xp: 0 };
  }
  const xp = getDialogueXp(progress, dialogueId);
  const eventFields = { source: 'dialogue', amount: xp, dialogueId };
  return { progress: earnXp(progress, eventFields, context), xp };
}

/** Returns `{ progress, xp }`. */
export function finishPractice(progress, context) {
  const eventFields = { source: 'practice', amount: PRACTICE_XP };
  return { progress: earnXp(progress, eventFields, context), xp: PRACTICE_XP };
}

function canGrade(card, { settings, today }, outline) {
  return (
    card !== undefined &&
    isAvailable(outline.lessonByWordId.get(card.wordId), settings) &&
    (isCardDue(card, today) || isRepeatAfterLapse(card, today))
  );
}

/**
 * Returns `{ progress, receipt }`; `undoGrade` takes the receipt. Only a due card pays XP. For a
 * card that cannot be graded now, nothing changes and the receipt has no `card`.
 */
export function gradeCard(progress, { wordId, grade }, context) {
  if (!GRADES.includes(grade)) {
    throw new RangeError(`grade must be one of ${GRADES.join(', ')}; received ${grade}`);
  }
  const previousCard = progress.cards.get(wordId);
  if (!canGrade(previousCard, progress, context.outline)) {
    return { progress, receipt: { wordId, grade, xp: 0 } };
  }

  const card = getGradeOutcomes(previousCard, progress.today)[grade];
  const xp = isCardDue(previousCard, progress.today) ? getReviewXp(progress) : 0;
  const previousDay = getCreditedDay(progress);
  const { dailyGoal } = progress.settings;
  return {
    progress:
      xp > 0
        ? earnXp(progress, { source: 'review', amount: xp, card }, context)
        : addEarnedBadges(setCard(progress, card), context),
    receipt: { wordId, grade, xp, card, previousCard, previousDay, dailyGoal },
  };
}

/**
 * Returns `progress` without the grade that produced `receipt`, or `progress` itself if the card
 * has changed since. A day that has ended keeps its XP.
 */
export function undoGrade(progress, receipt, context) {
  const { wordId, xp, card, previousCard, previousDay } = receipt;
  if (!card || progress.cards.get(wordId) !== card) {
    return progress;
  }
  const day = getCreditedDay(progress);
  if (xp === 0 || day.date !== previousDay.date) {
    return setCard(progress, previousCard);
  }

  // The log is append-only, so an undo is an event with a negative amount.
  const dailyGoal = Math.min(receipt.dailyGoal, progress.settings.dailyGoal);
  return appendXpEvent(progress, {
    at: context.timestamp,
    date: day.date,
    goalMet: previousDay.goalMet || day.xp - xp >= dailyGoal,
    source: 'review',
    amount: -xp,
    card: previousCard,
  });
}

/** Returns `progress` with `patch` merged into its settings. Throws if the result is invalid. */
export function updateSettings(progress, patch, context) {
  const mail = { ...progress.settings.mail, ...patch.mail };
  const settings = validateSettings({ ...progress.settings, ...patch, mail });
  const dayRecords = applyDailyGoal({ ...progress, settings });
  return addEarnedBadges({ ...progress, settings, dayRecords }, context);
}

export function markBadgeSeen(progress, id) {
  const badge = progress.badges.get(id);
  if (!badge || badge.seenAnimation) {
    return progress;
  }
  const badges = new Map(progress.badges).set(id, { ...badge, seenAnimation: true });
  return { ...progress, badges };
}
