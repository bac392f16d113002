import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Chip from '../../components/Chip';
import { USE_NATIVE_DRIVER, useReducedMotion } from '../../hooks/useMotion';
import { useStrings } from '../../strings/useStrings';
import { getSwipeGrade, SWIPE_ICONS } from './swipe';

const ACTIVATION_OFFSETS = [-12, 12];

/** Drags its children and grades on release. Children taller than the viewport scroll vertically. */
const SwipeArea = ({ isEnabled, viewportHeight, onGrade, children }) => {
  const strings = useStrings().flashcards;
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.ValueXY());
  const [height, setHeight] = useState(0);
  const [pendingGrade, setPendingGrade] = useState(null);
  const isScrollable = height > viewportHeight;

  const resetOffset = ({ isAnimated }) => {
    const toValue = { x: 0, y: 0 };
    setPendingGrade(null);
    if (isAnimated) {
      Animated.spring(offset, { toValue, useNativeDriver: USE_NATIVE_DRIVER }).start();
    } else {
      offset.setValue(toValue);
    }
  };

  const pan = Gesture.Pan()
    .withTestId('grade-swipe')
    .runOnJS(true)
    .enabled(isEnabled)
    .onUpdate((event) => {
      offset.setValue({ x: event.translationX, y: event.translationY });
      setPendingGrade(getSwipeGrade(event));
    })
    .onEnd((event, wasCompleted) => {
      const grade = wasCompleted && getSwipeGrade(event);
      resetOffset({ isAnimated: !grade && !isMotionReduced });
      if (grade) {
        onGrade(grade);
      }
    });
  if (isScrollable) {
    pan.activeOffsetX(ACTIVATION_OFFSETS).failOffsetY(ACTIVATION_OFFSETS);
  }

  return (
    <GestureDetector gesture={pan} touchAction={isScrollable ? 'pan-y' : 'none'}>
      <Animated.View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.area, { transform: offset.getTranslateTransform() }]}
      >
        {children}
        {pendingGrade && (
          <View testID="swipe-preview" style={styles.preview}>
            <Chip
              tone="primary"
              icon={SWIPE_ICONS[pendingGrade]}
              label={strings.grades[pendingGrade]}
            />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  preview: { alignSelf: 'center', position: 'absolute', top: '25%', transform: [{ scale: 1.6 }] },
});

export default SwipeArea;
