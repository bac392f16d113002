import { StyleSheet, View } from 'react-native';

/** A horizontal group that wraps when its content is too wide. */
const Row = ({ isSpread = false, style, ...viewProps }) => (
  <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});

export default Row;
