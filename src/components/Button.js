import { ActivityIndicator } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { createThemedStyleSheet, useColors } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'heading',
  danger: 'wrongInk',
  disabled: 'onIdle',
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  disabled,
  isBusy,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const appearance = disabled && !isBusy ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={Boolean(disabled || isBusy)}
      style={[styles.button, styles[appearance], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-label={label} color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderColor: colors.outline },
  danger: { borderColor: colors.wrongInk },
  disabled: { backgroundColor: colors.idle },
  label: { flexShrink: 1 },
}));

export default Button;
