import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';
import AppText from '../AppText';

const TopBar = ({ title, leading, action }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="banner" style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.row, !leading && styles.rowWithoutLeading]}>
        {leading}
        <View style={styles.pill}>
          <AppText role="heading" aria-level={1} variant="bar" color="onBar">
            {title}
          </AppText>
        </View>
        {action}
      </View>
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  bar: { backgroundColor: colors.bar },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
  rowWithoutLeading: { paddingLeft: 12 },
  pill: {
    backgroundColor: colors.pill,
    borderRadius: RADIUS.pill,
    flexShrink: 1,
    marginRight: 'auto',
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));

export default TopBar;
