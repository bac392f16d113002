import assert from 'node:assert/strict';

import { parseBackup, serializeBackup } from '../../src/progress/backup';
import { getTableKey, JOURNAL_KEY } from '../../src/progress/storageEntries';
import { createEmptyTables, DEFAULT_SETTINGS } from '../../src/progress/tables';
import { getCreditedDate } from '../../src/rules/creditedDate';
import { listActiveCards } from '../../src/rules/deck';
import { isCardDue, isRepeatAfterLapse } from '../../src/rules/schedule';
import { createApp, createDevice, REPORT_DRAFT, runPendingTasks } from './progressHarness';
import {
  assertNothingLost,
  assertOtherDaysUnchanged,
  assertTablesAgree,
  createModel,
  findUnloggedMetDate,
  recordCompletion,
  recordGrade,
  recordPractice,
  recordReview,
} from './progressModel';

/** Runs commands against both a real store and the model, and throws when they disagree. */
export async function createFaultSimulation(outline) {
  const device = createDevice({ outline });
  const { clock } = device;
  const unsavedMetDates = new Set();
  let app;
  let model;
  let exportedState;
  // Bookkeeping for the current process; a restart replaces it.
  let run;

  function getCurrentCreditedDate() {
    return getCreditedDate(app.getState().dayRecords, clock.getLocalDate());
  }

  function recordState(state) {
    run.states.push(state);
    const journalWriteCount = app.faults.writtenKeys.filter((key) => key === JOURNAL_KEY).length;
    if (journalWriteCount > run.journalWriteCount) {
      model = run.getReplacedModel();
      Object.assign(run, { journalWriteCount, replacedIndex: run.states.length - 1, receipts: [] });
    }
  }

  async function launchProcess(flakyTableName) {
    app = createApp(device);
    app.faults.failReads(getTableKey(flakyTableName), 1);
    await app.actions.loadProgress();
    model = createModel(app.getState());
    run = {
      states: [app.getState()],
      savedIndex: 0,
      replacedIndex: 0,
      journalWriteCount: 0,
      getReplacedModel: null,
      receipts: [],
      unsubscribe: app.subscribe(recordState),
    };
  }

  // The operation may stall, so it is not awaited. `recordState` observes its commit.
  async function startReplacement(startOperation, getReplacedModel) {
    if (!run.getReplacedModel) {
      const startingRun = Object.assign(run, { getReplacedModel });
      startOperation().then(() => Object.assign(startingRun, { getReplacedModel: null }));
      await runPendingTasks();
    }
  }

  function finishContent(finishAction, content, fullXp) {
    recordCompletion(model, { content, fullXp, creditedDate: getCurrentCreditedDate() });
    // The second call is a double tap.
    const sessionId = Symbol('session');
    finishAction(content.id, sessionId);
    finishAction(content.id, sessionId);
  }

  const commands = {
    finishLesson: (index) => finishContent(app.actions.finishLesson, outline.lessons[index], 50),
    finishDialogue: (index) =>
      finishContent(app.actions.finishDialogue, outline.dialogues[index], 30),
    finishPractice() {
      recordPractice(model, getCurrentCreditedDate());
      app.actions.finishPractice(Symbol('session'));
    },
    gradeCards(grades) {
      const today = clock.getLocalDate();
      const round = listActiveCards(app.getState(), outline)
        .filter((card) => isCardDue(card, today) || isRepeatAfterLapse(card, today))
        .slice(0, grades.length);
      round.forEach(({ wordId }, index) => {
        const grade = grades[index];
        recordGrade(model, { wordId, grade, today, creditedDate: getCurrentCreditedDate() });
        run.receipts.push(app.actions.gradeCard(wordId, grade));
      });
    },
    undoGrade() {
      const receipt = run.receipts.pop();
      if (receipt) {
        const creditedDate = getCurrentCreditedDate();
        const xp = receipt.previousDay.date === creditedDate ? -receipt.xp : 0;
        recordReview(model, { card: receipt.previousCard, xp, creditedDate });
        app.actions.undoGrade(receipt);
      }
    },
    updateSettings(patch) {
      Object.assign(model.settings, patch);
      app.actions.updateSettings(patch);
    },
    addReport() {
      model.reportCount += 1;
      app.actions.addReport(REPORT_DRAFT);
    },
    exportBackup() {
      exportedState = app.getState();
    },
    importBackup() {
      const { backup } = parseBackup(serializeBackup(exportedState, clock.getNow()));
      const imported = createModel(exportedState);
      return startReplacement(
        () => app.actions.importBackup(backup),
        () => ({
          ...imported,
          settings: { ...imported.settings, isFirstRunDone: true, premium: model.settings.premium },
          reportCount: model.reportCount,
        }),
      );
    },
    resetProgress() {
      return startReplacement(app.actions.resetProgress, () => ({
        ...createModel(createEmptyTables()),
        settings: { ...DEFAULT_SETTINGS, premium: model.settings.premium },
      }));
    },
    advanceDays: clock.advanceDays,
    setUtcOffset: clock.setUtcOffset,
    runPendingTasks,
    flushWrites() {
      const startingRun = run;
      const stateIndex = run.states.length - 1;
      app.actions.flushWrites().then((isSaved) => {
        if (isSaved) {
          startingRun.savedIndex = stateIndex;
          unsavedMetDates.clear();
        }
      });
      return runPendingTasks();
    },
    failWrites(failureFlags) {
      const remainingFlags = [...failureFlags];
      app.faults.failWrites(() => remainingFlags.shift());
    },
    stallWrites: () => app.faults.stallWrites(),
    restoreWrites() {
      app.faults.restoreWrites();
      return runPendingTasks();
    },
    killAfterWrites: (writeCount) => app.faults.killAfterWrites(writeCount),
    async restartApp({ writeCount, flakyTableName }) {
      app.faults.killAfterWrites(writeCount);
      await runPendingTasks();
      const { states, savedIndex, replacedIndex, unsubscribe } = run;
      unsubscribe();
      app.faults.killAfterWrites(0);
      jest.clearAllTimers();

      await launchProcess(flakyTableName);
      assert.deepEqual(app.getState().damagedTables, []);
      const metDate = findUnloggedMetDate(app.getState());
      if (metDate) {
        unsavedMetDates.add(metDate);
      }
      assertNothingLost(app.getState(), {
        unsavedMetDates,
        states: states.slice(savedIndex),
        currentStates: states.slice(Math.max(savedIndex, replacedIndex)),
      });
    },
  };

  async function runCommand({ name, argument }) {
    const stateBefore = app.getState();
    const runBefore = run;
    const { journalWriteCount } = run;
    const creditedDate = getCurrentCreditedDate();
    await commands[name](argument);

    assert.deepEqual(createModel(app.getState()), model);
    assertTablesAgree(app.getState(), outline);
    if (run === runBefore && run.journalWriteCount === journalWriteCount) {
      assertOtherDaysUnchanged(stateBefore, app.getState(), creditedDate);
    }
  }

  await launchProcess('settings');
  exportedState = app.getState();
  return { runCommand };
}
