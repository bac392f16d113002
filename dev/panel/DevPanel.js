import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Touchable from '../../src/components/Touchable';
import { createThemedStyleSheet } from '../../src/theme/theme';
import { DevPanelModal } from './DevPanelModal';

/** A small handle at the top center of the bar, where no screen has a control. */
const DevPanel = (modalProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        testID="dev-panel"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.target, { top: insets.top }]}
      >
        <View style={styles.handle} />
      </Touchable>
      {isOpen && <DevPanelModal {...modalProps} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  target: { alignItems: 'center', alignSelf: 'center', position: 'absolute' },
  handle: {
    backgroundColor: colors.onBar,
    opacity: 0.45,
    borderRadius: 2,
    height: 4,
    marginTop: 1,
    width: 32,
  },
}));

export default DevPanel;
