import { sliceMarked } from './markedText.js';

/** @typedef {{ key: number, start: number, end: number, repeat: number, grading?: string }} StoredStep A part of its item's body. */
/** @typedef {import('./markedText.js').MarkedText & { id: string, repeat: number | null, grading?: string }} Step */
/** @typedef {Pick<import('../sql/texts.js').Item, 'id' | 'body' | 'marks' | 'repeat' | 'steps'>} Dhikr */

/**
 * The parts of a dhikr that are counted apart. The first is counted under the item's own id.
 * @type {(item: Dhikr) => Step[]}
 */
export function stepsOf({ id, body, marks, repeat, steps }) {
  const whole = { text: body, marks: marks?.body ?? [] };
  if (!steps) return [{ ...whole, id, repeat }];
  return steps.map(({ key, start, end, ...step }, index) => ({
    ...step,
    ...sliceMarked(whole, start, end),
    id: index === 0 ? id : `${id}:${key}`,
  }));
}

/** @type {(step: Step, counts: Record<string, number>) => boolean} A step with no repeat count is never said. */
export const isSaid = ({ id, repeat }, counts) => Boolean(repeat) && counts[id] >= Number(repeat);

/**
 * The first step from an index on that is still to be said or read, or else the index after the last.
 * @type {(steps: Step[], counts: Record<string, number>, from: number) => number}
 */
export function nextUnsaid(steps, counts, from) {
  const found = steps.findIndex((step, index) => index >= from && !isSaid(step, counts));
  return found < 0 ? steps.length : found;
}

/**
 * Where a recitation goes on: at its first unfinished count, or at the start if none was made.
 * @type {(steps: Step[], counts: Record<string, number>) => number}
 */
export function firstUnsaid(steps, counts) {
  if (!steps.some(({ id }) => counts[id] > 0)) return 0;
  const found = steps.findIndex((step) => step.repeat && !isSaid(step, counts));
  return found < 0 ? steps.length : found;
}

/**
 * How far the recitation of a chapter has come. Items with no repeat count take no part.
 * @param {Step[][]} items Each one's steps.
 * @param {Record<string, number>} counts
 */
export function sessionProgress(items, counts) {
  const counted = items.filter((steps) => steps.some(({ repeat }) => repeat));
  const remaining = counted.filter((steps) => steps.some((step) => step.repeat && !isSaid(step, counts)));
  const isBegun = counted.flat().some(({ id }) => counts[id] > 0);
  return {
    done: counted.length - remaining.length,
    total: counted.length,
    isBegun,
    resumeAt: isBegun && remaining.length > 0 ? items.indexOf(remaining[0]) : 0,
  };
}
