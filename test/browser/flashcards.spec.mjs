import { openScene, SCENES } from '../../scripts/browser/scenes.mjs';
import { expect, test } from './fixtures.mjs';

const getDoneCount = (page) => page.getByRole('progressbar').getAttribute('aria-valuenow');

async function swipeCard(app, deltaX, deltaY) {
  const box = await app.getById('card-back').boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
}

test.describe('with cards due', () => {
  test.beforeEach(({ app }) => app.openPath('/flashcards', { learner: 'basics' }));

  test('a double tap turns the card and grades nothing', async ({ app, page }) => {
    await app.getById('card-front').dblclick();

    await expect(app.getById('card-back')).toBeVisible();
    await expect(app.dialog).toHaveCount(0);
    expect(await getDoneCount(page)).toBe('0');
  });

  for (const [grade, deltaX, deltaY] of [
    ['Again', -150, 0],
    ['Hard', 0, 150],
    ['Good', 150, 0],
    ['Easy', 0, -150],
  ]) {
    test(`a swipe by ${deltaX}, ${deltaY} grades ${grade}`, async ({ app, page }) => {
      await app.turnCard();
      await swipeCard(app, deltaX, deltaY);
      await expect(app.getById('swipe-preview')).toContainText(grade);

      await page.mouse.up();
      await expect(app.getButton('Undo')).toBeEnabled();
    });
  }

  test('undo restores the card and its XP', async ({ app }) => {
    const headword = await app.getById('headword').textContent();
    await app.gradeCards(1);
    await app.pressButton('Undo');
    await expect(app.getById('headword')).toHaveText(headword);

    await app.pressButton('Close');
    await expect(app.getText('0/50')).toBeVisible();
  });

  test('a card graded Again returns in the round with no second penalty or XP', async ({ app }) => {
    const headword = await app.getById('headword').textContent();
    await app.gradeCards(1, 'again');
    await app.gradeCards(19);
    await expect(app.getById('headword')).toHaveText(headword);
    await app.turnCard();
    const before = [await app.readStoredTable('cards'), await app.readStoredTable('xpEvents')];

    await app.getById('grade-again').click();
    await app.gradeCards(1);
    expect([await app.readStoredTable('cards'), await app.readStoredTable('xpEvents')]).toEqual(
      before,
    );
  });

  test('a round ends after 20 cards and offers more', async ({ app }) => {
    await app.gradeCards(20);
    await expect(app.getText('20 cards reviewed')).toBeVisible();

    await app.pressRow(/^Review \d+ more/);
    await expect(app.getById('card-front')).toBeVisible();
  });

  test('the end of a round offers what closes the ring', async ({ app }) => {
    await app.gradeCards(20);

    await expect(app.getText('10 XP to go today')).toBeVisible();
    await expect(app.getButton('Practise for 20 XP')).toBeVisible();
  });

  test('a tablet shows front and back in two columns', async ({ app, page }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await expect(app.getById('card-front')).toHaveCount(2);
    await app.turnCard();

    const front = await app.getById('headword').boundingBox();
    const back = await app.getById('meaning').boundingBox();
    expect(back.x).toBeGreaterThan(front.x + front.width);
  });
});

test('with nothing due, the next review is named', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-04T12:00:00+01:00'));
  await openScene(app, SCENES['flashcards-nothing-due']);

  await expect(app.getText('Nothing due; next review at 00:00.')).toBeVisible();
  await expect(app.getText('Tuesday 5 January: 18 cards')).toBeVisible();
});
