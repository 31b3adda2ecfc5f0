/** @typedef {import('../sql.js').Difference} Difference */
/** @typedef {import('../sql.js').LookAlike} LookAlike */

/** @param {LookAlike} other How many words differ, on both sides. */
const distanceOf = ({ differences }) =>
  differences.reduce((sum, [from, to, otherFrom, otherTo]) => sum + to - from + otherTo - otherFrom, 0);

/** @param {LookAlike[]} others */
export const likestFirst = (others) => [...others].sort((a, b) => distanceOf(a) - distanceOf(b));

/**
 * The words that differ, on the ayah's own side or the other's, as slices of its words.
 * @type {(other: LookAlike, side: 'own' | 'other') => number[][]}
 */
export const differingWords = ({ differences }, side) =>
  differences
    .map((places) => (side === 'own' ? places.slice(0, 2) : places.slice(2)))
    .filter(([from, to]) => from < to);

/**
 * A text in parts that join to the whole. Every second one is a slice of its words.
 * @type {(text: string, slices: number[][]) => string[]}
 */
export function splitAt(text, slices) {
  const words = text.split(' ');
  const endOf = (/** @type {number} */ count) => words.slice(0, count).join(' ').length;
  const cuts = slices.flatMap(([from, to]) => [from && endOf(from) + 1, endOf(to)]);
  return [0, ...cuts].map((start, at) => text.slice(start, cuts[at]));
}
