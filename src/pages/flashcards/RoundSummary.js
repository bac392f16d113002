import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import BarAction from '../../components/page/BarAction';
import Page from '../../components/page/Page';
import { outline } from '../../course/outline';
import { useScreenProgress } from '../../hooks/useProgress';
import { getNextReview, listDueCards } from '../../rules/deck';
import { ROUND_SIZE } from '../../rules/round';
import { getTodayXp, PRACTICE_XP } from '../../rules/xp';
import { formatDate } from '../../strings/formatDate';
import { useLanguage, useStrings } from '../../strings/useStrings';
import CompletionPanel from '../session/CompletionPanel';
import CurrentLessonButton from '../session/CurrentLessonButton';
import DoneButton from '../session/DoneButton';

// Cards fall due at local midnight.
const DUE_TIME = '00:00';

/** Shown when the queue is empty: after a round, with nothing due, or with no cards at all. */
const RoundSummary = ({ round, onNextRound }) => {
  const strings = useStrings().flashcards;
  const language = useLanguage();
  const navigation = useNavigation();
  const progress = useScreenProgress();
  const dueCount = listDueCards(progress, outline).length;
  const nextReview = getNextReview(progress, outline);

  if (dueCount === 0 && !nextReview) {
    return (
      <Page title={strings.title}>
        <EmptyState
          icon="albums-outline"
          title={strings.noCardsTitle}
          message={strings.noCardsMessage}
        >
          <CurrentLessonButton />
        </EmptyState>
      </Page>
    );
  }

  const message =
    dueCount > 0
      ? strings.stillDue(dueCount)
      : strings.nextReview(formatDate(nextReview.date, 'weekday', language), nextReview.cardCount);

  const nextSteps = (
    <>
      {dueCount > 0 && (
        <Button label={strings.nextRound(Math.min(dueCount, ROUND_SIZE))} onPress={onNextRound} />
      )}
      {getTodayXp(progress) < progress.settings.dailyGoal && (
        <>
          <Button
            label={strings.offerPractice(PRACTICE_XP)}
            variant={dueCount > 0 ? 'secondary' : 'primary'}
            onPress={() => navigation.replace('Practice')}
          />
          <CurrentLessonButton variant="secondary" />
        </>
      )}
      <DoneButton variant="secondary" />
    </>
  );

  const undoAction = round.canUndo && (
    <BarAction icon="arrow-undo-outline" label={strings.undo} onPress={round.undoGrade} />
  );

  return (
    <Page title={strings.title} exit="close" action={undoAction}>
      {round.cardCount > 0 ? (
        <CompletionPanel title={strings.finished(round.cardCount)} xp={round.xp} message={message}>
          {nextSteps}
        </CompletionPanel>
      ) : (
        <EmptyState
          icon="checkmark-done"
          title={dueCount > 0 ? strings.title : strings.nothingDue(DUE_TIME)}
          message={message}
        >
          {nextSteps}
        </EmptyState>
      )}
    </Page>
  );
};

export default RoundSummary;
