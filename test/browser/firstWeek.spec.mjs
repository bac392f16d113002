import { LANGUAGE_NAMES } from '../../src/course/languages.js';
import { expect, test } from './fixtures.mjs';

async function completeFirstRun(app) {
  await app.getText('Your path into Sursilvan').waitFor();
  await app.chooseOption(LANGUAGE_NAMES[app.language]);
  await app.pressButton(app.strings.common.next);
  await app.pressButton(app.strings.firstRun.start);
}

async function finishOpenSession(app) {
  await app.finishSession();
  await app.dismissSeals();
  await app.pressButton(app.strings.common.done);
}

for (const language of ['de', 'fr']) {
  test(`a first week in ${language}, with a purchase, survives backup and reset`, async ({
    app,
    page,
  }) => {
    test.slow();
    app.language = language;
    const { strings } = app;
    await page.goto('/');
    await completeFirstRun(app);

    for (let dayNumber = 1; dayNumber <= 7; dayNumber += 1) {
      await app.getById('continue-card').click();
      if (dayNumber === 6) {
        await app.pressButton(strings.paywall.purchase);
      }
      await finishOpenSession(app);
      await app.useDevPanel('+1 day');
    }

    await app.pressButton(strings.settings.title);
    const backup = await app.exportBackup();
    await app.pressButton(strings.reset.action);
    await app.pressButton(strings.reset.confirm);
    await completeFirstRun(app);
    await app.pressButton(strings.settings.title);
    await app.pickBackup(backup);
    await app.pressButton(strings.backup.confirm);
    await app.pressButton(strings.common.back);

    await expect(app.getText(strings.goal.streak(7))).toBeVisible();
    await expect(app.getById('continue-card')).toContainText(strings.content.position(2, 3));
    await expect(app.getById('continue-card')).not.toContainText(strings.content.premium);
  });
}
