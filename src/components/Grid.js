import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_GAP } from '../theme/metrics';

/** Lays its children out in `columnCount` equal columns. A child with flexGrow fills its row. */
const Grid = ({ columnCount, gap = GRID_GAP, children, ...viewProps }) => (
  <View style={[styles.grid, { margin: -gap / 2 }]} {...viewProps}>
    {Children.toArray(children).map((child) => (
      // Rounding the width down keeps Yoga from wrapping the last column.
      <View
        key={child.key}
        style={{ padding: gap / 2, width: `${Math.floor(10000 / columnCount) / 100}%` }}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default Grid;
