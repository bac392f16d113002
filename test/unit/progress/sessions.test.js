import { listDueCards } from '../../../src/rules/deck';
import { getTodayXp } from '../../../src/rules/xp';
import {
  FULL_OUTLINE,
  getTables,
  launchApp,
  MONDAY,
  saveAndRelaunch,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

const SESSIONS = [
  ['lesson', 50, 25, (actions, sessionId) => actions.finishLesson('lesson-1', sessionId)],
  ['dialogue', 30, 15, (actions, sessionId) => actions.finishDialogue('dialogue-1', sessionId)],
  ['practice', 20, 20, (actions, sessionId) => actions.finishPractice(sessionId)],
];

let app;

beforeEach(async () => {
  app = await launchApp();
});

describe.each(SESSIONS)('a %s session', (_, firstXp, repeatXp, finishSession) => {
  test(`pays ${firstXp} XP, and ${repeatXp} XP for a repeat`, () => {
    expect(finishSession(app.actions, 'first')).toBe(firstXp);
    expect(finishSession(app.actions, 'second')).toBe(repeatXp);
    expect(getTodayXp(app.getState())).toBe(firstXp + repeatXp);
  });

  test('pays once when it is finished twice', () => {
    finishSession(app.actions, 'first');
    expect(finishSession(app.actions, 'first')).toBe(firstXp);
    expect(getTodayXp(app.getState())).toBe(firstXp);
  });
});

test("a finished lesson's words are due at once", () => {
  app.actions.finishLesson('lesson-1', 'session');
  const dueWordIds = listDueCards(app.getState(), FULL_OUTLINE).map((card) => card.wordId);
  expect(dueWordIds).toEqual(FULL_OUTLINE.lessons[0].wordIds);
});

test('an XP event names its local date and its lesson', () => {
  app.actions.finishLesson('lesson-1', 'session');
  expect(app.getState().xpEvents).toMatchObject([
    { date: MONDAY, source: 'lesson', amount: 50, lessonId: 'lesson-1' },
  ]);
});

test('a repeat leaves cards and completedAt unchanged', () => {
  app.actions.finishLesson('lesson-1', 'first');
  app.actions.gradeCard('constructor', 'easy');
  const expectedTables = getTables(app, ['cards', 'lessonProgress']);
  app.device.clock.advanceDays(1);
  app.actions.finishLesson('lesson-1', 'second');
  expect(getTables(app, ['cards', 'lessonProgress'])).toEqual(expectedTables);
});

test.each([
  ['finishLesson', 'lesson-6'],
  ['finishLesson', 'unknown'],
  ['finishDialogue', 'dialogue-3'],
  ['finishDialogue', 'unknown'],
])('%s changes nothing for the unavailable id %s', (actionName, id) => {
  const expectedTables = getTables(app);
  expect(app.actions[actionName](id, 'session')).toBe(0);
  expect(getTables(app)).toEqual(expectedTables);
});

test('premium opens any lesson in any order', () => {
  app.actions.unlockPremium();
  expect(app.actions.finishLesson('lesson-85', 'session')).toBe(50);
});

test('a badge earned by an action awaits its animation', () => {
  app.actions.finishLesson('lesson-1', 'session');
  expect([...app.getState().badges.values()]).toMatchObject([
    { id: 'lessons-1', seenAnimation: false },
  ]);
});

test('a badge marked as seen stays seen after a restart', async () => {
  app.actions.finishLesson('lesson-1', 'session');
  app.actions.markBadgeSeen('lessons-1');
  const { getState } = await saveAndRelaunch(app);
  expect(getState().badges.get('lessons-1').seenAnimation).toBe(true);
});
