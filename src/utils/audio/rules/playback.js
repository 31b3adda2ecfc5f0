/** @typedef {{ position: number, duration: number }} Progress In seconds. An unknown duration is 0. */

export const SPEEDS = [0.75, 1, 1.25, 1.5];
export const SLEEP_MINUTES = [15, 30, 60];
export const SKIP_SEC = 10;

const RESUME_MARGIN_SEC = 10;
// Half the time between reports.
const END_EARLY_SEC = 0.12;
// A seek stops this short of an end, so that every platform then reaches it in its usual way.
const LAST_MOMENT_SEC = 0.3;

/** @type {(seconds: number, span: { start: number, end: number }) => number} Where a seek lands. */
export const within = (seconds, { start, end }) => Math.min(Math.max(seconds, start), end - LAST_MOMENT_SEC);

/** @type {(position: number, end: number, speed: number) => boolean} True from the report that is nearest to the end. */
export const isPast = (position, end, speed) => position >= end - END_EARLY_SEC * speed;

/** @param {Progress} progress */
export const isAtEnd = ({ position, duration }) => duration > 0 && duration - position < 0.05;

/** @param {Progress} [saved] Only a track that has been played to the end is stored with its position equal to its duration. */
export const isFinished = (saved) => saved !== undefined && saved.position >= saved.duration;

/** @param {Progress} [saved] A track that has only been marked as the next is stored as one second long. */
export const knownDuration = (saved) => (saved && saved.duration > 1 ? saved.duration : undefined);

/** @param {Progress} saved */
export const resumePoint = ({ position, duration }) =>
  position > RESUME_MARGIN_SEC && duration - position > RESUME_MARGIN_SEC ? position : 0;

/**
 * @param {{ track: import('./track.js').Track, queue: import('./track.js').Track[] }} playback
 * @param {1 | -1} step
 * @returns {import('./track.js').Track | undefined}
 */
export function neighbour({ track, queue }, step) {
  const index = queue.findIndex(({ id }) => id === track.id);
  return index < 0 ? undefined : queue[index + step];
}

/** 3:07, or 1:03:07. @param {number} seconds */
export function formatClock(seconds) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const pad = (/** @type {number} */ part) => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
