import { GRADES } from '../../../src/rules/schedule';
import { getTodayXp } from '../../../src/rules/xp';
import { getTables, launchApp, saveAndRelaunch } from '../../helpers/progressHarness';

jest.useFakeTimers();

let app;

// Wednesday, with 36 due cards, Monday met and Tuesday missed.
beforeEach(async () => {
  app = await launchApp();
  app.actions.finishLesson('lesson-1', 'first');
  app.actions.finishLesson('lesson-2', 'second');
  app.device.clock.advanceDays(2);
});

function gradeCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) =>
    app.actions.gradeCard(`word${index + 1}`, 'good'),
  );
}

function getReviewTables(source = app) {
  return getTables(source, ['cards', 'dayRecords']);
}

describe('grading', () => {
  test.each(GRADES)('%s pays 2 XP', (grade) => {
    expect(app.actions.gradeCard('word1', grade).xp).toBe(2);
  });

  test('reviews pay at most 40 XP a day, also across a restart', async () => {
    gradeCards(20);
    app = await saveAndRelaunch(app);
    expect(app.actions.gradeCard('word30', 'good').xp).toBe(0);
    expect(getTodayXp(app.getState())).toBe(40);
  });

  test('the cap starts again on the next day', () => {
    gradeCards(20);
    app.device.clock.advanceDays(1);
    expect(app.actions.gradeCard('word30', 'good').xp).toBe(2);
  });

  test('moving the clock back does not lift the cap', () => {
    gradeCards(20);
    app.device.clock.advanceDays(-1);
    expect(app.actions.gradeCard('word30', 'good').xp).toBe(0);
  });

  test('a grade over the cap reschedules the card without an XP event', () => {
    gradeCards(20);
    const { xpEvents } = app.getState();
    app.actions.gradeCard('word30', 'easy');
    expect(app.getState().cards.get('word30').intervalDays).toBe(3);
    expect(app.getState().xpEvents).toBe(xpEvents);
  });

  test.each(['again', 'hard', 'good'])('%s after Again adds no second penalty or XP', (grade) => {
    app.actions.gradeCard('word1', 'again');
    expect(app.actions.gradeCard('word1', grade).xp).toBe(0);
    expect(app.getState().cards.get('word1')).toMatchObject({
      lapses: 1,
      ease: 2.3,
      intervalDays: 1,
    });
  });

  test.each([
    ['a card that is not due', 'word1'],
    ['a word without a card', 'word500'],
  ])('grading %s changes nothing', (_, wordId) => {
    gradeCards(1);
    const expectedTables = getTables(app);
    expect(app.actions.gradeCard(wordId, 'good').xp).toBe(0);
    expect(getTables(app)).toEqual(expectedTables);
  });

  test('an unknown grade throws', () => {
    expect(() => app.actions.gradeCard('word1', 'perfect')).toThrow(RangeError);
  });
});

describe('undo', () => {
  test.each(GRADES)('restores the card and the XP of a saved %s', async (grade) => {
    const expectedTables = getReviewTables();
    const receipt = app.actions.gradeCard('word1', grade);
    await app.actions.flushWrites();
    app.actions.undoGrade(receipt);
    expect(getReviewTables()).toEqual(expectedTables);
    expect(getReviewTables(await saveAndRelaunch(app))).toEqual(expectedTables);
  });

  test('reverses a whole round, including grades over the cap', () => {
    const expectedTables = getReviewTables();
    gradeCards(25).reverse().forEach(app.actions.undoGrade);
    expect(getReviewTables()).toEqual(expectedTables);
  });

  test('frees its XP under the cap', () => {
    app.actions.undoGrade(gradeCards(20)[19]);
    expect(app.actions.gradeCard('word30', 'good').xp).toBe(2);
  });

  test('takes back the met goal and the rest day that the grade caused', () => {
    app.actions.finishDialogue('dialogue-1', 'third');
    gradeCards(9);
    const expectedTables = getReviewTables();
    const receipt = app.actions.gradeCard('word30', 'good');
    expect(app.getState().dayRecords.get('2027-01-05').restUsed).toBe(true);
    app.actions.undoGrade(receipt);
    expect(getReviewTables()).toEqual(expectedTables);
  });

  test('keeps a day that was met before the goal was raised', () => {
    app.actions.finishLesson('lesson-3', 'third');
    app.actions.updateSettings({ dailyGoal: 200 });
    app.actions.undoGrade(app.actions.gradeCard('word1', 'good'));
    expect(app.getState().dayRecords.get('2027-01-06').goalMet).toBe(true);
  });

  test('applies once for one receipt', () => {
    const [, receipt] = gradeCards(2);
    app.actions.undoGrade(receipt);
    app.actions.undoGrade(receipt);
    expect(getTodayXp(app.getState())).toBe(2);
  });

  test('after midnight restores the card and leaves the earlier day unchanged', () => {
    const { cards } = app.getState();
    const [receipt] = gradeCards(1);
    const { dayRecords } = app.getState();
    app.device.clock.advanceDays(1);
    app.actions.undoGrade(receipt);
    expect(getReviewTables()).toEqual({ cards, dayRecords });
  });
});
