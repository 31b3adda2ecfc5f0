import { starPath } from '../../../components/theme/star.js';
import { arch, box, dome, dots, paired, seeds, times } from './pen.js';

/** @typedef {import('./pen.js').Stroke[]} Figure */

/** @type {(x: number, y: number, count: number, gap: number) => string} */
const dottedLine = (x, y, count, gap) => dots(times(count, (index) => [x + index * gap, y]));

/** @type {(x: number, y: number, count: number) => string} */
const merlons = (x, y, count) => times(count, (index) => arch(x + index * 5, y, 1.8, 4)).join('');

/** @type {Figure} */
export const PALACE = [
  { d: paired(box(45, -56, 11, 56) + box(46.5, -69, 8, 13)) + box(-17, -76, 34, 14), fill: 'brick', stroke: 'bronze' },
  { d: dome(0, -76, 23, 40) + paired(dome(33, -50, 9, 16)), fill: 'turquoise', stroke: 'lapis' },
  {
    d: paired('M6 -76C11 -94 3 -104 0 -115M13 -76C22 -96 6 -104 0 -115') + 'M-21 -84Q0 -80 21 -84',
    stroke: 'ivory',
    width: 0.5,
  },
  { d: box(-45, -48, 90, 48), fill: 'plaster', stroke: 'bronze' },
  {
    d:
      box(-22, -66, 44, 66) +
      paired(box(22, -48, 23, 5) + box(22, -24, 23, 3) + box(45, -48, 11, 5) + box(45, -24, 11, 3)) +
      box(-17, -75, 34, 4),
    fill: 'lapis',
    stroke: 'gold',
  },
  { d: arch(0, 0, 16, 53), fill: 'plaster', stroke: 'gold', width: 1.2 },
  { d: arch(0, 0, 12.5, 48), fill: 'turquoise' },
  {
    d:
      arch(0, 0, 7.5, 25) +
      paired(
        arch(28.5, -26, 3.4, 14) +
          arch(38.5, -26, 3.4, 14) +
          arch(33.5, -2, 5.5, 16) +
          arch(50.5, -58, 2.2, 9) +
          arch(50.5, -28, 2, 10),
      ),
    fill: 'window',
    stroke: 'gold',
  },
  {
    d:
      paired(dome(50.5, -69, 6.4, 13) + box(43.5, -57, 14, 2.5) + merlons(25, -48, 4) + starPath(15.5, -51, 3.4)) +
      merlons(-20, -66, 9) +
      starPath(0, -34, 6) +
      dome(0, -115, 2, 8),
    fill: 'gold',
    stroke: 'bronze',
    width: 0.3,
  },
  {
    d:
      dottedLine(-18, -61, 10, 4) +
      paired(dottedLine(25.5, -45.7, 8, 4) + dots(times(10, (index) => [19.2, -4 - index * 4.4]))),
    stroke: 'ivory',
    width: 1.4,
  },
];

/** @type {Figure} */
export const DOMED_HOUSE = [
  { d: dome(0, -31, 11, 19), fill: 'gold', stroke: 'bronze' },
  { d: box(-15, -31, 30, 31), fill: 'plaster', stroke: 'bronze' },
  { d: box(-16, -32, 32, 4.5) + box(-7, -24, 14, 24), fill: 'turquoise', stroke: 'lapis', width: 0.4 },
  { d: arch(0, 0, 4.6, 21) + paired(arch(11, -12, 1.9, 10)), fill: 'window', stroke: 'gold' },
  { d: dottedLine(-12, -30, 7, 4) + dots([[0, -52]]), stroke: 'ivory', width: 1.5 },
];

/** @type {Figure} */
export const TILED_HOUSE = [
  { d: box(-14, -36, 28, 36), fill: 'plaster', stroke: 'bronze' },
  { d: 'M-18 -35L-8 -44L0 -48L8 -44L18 -35Z' + box(-14, -20, 28, 3), fill: 'vermilion', stroke: 'bronze' },
  { d: paired('M4 -36L1.5 -45M10 -36L5 -43') + dottedLine(-12, -18.6, 7, 4), stroke: 'gilt', width: 0.7 },
  { d: [-8, 0, 8].map((x) => arch(x, -21, 2.8, 12)).join('') + arch(0, 0, 4.6, 14), fill: 'window', stroke: 'gold' },
];

/** The garden's gate, where its stream comes in. @type {Figure} */
export const GATE = [
  { d: merlons(-15, -38, 7), fill: 'gold', stroke: 'bronze', width: 0.3 },
  { d: box(-18, -38, 36, 38), fill: 'lapis', stroke: 'gold' },
  { d: arch(0, 0, 12, 32), fill: 'plaster', stroke: 'gold', width: 1.2 },
  { d: arch(0, 0, 8, 26), fill: 'turquoise' },
  { d: paired(starPath(12.5, -32.5, 3)) + starPath(0, -14, 4.5), fill: 'gilt' },
];

/** @type {Figure} */
export const CHEST = [
  { d: 'M-11 -11L-12 -21Q0 -28 12 -21L11 -11Z', fill: 'lapis', stroke: 'gold', width: 1 },
  { d: 'M-11 -11Q0 -25 11 -11Z', fill: 'gold', stroke: 'bronze', width: 0.4 },
  { d: box(-12, -11, 24, 11), fill: 'vermilion', stroke: 'gold', width: 1 },
  { d: paired(box(6.5, -11, 2, 11)) + starPath(0, -5.5, 3.4), fill: 'gilt' },
  {
    d: dots([
      [-5.5, -13.2],
      [0, -16],
      [5.5, -13.2],
    ]),
    stroke: 'ivory',
    width: 2.2,
  },
  { d: paired(dots([[2.4, -13]])), stroke: 'turquoise', width: 2.4 },
];

/** @type {Figure} */
export const URN = [
  { d: dots(seeds(0, -21.5, 4, 7)), stroke: 'ivory', width: 2.6 },
  {
    d: 'M-4.5 0L-2.5 -3C-12 -7 -10 -15 -3.5 -17L-6 -20.5L6 -20.5L3.5 -17C10 -15 12 -7 2.5 -3L4.5 0Z',
    fill: 'gold',
    stroke: 'bronze',
  },
  { d: 'M-8 -10.4Q0 -8.4 8 -10.4', stroke: 'lapis', width: 2.6 },
  { d: dottedLine(-4.5, -9.8, 3, 4.5), stroke: 'ivory', width: 1.3 },
];

/** @type {Figure} */
export const JEWEL = [{ d: 'M0 -3L2.4 0L0 3L-2.4 0Z', fill: 'vermilion', stroke: 'gilt', width: 0.9 }];
