import { createContext, useContext } from 'react';

import { getStrings } from './getStrings';

/** Carries the meaning language, which is also the language of the interface. */
export const LanguageContext = createContext('en');

export function useLanguage() {
  return useContext(LanguageContext);
}

export function useStrings() {
  return getStrings(useLanguage());
}
