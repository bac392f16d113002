import WordRow from '../../components/word/WordRow';
import { outline } from '../../course/outline';
import { getWord } from '../../course/words';
import { useProgress } from '../../hooks/useProgress';
import { addDays } from '../../rules/calendar';
import { listWordsOfTheDay } from '../../rules/wordOfTheDay';
import { formatDate } from '../../strings/formatDate';
import { useLanguage } from '../../strings/useStrings';
import TopicList from './TopicList';

const ARCHIVE_DAY_COUNT = 30;

const ArchivePage = () => {
  const language = useLanguage();
  const today = useProgress((state) => state.today);
  const lessonProgress = useProgress((state) => state.lessonProgress);
  const dates = Array.from({ length: ARCHIVE_DAY_COUNT }, (_, offset) => addDays(today, -offset));

  return (
    <TopicList
      topic="Archive"
      data={listWordsOfTheDay(dates, lessonProgress, outline)}
      keyExtractor={(day) => day.date}
      initialNumToRender={7}
      renderItem={({ item }) => (
        <WordRow word={getWord(item.wordId)} caption={formatDate(item.date, 'weekday', language)} />
      )}
    />
  );
};

export default ArchivePage;
