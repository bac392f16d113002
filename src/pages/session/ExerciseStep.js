import Exercise from '../../components/exercise/Exercise';
import PageScroll from '../../components/page/PageScroll';

/** Keeps the typing field above the keyboard, and scrolls the feedback into view. */
const ExerciseStep = ({ item, result, onAnswer }) => (
  <PageScroll isPinnedToEnd={item.kind === 'typing' || Boolean(result)} isBelowHeader>
    <Exercise item={item} result={result} onAnswer={onAnswer} />
  </PageScroll>
);

export default ExerciseStep;
