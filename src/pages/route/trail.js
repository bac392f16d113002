// The route is a column of equal bands, drawn separately so that the list can virtualize them. A
// band's `level` is 0 on the valley floor, the chapter's order above it, and PEAK_LEVEL in the sky.
// Coordinates are local to a band of `{ width, height }`.

const SUMMIT_LEVEL = 17;
export const PEAK_LEVEL = SUMMIT_LEVEL + 1;
/** The y of a stage, and of the peak, as a fraction of the band's height. */
export const STAGE_Y = 0.42;

const MAX_TRAIL_SWING = 230;
const MIN_STAGE_INSET = 52;

/** Returns -1 for a stage left of the center and 1 for one on the right. */
export function getStageSide(level) {
  return level % 2 === 1 ? -1 : 1;
}

/** Returns the horizontal distance from the center to a bend of the trail. */
export function getTrailSwing(width) {
  return Math.min(MAX_TRAIL_SWING, width / 2 - MIN_STAGE_INSET);
}

export function getStagePosition(level, { width, height }) {
  const swing = getTrailSwing(width) * (level === SUMMIT_LEVEL ? 0.6 : 1);
  return { x: width / 2 + getStageSide(level) * swing, y: STAGE_Y * height };
}

/** Returns the SVG paths from the bottom of a band to its stage, and from the stage to the top. */
export function getTrailSegments(level, size) {
  const { width, height } = size;
  const center = width / 2;
  const bend = (getStageSide(level) * getTrailSwing(width)) / 2;
  const rise = 0.12 * height;

  // Both ends continue past the band along their tangent, so adjacent bands join without a seam.
  const entry = `M${center - bend} ${height + rise}L${center} ${height}C${center + bend} ${height - rise}`;
  const exit = `${center + bend} ${rise} ${center} 0L${center - bend} ${-rise}`;

  if (level === 0) {
    return {
      incoming: '',
      outgoing: `M${center} ${height + rise}C${center - bend} ${0.6 * height} ${exit}`,
    };
  }
  if (level === PEAK_LEVEL) {
    return {
      incoming: `${entry} ${center - 20} ${0.75 * height} ${center} ${STAGE_Y * height + 8}`,
      outgoing: '',
    };
  }

  const { x, y } = getStagePosition(level, size);
  return {
    incoming: `${entry} ${x} ${y + 0.32 * height} ${x} ${y}`,
    outgoing: `M${x} ${y}C${x} ${y - 0.24 * height} ${exit}`,
  };
}
