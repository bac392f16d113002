import { dialogues } from '../../scripts/browser/course.mjs';
import { expect, test } from './fixtures.mjs';

const PROGRESS_TABLES = ['cards', 'dayRecords', 'lessonProgress', 'dialogueProgress', 'badges'];

const readProgress = (app) => Promise.all(PROGRESS_TABLES.map((name) => app.readStoredTable(name)));

async function fillMailAccount(app) {
  await app.getField('Server').fill(' smtp.example.ch ');
  await app.getField('User name').fill('learner');
  await app.getField('Password').fill('correct horse');
  await app.getField('Your address').fill('learner@example.ch');
  await app.getField("Editor's address").fill('editor@example.ch');
}

test('with the streak off, Home does not mention it', async ({ app, page }) => {
  await app.openPath('/settings', { learner: 'basics' });
  await page.getByRole('switch', { name: 'Streak' }).click();
  await app.pressButton('Back');

  await expect(app.getText('0/50')).toBeVisible();
  await expect(page.getByText(/streak/i)).toHaveCount(0);
});

test('a failed write shows a toast and is retried on the next action', async ({ app, page }) => {
  await app.openPath('/flashcards', { learner: 'basics' });
  await app.useDevPanel('fail');
  await app.gradeCards(1);
  await expect(app.getById('toast')).toContainText('could not be saved');

  await app.useDevPanel('succeed');
  await app.gradeCards(1);
  await app.pressButton('Close');
  await page.reload();
  await expect(app.getText('4/50')).toBeVisible();
});

test('export, reset and import restore the progress from a file with BOM and CRLF', async ({
  app,
}) => {
  await app.openPath('/settings', { learner: 'veteran' });
  const expectedProgress = await readProgress(app);
  const backup = await app.exportBackup();
  await app.pressButton('Reset progress');
  await app.pressButton('Delete everything');
  await app.pressButton('Next');
  await app.pressButton('Start');
  await expect(app.getButton('0 cards due')).toBeVisible();

  await app.pressButton('Settings');
  await app.pickBackup(`\ufeff${backup.replaceAll('\n', '\r\n')}`);
  await app.pressButton('Import');
  await expect(app.getById('toast')).toHaveText('The backup was imported.');
  expect(await readProgress(app)).toEqual(expectedProgress);
});

for (const [cause, alterBackup] of [
  ['cut short', (text) => text.slice(0, text.length / 2)],
  ['not a Senda backup', () => '{"cards":[]}'],
  ['newer version', (text) => JSON.stringify({ ...JSON.parse(text), format: 2 })],
  ['too large', (text) => text.padEnd(10 * 1024 * 1024 + 1)],
]) {
  test(`a file is refused as "${cause}" and changes nothing`, async ({ app }) => {
    await app.openPath('/settings', { learner: 'basics' });
    const expectedProgress = await readProgress(app);
    await app.pickBackup(alterBackup(await app.exportBackup()));

    await expect(app.getById('toast')).toContainText(cause);
    expect(await readProgress(app)).toEqual(expectedProgress);
  });
}

test.describe('a report', () => {
  test.beforeEach(({ app }) => app.openPath('/word/camona'));

  test('is kept when the device has no mail account', async ({ app }) => {
    await app.reportWord('', 'Open in mail app');
    await expect(app.getById('toast')).toHaveText('Saved; will open mail when available.');
  });

  test('is marked sent when the server accepts it', async ({ app }) => {
    await app.useDevPanel('on');
    await app.reportWord('Gender?');
    await expect.poll(() => app.readStoredTable('reports')).toMatchObject([{ status: 'sent' }]);
  });

  test('stays in the outbox, with the cause, when the server refuses it', async ({ app }) => {
    await app.useDevPanel('refused');
    await app.reportWord('Gender?');

    await expect(app.getById('toast')).toContainText('refused the user name or password');
    expect(await app.readStoredTable('reports')).toMatchObject([{ status: 'outbox' }]);
  });

  test('is marked sent by the learner when the mail app cannot confirm it', async ({ app }) => {
    await app.useDevPanel('unconfirmed');
    await app.reportWord('Gender?', 'Open in mail app');
    await app.pressButton('I sent it');
    await expect.poll(() => app.readStoredTable('reports')).toMatchObject([{ status: 'sent' }]);
  });

  test('cannot be sent with a comment over 500 characters', async ({ app }) => {
    await app.pressButton('Report');
    await app.getField('Comment (optional)').fill('x'.repeat(501));

    await expect(app.dialog).toContainText('501 characters');
    await expect(app.getButton('Send')).toBeDisabled();
  });

  test('asks before its comment is discarded', async ({ app }) => {
    await app.pressButton('Report');
    await app.getField('Comment (optional)').fill('Gender?');
    await app.pressButton('Close');
    await app.pressButton('Keep writing');
    await expect(app.getField('Comment (optional)')).toHaveValue('Gender?');
  });

  test('is offered, and not sent, when a server becomes available', async ({ app, page }) => {
    await app.reportWord('Gender?');
    await app.getById('toast').waitFor();
    await page.goto('/settings/mail');
    await app.useDevPanel('on');
    await fillMailAccount(app);
    await app.pressButton('Save');

    await expect(app.dialog).toContainText('Send your saved reports?');
    expect(await app.readStoredTable('reports')).toMatchObject([{ status: 'outbox' }]);
  });

  test('makes reset warn while it is unsent', async ({ app, page }) => {
    await app.reportWord('Gender?');
    await app.getById('toast').waitFor();
    await page.goto('/settings');
    await app.pressButton('Reset progress');
    await expect(app.dialog).toContainText('1 unsent report will be deleted too.');
  });
});

test('on a screen with several words the learner picks the one to report', async ({ app }) => {
  await app.openPath(`/dialogue/${dialogues[0].id}`);
  await app.pressButton('Report');
  await app.getById('tile').nth(1).click();
  await app.pressButton('Send');

  await expect
    .poll(() => app.readStoredTable('reports'))
    .toMatchObject([{ wordId: dialogues[0].lines[0].wordIds[1] }]);
});

test('the mail password is not written to ordinary storage', async ({ app, page }) => {
  await app.openPath('/settings/mail');
  await fillMailAccount(app);
  await app.pressButton('Save');

  await expect
    .poll(() => app.readStoredTable('settings'))
    .toMatchObject({ mail: { host: 'smtp.example.ch' } });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('correct horse');
});
