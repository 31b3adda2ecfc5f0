/** @typedef {import('../../../components/theme/pigments.js').Pigment} Pigment */
/** @typedef {[x: number, y: number]} Point */
/** @typedef {[x: number, y: number, scale?: number]} Spot */

/**
 * One SVG path. In a figure, `d` has only absolute M, L, Q, C and Z, measured from the middle of the figure's foot.
 * @typedef {{ d: string, fill?: Pigment, stroke?: Pigment, width?: number }} Stroke
 */

/** @param {number} value */
const rounded = (value) => Math.round(value * 10) / 10;

/** @type {<T>(count: number, make: (index: number) => T) => T[]} */
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/**
 * The same outline in relative commands, so that a copy anywhere costs one leading move.
 * @param {string} d
 * @param {number} scale
 */
function relative(d, scale) {
  // The whole garden passes through this loop before its first paint. It counts in tenths.
  let [x, y, startX, startY, nextX, nextY] = [0, 0, 0, 0, 0, 0];
  let command = '';
  let outline = '';
  const tokens = d.match(/[MLQCZ]|[^MLQCZ ]+/g) ?? [];
  for (let at = 0; at < tokens.length; at += 1) {
    if (tokens[at] >= 'A') {
      command = tokens[at].toLowerCase();
      outline += command;
      x = nextX = command === 'z' ? startX : nextX;
      y = nextY = command === 'z' ? startY : nextY;
      continue;
    }
    if (tokens[at - 1] < 'A') outline += ' ';
    nextX = Math.round(Number(tokens[at]) * scale * 10);
    nextY = Math.round(Number(tokens[(at += 1)]) * scale * 10);
    outline += `${(nextX - x) / 10} ${(nextY - y) / 10}`;
    if (command === 'm') [startX, startY] = [nextX, nextY];
  }
  return outline;
}

/**
 * A figure at many spots, in no more paths than one copy takes.
 * @param {Stroke[]} figure
 * @param {Spot[]} spots
 * @returns {Stroke[]}
 */
export function stamp(figure, spots) {
  if (spots.length === 0) return [];
  return figure.map(({ d, width = 0.6, ...paint }) => {
    /** @type {Record<number, string>} */
    const scaled = {};
    const copies = spots.map(
      ([x, y, scale = 1]) => `M${rounded(x)} ${rounded(y)}${(scaled[scale] ??= relative(d, scale))}`,
    );
    return { ...paint, width: width * (spots[0][2] ?? 1), d: copies.join('') };
  });
}

/** @type {(d: string, move: (x: number, y: number) => Point) => string} */
const moved = (d, move) =>
  d.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x, y) => move(Number(x), Number(y)).map(rounded).join(' '));

/** @type {(d: string, dx: number, dy?: number) => string} */
export const shifted = (d, dx, dy = 0) => moved(d, (x, y) => [x + dx, y + dy]);

/** An outline and its mirror image. @type {(d: string, axis?: number) => string} */
export const paired = (d, axis = 0) => d + moved(d, (x, y) => [2 * axis - x, y]);

/** @type {(x: number, y: number, distance: number, turns: number) => Point} Clockwise from straight up. */
export const around = (x, y, distance, turns) => [
  rounded(x + distance * Math.sin(2 * Math.PI * turns)),
  rounded(y - distance * Math.cos(2 * Math.PI * turns)),
];

/** Points spread evenly over a disc, as a sunflower's seeds are. @type {(x: number, y: number, radius: number, count: number) => Point[]} */
export const seeds = (x, y, radius, count) =>
  times(count, (index) => around(x, y, radius * Math.sqrt((index + 0.5) / count), index * 0.382));

/** Stroked with round ends, these are discs. @param {Point[]} points */
export const dots = (points) => points.map(([x, y]) => `M${x} ${y}L${x} ${y + 0.3}`).join('');

/** @type {(x: number, y: number, width: number, height: number) => string} */
export const box = (x, y, width, height) =>
  `M${x} ${y}L${x + width} ${y}L${x + width} ${y + height}L${x} ${y + height}Z`;

/** A pointed arch, standing on (x, y). @type {(x: number, y: number, half: number, height: number) => string} */
export function arch(x, y, half, height) {
  const [top, spring, shoulder] = [y - height, y - height + half * 1.2, y - height + half * 0.45].map(rounded);
  const [left, right] = [x - half, x + half];
  return `M${left} ${y}L${left} ${spring}Q${left} ${shoulder} ${x} ${top}Q${right} ${shoulder} ${right} ${spring}L${right} ${y}Z`;
}

/** An onion dome, standing on (x, y). @type {(x: number, y: number, half: number, height: number) => string} */
export const dome = (x, y, half, height) =>
  moved('M-8 0C-14 -11 -4 -14 0 -20C4 -14 14 -11 8 0Z', (u, v) => [x + (u * half) / 10, y + (v * height) / 20]);

/** A disc with a scalloped edge. @type {(x: number, y: number, radius: number, lobes: number, bulge?: number) => string} */
export function rosette(x, y, radius, lobes, bulge = 1.25) {
  const edge = times(lobes, (lobe) =>
    [
      'Q' + around(x, y, radius * bulge, (lobe + 0.5) / lobes).join(' '),
      ...around(x, y, radius, (lobe + 1) / lobes),
    ].join(' '),
  );
  return `M${x} ${y - radius}${edge.join('')}Z`;
}

/** @type {(x: number, y: number, length: number, turns: number) => string} */
export function leaf(x, y, length, turns) {
  const [left, right] = [-0.1, 0.1].map((side) => around(x, y, length * 0.62, turns + side).join(' '));
  return `M${x} ${y}Q${left} ${around(x, y, length, turns).join(' ')}Q${right} ${x} ${y}Z`;
}
