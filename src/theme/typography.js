import { CharisSIL_400Regular } from '@expo-google-fonts/charis-sil/400Regular';
import { CharisSIL_400Regular_Italic } from '@expo-google-fonts/charis-sil/400Regular_Italic';
import { CharisSIL_700Bold } from '@expo-google-fonts/charis-sil/700Bold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Platform } from 'react-native';

export const FONTS = {
  serif: 'CharisSIL_400Regular',
  serifItalic: 'CharisSIL_400Regular_Italic',
  serifBold: 'CharisSIL_700Bold',
  sans: 'Montserrat_600SemiBold',
};

export const FONT_SOURCES = {
  [FONTS.serif]: CharisSIL_400Regular,
  [FONTS.serifItalic]: CharisSIL_400Regular_Italic,
  [FONTS.serifBold]: CharisSIL_700Bold,
  [FONTS.sans]: Montserrat_600SemiBold,
};

// iOS and Android scale text themselves. react-native-web ignores the browser's font size.
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

// Reading text scales without limit. Display sizes have a `maxScale`, as in Dynamic Type.
function defineVariant(fontFamily, fontSize, lineHeight, { maxScale, ...style } = {}) {
  const scale = Math.min(BROWSER_FONT_SCALE, maxScale ?? Infinity);
  return {
    lineHeight,
    maxScale,
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, ...style },
  };
}

export const TEXT_VARIANTS = {
  figure: defineVariant(FONTS.serifBold, 40, 52, { maxScale: 1.3 }),
  title: defineVariant(FONTS.serifBold, 24, 32, { maxScale: 1.5 }),
  subtitle: defineVariant(FONTS.serifBold, 20, 28, { maxScale: 1.6 }),
  sentence: defineVariant(FONTS.serifItalic, 20, 30, { maxScale: 1.8 }),
  strong: defineVariant(FONTS.serifBold, 17, 24),
  body: defineVariant(FONTS.serif, 17, 26),
  small: defineVariant(FONTS.serif, 15, 22),
  button: defineVariant(FONTS.sans, 15, 20, { maxScale: 1.6 }),
  bar: defineVariant(FONTS.sans, 15, 20, { maxScale: 1.5 }),
  calendar: defineVariant(FONTS.sans, 13, 16, { maxScale: 1.4 }),
  chip: defineVariant(FONTS.sans, 12, 16),
  label: defineVariant(FONTS.sans, 12, 16, { letterSpacing: 0.8, textTransform: 'uppercase' }),
};

/** Returns the height of one line of the text `variant` at `fontScale`. */
export function getLineHeight(variant, fontScale) {
  const { lineHeight, maxScale = Infinity } = TEXT_VARIANTS[variant];
  return Math.ceil(lineHeight * Math.min(fontScale, maxScale));
}
