import AsyncStorage from '@react-native-async-storage/async-storage';

import { outline } from '../src/course/outline';
import { createSampleLearner, writeSampleLearner } from './sampleLearners';

/** Replaces all stored data with a sample learner. The options are those of launchOptions.js. */
export async function loadSampleLearner({ learner = 'new', lang, theme, premium }, clock) {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await writeSampleLearner(
    AsyncStorage,
    createSampleLearner(learner, { outline, today: clock.getLocalDate() }),
    {
      ...(lang && { metaLang: lang }),
      ...(theme && { theme }),
      ...(premium && { premium: premium === '1' }),
    },
  );
}
