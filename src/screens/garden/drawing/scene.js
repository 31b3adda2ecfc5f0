import { drawnCount } from '../../../utils/garden/rules.js';
import { CHEST, DOMED_HOUSE, GATE, JEWEL, PALACE, TILED_HOUSE, URN } from './buildings.js';
import { stamp, times } from './pen.js';
import { ALMOND, CYPRESS, FAR_CYPRESS, farTree, flower, ORANGE, PALM, POMEGRANATE } from './plants.js';
import { BEDS, FRAME, inBeds, MIDDLE, POOL_Y, SKY, TERRACE, WALL, WIDTH } from './setting.js';

/** @typedef {import('./pen.js').Stroke[]} Figure */
/** @typedef {{ figure: Figure, x: number, y: number, scale: number }} Place */

/** A place on the right, where reading starts, and its twin on the left. @type {(figure: Figure, x: number, y: number, scale: number) => Place[]} */
const pair = (figure, x, y, scale) => [WIDTH - x, x].map((side) => ({ figure, x: side, y, scale }));

const FAR_GREEN = farTree('leaf', 'gold');
const FAR_PINK = farTree('blossom', 'ivory');
const FAR_AMBER = farTree('amberLeaf', 'ivory');

/** A row across the hills, filled from the edges. @type {(figures: Figure[], first: number, count: number, y: number, scale: number) => Place[]} */
const grove = (figures, first, count, y, scale) =>
  times(count, (index) =>
    pair(figures[index % figures.length], first + (index * (MIDDLE + 6 - first)) / count, y, scale),
  ).flat();

// Each list is in the order of filling.
const TREES = [
  ...pair(PALM, 92, 374, 1.55),
  ...pair(CYPRESS, 152, 270, 0.9),
  ...pair(ALMOND, 40, 286, 1.05),
  ...pair(POMEGRANATE, 134, 378, 1),
  ...pair(ORANGE, 50, 378, 1),
  ...pair(CYPRESS, 22, 378, 1.15),
  ...pair(POMEGRANATE, 122, 286, 0.85),
  ...pair(CYPRESS, 66, 286, 0.85),
  ...pair(ORANGE, 92, 252, 0.7),
  ...pair(CYPRESS, 157, 378, 0.62),
  ...pair(PALM, 22, 252, 0.8),
  ...pair(ALMOND, 112, 346, 0.7),
  ...pair(ALMOND, 70, 346, 0.7),
  ...grove([FAR_CYPRESS, FAR_GREEN], 16, 10, 204, 0.62),
  ...grove([FAR_PINK, FAR_CYPRESS, FAR_GREEN], 22, 11, 184, 0.54),
  ...grove([FAR_GREEN, FAR_AMBER, FAR_CYPRESS], 15, 12, 166, 0.46),
  ...grove([FAR_AMBER, FAR_CYPRESS, FAR_PINK], 20, 13, 151, 0.4),
  ...pair(PALM, 98, 150, 0.8),
  ...pair(PALM, 32, 150, 0.7),
  ...pair(PALM, 156, 150, 0.6),
];
const HOUSES = [
  ...pair(DOMED_HOUSE, 102, 209, 0.95),
  ...pair(TILED_HOUSE, 67, 209, 0.9),
  ...pair(DOMED_HOUSE, 33, 209, 0.85),
  ...pair(TILED_HOUSE, 120, 170, 0.55),
  ...pair(TILED_HOUSE, 20, 170, 0.55),
];
const PALACES = [
  { figure: PALACE, x: MIDDLE, y: 228, scale: 1.05 },
  ...pair(PALACE, 66, 168, 0.6),
  ...pair(PALACE, 128, 152, 0.42),
];
const TREASURES = [
  { figure: CHEST, x: MIDDLE, y: 406, scale: 1.25 },
  ...pair(URN, 148, 406, 1),
  ...pair(CHEST, 114, 406, 1),
  ...pair(URN, 72, 406, 1),
  ...pair(CHEST, 36, 406, 1),
  ...times(8, (index) => pair(JEWEL, 138 - index * 17, POOL_Y, 1.2)).flat(),
];
const FLOWERS = /** @type {const} */ (['ivory', 'vermilion', 'gold']).map(flower);
const MOST_FLOWERS = 30;

/** @type {(places: Place[], earned: number, exact: number, fullAt: number) => Place[]} */
const taken = (places, earned, exact, fullAt) =>
  places.slice(0, drawnCount(earned, { exact, places: places.length, fullAt }));

/**
 * From back to front. Copies of a figure at one depth share their paths.
 * @param {Place[]} places
 */
function paint(places) {
  const depths = [...new Set(places.map(({ y }) => y))].sort((a, b) => a - b);
  return depths.flatMap((depth) => {
    const row = places.filter(({ y }) => y === depth);
    return [...new Set(row.map(({ figure }) => figure))].flatMap((figure) =>
      stamp(
        figure,
        row.filter((place) => place.figure === figure).map(({ x, y, scale }) => [x, y, scale]),
      ),
    );
  });
}

/**
 * The garden's paths, in the order of painting. Places run out, so the cost has a ceiling whatever the totals.
 * @param {import('../../../utils/garden/rules.js').Totals} totals
 */
export function drawGarden({ tree, treasure, house, palace }) {
  const places = [
    ...taken(TREES, tree, 12, 100_000),
    ...taken(HOUSES, house, 6, 1000),
    ...taken(PALACES, palace, 3, 100),
    ...taken(TREASURES, treasure, 5, 100_000),
    ...(palace === 0 ? [{ figure: GATE, x: MIDDLE, y: 228, scale: 1 }] : []),
  ];
  /** @type {(from: number, to: number) => Figure} */
  const between = (from, to) => paint(places.filter(({ y }) => y > from && y <= to));
  const flowers = drawnCount(tree, { exact: 3, places: MOST_FLOWERS, fullAt: 100_000 });
  return [
    ...SKY,
    ...between(0, 209),
    ...WALL,
    ...BEDS,
    ...FLOWERS.flatMap((figure, index) => stamp(figure, inBeds(flowers, 70 + index * MOST_FLOWERS))),
    ...between(209, 386),
    ...TERRACE,
    ...between(386, Infinity),
    ...FRAME,
  ];
}
