import { AxeBuilder } from '@axe-core/playwright';

import { findLayoutFaults } from '../../scripts/browser/findLayoutFaults.mjs';
import { openScene, SCENES } from '../../scripts/browser/scenes.mjs';
import { expect, test } from './fixtures.mjs';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious axe fault in either theme, and no layout fault`, async ({
    app,
    page,
  }) => {
    await openScene(app, scene);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
}

test('reduced motion shows a new seal without its animation', async ({ app }) => {
  await openScene(app, SCENES['lesson-seal']);

  await expect(app.dialog).toContainText('First step');
  await expect(app.getById('seal-animation')).toHaveCount(0);
});

test("a card's back is absent until the card is turned", async ({ app, page }) => {
  await app.openPath('/flashcards', { learner: 'basics' });
  await expect(page.getByTestId('meaning')).toHaveCount(0);

  await app.turnCard();
  await expect(page.getByTestId('meaning')).toBeVisible();
});
