import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SCREENS } from '../../src/app/screens';
import { EMBLEMS } from '../../src/components/seal/emblems';
import * as glossary from '../../src/course/glossary';
import { outline } from '../../src/course/outline';
import { BADGES } from '../../src/rules/badges';
import { advanceTime, pressButton, renderApp } from './renderApp';

jest.mock('expo-haptics');

const SAMPLE_IDS = {
  Chapter: outline.chapters[0].id,
  Dialogue: outline.dialogues[0].id,
  Lesson: outline.lessons[0].id,
  Note: outline.lessons[1].id,
  Word: 'ir',
};

afterEach(() => jest.clearAllMocks());

test.each(Object.entries(SCREENS))('%s opens from its link on a phone', async (name, { path }) => {
  const logError = jest.spyOn(console, 'error');
  await renderApp(path.replace(':id', SAMPLE_IDS[name]));

  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText('Nothing here') !== null).toBe(name === 'NotFound');
  expect(logError).not.toHaveBeenCalled();
});

test('a screen that throws shows a way back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const buildGlossary = jest.spyOn(glossary, 'buildGlossary').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await renderApp('reader');
  buildGlossary.mockRestore();
  logError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Go to Home');
  expect(screen.getByTestId('continue-card')).toBeOnTheScreen();
});

test("the goal widget's link asks before it leaves a running lesson", async () => {
  await renderApp(`lesson/${SAMPLE_IDS.Lesson}`);
  await pressButton('Next');
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  act(() => handleUrl({ url: 'senda://' }));

  await pressButton('Leave');
  expect(screen.getAllByTestId('continue-card', { includeHiddenElements: true })).toHaveLength(1);
});

test('a swipe grades the card with a haptic', async () => {
  await renderApp('flashcards');
  fireEvent.press(screen.getAllByTestId('card-front')[0]);
  await advanceTime();
  act(() =>
    fireGestureHandler(getByGestureTestId('grade-swipe'), [{ translationX: 120, translationY: 0 }]),
  );

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1 });
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('returning from the background days later refreshes Home', async () => {
  const { clock } = await renderApp('');
  expect(screen.queryByText('Streak: 0 days')).toBeNull();

  clock.advanceDays(14);
  const [, handleChange] = AppState.addEventListener.mock.calls.find(([type]) => type === 'change');
  act(() => handleChange('active'));
  expect(screen.getByText('Streak: 0 days')).toBeOnTheScreen();
});

test('each of the twenty seals has its own emblem', () => {
  expect(new Set(BADGES.map(({ id }) => EMBLEMS[id]).filter(Boolean)).size).toBe(20);
});
