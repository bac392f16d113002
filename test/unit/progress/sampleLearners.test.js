import { SAMPLE_LEARNER_NAMES } from '../../../dev/sampleLearners';
import { getBadgeMetrics } from '../../../src/rules/badges';
import { listDueCards } from '../../../src/rules/deck';
import { getStreak } from '../../../src/rules/streak';
import {
  createDeviceWithLearner,
  FULL_OUTLINE,
  launchApp,
  MONDAY,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

test.each(SAMPLE_LEARNER_NAMES)(
  'the %s learner loads past first run without repair',
  async (name) => {
    const app = await launchApp(await createDeviceWithLearner(name));
    await app.actions.flushWrites();
    expect(app.getState()).toMatchObject({ damagedTables: [], settings: { isFirstRunDone: true } });
    expect(app.faults.writtenKeys).toEqual([]);
  },
);

test.each([
  ['basics', { lessons: 5, dialogues: 2, streak: 5, premium: false, hasDueCards: true }],
  ['veteran', { lessons: 85, dialogues: 24, streak: 3653, premium: true, hasDueCards: true }],
])('the %s learner has %j', async (name, expected) => {
  const progress = (await launchApp(await createDeviceWithLearner(name))).getState();
  expect({
    ...getBadgeMetrics(progress, FULL_OUTLINE),
    streak: getStreak(progress.dayRecords, MONDAY),
    premium: progress.settings.premium,
    hasDueCards: listDueCards(progress, FULL_OUTLINE).length > 0,
  }).toMatchObject(expected);
});
