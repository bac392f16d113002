import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';

import { outline } from '../../course/outline';
import { useActions, useProgressStore } from '../../hooks/useProgress';
import { listDueCards } from '../../rules/deck';
import { advanceRoundQueue, createRoundQueue } from '../../rules/round';

/** One round of due cards. Each state links to the `previous` one, which is what undo restores. */
export function useRound() {
  const store = useProgressStore();
  const actions = useActions();
  const [initialQueue] = useState(() => createRoundQueue(listDueCards(store.getState(), outline)));
  const [round, setRound] = useState({ queue: initialQueue, xp: 0, previous: null });
  // Two taps can arrive before the next render; only the first may act on `round`.
  const latestRoundRef = useRef(round);

  const changeRound = (getNextRound) => {
    if (latestRoundRef.current === round) {
      latestRoundRef.current = getNextRound();
      setRound(latestRoundRef.current);
    }
  };

  const gradeCard = (grade) =>
    changeRound(() => {
      Haptics.selectionAsync();
      const [{ wordId, isRepeat }] = round.queue;
      const receipt = isRepeat ? null : actions.gradeCard(wordId, grade);
      return {
        queue: advanceRoundQueue(round.queue, grade),
        xp: round.xp + (receipt?.xp ?? 0),
        previous: round,
        receipt,
      };
    });

  const undoGrade = () =>
    changeRound(() => {
      if (round.receipt) {
        actions.undoGrade(round.receipt);
      }
      return round.previous;
    });

  return {
    current: round.queue[0],
    cardCount: initialQueue.length,
    doneCount: initialQueue.length - round.queue.length,
    xp: round.xp,
    isTurned: Boolean(round.isTurned),
    canUndo: round.previous !== null,
    turnCard: () => changeRound(() => ({ ...round, isTurned: true })),
    gradeCard,
    undoGrade,
  };
}
