import { outline } from '../../src/course/outline';
import { getWord } from '../../src/course/words';
import { buildWidgetSnapshot } from '../../src/widgets/buildWidgetSnapshot';
import { startWidgetSync } from '../../src/widgets/startWidgetSync';
import fixture from '../fixtures/widgetSnapshot.json';
import { createDevice, launchApp, MONDAY } from '../helpers/progressHarness';

const TUESDAY = '2027-01-05';
const THURSDAY = '2027-01-07';

let app;

const getDay = (date) => buildWidgetSnapshot(app.getState()).days.find((day) => day.date === date);
const getTypes = (object) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, typeof value]));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp(createDevice({ outline }));
  app.actions.finishLesson(outline.lessons[0].id, 'session');
});

test('the snapshot has the keys and types that the native code reads', () => {
  const snapshot = buildWidgetSnapshot(app.getState());
  expect([snapshot, snapshot.days[0]].map(getTypes)).toEqual(
    [fixture, fixture.days[0]].map(getTypes),
  );
});

test('the snapshot reaches 60 days ahead', () => {
  expect(buildWidgetSnapshot(app.getState()).days.at(-1).date).toBe('2027-03-05');
});

test('midnight empties the ring', () => {
  expect([getDay(MONDAY).goalText, getDay(TUESDAY).goalText]).toEqual(['50/50', '0/50']);
});

test('the projected streak ends after a second missed day', () => {
  expect([getDay(TUESDAY).streakText, getDay(THURSDAY).streakText]).toEqual([
    'Streak: 1 day',
    'Streak: 0 days',
  ]);
});

test("tomorrow's row is what the app computes tomorrow", () => {
  const projectedDay = getDay(TUESDAY);
  app.device.clock.advanceDays(1);
  app.actions.refreshToday();
  expect(getDay(TUESDAY)).toEqual(projectedDay);
});

test('with the streak off, no row mentions it', () => {
  app.actions.updateSettings({ streakEnabled: false });
  expect(buildWidgetSnapshot(app.getState()).days.filter((day) => day.streakText !== '')).toEqual(
    [],
  );
});

test('a row links to the entry of its word', () => {
  const { wordUrl, headword } = getDay(MONDAY);
  expect(getWord(wordUrl.replace('senda://word/', '')).headword).toBe(headword);
});

describe('the sync', () => {
  let writeSnapshot;
  let sync;

  beforeEach(async () => {
    writeSnapshot = jest.fn();
    sync = startWidgetSync(app, { writeSnapshot });
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('writes at launch', () => {
    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('writes after a change that alters the snapshot', async () => {
    app.actions.updateSettings({ metaLang: 'it' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(writeSnapshot).toHaveBeenLastCalledWith(
      expect.objectContaining({ wordTitle: 'Parola del giorno' }),
    );
  });

  test('skips a change that leaves the snapshot as it is', async () => {
    app.actions.updateSettings({ theme: 'dark' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });

  test('writes again after a failed write', async () => {
    writeSnapshot.mockRejectedValueOnce(new Error('Simulated failure'));
    app.actions.updateSettings({ metaLang: 'it' });
    await sync.flushSnapshot();
    await sync.flushSnapshot();
    expect(writeSnapshot).toHaveBeenCalledTimes(3);
  });
});
