import { Platform } from 'react-native';

/** A tap reaches its control while the keyboard is open, and a browser can scroll by keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select({ web: { tabIndex: 0 } }),
};
