import NoteCard from '../../components/NoteCard';
import Page from '../../components/page/Page';
import { outline } from '../../course/outline';
import { getNote } from '../../course/texts';
import { useStrings } from '../../strings/useStrings';
import AccessGate from '../paywall/AccessGate';

const NotePage = ({ route }) => {
  const strings = useStrings().lesson;
  const note = getNote(route.params.id);

  return (
    <AccessGate content={outline.lessonById.get(note?.lessonId)}>
      <Page title={strings.phases.note}>
        <NoteCard note={note} />
      </Page>
    </AccessGate>
  );
};

export default NotePage;
