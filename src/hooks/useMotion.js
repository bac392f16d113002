import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const ReducedMotionContext = createContext(false);

export function useReducedMotion() {
  return useContext(ReducedMotionContext);
}

/** Returns an Animated.Value that eases to `target`, or jumps to it under reduced motion. */
export function useAnimatedTarget(target, { initialValue = target, duration, delay = 0 }) {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return undefined;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      isInteraction: false,
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [delay, duration, isMotionReduced, target, value]);

  return value;
}
