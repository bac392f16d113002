import { Platform } from 'react-native';

import { LANGUAGES } from '../src/course/languages';
import { THEMES } from '../src/progress/validators';
import { SAMPLE_LEARNER_NAMES } from './sampleLearners';

const ALLOWED_VALUES = {
  learner: SAMPLE_LEARNER_NAMES,
  lang: LANGUAGES,
  theme: THEMES,
  premium: ['0', '1'],
};

/**
 * Returns the sample-learner options in the browser's address, or null without any. They are
 * removed from the address, so a reload keeps the progress made since.
 */
export function takeLaunchOptions() {
  if (Platform.OS !== 'web') {
    return null;
  }

  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([name, value]) =>
    ALLOWED_VALUES[name]?.includes?.(value),
  );
  if (entries.length === 0) {
    return null;
  }

  entries.forEach(([name]) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return Object.fromEntries(entries);
}
