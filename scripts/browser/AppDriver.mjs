import { formatMeanings } from '../../src/course/meanings.js';
import { getStrings } from '../../src/strings/getStrings.js';
import { getWordByHeadword } from './course.mjs';

/** Operates the dev entry in a Playwright page, for the tests, screenshots and benchmarks. */
export class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.language = language;
  }

  get strings() {
    return getStrings(this.language);
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  /** Opens `path` as a sample learner. `options` are those of dev/launchOptions.js. */
  async openPath(path, options = {}) {
    const query = new URLSearchParams({ learner: 'new', lang: this.language, ...options });
    this.language = query.get('lang');
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    await this.page.getByRole('heading', { level: 1 }).waitFor();
  }

  // Screens below the top of the stack stay in the DOM, hidden.
  getById(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  /** An open dialog is last in the DOM, so its button wins over one of the same name below it. */
  pressButton(name) {
    return this.getButton(name).last().click();
  }

  pressRow(title) {
    return this.page.getByRole('button', { name: title }).first().click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name: this.strings.tabs[name] }).click();
  }

  searchDictionary(query) {
    return this.getField(this.strings.dictionary.search).fill(query);
  }

  /** Presses the dev panel's controls named `labels`, in order. */
  async useDevPanel(...labels) {
    await this.getById('dev-panel').click();
    for (const label of labels) {
      await this.dialog.getByText(label, { exact: true }).click();
    }
    await this.pressButton(this.strings.common.close);
  }

  /** Returns the task of the exercise on screen, or null on any other step. */
  async getTask() {
    const [instruction] = await this.getById(/^task-/).all();
    return instruction
      ? (await instruction.getAttribute('data-testid')).replace('task-', '')
      : null;
  }

  async matchPairs() {
    for (const tile of await this.getById('word-tile').all()) {
      const word = getWordByHeadword(await tile.getAttribute('aria-label'));
      await tile.click();
      await this.getById('meaning-tile')
        .getByText(formatMeanings(word, this.language), { exact: true })
        .click();
    }
  }

  /** Answers the exercise on screen, if any: pairs rightly, typing wrongly, else the first tile. */
  async answerExercise() {
    const task = await this.getTask();
    if (task === 'matchPairs') {
      await this.matchPairs();
    } else if (task?.startsWith('type')) {
      await this.getField(this.strings.exercise.answer).fill('xyz');
      await this.page.keyboard.press('Enter');
    } else if (task) {
      await this.getById('tile').first().click();
    }
  }

  /** Works through a session until `shouldStop()` resolves true. Returns false if it ends first. */
  async advanceUntil(shouldStop) {
    const { finish, next } = this.strings.common;
    while (!(await shouldStop())) {
      await this.answerExercise();
      await this.getButton(next).or(this.getButton(finish)).waitFor();
      const isLastStep = await this.getButton(finish).isVisible();
      await this.pressButton(isLastStep ? finish : next);
      if (isLastStep) {
        return false;
      }
    }
    return true;
  }

  finishSession() {
    return this.advanceUntil(() => false);
  }

  /** Works through practice sessions until one of their random items has `task`. */
  async practiceUntilTask(task) {
    while (!(await this.advanceUntil(async () => (await this.getTask()) === task))) {
      await this.dismissSeals();
      await this.pressButton(this.strings.practice.again);
    }
  }

  async dismissSeals() {
    while (await this.getText(this.strings.badges.pressed).isVisible()) {
      await this.pressButton(this.strings.common.continue);
    }
  }

  turnCard() {
    return this.getById('card-front').first().click();
  }

  async gradeCards(count, grade = 'good') {
    for (let index = 0; index < count; index += 1) {
      await this.turnCard();
      await this.getById(`grade-${grade}`).click();
    }
  }

  async reportWord(comment, buttonLabel = this.strings.report.send) {
    await this.pressButton(this.strings.report.action);
    await this.getField(this.strings.report.comment).fill(comment);
    await this.pressButton(buttonLabel);
  }

  /** Returns the text of the exported backup. Settings must be open. */
  async exportBackup() {
    const download = this.page.waitForEvent('download');
    await this.pressButton(this.strings.backup.export);
    const chunks = await (await (await download).createReadStream()).toArray();
    return Buffer.concat(chunks).toString();
  }

  async pickBackup(text) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(this.strings.backup.import);
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  }

  async readStoredTable(name) {
    // Timers of equal delay fire in order, so a scheduled save ends before this one.
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 0)));
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key))?.data,
      `senda/${name}`,
    );
  }
}
