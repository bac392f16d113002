import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import AppText from './AppText';

const BASE_SIZE = 112;
const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 9 };

/** A ring that is filled clockwise to `fraction`, around `text` and `caption`. */
const Ring = ({ fraction, text, caption, label }) => {
  const colors = useColors();
  const size = BASE_SIZE * Math.min(1.8, Math.max(1, useLayout().fontScale));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { height: size, width: size }]}
    >
      <Svg height={size} width={size} viewBox="0 0 100 100" style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.tile} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.meter}
            strokeDasharray={[Math.min(1, fraction) * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <AppText variant="strong" color="heading">
        {text}
      </AppText>
      <AppText variant="chip" color="muted">
        {caption}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});

export default Ring;
