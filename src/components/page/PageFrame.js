import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../strings/useStrings';
import { createThemedStyleSheet } from '../../theme/theme';
import IconButton from '../IconButton';
import TabBar from './TabBar';
import TopBar from './TopBar';
import { useColumnStyle } from './useColumnStyle';

const EXIT_ICONS = { back: 'arrow-back', close: 'close' };

/**
 * The chrome of every screen: top bar, safe areas, keyboard avoidance and a pinned `footer`. A page
 * with a `tab` name has the tab bar. Any other has the `exit` control 'back', 'close' or null.
 */
const PageFrame = ({
  title,
  tab,
  exit = tab ? null : 'back',
  onExit,
  action,
  footer,
  children,
}) => {
  const styles = useStyles();
  const strings = useStrings().common;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();

  const exitButton = exit && (
    <IconButton
      icon={EXIT_ICONS[exit]}
      label={strings[exit]}
      color="onBar"
      onPress={onExit ?? navigation.goBack}
    />
  );

  return (
    <View
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
        !tab && { paddingBottom: insets.bottom },
      ]}
    >
      <TopBar title={title} leading={exitButton} action={action} />
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.body}>
        {children}
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
      {tab && <TabBar activeTab={tab} />}
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  page: { backgroundColor: colors.page, flex: 1 },
  body: { flex: 1 },
  footer: { gap: 8, paddingVertical: 12 },
}));

export default PageFrame;
