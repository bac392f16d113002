import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from './metrics';
import { BROWSER_FONT_SCALE } from './typography';

const MIN_TABLET_WIDTH = 700;
const MIN_REGULAR_WIDTH = 360;
const MIN_SIDE_BY_SIDE_WIDTH = 290;

function getMargin(width) {
  if (width >= MIN_TABLET_WIDTH) {
    return 48;
  }
  return width >= MIN_REGULAR_WIDTH ? 24 : 16;
}

/**
 * Window metrics. `isWide` (two columns fit) and `isCramped` (rows must stack) compare the width
 * with the text size, so enlarged text reflows like a narrower window.
 */
export function useLayout() {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = systemFontScale * BROWSER_FONT_SCALE;
  const scaledWidth = width / Math.max(1, fontScale);
  const isCramped = scaledWidth < MIN_SIDE_BY_SIDE_WIDTH;
  const margin = getMargin(isCramped ? scaledWidth : width);

  return {
    width,
    height,
    fontScale,
    margin,
    columnWidth: Math.min(MAX_COLUMN_WIDTH, width - 2 * margin),
    isWide: width >= MIN_TABLET_WIDTH && scaledWidth >= 2 * MIN_SIDE_BY_SIDE_WIDTH,
    isCramped,
  };
}
