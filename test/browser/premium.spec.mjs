import { dialogues, lessons } from '../../scripts/browser/course.mjs';
import { expect, test } from './fixtures.mjs';

const PREMIUM_LESSON_PATH = `/lesson/${lessons[5].id}`;
const STORE_UNAVAILABLE = 'Store unavailable, try later';

for (const path of [
  PREMIUM_LESSON_PATH,
  `/dialogue/${dialogues[2].id}`,
  `/note/${lessons[5].id}`,
]) {
  test(`the link ${path} stops at the paywall`, async ({ app }) => {
    await app.openPath(path);
    await expect(app.getButton('Buy premium')).toBeVisible();
  });
}

test('a link stops at first run', async ({ app, page }) => {
  await page.goto(`/lesson/${lessons[0].id}`);
  await expect(app.getText('Your path into Sursilvan')).toBeVisible();
});

for (const path of [
  '/word/constructor',
  '/lesson/x',
  '/dialogue/x',
  '/chapter/x',
  '/note/x',
  '/x/y',
]) {
  test(`the unknown link ${path} shows a plain message`, async ({ app }) => {
    await app.openPath(path);
    await expect(app.getText('Nothing here')).toBeVisible();
  });
}

test('Continue opens the paywall after Basics', async ({ app }) => {
  await app.openPath('/', { learner: 'basics' });
  await app.getById('continue-card').click();
  await expect(app.getButton('Buy premium')).toBeVisible();
});

test("an entry's link to a premium lesson opens the paywall", async ({ app }) => {
  await app.openPath('/word/camona');
  await app.getById('lesson-link').click();
  await expect(app.getButton('Buy premium')).toBeVisible();
});

test('a purchase leads into the lesson that was asked for', async ({ app }) => {
  await app.openPath(PREMIUM_LESSON_PATH);
  await app.pressButton('Buy premium');
  await expect(app.getText(lessons[5].subtitles.en)).toBeVisible();
});

test('a store error shows the message and unlocks nothing', async ({ app }) => {
  await app.openPath('/paywall');
  await app.useDevPanel('error');
  await app.pressButton('Buy premium');

  await expect(app.getText(STORE_UNAVAILABLE)).toBeVisible();
  expect(await app.readStoredTable('settings')).toMatchObject({ premium: false });
});

test('a store error never takes premium away', async ({ app }) => {
  await app.openPath('/settings', { premium: '1' });
  await app.useDevPanel('error');
  await app.pressButton('Restore purchase');

  await expect(app.getText(STORE_UNAVAILABLE)).toBeVisible();
  await expect(app.getText('You have premium')).toBeVisible();
});

test('restore with nothing bought says so', async ({ app }) => {
  await app.openPath('/paywall');
  await app.pressButton('Restore purchase');
  await expect(app.getText('No earlier purchase was found.')).toBeVisible();
});
