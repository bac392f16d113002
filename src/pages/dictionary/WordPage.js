import Columns from '../../components/Columns';
import ContentRow from '../../components/ContentRow';
import Deferred from '../../components/Deferred';
import Page from '../../components/page/Page';
import Section from '../../components/Section';
import WordCard from '../../components/word/WordCard';
import { outline } from '../../course/outline';
import { getWord } from '../../course/words';
import { useProgress } from '../../hooks/useProgress';
import ReportAction from '../../modals/report/ReportAction';
import { useLanguage, useStrings } from '../../strings/useStrings';
import NotFoundPage from '../errors/NotFoundPage';
import FormTables from './FormTables';

const WordPage = ({ navigation, route }) => {
  const strings = useStrings();
  const language = useLanguage();
  const word = getWord(route.params.id);
  const isLearned = useProgress((state) => state.lessonProgress.has(word?.lessonId));

  if (!word) {
    return <NotFoundPage />;
  }

  const lesson = outline.lessonById.get(word.lessonId);
  const details = (
    <>
      <Section title={strings.word.taughtIn}>
        <ContentRow
          testID="lesson-link"
          role="link"
          content={lesson}
          title={lesson.subtitles[language]}
          subtitle={strings.content.position(lesson.chapterOrder, lesson.order)}
          isDone={isLearned}
          onPress={() => navigation.navigate('Lesson', { id: lesson.id }, { pop: true })}
        />
      </Section>
      <Deferred>
        <FormTables word={word} />
      </Deferred>
    </>
  );

  return (
    <Page
      title={strings.word.title}
      action={<ReportAction screen="entry" listWords={() => [word]} />}
      hasColumns
    >
      <Columns left={<WordCard word={word} />} right={details} />
    </Page>
  );
};

export default WordPage;
