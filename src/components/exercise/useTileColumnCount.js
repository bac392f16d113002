import { GRID_GAP } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

// Estimated from the tile's 17-point serif, and its padding and border.
const LETTER_WIDTH = 9.2;
const TILE_INSET = 20;

/** Returns 2, or 1 when the longest word of `labels` would break inside a half-width tile. */
export function useTileColumnCount(labels) {
  const { columnWidth, fontScale } = useLayout();
  const wordLengths = labels.flatMap((label) => label.split(/[ -]/)).map((word) => word.length);
  const requiredWidth = Math.max(...wordLengths) * LETTER_WIDTH * fontScale + TILE_INSET;
  return requiredWidth <= (columnWidth - GRID_GAP) / 2 ? 2 : 1;
}
