import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The pill in the top bar's right slot. */
const BarAction = ({ icon, label, onPress }) => {
  const styles = useStyles();
  const { isCramped } = useLayout();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} color="onBar" />
        {!isCramped && (
          <AppText variant="chip" color="onBar">
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  target: { justifyContent: 'center', paddingHorizontal: 8 },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.pill,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 10,
  },
}));

export default BarAction;
