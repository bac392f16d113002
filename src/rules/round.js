// A round is a queue of `{ wordId, isRepeat }`. A repeat is a card that was graded Again in this
// round; it is shown again but not graded again.

export const ROUND_SIZE = 20;

export function createRoundQueue(dueCards) {
  return dueCards.slice(0, ROUND_SIZE).map(({ wordId }) => ({ wordId, isRepeat: false }));
}

/** Returns `queue` after its first card received `grade`. */
export function advanceRoundQueue([current, ...rest], grade) {
  return grade === 'again' ? [...rest, { ...current, isRepeat: true }] : rest;
}
