import { useId, useState } from 'react';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Page from '../../components/page/Page';
import PageScroll from '../../components/page/PageScroll';
import { getWord } from '../../course/words';
import { useActions, useProgress } from '../../hooks/useProgress';
import LeaveGuardModal from '../../modals/LeaveGuardModal';
import ReportAction from '../../modals/report/ReportAction';
import { summarizeResults } from '../../rules/practice/answers';
import { useStrings } from '../../strings/useStrings';
import CompletionPanel from '../session/CompletionPanel';
import DoneButton from '../session/DoneButton';
import SessionFrame from '../session/SessionFrame';
import { useStepper } from '../session/useStepper';
import DialogueIntro from './DialogueIntro';
import DialogueLine from './DialogueLine';
import LineBuilder from './LineBuilder';
import PartButtons from './PartButtons';

/** Plays `dialogue` line by line. The learner builds the lines of `ownSpeaker`, if there is one. */
const DialogueSession = ({ dialogue, ownSpeaker, onPlayPart }) => {
  const strings = useStrings();
  const { finishDialogue } = useActions();
  const wasFinishedBefore = useProgress((state) => state.dialogueProgress.has(dialogue.id));
  const sessionId = useId();
  const { lines } = dialogue;
  const { index, isLast, result, results, goForward, recordResult } = useStepper(lines.length);
  const [earnedXp, setEarnedXp] = useState(null);

  const title = strings.dialogues.numbered(dialogue.order);
  const isBuilding = lines[index].speaker === ownSpeaker && !result;
  const listShownWords = () => {
    const newestLinesFirst = lines.slice(0, index + 1).reverse();
    return [...new Set(newestLinesFirst.flatMap((line) => line.wordIds))].map(getWord);
  };
  const report = { screen: 'dialogue', listWords: listShownWords };

  if (earnedXp !== null) {
    const { rightCount, itemCount } = summarizeResults(results);
    const message = ownSpeaker
      ? strings.session.score(rightCount, itemCount)
      : strings.dialogues.playInvitation;
    return (
      <Page title={title} exit="close" action={<ReportAction {...report} />}>
        <CompletionPanel title={strings.dialogues.finished} xp={earnedXp} message={message}>
          <PartButtons dialogue={dialogue} onPlayPart={onPlayPart} />
          <DoneButton />
        </CompletionPanel>
      </Page>
    );
  }

  const footer = !isBuilding && (
    <Button
      label={isLast ? strings.common.finish : strings.common.next}
      onPress={() => (isLast ? setEarnedXp(finishDialogue(dialogue.id, sessionId)) : goForward())}
    />
  );

  return (
    <SessionFrame
      title={title}
      report={report}
      position={index + 1}
      total={lines.length}
      footer={footer}
    >
      <PageScroll isBelowHeader scrollToEndKey={index + results.length}>
        <DialogueIntro dialogue={dialogue} />
        {wasFinishedBefore && !ownSpeaker && index === 0 && (
          <PartButtons dialogue={dialogue} onPlayPart={onPlayPart} />
        )}
        {lines.slice(0, isBuilding ? index : index + 1).map((line, lineIndex) => (
          <DialogueLine key={lineIndex} line={line} isOpener={line.speaker === lines[0].speaker} />
        ))}
        {isBuilding && <LineBuilder key={index} line={lines[index]} onAnswer={recordResult} />}
        {result && (
          <Notice
            message={strings.dialogues.verdicts[result.verdict]}
            isSuccess={result.verdict === 'right'}
          />
        )}
      </PageScroll>
      <LeaveGuardModal isActive={index > 0} message={strings.leave.session} />
    </SessionFrame>
  );
};

export default DialogueSession;
