// The state of a matching item. A tile is `{ side, word }`, where `side` is 'word' or 'meaning'.

export const INITIAL_MATCHING = { selected: null, mismatch: [], matched: [], missedWords: [] };

/** Returns the state after a tap on `tile`. Either side may be tapped first. */
export function selectTile(state, tile) {
  const { selected } = state;
  if (!selected || selected.side === tile.side) {
    return { ...state, mismatch: [], selected: selected?.word === tile.word ? null : tile };
  }
  if (selected.word === tile.word) {
    return { ...state, selected: null, matched: [...state.matched, tile.word] };
  }
  return {
    ...state,
    selected: null,
    mismatch: [selected, tile],
    missedWords: [...new Set([...state.missedWords, selected.word])],
  };
}

/** Returns the item's result once every pair is matched, and null before. */
export function getMatchingResult({ matched, missedWords }, item) {
  if (matched.length < item.words.length) {
    return null;
  }
  return { verdict: missedWords.length === 0 ? 'right' : 'wrong', missedWords };
}
