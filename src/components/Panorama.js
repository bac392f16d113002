import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLandscapeColors } from '../theme/landscape';
import { RADIUS } from '../theme/metrics';

const TRAIL = 'M120 152C200 142 250 132 214 122S140 112 176 98 226 88 200 74 184 50 196 30';

/** The app's picture: a path from the valley, past a hut, to the summit. */
const Panorama = () => {
  const colors = useLandscapeColors();
  const shapes = [
    [colors.sky, 'M0 0h360v150H0z'],
    [colors.sun, 'M300 20a15 15 0 1 0 .01 0z'],
    [colors.farRange, 'M0 92 44 52l30 26 32-38 50 56 96-30 22 14 34-26 52 44v52H0z'],
    [colors.nearRange, 'M70 150 150 66l12 6 34-46 40 50 12-4 70 78z'],
    [colors.snow, 'M196 26l28 35-13-4-8 11-10-12-14 8-7-6z'],
    [colors.slopes[5], 'M0 112q70-22 150 0t210-10v48H0z'],
    [colors.slopes[1], 'M0 134q90-16 180 0t180-8v24H0z'],
    [
      colors.fir,
      'M30 96l9 24H21zM48 100l8 22H40zM66 92l10 26H56zM316 98l9 24h-18zM334 92l10 26h-20z',
    ],
    [colors.timber, 'M250 106h22v12h-22z'],
    [colors.roof, 'M246 107l15-10 15 10zM195 27V9l15 4.5-13 4.5v9z'],
  ];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg height="100%" width="100%" viewBox="0 0 360 150">
        {shapes.map(([fill, path]) => (
          <Path key={path} d={path} fill={fill} />
        ))}
        <Path d={TRAIL} fill="none" stroke={colors.trail} strokeLinecap="round" strokeWidth={4} />
        <Path d={TRAIL} fill="none" stroke={colors.roof} strokeDasharray="3 4" strokeWidth={1.4} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { aspectRatio: 360 / 150, borderRadius: RADIUS.card, overflow: 'hidden', width: '100%' },
});

export default Panorama;
