import { act, fireEvent, render, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import { Linking } from 'react-native';

import App from '../../App';
import { createSampleLearner, writeSampleLearner } from '../../dev/sampleLearners';
import { createLocalMailer } from '../../dev/standIns/createLocalMailer';
import { createMemoryWidgets } from '../../dev/standIns/createMemoryWidgets';
import { outline } from '../../src/course/outline';
import { createDevice, MONDAY } from '../helpers/progressHarness';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

export function advanceTime(milliseconds = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Renders the native app at the link `senda://<path>`, with no Billing unless one is passed. */
export async function renderApp(path, { learner = 'basics', ...overrides } = {}) {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`senda://${path}`);
  const services = {
    ...createDevice(),
    createComposerMailer: createLocalMailer,
    createSmtpMailer: createLocalMailer,
    listDeviceLanguages: () => ['en'],
    editorAddress: '',
    LottieView,
    widgets: createMemoryWidgets(),
    ...overrides,
  };
  await writeSampleLearner(
    services.storage,
    createSampleLearner(learner, { outline, today: MONDAY }),
  );

  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}
