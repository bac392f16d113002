import { FlatList, StyleSheet, View } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from './scrollProps';
import { useColumnStyle } from './useColumnStyle';

const Separator = () => <View style={styles.separator} />;

/** The virtualized column of a page, for rows of varying height. */
const PageList = ({ header, hasColumns, isBelowHeader = false, ...listProps }) => (
  <FlatList
    contentContainerStyle={[
      useColumnStyle(hasColumns),
      styles.content,
      isBelowHeader && styles.belowHeader,
    ]}
    initialNumToRender={7}
    maxToRenderPerBatch={4}
    windowSize={7}
    ItemSeparatorComponent={Separator}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={styles.header}
    {...KEYBOARD_SCROLL_PROPS}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { paddingBottom: 20, paddingTop: 20 },
  belowHeader: { paddingTop: 10 },
  header: { gap: 16, marginBottom: 16 },
  separator: { height: 10 },
});

export default PageList;
