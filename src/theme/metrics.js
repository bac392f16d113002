export const RADIUS = { chip: 5, pill: 8, card: 10, dialog: 20 };
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const CARD_PADDING = 20;
export const GRID_GAP = 12;
export const MAX_COLUMN_WIDTH = 640;
export const MAX_WIDE_COLUMN_WIDTH = 1000;
export const ENTRANCE_DURATION_MS = 300;

/** Returns the style of a raised surface: a shadow in light, a hairline in dark. */
export function getSurfaceStyle(colors, background = 'card') {
  return {
    backgroundColor: colors[background],
    borderColor: colors.edge,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: `0px 2px 4px ${colors.shadow}`,
  };
}
