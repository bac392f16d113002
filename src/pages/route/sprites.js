// Scenery as layers of `[color token, relative SVG path]`. The origin is the center of the base.

// One side of a fir from its tip: three tiers, as [dx, dy] steps.
const FIR_STEPS = [
  [1.5, 3],
  [-0.75, 0],
  [1.5, 3],
  [-0.75, 0],
  [1.5, 3],
  [-3, 0],
];

function createFir(size) {
  const drawSide = (sign) =>
    `m0 ${-10 * size}l${FIR_STEPS.map(([dx, dy]) => `${sign * dx * size} ${dy * size}`).join(' ')}z`;
  return [
    ['timberShade', `m-1.5 0h3v${-size}h-3z`],
    ['fir', drawSide(-1)],
    ['firShade', drawSide(1)],
  ];
}

export const SPRITES = {
  fir: createFir(5),
  smallFir: createFir(3.5),
  house: [
    ['wall', 'm-17 0v-12h34v12z'],
    ['timber', 'm-17-12v-9l17-13 17 13v9z'],
    ['timberShade', 'm-22-19l22-18 22 18-2 3-20-16-20 16z'],
    ['window', 'm-11-3v-6h6v6zm16 0v-6h6v6zm-8-13v-6h6v6z'],
  ],
  church: [
    ['wall', 'm-24 0v-52h16v32h34v20z'],
    ['roof', 'm-26-52l10-28 10 28zm18 32v-14h28l9 14z'],
    ['window', 'm-18-38v-8h4v8zm18 32v-8h4v8zm12 0v-8h4v8zm-31 6v-10h6v10z'],
  ],
  hut: [
    ['rockShade', 'm14-44v-18h8v24z'],
    ['rock', 'm-34 0v-14h68v14z'],
    ['timber', 'm-34-14v-18l34-24 34 24v18z'],
    ['roof', 'm-43-29l43-32 43 32-3 5-40-29-40 29z'],
    ['timberShade', 'm-6 0v-22h12v22z'],
    ['wall', 'm-27-17v-12h14v12zm40 0v-12h14v12zm-19-16v-11h12v11z'],
    ['window', 'm-25-19v-8h10v8zm40 0v-8h10v8zm-19-16v-7h8v7z'],
  ],
  cow: [
    ['timber', 'm-14 0v-16q0-3 3-3h20l4-3h5l4 7-2 2-7-1-2 6v8h-3v-7h-18v7z'],
    ['wall', 'm-7-19h9q1 8-5 7t-4-7zm20-3l1-4 2 4z'],
  ],
  ibex: [
    ['timberShade', 'm-13 0l1-16q0-3 3-3h15l3-7h5l5 5-1 2-5-1-3 10v10h-2l-2-9h-14l-3 9z'],
    ['timberShade', 'm13-26q-2-16-18-10 12-2 15 10z'],
  ],
  boulder: [
    ['rock', 'm-18 0l5-13 12-6 13 7 6 12z'],
    ['rockShade', 'm-1-19l13 7 6 12h-15z'],
  ],
  crag: [
    ['rock', 'm-32 0l14-30 7 6 11-26 14 26 6-4 12 28z'],
    ['rockShade', 'm0-50l14 26 6-4 12 28h-28l-6-26z'],
    ['snow', 'm0-50l8 15-6-2-4 5-5-2z'],
  ],
  signpost: [
    ['timberShade', 'm-1.5 0v-34h3v34z'],
    ['wall', 'm-10-32h20l6 4.5-6 4.5h-20z'],
    ['roof', 'm-10-29h24l2 1.5-2 1.5h-24z'],
  ],
  tarn: [['water', 'm-42-6q4-12 34-12t46 6-12 14-50 2-18-10z']],
  drift: [['snowShade', 'm-34 0q20-16 40-8t28 8z']],
  flag: [
    ['timberShade', 'm-1.5 4v-50h3v50z'],
    ['roof', 'm1.5-46h24v24h-24z'],
    ['wall', 'm11-42h5v5.5h5.5v5h-5.5v5.5h-5v-5.5h-5.5v-5h5.5z'],
  ],
  cloud: [['cloud', 'm-30 0a9 9 0 0 1 3-18 14 14 0 0 1 27-4 11 11 0 0 1 19 6 8 8 0 0 1 4 16z']],
  sun: [['sun', 'm0 0a20 20 0 1 1 .01 0z']],
  stars: [['star', 'm0 0h2v2h-2zm34-22h2v2h-2zm-70-10h2v2h-2zm22 48h2v2h-2zm66 6h2v2h-2z']],
};
