/** @typedef {{ top: number, bottom: number }} Place Where an ayah lies, in pages from the top of the one shown. */

/** An ayah that ends above this share of the page is left where it is. */
export const COMFORTABLE = 0.85;

const LONG = 0.5;
// The recited line is kept near the middle, since a reciter's pace is not even.
const LOWEST_LINE = 0.6;
const LINE_AFTER_SCROLL = 0.35;

/** @param {Place} place */
export const isLong = ({ top, bottom }) => bottom - top > LONG;

/** @type {(place: Place, share: number) => number} Timings do not time single words, so this goes by the time passed. */
const lineOf = ({ top, bottom }, share) => top + share * (bottom - top);

/** @type {(place: Place, share: number) => boolean} Any of a short ayah, or the recited line of a long one. */
export function isInSight(place, share) {
  const { top, bottom } = place;
  // Some slack, for a line at the very edge.
  return top < 1 && bottom > 0 && (!isLong(place) || Math.abs(lineOf(place, share) - 0.5) < 0.6);
}

/** @type {(place: Place, share: number) => number} How many pages to scroll, to show a long ayah's recited line. */
export function distanceToLine(place, share) {
  const { top, bottom } = place;
  const line = lineOf(place, share);
  const isShown = line > -0.01 && (line <= LOWEST_LINE || bottom <= 1.01);
  if (!isLong(place) || isShown) return 0;
  return Math.max(Math.min(line - LINE_AFTER_SCROLL, bottom - COMFORTABLE), top);
}
