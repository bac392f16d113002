import { View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { createThemedStyleSheet } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const LABEL_COLORS = {
  tile: 'heading',
  card: 'heading',
  primary: 'onPrimary',
  rightFill: 'rightInk',
  note: 'accent',
};

const Chip = ({ label, icon, tone = 'tile' }) => {
  const styles = useStyles();

  return (
    <View style={[styles.chip, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={LABEL_COLORS[tone]} />}
      <AppText variant="chip" color={LABEL_COLORS[tone]} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: 30,
    paddingHorizontal: 8,
    paddingVertical: 5,
  },
  label: { flexShrink: 1 },
  tile: { backgroundColor: colors.tile },
  card: { backgroundColor: colors.card },
  primary: { backgroundColor: colors.primary },
  rightFill: { backgroundColor: colors.rightFill },
  note: { backgroundColor: colors.note },
}));

export default Chip;
