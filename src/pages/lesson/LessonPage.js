import { outline } from '../../course/outline';
import AccessGate from '../paywall/AccessGate';
import LessonSession from './LessonSession';

const LessonPage = ({ route }) => {
  const lesson = outline.lessonById.get(route.params.id);

  return (
    <AccessGate content={lesson}>
      <LessonSession lesson={lesson} />
    </AccessGate>
  );
};

export default LessonPage;
