import { awardBadges, BADGES, getBadgeMetrics, listBadgeProgress } from '../../../src/rules/badges';
import { buildDayRecords, buildProgress } from '../../helpers/progressRecords';
import { createFullOutline } from '../../helpers/syntheticOutline';

const OUTLINE = createFullOutline();
const AWARD = { earnedAt: '2027-01-04T11:00:00.000Z', seenAnimation: false };

function listAwardedIds(progressFields) {
  return [...awardBadges(buildProgress(progressFields), OUTLINE, AWARD).keys()];
}

test('the twenty badge ids are permanent', () => {
  expect(BADGES.map(({ id }) => id).join(' ')).toBe(
    'lessons-1 lessons-10 lessons-25 lessons-50 valley hut summit ' +
      'dialogues-1 dialogues-12 dialogues-24 words-100 words-500 words-1000 ' +
      'days-7 days-30 days-100 mastered-1 mastered-50 mastered-200 xp-10000',
  );
});

test.each([
  ['lessons-1', 0, 1],
  ['lessons-10', 0, 10],
  ['valley', 0, 5],
  ['hut', 40, 45],
  ['summit', 0, 85],
  ['words-100', 0, 6],
])('%s needs every lesson from index %i up to %i', (badgeId, startIndex, endIndex) => {
  const lessons = OUTLINE.lessons.slice(startIndex, endIndex);
  expect(listAwardedIds({ finishedLessons: lessons })).toContain(badgeId);
  expect(listAwardedIds({ finishedLessons: lessons.slice(1) })).not.toContain(badgeId);
});

test('the days metric counts met days in all, without rest days', () => {
  const dayRecords = buildDayRecords(['2026-06-01', '2027-01-04', '2027-01-06']);
  expect(getBadgeMetrics(buildProgress({ dayRecords }), OUTLINE).days).toBe(3);
});

test('the progress of a stage badge counts its lessons', () => {
  const progress = buildProgress({ finishedLessons: OUTLINE.lessons.slice(0, 3) });
  const valley = listBadgeProgress(progress, OUTLINE).find(({ id }) => id === 'valley');
  expect(valley).toMatchObject({ value: 3, target: 5 });
});

test('a badge is kept when its metric falls below the threshold', () => {
  const progress = buildProgress({ cards: [{ wordId: 'word1', mastered: true }] });
  expect(listAwardedIds({ badges: awardBadges(progress, OUTLINE, AWARD) })).toEqual(['mastered-1']);
});
