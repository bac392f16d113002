import { getWordByHeadword, words } from '../../scripts/browser/course.mjs';
import { expect, test } from './fixtures.mjs';

for (const [query, explanation] of [
  ['ovs', 'ovs → iev, plural'],
  ['mon', 'mon → ir, present, jeu'],
  ['buna', 'buna → bien, feminine'],
  ['dalla', 'dalla → da + la'],
]) {
  test(`search names the form: ${explanation}`, async ({ app }) => {
    await app.openPath(`/dictionary?q=${query}`);
    await expect(app.getById('word-row').first()).toContainText(explanation);
  });
}

test('a hit in another language says so', async ({ app }) => {
  await app.openPath('/dictionary?q=Huette');
  await expect(app.getById('word-row').first()).toContainText('In German: Hütte');
});

test('no match offers near spellings', async ({ app }) => {
  await app.openPath('/dictionary?q=camonna');

  await expect(app.getText('No entry found.')).toBeVisible();
  await expect(app.getById('word-row').first()).toContainText('camona');
});

test('the letter index jumps to the first entry of a letter', async ({ app }) => {
  const [firstHeadword] = words
    .map((word) => word.headword)
    .filter((headword) => headword.startsWith('f'))
    .sort();
  await app.openPath('/dictionary');
  await app.pressButton('Jump to F');
  await expect(app.getText(firstHeadword)).toBeInViewport();
});

test('a conjugation table marks the irregular forms', async ({ app }) => {
  await app.openPath('/word/clamar');
  const present = app.getById('form-table').first();

  await expect(present.getByText('cloma •', { exact: true })).toBeVisible();
  await expect(present.getByText('clamein', { exact: true })).toBeVisible();
});

test('a tapped form with several readings shows them all', async ({ app }) => {
  await app.openPath('/word/ei');
  await app.getById('sentence').getByRole('link', { name: /^ei$/i }).click();

  await expect(app.getById('reading')).toHaveCount(2);
  await expect(app.dialog).toContainText('ei → esser, present, el');
});

test.describe('the reader', () => {
  const TEXT = 'La camona ei biala, Anna. Qwertz!';

  test.beforeEach(({ app }) => app.openPath('/reader', { learner: 'basics' }));

  test('gives the known share and marks what is not learned', async ({ app }) => {
    await app.getField('Sursilvan text').fill(TEXT);

    await expect(app.getText('You know 60% of this text')).toBeVisible();
    await expect(app.getById('word-row').nth(1)).toContainText(
      getWordByHeadword('camona').meanings.en[0],
    );
    await expect(app.getById('word-row').nth(1)).toContainText('Not learned yet');
  });

  test('keeps the pasted text in its field alone', async ({ app, page }) => {
    await app.getField('Sursilvan text').fill(TEXT);
    await app.getById('glossary-summary').waitFor();

    expect(await page.evaluate(() => document.body.innerText)).not.toMatch(/qwertz/i);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/qwertz/i);
  });

  test('refuses more than 20,000 characters and keeps the text', async ({ app }) => {
    const text = 'a'.repeat(20001);
    await app.getField('Sursilvan text').fill(text);

    await expect(app.page.getByRole('alert')).toContainText('20,001 characters');
    await expect(app.getField('Sursilvan text')).toHaveValue(text);
  });
});
