import { formatMeanings } from '../course/meanings';
import { outline } from '../course/outline';
import { formatPronunciation } from '../course/sounds';
import { getWord } from '../course/words';
import { addDays } from '../rules/calendar';
import { MAX_TRAVEL_DAYS } from '../rules/creditedDate';
import { listStreaks } from '../rules/streak';
import { listWordsOfTheDay } from '../rules/wordOfTheDay';
import { getTodayXp } from '../rules/xp';
import { getStrings } from '../strings/getStrings';

const HOME_URL = 'senda://';
const FUTURE_DAY_COUNT = 60;

/** Returns the WidgetSnapshot for `progress`: what each date shows if the app is not opened. */
export function buildWidgetSnapshot(progress) {
  const { metaLang, dailyGoal, streakEnabled } = progress.settings;
  const strings = getStrings(metaLang);
  const dates = Array.from({ length: MAX_TRAVEL_DAYS + 1 + FUTURE_DAY_COUNT }, (_, index) =>
    addDays(progress.today, index - MAX_TRAVEL_DAYS),
  );
  const streaks = listStreaks(progress.dayRecords, dates);

  const buildDay = ({ date, wordId }, index) => {
    const word = getWord(wordId);
    const xp = getTodayXp({ ...progress, today: date });
    return {
      date,
      headword: word.headword,
      pronunciation: formatPronunciation(word),
      meaning: formatMeanings(word, metaLang),
      sentence: word.sentence,
      wordUrl: `${HOME_URL}word/${wordId}`,
      goalFraction: Math.min(1, xp / dailyGoal),
      goalText: `${xp}/${dailyGoal}`,
      goalLabel: strings.goal.ringLabel(xp, dailyGoal),
      streakText: streakEnabled ? strings.goal.streak(streaks[index]) : '',
    };
  };

  return {
    version: 1,
    wordTitle: strings.home.wordOfTheDay,
    goalTitle: strings.goal.title,
    staleText: strings.widgets.stale,
    homeUrl: HOME_URL,
    days: listWordsOfTheDay(dates, progress.lessonProgress, outline).map(buildDay),
  };
}
