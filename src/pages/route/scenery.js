import { SPRITES } from './sprites';
import { hasSky } from './terrain';
import { getStageSide, getTrailSwing, STAGE_Y } from './trail';

// One row a level, of `[sprite, x, y]`. x is a multiple of the trail's swing, positive away from the
// band's stage; y is a fraction of the band's height.
// prettier-ignore
const PLACEMENTS = [
  [['church', -0.85, 0.62], ['house', -0.3, 0.5], ['house', 0.75, 0.56], ['smallFir', 1.15, 0.5], ['smallFir', -1.25, 0.56]],
  [['signpost', -0.95, 0.98], ['house', 1.1, 0.97], ['cow', 0.55, 0.93], ['smallFir', -1.22, 0.98]],
  [['cow', 0.5, 0.92], ['house', 1.05, 0.97], ['smallFir', -1.2, 0.99]],
  [['fir', 1.2, 1], ['smallFir', 0.9, 0.97], ['house', -1.1, 1]],
  [['fir', 0.7, 1], ['smallFir', 1, 0.96], ['fir', 1.25, 1], ['smallFir', -1.2, 0.99]],
  [['fir', 0.6, 1], ['fir', 0.92, 0.99], ['fir', 1.24, 1], ['fir', -1.22, 1], ['smallFir', -0.95, 1]],
  [['smallFir', 0.65, 0.96], ['fir', 0.95, 1], ['fir', 1.25, 0.99], ['fir', -1.2, 1]],
  [['smallFir', 1.2, 0.98], ['cow', 0.7, 0.93], ['smallFir', -1.2, 0.99]],
  [['signpost', -1.15, 0.98], ['cow', 0.6, 0.92], ['cow', 1.1, 0.96]],
  [['hut', 0.95, 1], ['boulder', -1.15, 0.97], ['smallFir', 0.45, 0.96]],
  [['tarn', 0.9, 0.94], ['boulder', -1.15, 0.97]],
  [['signpost', -1.15, 0.98], ['boulder', 1.15, 0.97], ['ibex', 0.7, 0.96]],
  [['crag', 1.05, 1], ['boulder', -1.15, 0.97]],
  [['ibex', 1.05, 0.96], ['boulder', 0.6, 0.94], ['crag', -1.15, 1]],
  [['crag', 1.05, 1], ['drift', -1.05, 0.97]],
  [['boulder', 0.9, 0.94], ['crag', -1.15, 1]],
  [['drift', 0.8, 0.94]],
  [],
  [['stars', 0.85, 0.25], ['stars', -0.5, 0.2], ['sun', -0.95, 0.42], ['cloud', 0.85, 0.5], ['flag', 0, STAGE_Y]],
];

// A wide window repeats the last two sprites of a row at these offsets.
const MARGIN_OFFSETS = [-2.05, -1.65, 1.7, 2.1];

/** Returns the trees, buildings and animals of a band as `{ color, path }` shapes. */
export function listSceneryShapes(level, { width, height }) {
  const marginPlacements = (hasSky(level) ? [] : MARGIN_OFFSETS).map((offset, index) => {
    const [name] = PLACEMENTS[level].at(-1 - (index % 2));
    return [name, offset, 0.55 + 0.1 * ((index + level) % 4)];
  });

  return [...PLACEMENTS[level], ...marginPlacements].flatMap(([name, offset, y]) => {
    const x = width / 2 - getStageSide(level) * offset * getTrailSwing(width);
    const layers = x > 0 && x < width ? SPRITES[name] : [];
    return layers.map(([color, path]) => ({ color, path: `M${x} ${y * height}${path}` }));
  });
}
