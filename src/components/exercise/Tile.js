import { View } from 'react-native';

import { useStrings } from '../../strings/useStrings';
import { getSurfaceStyle, MIN_TARGET_SIZE } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const TEXT_COLORS = {
  idle: 'ink',
  selected: 'ink',
  right: 'rightInk',
  wrong: 'wrongInk',
  inactive: 'onIdle',
};
const VERDICT_ICONS = { right: 'checkmark-circle', wrong: 'close-circle' };

/** An answer. `state` is a key of TEXT_COLORS. */
const Tile = ({
  label,
  state = 'idle',
  isRomansh = false,
  isCompact = false,
  ...touchableProps
}) => {
  const styles = useStyles();
  const strings = useStrings().exercise;
  const icon = VERDICT_ICONS[state];

  return (
    <Touchable
      testID="tile"
      aria-label={[label, strings.tileStates[state]].filter(Boolean).join(', ')}
      style={[styles.tile, styles[state], isCompact && styles.compact]}
      {...touchableProps}
    >
      <AppText
        lang={isRomansh ? 'rm' : undefined}
        variant={isRomansh ? 'strong' : 'body'}
        color={TEXT_COLORS[state]}
        isCentered
      >
        {label}
      </AppText>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={TEXT_COLORS[state]} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  tile: {
    ...getSurfaceStyle(colors, 'tile'),
    borderWidth: 2,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 8,
    paddingVertical: 8,
  },
  compact: { flexGrow: 0, maxWidth: '100%', minHeight: MIN_TARGET_SIZE },
  selected: { backgroundColor: colors.card, borderColor: colors.primary },
  right: { backgroundColor: colors.rightFill },
  wrong: { backgroundColor: colors.wrongFill },
  inactive: { backgroundColor: colors.idle },
  icon: {
    backgroundColor: colors.page,
    borderRadius: 10,
    position: 'absolute',
    right: -7,
    top: -7,
  },
}));

export default Tile;
