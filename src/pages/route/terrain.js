// The ground and sky of a band. A shape is `{ path }` with a `color` token or a `slope` index.

import { getStageSide, PEAK_LEVEL, STAGE_Y } from './trail';

const FIRST_ROCK_LEVEL = 12;

// Above the slopes the mountain narrows against the sky. Each layer is a color and a polygon of
// "x,y" fractions of the band. A polygon's top edge continues the bottom edge of the band above.
const PEAK_LAYERS = {
  [PEAK_LEVEL]: [
    ['sky', '0,0 1,0 1,1 0,1'],
    ['farRange', '0,.9 .12,.68 .25,.86 .5,1 .64,.85 .77,.66 .88,.84 1,.72 1,1 0,1'],
    ['snow', `.24,1 .35,.68 .39,.71 .5,${STAGE_Y} .62,.72 .66,.7 .76,1`],
    ['snowShade', `.5,${STAGE_Y} .62,.72 .66,.7 .76,1 .6,1 .56,.8 .57,.72`],
  ],
  17: [
    ['farRange', '0,0 1,0 1,1 0,1'],
    ['nearRange', '0,.2 .1,.42 .25,.3 .75,.5 .9,.15 1,.4 1,1 0,1'],
    ['snow', '.24,0 .76,0 .8,.3 .85,.34 .93,1 .07,1 .13,.52 .18,.46'],
    ['snowShade', '.6,0 .76,0 .8,.3 .85,.34 .93,1 .72,1 .74,.7 .64,.4'],
  ],
  16: [
    ['nearRange', '0,0 1,0 1,1 0,1'],
    ['snow', '.07,0 .93,0 .97,.3 1,.34 1,1 0,1 0,.4 .03,.36'],
    ['snowShade', '.72,0 .93,0 .97,.3 1,.34 1,1 .93,.72 .8,.5 .82,.3'],
  ],
};

export const hasSky = (level) => level in PEAK_LAYERS;

function drawPolygon(points, { width, height }) {
  const coordinates = points.split(' ').map((point) => {
    const [x, y] = point.split(',');
    return `${x * width} ${y * (height + 1)}`;
  });
  return `M${coordinates.join('L')}z`;
}

function drawRidge(level, size) {
  if (level >= FIRST_ROCK_LEVEL) {
    const crest =
      getStageSide(level) < 0
        ? '0,.02 .18,.18 .34,.04 .55,.22 .74,.06 1,.26'
        : '0,.24 .14,.06 .3,.2 .52,.03 .8,.2 1,.02';
    return drawPolygon(`${crest} 1,1 0,1`, size);
  }
  const { width, height } = size;
  const [left, right] = getStageSide(level) < 0 ? [4, 44] : [44, 4];
  return `M0 ${left}C${0.3 * width} ${left - 8} ${0.6 * width} ${right + 14} ${width} ${right}V${height + 1}H0z`;
}

function drawRiver({ width, height }) {
  const drawBank = (sign) =>
    `q${(sign * width) / 4} ${-14 * sign} ${(sign * width) / 2} 0t${(sign * width) / 2} 0`;
  return `M0 ${0.74 * height}${drawBank(1)}v22${drawBank(-1)}z`;
}

/** Returns the shapes back to front. The slope of the band above shows behind this band's ridge. */
export function listTerrainShapes(level, size) {
  if (hasSky(level)) {
    return PEAK_LAYERS[level].map(([color, points]) => ({
      color,
      path: drawPolygon(points, size),
    }));
  }
  return [
    { slope: level + 1, path: drawPolygon('0,0 1,0 1,.4 0,.4', size) },
    { slope: level, path: drawRidge(level, size) },
    ...(level === 0 ? [{ color: 'water', path: drawRiver(size) }] : []),
  ];
}
