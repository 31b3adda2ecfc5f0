import { starPath } from '../../../components/theme/star.js';
import { arch, around, box, dots, leaf, paired, rosette, seeds, shifted, stamp, times } from './pen.js';
import { TUFT } from './plants.js';

// What every garden has, in the order of painting: sky and hills, wall and beds, terrace and frame.

/** @typedef {import('./pen.js').Stroke[]} Figure */

export const WIDTH = 360;
export const HEIGHT = 420;
export const MIDDLE = WIDTH / 2;
export const POOL_Y = 304;

/** @param {string} d */
const bothSides = (d) => paired(d, MIDDLE);

/** @type {Figure} */
const CLOUD = [
  {
    d: 'M-30 4Q-20 5 -15 0C-19 -7 -9 -11 -6 -6C-5 -15 9 -14 8 -6C14 -10 21 -3 16 1Q24 4 33 -1Q26 9 12 6C8 11 0 10 -2 6Q-16 11 -30 4Z',
    fill: 'cloud',
    stroke: 'cloudLine',
  },
  { d: 'M-6 -6C-4 -1 -11 1 -11 -3M8 -6C7 1 -1 0 0 -5Q2 -7 3.5 -4.5M16 1Q11 4 9 1', stroke: 'cloudLine' },
];

/** @type {(fill: import('./pen.js').Pigment) => Figure} */
const crag = (fill) => [
  {
    d: 'M-32 0C-38 -14 -32 -28 -24 -25C-29 -42 -17 -50 -12 -42C-14 -62 2 -66 4 -52C10 -60 21 -52 17 -38C26 -44 32 -32 26 -22C35 -24 38 -10 33 0Z',
    fill,
    stroke: 'rockLine',
  },
  {
    d: 'M-24 -25Q-19 -20 -20 -8M-12 -42Q-8 -34 -11 -24M4 -52Q7 -44 3 -36M17 -38Q13 -32 14 -24M26 -22Q20 -16 22 -6M-11 -14C-12 -30 1 -36 3 -24C9 -28 14 -18 10 -8M3 -24Q4 -18 1 -12',
    stroke: 'rockLine',
    width: 0.45,
  },
];

/** @type {Figure} */
export const SKY = [
  { d: box(4, 4, WIDTH - 8, 200), fill: 'sky' },
  { d: rosette(MIDDLE, 150, 92, 24, 1.09), fill: 'halo' },
  {
    d: seeds(MIDDLE, 110, 170, 110)
      .filter(([, y]) => y > 20 && y < 150)
      .map(([x, y], index) => rosette(x, y, index % 3 ? 1.3 : 2.8, 4, 0.15))
      .join(''),
    fill: 'moon',
  },
  { d: 'M184 42C170 40 165 58 177 64Q187 67 192 58C181 63 173 49 184 42Z', fill: 'moon' },
  { d: rosette(MIDDLE, 54, 16, 16, 0.5), fill: 'sun' },
  ...stamp(CLOUD, [
    [112, 74, 0.9],
    [252, 70, 0.8],
    [226, 104, 0.55],
  ]),
  ...stamp(crag('lilac'), [
    [38, 152, 1],
    [286, 158, 0.9],
  ]),
  ...stamp(crag('aqua'), [
    [324, 152, 0.9],
    [112, 166, 0.72],
  ]),
  ...stamp(crag('rose'), [
    [74, 160, 0.8],
    [246, 168, 0.66],
  ]),
  { d: 'M4 140Q50 130 100 150Q180 128 260 150Q310 130 356 140L356 220L4 220Z', fill: 'farHill', stroke: 'grass' },
  { d: 'M4 176Q70 156 130 178Q180 190 230 178Q290 156 356 176L356 220L4 220Z', fill: 'hill', stroke: 'grass' },
  ...stamp(
    TUFT,
    times(45, (index) => [
      18 + (index % 15) * 22.5 + (index % 2) * 6,
      160 + Math.floor(index / 15) * 19 + ((index * 5) % 7),
      0.8,
    ]),
  ),
];

/** @type {Figure} */
export const WALL = [
  ...stamp(
    [{ d: arch(0, 0, 2.4, 5), fill: 'brick', stroke: 'bronze', width: 0.3 }],
    times(49, (index) => [12 + index * 7, 209]),
  ),
  { d: box(4, 209, WIDTH - 8, 19), fill: 'brick', stroke: 'bronze' },
  { d: box(4, 209, WIDTH - 8, 4), fill: 'turquoise' },
  ...stamp(
    [{ d: arch(0, 0, 4, 11), fill: 'plaster', stroke: 'joint' }],
    times(25, (index) => [12 + index * 14, 227]),
  ),
  { d: dots(times(49, (index) => [12 + index * 7, 210.9])), stroke: 'ivory', width: 1.4 },
];

/** Evenly but not regularly over the four beds. @type {(count: number, first: number) => import('./pen.js').Spot[]} */
export const inBeds = (count, first) =>
  times(count, (index) => {
    const across = 16 + (((first + index) * 0.7549) % 1) * 292;
    const down = 240 + (((first + index) * 0.5698) % 1) * 106;
    return /** @type {[number, number]} */ ([across < 162 ? across : across + 36, down < 290 ? down : down + 38]);
  }).filter(([x, y]) => Math.hypot(x - MIDDLE, y - POOL_Y) > 48);

/** @type {(half: number) => string} */
const channels = (half) => box(4, POOL_Y - half, WIDTH - 8, 2 * half) + box(MIDDLE - half, 228, 2 * half, 170);

/** @type {Figure} */
export const BEDS = [
  { d: box(4, 228, WIDTH - 8, 170), fill: 'meadow' },
  ...stamp(TUFT, inBeds(70, 0)),
  { d: channels(12) + starPath(MIDDLE, POOL_Y, 41), fill: 'paving', stroke: 'joint' },
  ...stamp(
    [{ d: 'M0 -1.8L1.8 0L0 1.8L-1.8 0Z', fill: 'joint' }],
    [-9, 9].flatMap((side) => [
      ...times(43, (index) => /** @type {[number, number]} */ ([12 + index * 8, POOL_Y + side])),
      ...times(20, (index) => /** @type {[number, number]} */ ([MIDDLE + side, 232 + index * 8])),
    ]),
  ),
  { d: channels(5.5), fill: 'water', stroke: 'lapis' },
  { d: starPath(MIDDLE, POOL_Y, 35), fill: 'lapis', stroke: 'gold', width: 1 },
  { d: dots(times(8, (index) => around(MIDDLE, POOL_Y, 31, index / 8))), stroke: 'ivory', width: 2 },
  { d: starPath(MIDDLE, POOL_Y, 28), fill: 'water', stroke: 'gilt' },
  ...stamp(
    [{ d: 'M-3.6 0Q-1.8 -2 0 0Q1.8 2 3.6 0', stroke: 'ivory', width: 0.5 }],
    [
      ...[22, 42, 62, 82, 102, 122].flatMap(
        (x) =>
          /** @type {[number, number][]} */ ([
            [x, POOL_Y - 1.5],
            [WIDTH - x - 8, POOL_Y + 1.5],
          ]),
      ),
      ...[236, 248, 260, 348, 360, 372].map((y) => /** @type {[number, number]} */ ([MIDDLE, y])),
      ...[0.25, 0.38, 0.5, 0.62, 0.75].map((turns) => around(MIDDLE, POOL_Y, 18, turns)),
    ],
  ),
  {
    d: shifted(paired('M0 -3C1 -24 13 -20 14 -3M0 -3C0 -18 7 -15 8 -5') + 'M0 0L0 -21', MIDDLE, POOL_Y),
    stroke: 'ivory',
    width: 0.9,
  },
  { d: shifted('M-11 0Q-8 7 -2 7L-4.5 12L4.5 12L2 7Q8 7 11 0Z', MIDDLE, POOL_Y), fill: 'gold', stroke: 'bronze' },
];

/** @type {Figure} */
export const TERRACE = [
  { d: box(4, 386, WIDTH - 8, 30), fill: 'paving', stroke: 'joint' },
  ...stamp(
    [{ d: starPath(0, 0, 6), fill: 'aqua', stroke: 'joint', width: 0.4 }],
    times(29, (index) => [12 + index * 12, 399]),
  ),
  { d: box(4, 385, WIDTH - 8, 4), fill: 'vermilion' },
  { d: dots(times(57, (index) => [12 + index * 6, 386.8])), stroke: 'gilt', width: 1.4 },
];

const VINE =
  'M16 78C13 62 22 52 34 48C52 44 54 24 68 22C82 20 84 36 74 36C68 35 70 29 74 30M68 22C86 12 98 34 112 26C122 20 134 24 150 17';
/** @type {[x: number, y: number, turns: number][]} */
const VINE_LEAVES = [
  [17, 63, 0.2],
  [24, 53, 0.93],
  [45, 43, 0.27],
  [55, 30, 0.93],
  [58, 26, 0.42],
  [86, 21, 0.17],
  [96, 25, 0.45],
  [112, 26, 0.98],
  [124, 22, 0.35],
  [134, 21, 0.15],
];

/** @type {Figure} */
export const FRAME = [
  { d: bothSides('M4 4L180 4L180 16C162 36 112 37 66 50C28 60 10 76 10 112L4 112Z'), fill: 'binding' },
  { d: bothSides('M180 16C162 36 112 37 66 50C28 60 10 76 10 112'), stroke: 'gold', width: 2 },
  { d: bothSides(VINE + starPath(29, 29, 14)), stroke: 'gilt', width: 0.7 },
  {
    d: bothSides(VINE_LEAVES.map(([x, y, turns]) => leaf(x, y, 8, turns)).join('') + starPath(29, 29, 9.5)),
    fill: 'gilt',
  },
  {
    d: bothSides(
      dots([
        [29, 29],
        [74, 30],
        [150, 17],
      ]),
    ),
    stroke: 'vermilion',
    width: 4,
  },
  { d: box(5, 5, WIDTH - 10, HEIGHT - 10), stroke: 'binding', width: 10 },
  { d: box(10, 10, WIDTH - 20, HEIGHT - 20) + box(2.5, 2.5, WIDTH - 5, HEIGHT - 5), stroke: 'gold', width: 0.9 },
];
