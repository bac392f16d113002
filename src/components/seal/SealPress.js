import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import sealPressAnimation from '../../../assets/seal-press.json';
import { useAnimatedTarget, useReducedMotion } from '../../hooks/useMotion';
import { useServices } from '../../services/ServicesContext';
import Seal from './Seal';

const STAGE_SIZE = 200;
const SEAL_SIZE = 132;
// The time in seal-press.json at which the stamp meets the wax and covers it.
const IMPACT_TIME_MS = 400;
const ANIMATION_SIZE = { height: STAGE_SIZE, width: STAGE_SIZE };

/** Presses the seal of `badgeId`: a stamp comes down on wax and lifts to reveal the emblem. */
const SealPress = ({ badgeId }) => {
  const { LottieView } = useServices();
  const isMotionReduced = useReducedMotion();
  const opacity = useAnimatedTarget(1, { initialValue: 0, duration: 100, delay: IMPACT_TIME_MS });

  useEffect(() => {
    const timer = setTimeout(
      () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
      isMotionReduced ? 0 : IMPACT_TIME_MS,
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced]);

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={{ opacity }}>
        <Seal badgeId={badgeId} isEarned size={SEAL_SIZE} />
      </Animated.View>
      {!isMotionReduced && (
        <View testID="seal-animation" style={StyleSheet.absoluteFill}>
          <LottieView
            source={sealPressAnimation}
            autoPlay
            loop={false}
            style={ANIMATION_SIZE}
            webStyle={ANIMATION_SIZE}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { ...ANIMATION_SIZE, alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
});

export default SealPress;
