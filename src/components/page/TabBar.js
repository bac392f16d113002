import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../strings/useStrings';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyleSheet } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const TAB_ICONS = { Home: 'home', Route: 'trail-sign', Dictionary: 'book', Language: 'library' };

const TabBar = ({ activeTab }) => {
  const styles = useStyles();
  const strings = useStrings().tabs;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isCramped } = useLayout();

  // Home is the root of the stack and at most one other tab is above it, so Back leads Home.
  const openTab = (name) => {
    if (name === 'Home') {
      navigation.popTo(name);
    } else if (activeTab === 'Home') {
      navigation.navigate(name);
    } else if (name !== activeTab) {
      navigation.replace(name);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TAB_ICONS).map(([name, icon]) => {
        const isActive = name === activeTab;
        const color = isActive ? 'heading' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={strings[name]}
            aria-selected={isActive}
            accessibilityLargeContentTitle={strings[name]}
            accessibilityShowsLargeContentViewer
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <View style={[styles.icon, isActive && styles.activeIcon]}>
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
            </View>
            {!isCramped && (
              <AppText variant="chip" color={color}>
                {strings[name]}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2, maxWidth: 160, paddingVertical: 7 },
  icon: { borderRadius: RADIUS.pill, paddingHorizontal: 16, paddingVertical: 3 },
  activeIcon: { backgroundColor: colors.tile },
}));

export default memo(TabBar);
