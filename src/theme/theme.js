import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES } from './palettes';

/** Carries the active color scheme: 'light' or 'dark'. */
export const ColorSchemeContext = createContext('light');

export function useColors() {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook that yields the StyleSheet of `defineStyles(colors)` for the active scheme. */
export function createThemedStyleSheet(defineStyles) {
  const styleSheets = {};
  const getStyleSheet = (scheme) =>
    (styleSheets[scheme] ??= StyleSheet.create(defineStyles(PALETTES[scheme])));

  return function useStyles() {
    return getStyleSheet(useContext(ColorSchemeContext));
  };
}
