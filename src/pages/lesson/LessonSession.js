import { useId, useState } from 'react';

import Button from '../../components/Button';
import { getNote } from '../../course/texts';
import { getWord } from '../../course/words';
import { useActions } from '../../hooks/useProgress';
import LeaveGuardModal from '../../modals/LeaveGuardModal';
import { createLessonSteps } from '../../rules/practice/lessonSteps';
import { useLanguage, useStrings } from '../../strings/useStrings';
import ExerciseStep from '../session/ExerciseStep';
import SessionFrame from '../session/SessionFrame';
import { useStepper } from '../session/useStepper';
import LessonCompletion from './LessonCompletion';
import ReadingStep from './ReadingStep';

const LessonSession = ({ lesson }) => {
  const strings = useStrings();
  const language = useLanguage();
  const { finishLesson } = useActions();
  const sessionId = useId();
  const words = lesson.wordIds.map(getWord);
  const [steps] = useState(() =>
    createLessonSteps({ words, notes: lesson.noteIds.map(getNote), language, random: Math.random }),
  );
  const stepper = useStepper(steps.length);
  const [earnedXp, setEarnedXp] = useState(null);

  if (earnedXp !== null) {
    return (
      <LessonCompletion lesson={lesson} words={words} xp={earnedXp} results={stepper.results} />
    );
  }

  const step = steps[stepper.index];
  const stepWords = step.word ? [step.word] : (step.item?.words ?? words);
  const canAdvance = !step.item || Boolean(stepper.result);
  const advanceStep = () =>
    stepper.isLast ? setEarnedXp(finishLesson(lesson.id, sessionId)) : stepper.goForward();

  return (
    <SessionFrame
      title={strings.lesson.phases[step.phase]}
      report={{ screen: 'lesson', listWords: () => stepWords }}
      position={stepper.index + 1}
      total={steps.length}
      stepBack={{
        icon: 'chevron-back',
        label: strings.lesson.previousStep,
        disabled: stepper.index === 0,
        onPress: stepper.goBack,
      }}
      footer={
        canAdvance && (
          <Button
            label={stepper.isLast ? strings.common.finish : strings.common.next}
            onPress={advanceStep}
          />
        )
      }
    >
      {step.item ? (
        <ExerciseStep
          key={stepper.index}
          item={step.item}
          result={stepper.result}
          onAnswer={stepper.recordResult}
        />
      ) : (
        <ReadingStep
          key={stepper.index}
          lesson={lesson}
          step={step}
          isFirst={stepper.index === 0}
        />
      )}
      <LeaveGuardModal
        isActive={stepper.index > 0 || stepper.results.length > 0}
        message={strings.leave.session}
      />
    </SessionFrame>
  );
};

export default LessonSession;
