import * as fc from 'fast-check';

import { TABLE_NAMES } from '../../../src/progress/tables';
import { GRADES } from '../../../src/rules/schedule';
import { createFaultSimulation } from '../../helpers/createFaultSimulation';
import { buildOutline } from '../../helpers/syntheticOutline';

jest.useFakeTimers();

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

// Two free and two premium lessons. The free ones hold enough cards to pass the review XP cap.
const OUTLINE = buildOutline(
  ['a', 'b', 'c', 'd'].map((prefix) => Array.from({ length: 12 }, (_, index) => prefix + index)),
  2,
);

const SETTINGS_PATCHES = [
  { isFirstRunDone: true, dailyGoal: 50 },
  { isFirstRunDone: true, dailyGoal: 100 },
  { dailyGoal: 200 },
  { metaLang: 'fr', theme: 'dark' },
  { streakEnabled: false },
  { premium: true },
];

function defineCommand(weight, name, argument = fc.constant(undefined)) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), argument }) };
}

const RESTART = defineCommand(
  3,
  'restartApp',
  fc.record({ writeCount: fc.nat(7), flakyTableName: fc.constantFrom(...TABLE_NAMES) }),
);

const COMMAND = fc.oneof(
  defineCommand(5, 'finishLesson', fc.nat(3)),
  defineCommand(2, 'finishDialogue', fc.nat(3)),
  defineCommand(2, 'finishPractice'),
  defineCommand(
    6,
    'gradeCards',
    fc.array(fc.constantFrom(...GRADES), { maxLength: 25, size: 'max' }),
  ),
  defineCommand(4, 'undoGrade'),
  defineCommand(3, 'updateSettings', fc.constantFrom(...SETTINGS_PATCHES)),
  defineCommand(1, 'addReport'),
  defineCommand(2, 'exportBackup'),
  defineCommand(1, 'importBackup'),
  defineCommand(1, 'resetProgress'),
  defineCommand(5, 'advanceDays', fc.constantFrom(1, 1, 1, 2, 3, 400, -1, -2, -5, -400)),
  defineCommand(1, 'setUtcOffset', fc.constantFrom(-12, -8, 0, 1, 5.75, 14)),
  defineCommand(3, 'runPendingTasks'),
  defineCommand(3, 'flushWrites'),
  defineCommand(2, 'failWrites', fc.array(fc.boolean(), { maxLength: 8 })),
  defineCommand(1, 'stallWrites'),
  defineCommand(2, 'restoreWrites'),
  defineCommand(1, 'killAfterWrites', fc.nat(30)),
  RESTART,
);

test(
  `${SEQUENCE_COUNT} random sequences of actions and faults lose nothing that was saved`,
  async () => {
    const commands = fc.array(COMMAND, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(
      commands,
      RESTART.arbitrary,
      async (sequence, lastRestart) => {
        const simulation = await createFaultSimulation(OUTLINE);
        for (const command of [...sequence, lastRestart]) {
          await simulation.runCommand(command);
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);
