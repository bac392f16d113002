import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLandscapeColors } from '../../theme/landscape';
import { listSceneryShapes } from './scenery';
import { listTerrainShapes } from './terrain';
import { getTrailSegments } from './trail';

/** One band of the mountain. The trail is marked as walked up to the stage of `reachedLevel`. */
const LandscapeBand = ({ level, reachedLevel, width, height }) => {
  const colors = useLandscapeColors();
  const size = { width, height };
  const shapes = [...listTerrainShapes(level, size), ...listSceneryShapes(level, size)];
  const { incoming, outgoing } = getTrailSegments(level, size);
  const walkedTrail =
    (level <= reachedLevel ? incoming : '') + (level < reachedLevel ? outgoing : '');

  // The extra point of height hides the seam between two bands at fractional pixel densities.
  return (
    <Svg aria-hidden width={width} height={height + 1} style={styles.band}>
      {shapes.map(({ path, color, slope }, index) => (
        <Path key={index} d={path} fill={color ? colors[color] : colors.slopes[slope]} />
      ))}
      <Path d={incoming + outgoing} fill="none" stroke={colors.trailEdge} strokeWidth={13} />
      <Path d={incoming + outgoing} fill="none" stroke={colors.trail} strokeWidth={10} />
      {walkedTrail !== '' && (
        <Path d={walkedTrail} fill="none" stroke={colors.roof} strokeWidth={3.5} />
      )}
    </Svg>
  );
};

const styles = StyleSheet.create({
  band: { position: 'absolute' },
});

export default memo(LandscapeBand);
