import { listActiveCards } from '../../../src/rules/deck';
import { createDevice, launchApp, saveAndRelaunch } from '../../helpers/progressHarness';
import { buildOutline } from '../../helpers/syntheticOutline';

// A respelled word keeps its id, so its outline entry is the same in both versions.
const ORIGINAL_OUTLINE = buildOutline([['respelled', 'moved', 'removed'], ['later']]);
const UPDATED_OUTLINE = buildOutline([
  ['added', 'respelled'],
  ['later', 'moved'],
]);

let originalCards;
let app;

beforeEach(async () => {
  const originalApp = await launchApp(createDevice({ outline: ORIGINAL_OUTLINE }));
  originalApp.actions.finishLesson('lesson-1', 'session');
  originalApp.actions.gradeCard('respelled', 'good');
  originalApp.actions.gradeCard('moved', 'easy');
  originalApp.actions.gradeCard('removed', 'again');
  originalCards = [...originalApp.getState().cards.values()];
  app = await saveAndRelaunch(originalApp, { outline: UPDATED_OUTLINE });
});

test('an update that respells, moves, adds and removes words keeps every schedule', () => {
  expect([...app.getState().cards.values()]).toEqual(expect.arrayContaining(originalCards));
});

test('a word added to a finished lesson gains a new card', () => {
  expect(app.getState().cards.get('added')).toMatchObject({ intervalDays: 0 });
});

test("only the removed word's card leaves the active deck", () => {
  const activeCards = listActiveCards(app.getState(), UPDATED_OUTLINE);
  expect(activeCards.map((card) => card.wordId)).toEqual(['added', 'respelled', 'moved']);
});

test('a removed word that returns has its old schedule', async () => {
  const { getState } = await saveAndRelaunch(app, { outline: ORIGINAL_OUTLINE });
  expect(listActiveCards(getState(), ORIGINAL_OUTLINE)).toEqual(originalCards);
});

test("finishing a moved word's new lesson keeps its schedule", () => {
  app.actions.finishLesson('lesson-2', 'session');
  expect(app.getState().cards.get('moved').intervalDays).toBe(3);
});
