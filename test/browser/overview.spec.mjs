import { notes } from '../../scripts/browser/course.mjs';
import { expect, test } from './fixtures.mjs';

for (const [learner, chapterOrder] of [
  ['new', 1],
  ['basics', 2],
  ['veteran', 17],
]) {
  test(`the route opens with the marker on chapter ${chapterOrder} in view`, async ({ app }) => {
    await app.openPath('/', { learner });
    await app.openTab('Route');

    await expect(app.getById('current-stage')).toHaveAccessibleName(
      new RegExp(`^Chapter ${chapterOrder},`),
    );
    await expect(app.getById('current-stage')).toBeInViewport({ ratio: 1 });
  });
}

test('midnight with the app open empties the ring', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-04T23:50:00+01:00'));
  await app.openPath('/flashcards', { learner: 'basics' });
  await app.gradeCards(1);
  await app.pressButton('Close');
  await expect(app.getText('2/50')).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-01-05T00:00:01+01:00'));
  await expect(app.getText('0/50')).toBeVisible();
});

test('the grammar index opens a free note', async ({ app, page }) => {
  const note = notes.find(({ kind }) => kind === 'grammar');
  await app.openPath('/language');
  await app.pressRow('Grammar');
  await app.getById('note-row').first().click();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(
    note.titles.en.replaceAll('*', ''),
  );
});

test('an idiom row labels all five idioms', async ({ app }) => {
  await app.openPath('/language/idioms');
  await expect(app.getById('idiom-row').first()).toHaveText(
    /Sursilvan.+Sutsilvan.+Surmiran.+Puter.+Vallader/,
  );
});

test("the archive starts with Home's word", async ({ app }) => {
  await app.openPath('/', { learner: 'basics' });
  const headword = await app.getById('headword').textContent();
  await app.openTab('Language');
  await app.pressRow('Words of the day');

  await expect(app.getById('word-row').first()).toContainText(headword);
});

test('Progress shows the words learned', async ({ app, page }) => {
  await app.openPath('/progress', { learner: 'basics' });
  await expect(page.getByRole('progressbar', { name: 'Learned' })).toHaveText('91 / 1537');
});

test('the calendar marks a day on which the goal was met', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-20T12:00:00+01:00'));
  await app.openPath('/progress', { learner: 'basics' });
  await expect(page.getByRole('img', { name: '19 January, Goal met' })).toBeVisible();
});
