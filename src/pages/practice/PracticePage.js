import { useId, useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/page/Page';
import { outline } from '../../course/outline';
import { getWord } from '../../course/words';
import { useActions, useProgressStore } from '../../hooks/useProgress';
import { listActiveCards } from '../../rules/deck';
import { summarizeResults } from '../../rules/practice/answers';
import {
  createPracticeItems,
  drawPracticeWordIds,
  MIN_PRACTICE_WORD_COUNT,
} from '../../rules/practice/practiceSession';
import { useStrings } from '../../strings/useStrings';
import CompletionPanel from '../session/CompletionPanel';
import CurrentLessonButton from '../session/CurrentLessonButton';
import DoneButton from '../session/DoneButton';
import PracticeRound from './PracticeRound';

/** Returns items for `wordIds`, or for a new draw without them. Null when too few words are known. */
function createItems(progress, wordIds) {
  const cards = listActiveCards(progress, outline);
  if (cards.length < MIN_PRACTICE_WORD_COUNT) {
    return null;
  }
  return createPracticeItems(wordIds ?? drawPracticeWordIds(cards, progress.today, Math.random), {
    cards,
    getWord,
    language: progress.settings.metaLang,
    random: Math.random,
  });
}

const PracticePage = () => {
  const strings = useStrings();
  const store = useProgressStore();
  const { finishPractice } = useActions();
  const pageId = useId();
  const [round, setRound] = useState(() => ({ number: 1, items: createItems(store.getState()) }));

  const startRound = (missedWords) => {
    const items = createItems(
      store.getState(),
      missedWords?.map((word) => word.id),
    );
    setRound({ number: round.number + 1, items, isRetry: Boolean(missedWords) });
  };

  // A retry of the missed words belongs to the session before it and pays nothing.
  const finishRound = (results) => {
    const xp = round.isRetry ? 0 : finishPractice(`${pageId}-${round.number}`);
    setRound({ ...round, summary: { ...summarizeResults(results), xp } });
  };

  if (!round.items) {
    return (
      <Page title={strings.practice.title}>
        <EmptyState
          icon="pencil-outline"
          title={strings.practice.emptyTitle}
          message={strings.practice.emptyMessage}
        >
          <CurrentLessonButton />
        </EmptyState>
      </Page>
    );
  }

  if (!round.summary) {
    return <PracticeRound items={round.items} onFinish={finishRound} />;
  }

  const { xp, rightCount, itemCount, missedWords } = round.summary;
  const hasMisses = missedWords.length > 0;
  return (
    <Page title={strings.practice.title} exit="close">
      <CompletionPanel
        title={strings.practice.finished}
        xp={xp}
        message={strings.session.score(rightCount, itemCount)}
      >
        {hasMisses && (
          <Button
            label={strings.practice.retryMissed(missedWords.length)}
            onPress={() => startRound(missedWords)}
          />
        )}
        <DoneButton variant={hasMisses ? 'secondary' : 'primary'} />
        <Button label={strings.practice.again} variant="secondary" onPress={() => startRound()} />
      </CompletionPanel>
    </Page>
  );
};

export default PracticePage;
