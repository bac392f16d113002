import { getWordByHeadword, lessons } from '../../scripts/browser/course.mjs';
import { SCENES } from '../../scripts/browser/scenes.mjs';
import { expect, test } from './fixtures.mjs';

const MONDAY = new Date('2027-01-04T12:00:00+01:00');
const DARK_PAGE_COLOR = 'rgb(17, 26, 44)';

async function finishCurrentLesson(app) {
  await app.getById('continue-card').click();
  await app.finishSession();
  await app.dismissSeals();
  await app.pressButton(app.strings.common.done);
}

async function completeFirstRunInFrench(app) {
  await app.page.goto('/');
  await app.chooseOption('Français');
  app.language = 'fr';
  await app.pressButton('Suivant');
  await app.chooseOption(/^50 XP/);
  await app.pressButton('Commencer');
}

async function meetGoalOnMondayAndWednesday(app) {
  await app.page.clock.setSystemTime(MONDAY);
  await app.openPath('/');
  await finishCurrentLesson(app);
  await app.useDevPanel('+1 day', '+1 day');
  await finishCurrentLesson(app);
}

test('1. empty first run: French and 50 lead to 0/50 and chapter 1, lesson 1', async ({ app }) => {
  await completeFirstRunInFrench(app);

  await expect(app.getText('0/50')).toBeVisible();
  await expect(app.getById('continue-card')).toContainText('Chapitre 1 · Leçon 1');
});

test('2. lesson XP: lesson 1 fills the ring, presses a seal and adds due cards', async ({
  app,
}) => {
  await app.openPath('/');
  await app.getById('continue-card').click();
  await app.finishSession();

  await expect(app.dialog).toContainText('First step');
  await expect(app.getById('seal-animation').locator('canvas')).toBeVisible();
  await app.dismissSeals();
  await app.pressButton('Done');
  await expect(app.getText('50/50')).toBeVisible();
  await expect(app.getButton('18 cards due')).toBeVisible();
});

test('3. premium lock: a chapter 2 lesson opens the paywall', async ({ app }) => {
  await app.openPath('/route');
  await app.pressRow(/^Chapter 2,/);
  await app.getById('lesson-row').first().click();

  await expect(app.getButton('Buy premium')).toBeVisible();
});

test('4. search by meaning: "Hütte" lists camona with its lesson', async ({ app }) => {
  const lesson = lessons.find(({ wordIds }) => wordIds.includes('camona'));
  await app.openPath('/dictionary', { lang: 'de' });
  await app.searchDictionary('Hütte');

  await expect(app.getById('word-row').first()).toContainText('camona');
  await expect(app.getById('word-row').first()).toContainText(lesson.subtitles.de);
});

test('5. rest day: Monday and Wednesday give a streak of 3', async ({ app }) => {
  await meetGoalOnMondayAndWednesday(app);

  await expect(app.getText('Streak: 3 days')).toBeVisible();
  const { date, restUsed } = await app.readStoredTable('dayRecords');
  expect(restUsed[date.indexOf('2027-01-05')]).toBe(true);
});

test('6. second miss: missing Thursday too resets the streak', async ({ app }) => {
  await meetGoalOnMondayAndWednesday(app);
  await app.useDevPanel('+1 day', '+1 day');

  await expect(app.getText('Streak: 0 days')).toBeVisible();
});

test('7. spaced repetition: Good at interval 3 gives 8 days', async ({ app, page }) => {
  await page.clock.setSystemTime(MONDAY);
  await app.openPath('/');
  await finishCurrentLesson(app);
  for (const intervalDays of [1, 3]) {
    await app.pressButton('18 cards due');
    await app.gradeCards(18);
    await app.pressButton('Done');
    await app.useDevPanel(...Array(intervalDays).fill('+1 day'));
  }

  await app.pressButton('18 cards due');
  await expect(app.getById('grade-good')).toContainText('8 days');
  await app.gradeCards(18);
  await expect(app.getText('Saturday 16 January: 18 cards')).toBeVisible();
});

test('8. practice feedback: a wrong irregular plural opens the explanation', async ({ app }) => {
  await app.openPath('/practice', { learner: 'veteran' });
  await app.practiceUntilTask('typePlural');
  const word = getWordByHeadword(await app.getById('headword').textContent());
  await app.answerExercise();

  const panel = app.getById('explanation');
  await expect(panel).toContainText(word.gender === 'm' ? 'masculine' : 'feminine');
  await expect(panel).toContainText(word.pronunciation);
  await expect(panel).toContainText(word.meanings.en[0]);
  await expect(panel).toContainText(word.sentence);
  await expect(panel).toContainText(word.irregularNote.en.replaceAll('*', ''));
});

test('9. report while offline: the report goes to the outbox, with a toast', async ({ app }) => {
  await app.openPath('/flashcards', { learner: 'basics' });
  const headword = await app.getById('headword').textContent();
  await app.reportWord('Is this right?');

  await expect(app.getById('toast')).toHaveText('Saved; will send mail when available.');
  expect(await app.readStoredTable('reports')).toMatchObject([
    { headword, screen: 'flashcards', comment: 'Is this right?', status: 'outbox' },
  ]);
});

test('10. widget language: the word widget follows a switch to Italian', async ({ app }) => {
  await app.openPath('/');
  const word = getWordByHeadword(await app.getById('headword').textContent());
  await app.pressButton('Settings');
  await app.chooseOption('Italiano');
  await app.getById('dev-panel').click();

  await expect(app.getById('word-widget')).toContainText('Parola del giorno');
  await expect(app.getById('word-widget')).toContainText(word.meanings.it.join(', '));
});

test('11. quiet badges: imported progress shows 3 seals with no animation', async ({ app }) => {
  await app.openPath('/settings', { learner: 'basics' });
  const backup = JSON.parse(await app.exportBackup());
  backup.tables.badges = [];

  await app.openPath('/settings');
  await app.pickBackup(JSON.stringify(backup));
  await app.pressButton('Import');
  await expect(app.getById('toast')).toHaveText('The backup was imported.');
  await expect(app.dialog).toHaveCount(0);
  await app.pressButton('Back');
  await app.pressButton('Seals');

  await expect(app.getById('earned-seal')).toHaveCount(3);
});

test('12. theme: dark applies to every screen, with serif headwords', async ({ app, page }) => {
  await app.openPath('/settings', { learner: 'basics' });
  await app.chooseOption('Dark');
  await expect.poll(() => app.readStoredTable('settings')).toMatchObject({ theme: 'dark' });

  for (const path of new Set(Object.values(SCENES).map((scene) => scene.path))) {
    await page.goto(path);
    await expect(page.getByRole('main').locator('..')).toHaveCSS(
      'background-color',
      DARK_PAGE_COLOR,
    );
  }
  await page.goto('/word/camona');
  await expect(app.getById('headword')).toHaveCSS('font-family', /CharisSIL/);
});

test('a first day in French survives a reload', async ({ app, page }) => {
  await completeFirstRunInFrench(app);
  await finishCurrentLesson(app);
  await expect(app.getText('50/50')).toBeVisible();
  await app.pressButton('18 cartes à réviser');
  await app.gradeCards(18);
  await app.pressButton('Terminé');
  await app.openTab('Dictionary');
  await app.searchDictionary('Abend');
  await expect(app.getById('word-row').first()).toContainText('sera');
  await app.openTab('Home');
  await page.reload();

  await expect(app.getText('86/50')).toBeVisible();
  await expect(app.getButton('0 carte à réviser')).toBeVisible();
  await expect(app.getById('continue-card')).toContainText('Chapitre 1 · Leçon 2');
});
