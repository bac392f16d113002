import Button from '../../components/Button';
import LeaveGuardModal from '../../modals/LeaveGuardModal';
import { useStrings } from '../../strings/useStrings';
import ExerciseStep from '../session/ExerciseStep';
import SessionFrame from '../session/SessionFrame';
import { useStepper } from '../session/useStepper';

const PracticeRound = ({ items, onFinish }) => {
  const strings = useStrings();
  const { index, isLast, result, results, goForward, recordResult } = useStepper(items.length);
  const item = items[index];

  return (
    <SessionFrame
      title={strings.practice.title}
      report={{ screen: 'practice', listWords: () => item.words }}
      position={index + 1}
      total={items.length}
      footer={
        result && (
          <Button
            label={isLast ? strings.common.finish : strings.common.next}
            onPress={() => (isLast ? onFinish(results) : goForward())}
          />
        )
      }
    >
      <ExerciseStep key={index} item={item} result={result} onAnswer={recordResult} />
      <LeaveGuardModal isActive={results.length > 0} message={strings.leave.session} />
    </SessionFrame>
  );
};

export default PracticeRound;
