import { getStreak } from '../../../src/rules/streak';
import { getTodayXp } from '../../../src/rules/xp';
import { launchApp, MONDAY } from '../../helpers/progressHarness';

jest.useFakeTimers();

let app;
let clock;

beforeEach(async () => {
  app = await launchApp();
  ({ clock } = app.device);
});

/** Earns 60 XP in three practice sessions. */
function earnSixtyXp() {
  for (let index = 0; index < 3; index += 1) {
    app.actions.finishPractice(Symbol('session'));
  }
}

function getXpByDate() {
  return Object.fromEntries([...app.getState().dayRecords].map(([date, { xp }]) => [date, xp]));
}

test('midnight empties the ring', () => {
  earnSixtyXp();
  clock.setNow('2027-01-05T00:00:00');
  app.actions.refreshToday();
  expect(app.getState().today).toBe('2027-01-05');
  expect(getTodayXp(app.getState())).toBe(0);
});

test('an action after midnight credits the new day without a refresh', () => {
  clock.setNow('2027-01-05T00:00:00');
  earnSixtyXp();
  expect(getXpByDate()).toEqual({ '2027-01-05': 60 });
});

test('an absence writes nothing', async () => {
  earnSixtyXp();
  await app.actions.flushWrites();
  clock.advanceDays(30);
  const { actions, faults } = await launchApp(app.device);
  await actions.flushWrites();
  expect(faults.writtenKeys).toEqual([]);
});

test("lowering the goal can meet today's goal", () => {
  app.actions.updateSettings({ dailyGoal: 100 });
  earnSixtyXp();
  app.actions.updateSettings({ dailyGoal: 50 });
  expect(app.getState().dayRecords.get(MONDAY).goalMet).toBe(true);
});

test("lowering the goal does not meet yesterday's goal", () => {
  app.actions.updateSettings({ dailyGoal: 100 });
  earnSixtyXp();
  clock.advanceDays(1);
  app.actions.updateSettings({ dailyGoal: 50 });
  expect(app.getState().dayRecords.get(MONDAY).goalMet).toBe(false);
});

test('raising the goal never takes a met day back', () => {
  earnSixtyXp();
  app.actions.updateSettings({ dailyGoal: 200 });
  earnSixtyXp();
  expect(app.getState().dayRecords.get(MONDAY).goalMet).toBe(true);
});

test('travel west credits the newest recorded day', () => {
  earnSixtyXp();
  clock.setNow('2027-01-05T02:00:00');
  earnSixtyXp();
  clock.setUtcOffset(-8);
  earnSixtyXp();
  expect(app.getState().today).toBe(MONDAY);
  expect(getXpByDate()).toEqual({ [MONDAY]: 60, '2027-01-05': 120 });
});

describe('after a date set ahead is corrected', () => {
  beforeEach(() => {
    earnSixtyXp();
    clock.advanceDays(10);
    earnSixtyXp();
    clock.advanceDays(-10);
  });

  test('the ring is not frozen', () => {
    clock.advanceDays(1);
    app.actions.finishPractice('session');
    expect(getTodayXp(app.getState())).toBe(20);
  });

  test('the streak grows daily up to and past the future-dated record', () => {
    for (let expectedStreak = 2; expectedStreak <= 14; expectedStreak += 1) {
      clock.advanceDays(1);
      earnSixtyXp();
      expect(getStreak(app.getState().dayRecords, clock.getLocalDate())).toBe(expectedStreak);
    }
  });
});
