import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useLanguage } from '../strings/useStrings';
import { createThemedStyleSheet } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

/** `variant` is a key of TEXT_VARIANTS and `color` a palette token. */
const AppText = ({ variant = 'body', color = 'ink', isCentered = false, style, ...textProps }) => {
  const language = useLanguage();
  const colorStyles = useColorStyles();

  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
};

const useColorStyles = createThemedStyleSheet((colors) =>
  mapValues(colors, (color) => ({ color })),
);

const styles = StyleSheet.create({
  ...mapValues(TEXT_VARIANTS, (variant) => ({ ...variant.style, maxWidth: '100%' })),
  centered: { textAlign: 'center' },
});

export default memo(AppText);
