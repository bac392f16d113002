import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import Page from '../../components/page/Page';
import ReportAction from '../../modals/report/ReportAction';
import { summarizeResults } from '../../rules/practice/answers';
import { LESSON_XP } from '../../rules/xp';
import { useStrings } from '../../strings/useStrings';
import CompletionPanel from '../session/CompletionPanel';
import DoneButton from '../session/DoneButton';

const LessonCompletion = ({ lesson, words, xp, results }) => {
  const strings = useStrings();
  const navigation = useNavigation();
  const { rightCount, itemCount } = summarizeResults(results);
  const hasNewCards = xp === LESSON_XP;
  const score = strings.session.score(rightCount, itemCount);

  return (
    <Page
      title={strings.content.lesson(lesson.order)}
      exit="close"
      action={<ReportAction screen="lesson" listWords={() => words} />}
    >
      <CompletionPanel
        title={strings.lesson.finished}
        xp={xp}
        message={hasNewCards ? `${score} ${strings.lesson.cardsAdded(words.length)}` : score}
      >
        <DoneButton />
        {hasNewCards && (
          <Button
            label={strings.lesson.reviewCards}
            variant="secondary"
            onPress={() => navigation.replace('Flashcards')}
          />
        )}
      </CompletionPanel>
    </Page>
  );
};

export default LessonCompletion;
