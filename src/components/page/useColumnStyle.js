import { MAX_COLUMN_WIDTH, MAX_WIDE_COLUMN_WIDTH } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

/** Returns the style of the page's centered column. `hasColumns` widens it for two columns. */
export function useColumnStyle(hasColumns = false) {
  const { margin, isWide } = useLayout();
  const contentWidth = hasColumns && isWide ? MAX_WIDE_COLUMN_WIDTH : MAX_COLUMN_WIDTH;

  return {
    alignSelf: 'center',
    maxWidth: contentWidth + 2 * margin,
    paddingHorizontal: margin,
    width: '100%',
  };
}
