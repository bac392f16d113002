import { createContext, useContext } from 'react';

export const WordLookupContext = createContext(null);

/** Returns `showLookup({ text, sentence })`, which explains a word above the current screen. */
export function useWordLookup() {
  return useContext(WordLookupContext);
}
