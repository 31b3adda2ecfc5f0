import { createStore } from './store';

/** @typedef {import('../domain/track').Track} Track */
/** @typedef {{ from: number, to: number, times: number }} AyahRepeat */

/**
 * @typedef {object} Playback
 * @property {Track} track
 * @property {Track[]} queue
 * @property {'loading' | 'playing' | 'paused' | 'failed' | 'offline'} status
 * @property {number} speed
 * @property {boolean} repeatsTrack
 * @property {number | 'trackEnd' | null} sleepAt
 * @property {import('../domain/timings').Timings | null} timings Set once they are known to fit the file.
 * @property {number} ayah The one being recited, or 0.
 * @property {AyahRepeat & { round: number } | null} repeat
 */

/** What screens watch. It is apart from the player, so that none of that runs until something is played. */
export const createNowPlaying = () => ({
  playback: createStore(/** @type {Playback | null} */ (null)),
  /** The only store that changes with every tick. */
  progress: createStore({ position: 0, duration: 0 }),
});

/** @param {Playback['status'] | undefined} status */
export const wantsSound = (status) => status === 'loading' || status === 'playing';
