import { StyleSheet, View } from 'react-native';

import { useLayout } from '../theme/useLayout';

/** Sets `left` and `right` side by side in a wide window, and stacks them otherwise. */
const Columns = ({ left, right }) => {
  const { isWide } = useLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 24 },
  column: { gap: 16 },
  wideColumn: { flex: 1 },
});

export default Columns;
