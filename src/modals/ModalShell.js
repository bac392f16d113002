import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import FadeIn from '../components/FadeIn';
import IconButton from '../components/IconButton';
import { KEYBOARD_SCROLL_PROPS } from '../components/page/scrollProps';
import { useStrings } from '../strings/useStrings';
import { CARD_PADDING, getSurfaceStyle, RADIUS } from '../theme/metrics';
import { createThemedStyleSheet } from '../theme/theme';

/** The shell of every dialog; it is open while mounted. Back, the scrim and the cross call `onClose`. */
const ModalShell = ({ title, onClose, children }) => {
  const styles = useStyles();
  const strings = useStrings().common;
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.area, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <FadeIn style={styles.panel}>
            <View style={styles.header}>
              <AppText
                role="heading"
                aria-level={2}
                variant="subtitle"
                color="heading"
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={strings.close} color="muted" onPress={onClose} />
            </View>
            <ScrollView contentContainerStyle={styles.content} {...KEYBOARD_SCROLL_PROPS}>
              {children}
            </ScrollView>
          </FadeIn>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  area: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: 12 },
  panel: {
    ...getSurfaceStyle(colors),
    borderRadius: RADIUS.dialog,
    maxHeight: '100%',
    maxWidth: 480,
    width: '100%',
    zIndex: 1,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    paddingTop: 10,
  },
  title: { flex: 1 },
  content: { gap: 12, padding: CARD_PADDING, paddingTop: 6 },
}));

export default ModalShell;
