import { memo } from 'react';
import { Animated, View } from 'react-native';

import { useAnimatedTarget } from '../hooks/useMotion';
import { createThemedStyleSheet } from '../theme/theme';
import AppText from './AppText';

const FILL_DURATION_MS = 500;

const ProgressBar = ({ label, value, max, style }) => {
  const styles = useStyles();
  const fraction = useAnimatedTarget(value / max, { duration: FILL_DURATION_MS });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.row, style]}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, { transform: [{ scaleX: fraction }] }]} />
      </View>
      <AppText variant="chip" color="muted">{`${value} / ${max}`}</AppText>
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  track: { backgroundColor: colors.tile, borderRadius: 4, flex: 1, height: 8, overflow: 'hidden' },
  fill: { backgroundColor: colors.meter, flex: 1, transformOrigin: 'left' },
}));

export default memo(ProgressBar);
