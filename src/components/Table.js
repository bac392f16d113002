import { View } from 'react-native';

import { createThemedStyleSheet } from '../theme/theme';
import { useLayout } from '../theme/useLayout';

/** Ruled `rows` of equal columns. With enlarged text the cells of a row flow and wrap instead. */
const Table = ({ rows, renderCell }) => {
  const styles = useStyles();
  const { isCramped } = useLayout();

  return (
    <View>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex > 0 && styles.ruledRow, isCramped && styles.wrappingRow]}
        >
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={isCramped ? styles.flowingCell : styles.cell}>
              {renderCell(cell, rowIndex, columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyleSheet((colors) => ({
  row: { alignItems: 'center', columnGap: 10, flexDirection: 'row', paddingVertical: 7 },
  ruledRow: { borderTopColor: colors.rule, borderTopWidth: 1 },
  wrappingRow: { columnGap: 20, flexWrap: 'wrap' },
  cell: { flex: 1 },
  flowingCell: { maxWidth: '100%' },
}));

export default Table;
