import { useStrings } from '../../strings/useStrings';
import AppText from '../AppText';
import Deferred from '../Deferred';
import Notice from '../Notice';
import WordCard from '../word/WordCard';
import ExercisePrompt from './ExercisePrompt';
import MatchingTiles from './MatchingTiles';
import OptionTiles from './OptionTiles';
import TypingField from './TypingField';

const ANSWER_AREAS = {
  choice: OptionTiles,
  gap: OptionTiles,
  matching: MatchingTiles,
  typing: TypingField,
};

/** One item of a lesson or a practice. The parent stores `result`, which `onAnswer` delivers. */
const Exercise = ({ item, result, onAnswer }) => {
  const strings = useStrings().exercise;
  const AnswerArea = ANSWER_AREAS[item.kind];
  const isMatching = item.kind === 'matching';
  const hasMissedPairs = isMatching && result?.verdict === 'wrong';

  return (
    <>
      <AppText testID={`task-${item.task}`} color="muted" isCentered>
        {strings.instructions[item.task]}
      </AppText>
      {!isMatching && <ExercisePrompt item={item} result={result} />}
      <AnswerArea item={item} result={result} onAnswer={onAnswer} />
      {result && (
        <Notice
          message={hasMissedPairs ? strings.missedPairs : strings.verdicts[result.verdict]}
          isSuccess={result.verdict === 'right'}
        />
      )}
      {result?.missedWords.map((word) => (
        <Deferred key={word.id}>
          <WordCard testID="explanation" tone="note" word={word} hasPhrases={false} />
        </Deferred>
      ))}
    </>
  );
};

export default Exercise;
