import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS } from '../theme/metrics';
import { createThemedStyleSheet } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A success or failure message, told by icon and words as well as by color. */
const Notice = ({ message, isSuccess = false }) => {
  const styles = useStyles();
  const color = isSuccess ? 'rightInk' : 'wrongInk';
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.notice, isSuccess ? styles.success : styles.failure]}>
      <Icon name={isSuccess ? 'checkmark-circle' : 'close-circle'} color={color} />
      <AppText variant="strong" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  notice: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: 10,
    padding: 12,
  },
  success: { backgroundColor: colors.rightFill },
  failure: { backgroundColor: colors.wrongFill },
  message: { flex: 1 },
}));

export default Notice;
