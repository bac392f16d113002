import { canOpen } from '../../../src/rules/access';
import { getCurrentChapter, getCurrentLesson } from '../../../src/rules/route';
import { buildProgress } from '../../helpers/progressRecords';
import { createFullOutline } from '../../helpers/syntheticOutline';

const OUTLINE = createFullOutline();

test('content is locked only when it is premium and premium is not bought', () => {
  expect(canOpen({ premium: true }, { premium: false })).toBe(false);
  expect(canOpen({ premium: true }, { premium: true })).toBe(true);
  expect(canOpen({ premium: false }, { premium: false })).toBe(true);
});

test('a new learner starts at lesson 1', () => {
  expect(getCurrentLesson(buildProgress(), OUTLINE).id).toBe('lesson-1');
});

test('a skipped lesson keeps the marker on its chapter', () => {
  const finishedLessons = OUTLINE.lessons.filter(({ id }) => id !== 'lesson-12');
  expect(getCurrentChapter(buildProgress({ finishedLessons, premium: true }), OUTLINE).order).toBe(
    3,
  );
});

test('a free learner who finished Basics is at the locked first lesson of chapter 2', () => {
  const progress = buildProgress({ finishedLessons: OUTLINE.lessons.slice(0, 5) });
  expect(getCurrentLesson(progress, OUTLINE)).toMatchObject({ id: 'lesson-6', premium: true });
  expect(getCurrentChapter(progress, OUTLINE).order).toBe(2);
});

test('a finished course has the marker on the summit and no current lesson', () => {
  const progress = buildProgress({ finishedLessons: OUTLINE.lessons });
  expect(getCurrentLesson(progress, OUTLINE)).toBeNull();
  expect(getCurrentChapter(progress, OUTLINE).stage).toBe('summit');
});
