import { WRITE_TIMEOUT_MS } from '../../../src/progress/createWriteQueue';
import { getTableKey } from '../../../src/progress/storageEntries';
import { getTotalXp } from '../../../src/rules/xp';
import {
  createApp,
  createDeviceWithLearner,
  getTables,
  launchApp,
  relaunchApp,
  REPORT_DRAFT,
  runPendingTasks,
  saveAndRelaunch,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

const LEARNING_TABLE_NAMES = [
  'xpEvents',
  'dayRecords',
  'lessonProgress',
  'dialogueProgress',
  'cards',
];

describe('before loading ends', () => {
  test('nothing is written', async () => {
    const app = createApp(await createDeviceWithLearner('basics'));
    app.actions.finishPractice('session');
    await runPendingTasks();
    expect(app.faults.writtenKeys).toEqual([]);
  });

  test('a purchase is added to the stored settings', async () => {
    const app = createApp(await createDeviceWithLearner('basics', { metaLang: 'it' }));
    app.actions.unlockPremium();
    await app.actions.loadProgress();
    const { getState } = await saveAndRelaunch(app);
    expect(getState().settings).toMatchObject({ premium: true, metaLang: 'it' });
  });
});

describe('saving', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await runPendingTasks();
  });

  test('an action returns before anything is serialized', async () => {
    const setItem = jest.spyOn(app.faults, 'setItem');
    app.actions.finishPractice('session');
    await Promise.resolve();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('one save writes the changed tables only, XP events first', async () => {
    app.actions.finishPractice('first');
    app.actions.finishPractice('second');
    await runPendingTasks();
    expect(app.faults.writtenKeys).toEqual(['senda/xpEvents', 'senda/dayRecords']);
  });

  test('a failed save counts once, however many tables it covers', async () => {
    app.faults.failWrites();
    app.actions.finishLesson('lesson-1', 'session');
    app.actions.addReport(REPORT_DRAFT);
    expect(await app.actions.flushWrites()).toBe(false);
    await runPendingTasks();
    expect(app.getState().writeFailureCount).toBe(1);
  });

  test('the next action retries a failed save', async () => {
    app.faults.failWrites();
    app.actions.finishLesson('lesson-1', 'session');
    await runPendingTasks();
    app.faults.restoreWrites();
    app.actions.updateSettings({ theme: 'dark' });
    await runPendingTasks();
    expect(getTables(await relaunchApp(app))).toEqual(getTables(app));
  });

  test('a failed XP log holds back its derived tables but not the reports', async () => {
    app.faults.failWrites((key) => key === getTableKey('xpEvents'));
    app.actions.finishLesson('lesson-1', 'session');
    app.actions.addReport(REPORT_DRAFT);
    await runPendingTasks();
    expect(app.faults.writtenKeys).toEqual(['senda/reports']);
  });

  test('changes made during a stalled write are saved after it', async () => {
    app.faults.stallWrites();
    app.actions.finishPractice('first');
    await runPendingTasks();
    app.actions.finishPractice('second');
    await runPendingTasks();
    app.faults.restoreWrites();
    await runPendingTasks();
    expect(getTotalXp((await relaunchApp(app)).getState())).toBe(40);
  });

  test('a write that stalls past the timeout counts as a failure', async () => {
    app.faults.stallWrites();
    app.actions.finishPractice('session');
    await runPendingTasks();
    jest.advanceTimersByTime(WRITE_TIMEOUT_MS);
    expect(app.getState().writeFailureCount).toBe(1);
  });
});

describe.each([1, 2, 3, 4])('when the app is killed after %i writes', (writeCount) => {
  test.each([
    ['a lesson', (actions) => actions.finishLesson('lesson-2', 'second')],
    ['a dialogue', (actions) => actions.finishDialogue('dialogue-1', 'second')],
    ['a grade', (actions) => actions.gradeCard('word2', 'easy')],
    ['an undo', (actions, receipt) => actions.undoGrade(receipt)],
  ])('launch restores %s from its XP event', async (_, runAction) => {
    const app = await launchApp();
    app.actions.finishLesson('lesson-1', 'first');
    app.device.clock.advanceDays(2);
    const receipt = app.actions.gradeCard('word1', 'good');
    await app.actions.flushWrites();

    app.faults.killAfterWrites(writeCount);
    runAction(app.actions, receipt);
    await runPendingTasks();
    expect(getTables(await relaunchApp(app), LEARNING_TABLE_NAMES)).toEqual(
      getTables(app, LEARNING_TABLE_NAMES),
    );
  });
});

test('launch awards a badge without an animation', async () => {
  const app = await launchApp();
  app.faults.killAfterWrites(1);
  app.actions.finishLesson('lesson-1', 'session');
  await runPendingTasks();
  const { getState } = await relaunchApp(app);
  expect(getState().badges.get('lessons-1').seenAnimation).toBe(true);
});

test('launch does not replay an XP event over a later unpaid grade', async () => {
  const app = await launchApp();
  app.actions.finishLesson('lesson-1', 'session');
  app.actions.gradeCard('word1', 'again');
  app.actions.gradeCard('word1', 'easy');
  const { getState } = await saveAndRelaunch(app);
  expect(getState().cards.get('word1').intervalDays).toBe(3);
});

test('launch meets a lowered goal whose day record was not saved', async () => {
  const app = await launchApp();
  app.actions.completeFirstRun({ metaLang: 'en', dailyGoal: 100 });
  app.actions.finishLesson('lesson-1', 'session');
  app.actions.updateSettings({ dailyGoal: 50 });
  app.faults.failWrites((key) => key === getTableKey('dayRecords'));
  await runPendingTasks();
  const { getState } = await relaunchApp(app);
  expect([...getState().dayRecords.values()]).toMatchObject([{ xp: 50, goalMet: true }]);
});
