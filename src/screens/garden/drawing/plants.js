import { around, dots, leaf, paired, rosette, seeds, times } from './pen.js';

/** @typedef {import('./pen.js').Stroke[]} Figure */
/** @typedef {import('./pen.js').Pigment} Pigment */

const PALM_TOP = -50;

/**
 * A feathered frond that leaves the palm's top in one direction and droops.
 * @param {number} turns
 * @param {number} length
 */
function frond(turns, length) {
  const STEPS = 9;
  const droop = Math.min(turns * 1.3, 0.2);
  const edges = /** @type {string[][]} */ ([[], []]);
  let [x, y] = [0, PALM_TOP];
  for (let step = 1; step <= STEPS; step += 1) {
    const heading = turns + (droop * step) / STEPS;
    const leaflet = 1 + 5.4 * Math.sin((Math.PI * step) / (STEPS + 0.5));
    edges.forEach((edge, side) => {
      const turn = side ? 1 : -1;
      edge.push(
        around(x, y, 0.5, heading + turn / 4).join(' '),
        around(x, y, leaflet, heading + turn * 0.085).join(' '),
      );
    });
    [x, y] = around(x, y, length / STEPS, heading);
  }
  return `M${[...edges[0], `${x} ${y}`, ...edges[1].reverse()].join('L')}Z`;
}

/** @type {Figure} */
export const PALM = [
  { d: `M-3.2 0Q-1.6 -8 -1.5 ${PALM_TOP}L1.5 ${PALM_TOP}Q1.6 -8 3.2 0Z`, fill: 'bark' },
  {
    d: times(9, (ring) => `M-1.4 ${-5 - ring * 4.4}L0 ${-3.6 - ring * 4.4}L1.4 ${-5 - ring * 4.4}`).join(''),
    stroke: 'gilt',
    width: 0.45,
  },
  { d: paired(frond(0.07, 28) + frond(0.175, 27)) + frond(0, 24), fill: 'leaf', stroke: 'paleLeaf', width: 0.25 },
  {
    d: paired(frond(0.033, 26) + frond(0.115, 29) + frond(0.26, 21)),
    fill: 'cypress',
    stroke: 'paleLeaf',
    width: 0.25,
  },
  { d: paired(dots(seeds(3.6, PALM_TOP + 6.5, 2.6, 6))), stroke: 'gold', width: 1.7 },
];

const FLAME = 'M0 -4C-12 -8 -8 -34 -2 -52Q0 -59 3 -63Q2 -57 3 -51C9 -32 11 -8 0 -4Z';

/** @type {Figure} */
export const CYPRESS = [
  { d: 'M0 0L0 -6', stroke: 'bark', width: 2.2 },
  { d: FLAME, fill: 'cypress', stroke: 'deepLeaf' },
  {
    d: times(7, (tier) =>
      paired(`M0.4 ${-8 - tier * 6}Q${5 - tier * 0.55} ${-10 - tier * 6} ${5.2 - tier * 0.62} ${-16 - tier * 5.7}`),
    ).join(''),
    stroke: 'paleLeaf',
    width: 0.4,
  },
];

/** @type {import('./pen.js').Stroke} */
const FORKED_TRUNK = { d: 'M-2.6 0Q-0.6 -9 -2 -14L-7 -23L-5 -24L0 -17L5 -24L7 -23L2 -14Q0.8 -9 2.6 0Z', fill: 'bark' };

/** @type {(crown: Pigment, leaves: Pigment, fruit: Pigment) => Figure} */
const fruitTree = (crown, leaves, fruit) => [
  FORKED_TRUNK,
  { d: rosette(0, -34, 14.5, 12), fill: crown, stroke: 'deepLeaf', width: 0.5 },
  {
    d: seeds(0, -34, 11.5, 20)
      .map(([x, y], index) => leaf(x, y, 4.2, index * 0.382))
      .join(''),
    fill: leaves,
  },
  { d: dots([[0, -34], ...times(6, (index) => around(0, -34, 9.5, index / 6 + 0.05))]), stroke: fruit, width: 3.3 },
];

export const POMEGRANATE = fruitTree('leaf', 'paleLeaf', 'vermilion');
export const ORANGE = fruitTree('cypress', 'leaf', 'gold');

/** @type {Figure} */
export const ALMOND = [
  { d: rosette(0, -34, 15, 9, 1.35), fill: 'blossom', stroke: 'ivory', width: 0.5 },
  { d: 'M0 0Q2 -10 -1 -18', stroke: 'bark', width: 2.8 },
  {
    d: 'M-1 -18Q2 -30 0 -45M-1 -18Q-9 -24 -12 -35M-1 -18Q9 -23 12 -34M0 -28Q-6 -33 -7 -43M0 -28Q7 -33 7 -43',
    stroke: 'bark',
    width: 1,
  },
  { d: dots(seeds(0, -35, 14, 24)), stroke: 'ivory', width: 2.7 },
  { d: dots(seeds(0, -35, 14, 24)), stroke: 'vermilion', width: 0.8 },
];

/** Distant trees keep only their outline and a few marks. @type {Figure} */
export const FAR_CYPRESS = [{ d: FLAME, fill: 'cypress', stroke: 'paleLeaf', width: 0.8 }];

/** @type {(crown: Pigment, fruit: Pigment) => Figure} */
export const farTree = (crown, fruit) => [
  { d: 'M0 0L0 -16', stroke: 'bark', width: 3 },
  { d: rosette(0, -28, 16, 9, 1.3), fill: crown, stroke: 'deepLeaf', width: 0.8 },
  { d: dots(seeds(0, -28, 13, 8)), stroke: fruit, width: 3.8 },
];

/** @type {Figure} */
export const TUFT = [{ d: paired('M0 0Q1 -3 3.4 -3.6') + 'M0 0L0 -4.6', stroke: 'grass', width: 0.7 }];

/** @type {(petals: Pigment) => Figure} */
export const flower = (petals) => [
  { d: paired('M0 0Q1 -3 3.6 -3.4M0 -1L2.6 -6') + 'M0 0L0 -8', stroke: 'leaf', width: 0.7 },
  {
    d: dots([
      [0, -8.6],
      [-2.9, -6.2],
      [2.9, -6.2],
    ]),
    stroke: petals,
    width: 2.6,
  },
];
