import AppText from '../../components/AppText';
import Columns from '../../components/Columns';
import ContentRow from '../../components/ContentRow';
import Deferred from '../../components/Deferred';
import DialogueRow from '../../components/DialogueRow';
import Page from '../../components/page/Page';
import Section from '../../components/Section';
import { outline } from '../../course/outline';
import { useProgress } from '../../hooks/useProgress';
import { useLanguage, useStrings } from '../../strings/useStrings';
import NotFoundPage from '../errors/NotFoundPage';

const ChapterPage = ({ navigation, route }) => {
  const strings = useStrings();
  const language = useLanguage();
  const lessonProgress = useProgress((state) => state.lessonProgress);
  const chapter = outline.chapterById.get(route.params.id);

  if (!chapter) {
    return <NotFoundPage />;
  }

  const belongsToChapter = (content) => content.chapterId === chapter.id;

  const lessons = (
    <Section title={strings.route.lessons}>
      {outline.lessons.filter(belongsToChapter).map((lesson) => (
        <ContentRow
          key={lesson.id}
          testID="lesson-row"
          content={lesson}
          title={lesson.subtitles[language]}
          detail={strings.content.wordCount(lesson.wordIds.length)}
          isDone={lessonProgress.has(lesson.id)}
          onPress={() => navigation.navigate('Lesson', { id: lesson.id })}
        />
      ))}
    </Section>
  );

  const dialogues = (
    <Section title={strings.dialogues.title}>
      {outline.dialogues.filter(belongsToChapter).map((dialogue) => (
        <DialogueRow key={dialogue.id} dialogue={dialogue} />
      ))}
    </Section>
  );

  return (
    <Page title={strings.content.chapter(chapter.order)} hasColumns>
      <AppText role="heading" aria-level={2} variant="title" color="heading">
        {chapter.titles[language]}
      </AppText>
      <Columns left={lessons} right={<Deferred>{dialogues}</Deferred>} />
    </Page>
  );
};

export default ChapterPage;
