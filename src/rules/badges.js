import { getTotalXp } from './xp.js';

function defineCountBadges(metric, thresholds) {
  return thresholds.map((threshold) => ({ id: `${metric}-${threshold}`, metric, threshold }));
}

function defineStageBadge(stage) {
  return { id: stage, metric: stage, threshold: 1 };
}

export const BADGES = [
  ...defineCountBadges('lessons', [1, 10, 25, 50]),
  defineStageBadge('valley'),
  defineStageBadge('hut'),
  defineStageBadge('summit'),
  ...defineCountBadges('dialogues', [1, 12, 24]),
  ...defineCountBadges('words', [100, 500, 1000]),
  ...defineCountBadges('days', [7, 30, 100]),
  ...defineCountBadges('mastered', [1, 50, 200]),
  ...defineCountBadges('xp', [10000]),
];

function countRecords(table, predicate) {
  return [...table.values()].filter(predicate).length;
}

/** Lists the lessons that a stage's badge requires. Undefined when `metric` is not a stage. */
function listStageLessonIds(metric, outline) {
  return metric === 'summit'
    ? outline.lessons.map((lesson) => lesson.id)
    : outline.chapters.find((chapter) => chapter.stage === metric)?.lessonIds;
}

/** Returns the current value of each badge metric. `valley`, `hut` and `summit` are 0 or 1. */
export function getBadgeMetrics(progress, outline) {
  const isFinished = (lessonId) => progress.lessonProgress.has(lessonId);
  const isStageFinished = (stage) => listStageLessonIds(stage, outline)?.every(isFinished) ?? false;
  const finishedLessons = outline.lessons.filter((lesson) => isFinished(lesson.id));

  return {
    lessons: finishedLessons.length,
    valley: Number(isStageFinished('valley')),
    hut: Number(isStageFinished('hut')),
    summit: Number(isStageFinished('summit')),
    dialogues: outline.dialogues.filter(({ id }) => progress.dialogueProgress.has(id)).length,
    words: finishedLessons.reduce((sum, lesson) => sum + lesson.wordIds.length, 0),
    days: countRecords(progress.dayRecords, (dayRecord) => dayRecord.goalMet),
    mastered: countRecords(progress.cards, (card) => card.mastered),
    xp: getTotalXp(progress),
  };
}

/** Returns each badge with its `value` and `target`. A stage's badge counts its lessons. */
export function listBadgeProgress(progress, outline) {
  const metrics = getBadgeMetrics(progress, outline);
  return BADGES.map((badge) => {
    const lessonIds = listStageLessonIds(badge.metric, outline);
    if (!lessonIds) {
      return { ...badge, value: metrics[badge.metric], target: badge.threshold };
    }
    const finishedIds = lessonIds.filter((id) => progress.lessonProgress.has(id));
    return { ...badge, value: finishedIds.length, target: lessonIds.length };
  });
}

/**
 * Returns `progress.badges` plus each badge that newly qualifies, stamped with `earnedAt` and
 * `seenAnimation`; the same Map if there is none. A badge is never removed.
 */
export function awardBadges(progress, outline, { earnedAt, seenAnimation }) {
  const unearnedBadges = BADGES.filter(({ id }) => !progress.badges.has(id));
  if (unearnedBadges.length === 0) {
    return progress.badges;
  }
  const metrics = getBadgeMetrics(progress, outline);
  const newEntries = unearnedBadges
    .filter(({ metric, threshold }) => metrics[metric] >= threshold)
    .map(({ id }) => [id, { id, earnedAt, seenAnimation }]);
  return newEntries.length > 0 ? new Map([...progress.badges, ...newEntries]) : progress.badges;
}
