import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { createSampleLearner, writeSampleLearner } from '../../dev/sampleLearners';
import { createAdjustableClock } from '../../dev/standIns/createAdjustableClock';
import { createMemorySecrets } from '../../dev/standIns/createMemorySecrets';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createProgressStore } from '../../src/progress/createProgressStore';
import { mapTables, TABLE_NAMES } from '../../src/progress/tables';
import { createFaultyStorage } from './createFaultyStorage';
import { createFullOutline } from './syntheticOutline';

export const MONDAY = '2027-01-04';
export const FULL_OUTLINE = createFullOutline();
export const REPORT_DRAFT = {
  wordId: 'word1',
  headword: 'word1',
  screen: 'flashcards',
  comment: 'Check the plural.',
  contentVersion: '1',
};

/** Returns everything that outlives the app's process. The clock starts on MONDAY. */
export function createDevice(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    clock: createAdjustableClock(`${MONDAY}T12:00:00`),
    secrets: createMemorySecrets(),
    outline: FULL_OUTLINE,
    ...overrides,
  };
}

export async function createDeviceWithLearner(name, settingsOverrides) {
  const device = createDevice();
  const learner = createSampleLearner(name, { outline: device.outline, today: MONDAY });
  await writeSampleLearner(device.storage, learner, settingsOverrides);
  return device;
}

/** Creates a store on `device` without loading it. `faults` controls its storage. */
export function createApp(device) {
  const faults = createFaultyStorage(device.storage);
  const store = createProgressStore({ ...device, storage: faults });
  return { ...store, actions: store.getState().actions, device, faults };
}

export async function launchApp(device = createDevice()) {
  const app = createApp(device);
  await app.actions.loadProgress();
  return app;
}

/** Kills `app` without a further write and launches it again. */
export function relaunchApp(app, deviceOverrides = {}) {
  app.faults.killAfterWrites(0);
  return launchApp({ ...app.device, ...deviceOverrides });
}

export async function saveAndRelaunch(app, deviceOverrides) {
  expect(await app.actions.flushWrites()).toBe(true);
  return relaunchApp(app, deviceOverrides);
}

/** Runs the due fake timers and then all pending promise callbacks. */
export async function runPendingTasks() {
  jest.advanceTimersByTime(0);
  await waitForImmediate();
}

export function getTables(app, tableNames = TABLE_NAMES) {
  return mapTables(tableNames, (name) => app.getState()[name]);
}
