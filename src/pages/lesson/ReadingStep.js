import AppText from '../../components/AppText';
import FadeIn from '../../components/FadeIn';
import NoteCard from '../../components/NoteCard';
import PageScroll from '../../components/page/PageScroll';
import Prose from '../../components/Prose';
import WordCard from '../../components/word/WordCard';
import { useLanguage, useStrings } from '../../strings/useStrings';

/** A step that presents a new word or a note. */
const ReadingStep = ({ lesson, step, isFirst }) => {
  const strings = useStrings().lesson;
  const language = useLanguage();

  if (step.note) {
    return (
      <PageScroll isBelowHeader>
        <NoteCard note={step.note} />
      </PageScroll>
    );
  }

  return (
    <PageScroll isBelowHeader>
      <Prose text={lesson.subtitles[language]} color="muted" isCentered isTappable={false} />
      <FadeIn>
        <WordCard word={step.word} />
      </FadeIn>
      {isFirst && (
        <AppText variant="small" color="muted" isCentered>
          {strings.tapHint}
        </AppText>
      )}
    </PageScroll>
  );
};

export default ReadingStep;
