import { useState } from 'react';

/** Tracks the current step of a session and the first result given for each step. */
export function useStepper(stepCount) {
  const [index, setIndex] = useState(0);
  const [resultsByIndex, setResultsByIndex] = useState({});

  return {
    index,
    isLast: index === stepCount - 1,
    result: resultsByIndex[index],
    results: Object.values(resultsByIndex),
    goBack: () => setIndex(index - 1),
    goForward: () => setIndex(index + 1),
    recordResult: (result) => setResultsByIndex((current) => ({ [index]: result, ...current })),
  };
}
