import { LINES_PER_PAGE } from './page.js';
import { PAGE_STARTS } from './quran.js';

// Every length here is in ems of the page's text.

/** The length of a line. Half of the print's lines are naturally shorter, and half longer. */
export const MEASURE = 16.2;
/** From the text to the page's edge, on either side. The frame lies in it. */
export const MARGIN = 0.9;
/** The head above the frame and the foot below it, each with the frame's own edge. */
export const HEAD = 1.9;
/** From one line to the next. Any closer, and the marks of two lines would touch. */
export const PITCH = { least: 1.72, usual: 1.9, most: 2.15 };

const LEAST_GAP = 0.17;
const CENTRED_GAP = 0.3;
// Past these, letters look drawn out or pinched.
const WIDEST = 1.1;
const NARROWEST = 0.86;

// A phone on its side is lower than this, and its whole page would be too small to read.
const LEAST_HEIGHT = 500;
const LARGEST_EM = 44;

const LEAST_SWIPE = 50;
const COASTS_SEC = 0.15;

/**
 * How a line is made to fill the measure: its letters widen or narrow a little, and its gaps take the rest. The few
 * longest lines are made lower as well. `length` is what its words and gaps take up before they are scaled.
 * @param {import('./page.js').TextLine} line
 */
export function fitLine({ words, width, isCentred }, measure = MEASURE) {
  const natural = width + (words.length - 1) * (isCentred ? CENTRED_GAP : LEAST_GAP);
  const scaleX = Math.min(measure / natural, isCentred ? 1 : WIDEST);
  const length = isCentred ? natural : measure / scaleX;
  return { scaleX, scaleY: Math.min(1, scaleX / NARROWEST), length, gap: (length - width) / (words.length - 1) };
}

/**
 * @param {{ width: number, height: number }} window It decides the arrangement, so that hiding the bars does not.
 * @param {{ width: number, height: number }} room What the bars leave of it.
 * @returns {{ pagesAcross: number, scrolls: boolean, em: number }} `em` is in points.
 */
export function fitPages(window, room) {
  const isWide = window.width > window.height;
  const scrolls = isWide && window.height < LEAST_HEIGHT;
  const pagesAcross = isWide && !scrolls ? 2 : 1;
  const byWidth = room.width / pagesAcross / (MEASURE + 2 * MARGIN);
  const byHeight = scrolls ? Infinity : room.height / (LINES_PER_PAGE * PITCH.least + 2 * HEAD);
  return { pagesAcross, scrolls, em: Math.floor(Math.min(byWidth, byHeight, LARGEST_EM) * 20) / 20 };
}

/** @type {(page: number, pagesAcross: number) => number} A spread is what shows at once. They are counted from 0. */
export const spreadOf = (page, pagesAcross) => Math.floor((page - 1) / pagesAcross);

/** @type {(spread: number, pagesAcross: number) => number[]} From the right, so the odd page is first. None past a cover. */
export const pagesIn = (spread, pagesAcross) =>
  Array.from({ length: pagesAcross }, (_, at) => spread * pagesAcross + at + 1).filter((page) => PAGE_STARTS[page - 1]);

/**
 * Whether a swipe that has just ended turns on (1), back (-1) or not at all. One that was taken back does not turn.
 * @param {number} distance To the right, in points.
 * @param {number} speed To the right, in points a second.
 */
export function turnsBy(distance, speed) {
  const reach = distance + speed * COASTS_SEC;
  return Math.abs(reach) >= LEAST_SWIPE && Math.sign(reach) === Math.sign(distance) ? Math.sign(distance) : 0;
}
