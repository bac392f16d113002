import { parseBackup, serializeBackup } from '../../../src/progress/backup';
import { getTableKey, listTableKeys } from '../../../src/progress/storageEntries';
import { TABLE_NAMES } from '../../../src/progress/tables';
import {
  createApp,
  createDeviceWithLearner,
  getTables,
  launchApp,
  REPORT_DRAFT,
  saveAndRelaunch,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

function replaceFields(fields) {
  return (text) => JSON.stringify({ ...JSON.parse(text), ...fields });
}

const UNREADABLE = { isUnreadable: true };
const TRUNCATED = { corruptText: (text) => text.slice(0, text.length / 2) };
const DAMAGE_KINDS = [
  ['unreadable', UNREADABLE],
  ['truncated', TRUNCATED],
  ['JSON null', { corruptText: () => 'null' }],
  ['of the wrong shape', { corruptText: replaceFields({ data: [{ id: 7 }, null] }) }],
  ['of a newer format', { corruptText: replaceFields({ format: 2 }) }],
];

/** Returns a saved app in which every table has content. */
async function launchHealthyApp(learnerName = 'basics') {
  const app = await launchApp(await createDeviceWithLearner(learnerName, { premium: true }));
  app.actions.addReport(REPORT_DRAFT);
  app.actions.updateSettings({ mail: { host: 'mail.example.org' } });
  await app.actions.flushWrites();
  app.device.clock.advanceDays(1);
  return app;
}

/** Damages `key`. Resolves to a function that launches the app with that damage in effect. */
async function damageKey(device, key, { corruptText = (text) => text, isUnreadable }) {
  await device.storage.setItem(key, corruptText(await device.storage.getItem(key)));
  return async function launchDamagedApp() {
    const app = createApp(device);
    app.faults.failReads(key, isUnreadable ? Infinity : 0);
    await app.actions.loadProgress();
    return app;
  };
}

async function changeEveryTable({ actions }) {
  actions.completeFirstRun({ metaLang: 'de', dailyGoal: 50 });
  actions.unlockPremium();
  actions.finishLesson('lesson-6', 'lesson');
  actions.finishDialogue('dialogue-3', 'dialogue');
  actions.gradeCard('word100', 'easy');
  actions.addReport(REPORT_DRAFT);
  expect(await actions.flushWrites()).toBe(true);
}

describe.each(TABLE_NAMES)('the table %s', (tableName) => {
  const key = getTableKey(tableName);
  let healthyApp;

  beforeEach(async () => {
    healthyApp = await launchHealthyApp();
  });

  describe.each(DAMAGE_KINDS)('when %s', (_, damage) => {
    let launchDamagedApp;

    beforeEach(async () => {
      launchDamagedApp = await damageKey(healthyApp.device, key, damage);
    });

    test('is reported, and the other tables load', async () => {
      const app = await launchDamagedApp();
      const otherNames = TABLE_NAMES.filter((name) => name !== tableName);
      expect(app.getState()).toMatchObject({ isLoaded: true, damagedTables: [tableName] });
      expect(getTables(app, otherNames)).toEqual(getTables(healthyApp, otherNames));
    });

    test('is never overwritten', async () => {
      const damagedValue = await healthyApp.device.storage.getItem(key);
      await changeEveryTable(await launchDamagedApp());
      expect(await healthyApp.device.storage.getItem(key)).toBe(damagedValue);
    });

    test('does not stop new progress from surviving a restart', async () => {
      const app = await launchDamagedApp();
      await changeEveryTable(app);
      expect(getTables(await launchDamagedApp())).toEqual(getTables(app));
    });
  });

  test('loads after one failed read', async () => {
    const app = createApp(healthyApp.device);
    app.faults.failReads(key, 1);
    await app.actions.loadProgress();
    expect(app.getState().damagedTables).toEqual([]);
    expect(getTables(app)).toEqual(getTables(healthyApp));
  });

  test('loses nothing when it is unreadable for one whole launch', async () => {
    const controlApp = await launchHealthyApp();
    await changeEveryTable(controlApp);
    const launchDamagedApp = await damageKey(healthyApp.device, key, UNREADABLE);
    await changeEveryTable(await launchDamagedApp());

    const app = await saveAndRelaunch(await launchApp(healthyApp.device));
    expect(getTables(app)).toEqual(getTables(controlApp));
    expect(Object.keys(app.device.storage.getEntries())).toHaveLength(TABLE_NAMES.length);
  });
});

test.each([
  ['an ease out of range', (data) => ({ ...data, ease: data.ease.map(() => 9) })],
  ['a short column', (data) => ({ ...data, reps: data.reps.slice(1) })],
  ['duplicate word ids', (data) => ({ ...data, wordId: data.wordId.map(() => 'word1') })],
])('cards with %s count as damaged', async (_, corruptData) => {
  const { device } = await launchHealthyApp();
  const corruptText = (text) => replaceFields({ data: corruptData(JSON.parse(text).data) })(text);
  const launchDamagedApp = await damageKey(device, getTableKey('cards'), { corruptText });
  expect((await launchDamagedApp()).getState().damagedTables).toEqual(['cards']);
});

test('damaged day records are rebuilt from the XP log', async () => {
  const healthyApp = await launchHealthyApp();
  const launchDamagedApp = await damageKey(healthyApp.device, getTableKey('dayRecords'), TRUNCATED);
  expect((await launchDamagedApp()).getState().dayRecords).toEqual(
    healthyApp.getState().dayRecords,
  );
});

test('damaged lesson progress older than the XP log is inferred from the cards', async () => {
  const { device } = await launchHealthyApp('veteran');
  const launchDamagedApp = await damageKey(device, getTableKey('lessonProgress'), TRUNCATED);
  expect((await launchDamagedApp()).getState().lessonProgress.size).toBe(85);
});

test('the damage notice returns at each launch until it is dismissed', async () => {
  const { device } = await launchHealthyApp();
  const launchDamagedApp = await damageKey(device, getTableKey('cards'), TRUNCATED);
  const app = await saveAndRelaunch(await launchDamagedApp());
  expect(app.getState().damagedTables).toEqual(['cards']);
  app.actions.dismissDamageNotice();
  expect((await saveAndRelaunch(app)).getState().damagedTables).toEqual([]);
});

test('a launch on which no key is readable overwrites nothing and reports its failed save', async () => {
  const { device } = await launchHealthyApp();
  const expectedEntries = device.storage.getEntries();
  const app = createApp(device);
  TABLE_NAMES.flatMap(listTableKeys).forEach((key) => app.faults.failReads(key));
  await app.actions.loadProgress();
  app.actions.finishPractice('session');
  expect(await app.actions.flushWrites()).toBe(false);
  expect(device.storage.getEntries()).toEqual(expectedEntries);
});

test('damaged settings do not cost the mail password', async () => {
  const { device } = await launchHealthyApp();
  await device.secrets.setMailPassword('secret');
  const launchDamagedApp = await damageKey(device, getTableKey('settings'), UNREADABLE);
  await launchDamagedApp();
  expect(await device.secrets.getMailPassword()).toBe('secret');
});

describe('an import over an unreadable table', () => {
  const key = getTableKey('cards');
  let device;
  let damagedValue;

  beforeEach(async () => {
    const emptyApp = await launchApp();
    const { backup } = parseBackup(serializeBackup(emptyApp.getState(), new Date()));
    ({ device } = await launchHealthyApp());
    damagedValue = await device.storage.getItem(key);
    const launchDamagedApp = await damageKey(device, key, UNREADABLE);
    await (await launchDamagedApp()).actions.importBackup(backup);
  });

  test('keeps the damaged value', async () => {
    expect(await device.storage.getItem(key)).toBe(damagedValue);
  });

  test('is not merged with that value when it becomes readable', async () => {
    expect((await launchApp(device)).getState().cards.size).toBe(0);
  });
});
