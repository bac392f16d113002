import { Animated } from 'react-native';

import { useAnimatedTarget } from '../hooks/useMotion';
import { ENTRANCE_DURATION_MS } from '../theme/metrics';

const FadeIn = ({ style, children }) => {
  const progress = useAnimatedTarget(1, { initialValue: 0, duration: ENTRANCE_DURATION_MS });
  const interpolate = (outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <Animated.View
      style={[
        style,
        { opacity: interpolate([0.4, 1]), transform: [{ translateY: interpolate([8, 0]) }] },
      ]}
    >
      {children}
    </Animated.View>
  );
};

export default FadeIn;
