import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Card from './Card';

// Below the top bar, where neither the keyboard nor a pinned button is in the way.
const TOP_OFFSET = 58;

const Toast = ({ message, detail }) => {
  const insets = useSafeAreaInsets();
  useAnnouncement(`${message} ${detail}`);

  return (
    <View style={[styles.layer, { top: insets.top + TOP_OFFSET }]}>
      <Card testID="toast" role="alert" tone="primary" style={styles.toast}>
        <AppText variant="strong" color="onPrimary">
          {message}
        </AppText>
        {detail !== '' && (
          <AppText variant="small" color="onPrimary">
            {detail}
          </AppText>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { alignItems: 'center', left: 16, pointerEvents: 'none', position: 'absolute', right: 16 },
  toast: { gap: 2, maxWidth: 480, paddingHorizontal: 16, paddingVertical: 12, width: '100%' },
});

export default Toast;
