import Chip from '../../components/Chip';
import ContentRow from '../../components/ContentRow';
import { outline } from '../../course/outline';
import { getNote } from '../../course/texts';
import { useLanguage } from '../../strings/useStrings';
import TopicList from './TopicList';

const GrammarIndexPage = ({ navigation }) => {
  const language = useLanguage();
  const notes = outline.lessons
    .flatMap((lesson) => lesson.noteIds.map(getNote))
    .filter((note) => note.kind === 'grammar');

  const renderItem = ({ item: note }) => {
    const lesson = outline.lessonById.get(note.lessonId);
    return (
      <ContentRow
        testID="note-row"
        content={lesson}
        leading={<Chip label={`${lesson.chapterOrder}.${lesson.order}`} tone="primary" />}
        title={note.titles[language]}
        onPress={() => navigation.navigate('Note', { id: note.id })}
      />
    );
  };

  return <TopicList topic="Grammar" data={notes} renderItem={renderItem} initialNumToRender={9} />;
};

export default GrammarIndexPage;
