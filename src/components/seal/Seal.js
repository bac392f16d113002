import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../theme/theme';
import { EMBLEMS } from './emblems';

const WAX_OUTLINE =
  'M50 4C58 1 64 7 71 9S85 13 87 22 96 35 96 44 99 58 93 66 90 81 80 85 68 96 57 96 42 99 34 93 18 90 14 80 4 68 4 57 1 42 7 34 10 18 20 14 30 5 38 5 45 6 50 4Z';

/** The wax seal of a badge, grey until `isEarned`. Its container carries the accessible name. */
const Seal = ({ badgeId, isEarned, size }) => {
  const colors = useColors();
  const wax = isEarned ? colors.wax : colors.idle;
  const shade = isEarned ? colors.waxShade : colors.idleShade;
  const relief = isEarned ? colors.onWax : colors.onIdle;

  return (
    <Svg aria-hidden height={size} width={size} viewBox="0 0 100 100">
      <Path
        d={WAX_OUTLINE}
        fill={wax}
        stroke={isEarned ? colors.accent : shade}
        strokeWidth={1.5}
      />
      <Circle cx={50} cy={50} r={34} fill="none" stroke={shade} strokeWidth={4} />
      <Path
        d={EMBLEMS[badgeId]}
        fill="none"
        stroke={relief}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={1.5}
        transform="translate(29 29) scale(1.75)"
      />
    </Svg>
  );
};

export default Seal;
