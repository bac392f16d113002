import { Pressable, StyleSheet } from 'react-native';

import { useLanguage } from '../strings/useStrings';
import { MIN_TARGET_SIZE } from '../theme/metrics';

/** The base of every control: a role, a minimum target size and feedback on press. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    accessibilityLanguage={useLanguage()}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});

export default Touchable;
