import { parseBackup, serializeBackup } from '../../../src/progress/backup';
import { JOURNAL_KEY } from '../../../src/progress/storageEntries';
import { createEmptyTables, DEFAULT_SETTINGS } from '../../../src/progress/tables';
import {
  createDeviceWithLearner,
  getTables,
  launchApp,
  relaunchApp,
  REPORT_DRAFT,
  runPendingTasks,
  saveAndRelaunch,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

// More writes than either operation performs, so that the last case completes.
const WRITE_COUNTS = Array.from({ length: 30 }, (_, index) => index + 1);

function exportBackup(state) {
  return parseBackup(serializeBackup(state, new Date())).backup;
}

async function launchPremiumApp() {
  const app = await launchApp(await createDeviceWithLearner('basics', { premium: true }));
  app.actions.addReport(REPORT_DRAFT);
  app.actions.updateSettings({ mail: { host: 'mail.example.org' } });
  await app.device.secrets.setMailPassword('secret');
  await app.actions.flushWrites();
  return app;
}

let app;
let backup;

beforeEach(async () => {
  const sourceApp = await launchApp();
  sourceApp.actions.completeFirstRun({ metaLang: 'it', dailyGoal: 200 });
  sourceApp.actions.finishLesson('lesson-3', 'session');
  sourceApp.actions.gradeCard('word40', 'easy');
  backup = exportBackup(sourceApp.getState());
  app = await launchPremiumApp();
});

describe('reset', () => {
  test('keeps only premium and returns to first run', async () => {
    expect(await app.actions.resetProgress()).toBe(true);
    const settings = { ...DEFAULT_SETTINGS, premium: true };
    expect(getTables(await relaunchApp(app))).toEqual({ ...createEmptyTables(), settings });
  });

  test('drops queued writes and removes the user keys only', async () => {
    await app.device.storage.setItem('other', 'value');
    app.actions.finishPractice('session');
    await app.actions.resetProgress();
    await runPendingTasks();
    expect(Object.keys(app.device.storage.getEntries())).toEqual(['other', 'senda/settings']);
  });

  test('removes a damaged value', async () => {
    await app.device.storage.setItem('senda/cards', '{');
    app = await relaunchApp(app);
    await app.actions.resetProgress();
    expect(app.getState().damagedTables).toEqual([]);
    expect(await app.device.storage.getItem('senda/cards')).toBeNull();
  });

  test('deletes the mail password', async () => {
    await app.actions.resetProgress();
    expect(await app.device.secrets.getMailPassword()).toBeNull();
  });

  test('deletes the mail password at the next launch if it was interrupted', async () => {
    app.faults.killAfterWrites(1);
    app.actions.resetProgress();
    await runPendingTasks();
    await relaunchApp(app);
    expect(await app.device.secrets.getMailPassword()).toBeNull();
  });

  test('keeps a purchase that completes during its write', async () => {
    app = await launchApp();
    app.faults.stallWrites();
    const reset = app.actions.resetProgress();
    await runPendingTasks();
    app.actions.unlockPremium();
    app.faults.restoreWrites();
    await reset;
    expect((await relaunchApp(app)).getState().settings.premium).toBe(true);
  });
});

describe('import', () => {
  test.each(['basics', 'veteran'])(
    'export, reset, import restores the %s learner',
    async (name) => {
      app = await launchApp(await createDeviceWithLearner(name, { metaLang: 'fr', theme: 'dark' }));
      const expectedTables = getTables(app);
      const ownBackup = exportBackup(app.getState());
      await app.actions.resetProgress();
      expect(await app.actions.importBackup(ownBackup)).toBe(true);
      expect(getTables(await relaunchApp(app))).toEqual(expectedTables);
    },
  );

  test("keeps the device's unsent reports, premium and mail account", async () => {
    const { reports, settings } = app.getState();
    await app.actions.importBackup(backup);
    expect(getTables(await relaunchApp(app), ['reports', 'settings'])).toEqual({
      reports,
      settings: { ...settings, metaLang: 'it', dailyGoal: 200 },
    });
  });

  test('grants neither premium nor a mail account, even from an edited file', async () => {
    const file = JSON.parse(serializeBackup(app.getState(), new Date()));
    const editedText = JSON.stringify({ ...file, preferences: app.getState().settings });
    const freeApp = await launchApp();
    await freeApp.actions.importBackup(parseBackup(editedText).backup);
    expect(freeApp.getState().settings).toEqual({ ...DEFAULT_SETTINGS, isFirstRunDone: true });
  });

  test('awards the 3 badges that the progress qualifies for without an animation', async () => {
    await app.actions.importBackup(exportBackup({ ...app.getState(), badges: new Map() }));
    const badges = [...app.getState().badges.values()];
    expect(badges.map((badge) => badge.seenAnimation)).toEqual([true, true, true]);
  });

  test('does not animate a badge that was unseen at export', async () => {
    await app.actions.importBackup(backup);
    expect(app.getState().badges.get('lessons-1').seenAnimation).toBe(true);
  });
});

describe.each([
  ['reset', (actions) => actions.resetProgress()],
  ['import', (actions) => actions.importBackup(backup)],
])('atomic %s', (_, replaceProgress) => {
  test.each(WRITE_COUNTS)('is complete when the app is killed after %i writes', async (count) => {
    const controlApp = await launchPremiumApp();
    await replaceProgress(controlApp.actions);

    app.faults.killAfterWrites(count);
    replaceProgress(app.actions);
    await runPendingTasks();
    const recoveredApp = await relaunchApp(app);
    expect(getTables(recoveredApp)).toEqual(getTables(controlApp));
    expect(getTables(await saveAndRelaunch(recoveredApp))).toEqual(getTables(controlApp));
  });

  test('changes nothing when its first write fails', async () => {
    const expectedTables = getTables(app);
    app.faults.failWrites();
    expect(await replaceProgress(app.actions)).toBe(false);
    expect(getTables(app)).toEqual(expectedTables);
    expect(getTables(await relaunchApp(app))).toEqual(expectedTables);
    expect(await app.device.secrets.getMailPassword()).toBe('secret');
  });

  test('changes nothing when its first write is stored but reported as failed', async () => {
    const expectedTables = getTables(app);
    jest.spyOn(app.faults, 'setItem').mockImplementationOnce(async (key, value) => {
      await app.device.storage.setItem(key, value);
      throw new Error('Injected failure after the write');
    });
    expect(await replaceProgress(app.actions)).toBe(false);
    expect(getTables(await relaunchApp(app))).toEqual(expectedTables);
  });

  test('keeps later progress after its table writes failed at first', async () => {
    app.faults.failWrites((key) => key !== JOURNAL_KEY);
    expect(await replaceProgress(app.actions)).toBe(true);
    app.faults.restoreWrites();
    app.actions.finishLesson('lesson-1', 'session');
    expect(getTables(await saveAndRelaunch(app))).toEqual(getTables(app));
  });
});
