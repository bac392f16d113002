import DeferredUpdate from '../../components/DeferredUpdate';
import { getWord } from '../../course/words';
import { useProgress } from '../../hooks/useProgress';
import { useStrings } from '../../strings/useStrings';
import SessionFrame from '../session/SessionFrame';
import Flashcard from './Flashcard';
import GradeButtons from './GradeButtons';
import RoundSummary from './RoundSummary';
import { useRound } from './useRound';

const FlashcardRound = ({ onNextRound }) => {
  const strings = useStrings().flashcards;
  const round = useRound();
  const card = useProgress((state) => state.cards.get(round.current?.wordId));

  if (!round.current) {
    return <RoundSummary round={round} onNextRound={onNextRound} />;
  }

  const word = getWord(round.current.wordId);
  return (
    <SessionFrame
      title={strings.title}
      report={{ screen: 'flashcards', listWords: () => [word] }}
      position={round.doneCount}
      total={round.cardCount}
      stepBack={{
        icon: 'arrow-undo-outline',
        label: strings.undo,
        disabled: !round.canUndo,
        onPress: round.undoGrade,
      }}
      hasColumns
      footer={
        <DeferredUpdate isUrgent={round.isTurned}>
          <GradeButtons
            card={card}
            isRepeat={round.current.isRepeat}
            disabled={!round.isTurned}
            onGrade={round.gradeCard}
          />
        </DeferredUpdate>
      }
    >
      <Flashcard
        word={word}
        isTurned={round.isTurned}
        onTurn={round.turnCard}
        onGrade={round.gradeCard}
      />
    </SessionFrame>
  );
};

export default FlashcardRound;
