import { createStore } from 'zustand/vanilla';

import { getImportedTables } from './backup.js';
import { createProgressRepository } from './createProgressRepository.js';
import { createWriteQueue } from './createWriteQueue.js';
import { reconcileProgress, recoverProgress } from './recovery.js';
import { createReport, markReportSent } from './reports.js';
import { createEmptyTables, DEFAULT_SETTINGS } from './tables.js';
import * as transitions from './transitions.js';
import { getLastSequence } from './xpLog.js';

/**
 * Creates the zustand store that holds all of the learner's data. `state.actions` never changes.
 * Actions update the state synchronously and save it later; see docs/stored-data.md.
 */
export function createProgressStore({ storage, clock, secrets, outline }) {
  const store = createStore(() => ({
    ...createEmptyTables(),
    isLoaded: false,
    today: clock.getLocalDate(),
    eventSequence: 0,
    damagedTables: [],
    writeFailureCount: 0,
    actions: createActions(),
  }));
  const { getState, setState } = store;

  const repository = createProgressRepository(storage);
  const writeQueue = createWriteQueue({
    saveChanges: () => repository.saveTables(getState()),
    onSaveFailed: countWriteFailure,
  });
  // A session does not outlive the process, so its payment is tracked in memory only.
  const xpBySessionId = new Map();
  let loadPromise = null;

  function getContext() {
    return { outline, timestamp: clock.getNow().toISOString() };
  }

  /** Returns the state with the clock's date, since midnight may precede `refreshToday`. */
  function getProgress() {
    return { ...getState(), today: clock.getLocalDate() };
  }

  function commitState(changes) {
    setState(changes);
    if (getState().isLoaded) {
      writeQueue.scheduleSave();
    }
  }

  function countWriteFailure() {
    setState({ writeFailureCount: getState().writeFailureCount + 1 });
  }

  async function deleteMailPassword() {
    try {
      await secrets.deleteMailPassword();
      return true;
    } catch {
      return false;
    }
  }

  async function readProgress() {
    const loadedTables = await repository.loadTables();
    const progress = recoverProgress(loadedTables, clock.getLocalDate(), getContext());
    // Billing can confirm a purchase before loading ends.
    const { premium } = getState().settings;
    const settings = premium ? { ...progress.settings, premium } : progress.settings;
    commitState({ ...progress, settings, isLoaded: true });

    // Completes a reset that was interrupted before it deleted the password.
    if (!settings.isFirstRunDone && !loadedTables.settings.isDamaged) {
      await deleteMailPassword();
    }
  }

  function loadProgress() {
    loadPromise ??= readProgress();
    return loadPromise;
  }

  async function flushWrites() {
    await loadProgress();
    return writeQueue.flushWrites();
  }

  /** Replaces tables atomically with `getTables(settings)`. Resolves to whether it committed. */
  async function replaceTables(operation, getTables) {
    await loadProgress();
    writeQueue.cancelScheduledSave();
    const isCommitted = await writeQueue.enqueueTask(async () => {
      const replacement = { operation, tables: getTables(getState().settings) };
      if (!(await repository.commitReplacement(replacement, getState()))) {
        return false;
      }
      // Evaluated again, because a purchase can complete during the write.
      const tables = getTables(getState().settings);
      const progress = {
        ...getProgress(),
        ...tables,
        eventSequence: getLastSequence(tables.xpEvents),
        damagedTables: getState().damagedTables.filter((name) => !(name in tables)),
      };
      xpBySessionId.clear();
      setState(reconcileProgress(progress, getContext()));
      return true;
    });
    await writeQueue.flushWrites();
    return isCommitted;
  }

  async function resetProgress() {
    const isReset = await replaceTables('reset', ({ premium }) => ({
      ...createEmptyTables(),
      settings: premium ? { ...DEFAULT_SETTINGS, premium } : DEFAULT_SETTINGS,
    }));
    if (isReset && !(await deleteMailPassword())) {
      countWriteFailure();
    }
    return isReset;
  }

  /** Commits `progress` once per `sessionId`. Every call returns the XP that the session paid. */
  function paySession(sessionId, { progress, xp }) {
    if (xp > 0 && !xpBySessionId.has(sessionId)) {
      xpBySessionId.set(sessionId, xp);
      commitState(progress);
    }
    return xpBySessionId.get(sessionId) ?? 0;
  }

  function updateSettings(patch) {
    commitState(transitions.updateSettings(getProgress(), patch, getContext()));
  }

  function createActions() {
    return {
      loadProgress,
      flushWrites,
      resetProgress,
      updateSettings,
      importBackup(backup) {
        return replaceTables('import', (settings) => getImportedTables(backup, settings));
      },
      refreshToday() {
        const today = clock.getLocalDate();
        if (today !== getState().today) {
          commitState({ today });
        }
      },
      completeFirstRun({ metaLang, dailyGoal }) {
        updateSettings({ metaLang, dailyGoal, isFirstRunDone: true });
      },
      unlockPremium() {
        if (!getState().settings.premium) {
          updateSettings({ premium: true });
        }
      },
      finishLesson(lessonId, sessionId) {
        const result = transitions.finishLesson(getProgress(), lessonId, getContext());
        return paySession(sessionId, result);
      },
      finishDialogue(dialogueId, sessionId) {
        const result = transitions.finishDialogue(getProgress(), dialogueId, getContext());
        return paySession(sessionId, result);
      },
      finishPractice(sessionId) {
        return paySession(sessionId, transitions.finishPractice(getProgress(), getContext()));
      },
      gradeCard(wordId, grade) {
        const result = transitions.gradeCard(getProgress(), { wordId, grade }, getContext());
        commitState(result.progress);
        return result.receipt;
      },
      undoGrade(receipt) {
        commitState(transitions.undoGrade(getProgress(), receipt, getContext()));
      },
      markBadgeSeen(id) {
        commitState(transitions.markBadgeSeen(getProgress(), id));
      },
      addReport(draft) {
        const report = createReport(getState(), draft, getContext().timestamp);
        commitState({ reports: [...getState().reports, report] });
        return report;
      },
      markReportSent(id) {
        commitState({ reports: markReportSent(getState().reports, id) });
      },
      deleteReport(id) {
        commitState({ reports: getState().reports.filter((report) => report.id !== id) });
      },
      dismissDamageNotice() {
        repository.dismissDamage();
        commitState({ damagedTables: [] });
      },
    };
  }

  return store;
}
