import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useReducedMotion } from '../../hooks/useMotion';
import { KEYBOARD_SCROLL_PROPS } from './scrollProps';
import { useColumnStyle } from './useColumnStyle';

/**
 * The scrolling column of a page. It scrolls to its end on every resize while `isPinnedToEnd`, and
 * on the first resize after each change of `scrollToEndKey`.
 */
const PageScroll = ({
  hasColumns,
  isBelowHeader = false,
  isPinnedToEnd = false,
  scrollToEndKey,
  ...scrollProps
}) => {
  const columnStyle = useColumnStyle(hasColumns);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const handledKeyRef = useRef(scrollToEndKey);

  const handleResize = () => {
    if (isPinnedToEnd || handledKeyRef.current !== scrollToEndKey) {
      handledKeyRef.current = scrollToEndKey;
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[columnStyle, styles.content, isBelowHeader && styles.belowHeader]}
      onContentSizeChange={handleResize}
      onLayout={handleResize}
      {...KEYBOARD_SCROLL_PROPS}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingBottom: 20, paddingTop: 20 },
  belowHeader: { paddingTop: 6 },
});

export default PageScroll;
