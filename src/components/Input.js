import { useContext } from 'react';
import { TextInput } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { ColorSchemeContext, createThemedStyleSheet, useColors } from '../theme/theme';
import { TEXT_VARIANTS } from '../theme/typography';

/** A text input. Keyboards do not know Romansh, so corrections are off unless a prop enables them. */
const Input = ({ style, ...inputProps }) => {
  const styles = useStyles();

  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={useColors().muted}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  input: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    color: colors.ink,
    fontFamily: TEXT_VARIANTS.body.style.fontFamily,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  multiline: { height: 130, textAlignVertical: 'top' },
}));

export default Input;
