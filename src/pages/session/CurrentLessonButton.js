import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import { outline } from '../../course/outline';
import { useProgress } from '../../hooks/useProgress';
import { canOpen } from '../../rules/access';
import { getCurrentLesson } from '../../rules/route';
import { useStrings } from '../../strings/useStrings';

/** Replaces this screen with the current lesson. Renders nothing once the course is finished. */
const CurrentLessonButton = ({ variant }) => {
  const strings = useStrings().content;
  const navigation = useNavigation();
  const lesson = useProgress((state) => getCurrentLesson(state, outline));
  const settings = useProgress((state) => state.settings);

  return (
    lesson && (
      <Button
        label={strings.position(lesson.chapterOrder, lesson.order)}
        icon={canOpen(lesson, settings) ? 'arrow-forward' : 'lock-closed'}
        variant={variant}
        onPress={() => navigation.replace('Lesson', { id: lesson.id })}
      />
    )
  );
};

export default CurrentLessonButton;
