import { dialogues, lessons } from '../../scripts/browser/course.mjs';
import { splitWords } from '../../src/course/text.js';
import { expect, test } from './fixtures.mjs';

const LESSON_PATH = `/lesson/${lessons[0].id}`;
const [dialogue] = dialogues;
const DIALOGUE_PATH = `/dialogue/${dialogue.id}`;

test('a lesson steps back to the previous word', async ({ app }) => {
  await app.openPath(LESSON_PATH);
  const firstWord = await app.getById('headword').textContent();
  await app.pressButton('Next');
  await app.pressButton('Previous step');
  await expect(app.getById('headword')).toHaveText(firstWord);
});

test('leaving an untouched lesson asks nothing', async ({ app }) => {
  await app.openPath(LESSON_PATH);
  await app.pressButton('Close');
  await expect(app.getById('continue-card')).toBeVisible();
});

test('staying in an unfinished lesson keeps the step', async ({ app, page }) => {
  await app.openPath(LESSON_PATH);
  await app.pressButton('Next');
  await app.pressButton('Close');
  await app.pressButton('Stay here');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '2');
});

test('leaving an unfinished lesson pays nothing', async ({ app }) => {
  await app.openPath(LESSON_PATH);
  await app.pressButton('Next');
  await app.pressButton('Close');
  await app.pressButton('Leave');
  await expect(app.getText('0/50')).toBeVisible();
});

test('a repeated lesson pays 25 XP', async ({ app }) => {
  await app.openPath(LESSON_PATH, { learner: 'basics' });
  await app.finishSession();
  await expect(app.getText('+25 XP')).toBeVisible();
});

test('the sound guide opens from a pronunciation and returns to the same step', async ({
  app,
  page,
}) => {
  await app.openPath(LESSON_PATH);
  await app.pressButton('Next');
  await page.getByRole('link', { name: /^Pronunciation/ }).click();
  await expect(app.getById('sound').first()).toContainText('[d]');

  await app.pressButton('Back');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '2');
});

test('a gap sentence has no word to tap until it is answered', async ({ app }) => {
  await app.openPath(LESSON_PATH);
  await app.advanceUntil(async () => (await app.getTask()) === 'fillSentence');
  await expect(app.getById('prompt').getByRole('link')).toHaveCount(0);

  await app.answerExercise();
  await expect(app.getById('prompt').getByRole('link')).not.toHaveCount(0);
});

test('an accent key inserts its letter into the answer', async ({ app, page }) => {
  await app.openPath('/practice', { learner: 'basics' });
  await app.practiceUntilTask('typeWord');
  await page.keyboard.type('p');
  await app.pressButton('è');
  await page.keyboard.type('r');
  await expect(app.getField('Your answer')).toHaveValue('pèr');
});

test('practice with no words links to the current lesson', async ({ app }) => {
  await app.openPath('/practice');
  await expect(app.getText('Finish a lesson first')).toBeVisible();

  await app.pressButton('Chapter 1 · Lesson 1');
  await expect(app.getText('New words')).toBeVisible();
});

test('practice pays 20 XP, and retrying its missed words pays no more', async ({ app, page }) => {
  await app.openPath('/practice', { learner: 'basics' });
  await app.finishSession();
  await expect(app.getText('+20 XP')).toBeVisible();

  await page.getByRole('button', { name: /^Retry \d+ missed words/ }).click();
  await app.finishSession();
  await expect(app.getText('20/50')).toBeVisible();
});

test('a dialogue shows its lines one by one', async ({ app }) => {
  await app.openPath(DIALOGUE_PATH);
  await expect(app.getById('dialogue-line')).toHaveCount(1);

  await app.pressButton('Next');
  await expect(app.getById('dialogue-line')).toHaveCount(2);
});

test("a line's meaning appears on tap", async ({ app }) => {
  await app.openPath(DIALOGUE_PATH);
  await app.pressButton('Show meaning');
  await expect(app.getText(dialogue.lines[0].meanings.en)).toBeVisible();
});

test('a dialogue pays 30 XP', async ({ app }) => {
  await app.openPath(DIALOGUE_PATH);
  await app.finishSession();
  await expect(app.getText('+30 XP')).toBeVisible();
});

test('a part is played by building each of its lines from tiles', async ({ app, page }) => {
  const { speaker } = dialogue.lines[0];
  await app.openPath(DIALOGUE_PATH, { learner: 'basics' });
  await app.pressButton(`Play as ${speaker}`);

  for (const line of dialogue.lines) {
    if (line.speaker === speaker) {
      for (const { text } of splitWords(line.rm)) {
        const name = new RegExp(`^${text}$`, 'i');
        await page.getByRole('button', { name, disabled: false }).first().click();
      }
      await app.pressButton('Check');
      await expect(app.getText('Correct')).toBeVisible();
    }
    await app.pressButton(line === dialogue.lines.at(-1) ? 'Finish' : 'Next');
  }
  await expect(app.getText('+15 XP')).toBeVisible();
});
