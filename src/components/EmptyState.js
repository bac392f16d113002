import { View } from 'react-native';

import { createThemedStyleSheet } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

/** Says why there is nothing to show. `children` are the ways forward. */
const EmptyState = ({ icon, title, message, children }) => {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.emblem}>
          <Icon name={icon} size={34} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="title" color="heading" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  container: { gap: 14, paddingVertical: 24 },
  emblem: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.tile,
    borderRadius: 36,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
}));

export default EmptyState;
