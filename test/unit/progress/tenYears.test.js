import { ANDROID_LIMITS, createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { listDueCards } from '../../../src/rules/deck';
import { getTotalXp } from '../../../src/rules/xp';
import {
  createDevice,
  FULL_OUTLINE,
  getTables,
  launchApp,
  REPORT_DRAFT,
  saveAndRelaunch,
} from '../../helpers/progressHarness';

jest.useFakeTimers();

const DAY_COUNT = 3653;
// Short rounds keep the test quick. The last days use full rounds, which fill the XP log with
// review events, its largest records.
const SHORT_ROUND_SIZE = 2;
const FULL_ROUND_SIZE = 20;
const FIRST_FULL_ROUND_DAY_INDEX = DAY_COUNT - 60;
const RELAUNCH_PERIOD_DAYS = 30;
const SIMULATION_TIMEOUT_MS = 600_000;
const STRUGGLING_GRADES = ['again', 'good', 'hard', 'again', 'good', 'good', 'hard'];

let app;
let paidXp = 0;
let peakBytes = 0;

function simulateDay({ actions, getState }, dayIndex) {
  const lesson = FULL_OUTLINE.lessons[dayIndex];
  const dialogue = FULL_OUTLINE.dialogues[dayIndex];
  paidXp += lesson ? actions.finishLesson(lesson.id, lesson.id) : 0;
  paidXp += dialogue ? actions.finishDialogue(dialogue.id, dialogue.id) : 0;
  paidXp += actions.finishPractice(`practice-${dayIndex}`);
  const roundSize = dayIndex < FIRST_FULL_ROUND_DAY_INDEX ? SHORT_ROUND_SIZE : FULL_ROUND_SIZE;
  const round = listDueCards(getState(), FULL_OUTLINE).slice(0, roundSize);
  round.forEach(({ wordId }, cardIndex) => {
    const grade = STRUGGLING_GRADES[(dayIndex + cardIndex) % STRUGGLING_GRADES.length];
    paidXp += actions.gradeCard(wordId, grade).xp;
  });
}

beforeAll(async () => {
  const device = createDevice({ storage: createMemoryStorage(ANDROID_LIMITS) });
  app = await launchApp(device);
  app.actions.completeFirstRun({ metaLang: 'en', dailyGoal: 50 });
  app.actions.unlockPremium();
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    simulateDay(app, dayIndex);
    if (dayIndex % RELAUNCH_PERIOD_DAYS === 0) {
      app.actions.addReport({ ...REPORT_DRAFT, comment: 'é'.repeat(500) });
      app = await saveAndRelaunch(app);
      peakBytes = Math.max(peakBytes, device.storage.getTotalBytes());
    }
    device.clock.advanceDays(1);
  }
  await app.actions.flushWrites();
  peakBytes = Math.max(peakBytes, device.storage.getTotalBytes());
  process.stdout.write(`Peak stored size over ten years: ${peakBytes} bytes\n`);
}, SIMULATION_TIMEOUT_MS);

test('ten years of a struggling learner stay under 1 MB in all', () => {
  expect(peakBytes).toBeLessThan(1_000_000);
});

test('the day records keep all XP while the log keeps the newest 1,000 events', () => {
  expect(getTotalXp(app.getState())).toBe(paidXp);
  expect(app.getState().xpEvents).toHaveLength(1000);
});

test("ten years of history load unchanged under Android's limits", async () => {
  expect(getTables(await launchApp(app.device))).toEqual(getTables(app));
});
