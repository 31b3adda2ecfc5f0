import { createStore } from '../core/store';

/** @typedef {import('./rules/track').Track} Track */

/**
 * @typedef {object} Playback
 * @property {Track} track
 * @property {Track[]} queue
 * @property {'loading' | 'playing' | 'paused' | 'failed' | 'dead' | 'offline'} status `dead`: the host has no such file.
 * @property {number} speed
 * @property {boolean} repeatsTrack
 * @property {number | 'trackEnd' | null} sleepAt
 * @property {import('./rules/timings').Timings | null} timings Set once they are known to fit the file.
 * @property {number} ayah The one being recited, or 0.
 * @property {import('./rules/drill').Drill | null} drill
 * @property {import('./rules/juz').PlayedJuz | null} juz The juz that the queue holds.
 * @property {number} savedPlace The later saved position of a track that started by itself or for a drill, or 0.
 */

// A short wait is not drawn: a spinner would only flash, and drawing it would hold up the sound.
const UNSEEN_WAIT_MS = 30;

/** The player's state. It is apart from the player, so that none of that runs until something is played. */
export function createNowPlaying() {
  const playback = createStore(/** @type {Playback | null} */ (null));
  const shown = createStore(playback.get());
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  function show() {
    clearTimeout(timer);
    timer = undefined;
    shown.set(playback.get());
  }
  playback.subscribe(() => {
    const status = playback.get()?.status;
    if (status === 'loading') {
      timer ??= setTimeout(show, UNSEEN_WAIT_MS);
    } else if (status === 'playing' && timer) {
      // Drawing now would delay the sound, which is about to start.
      clearTimeout(timer);
      timer = setTimeout(show);
    } else {
      show();
    }
  });

  return {
    playback,
    /** What screens watch. */
    shown,
    /** The only store that changes with every tick. */
    progress: createStore({ position: 0, duration: 0 }),
    /** Whether sound is playing, or is about to. */
    isOn: () => wantsSound(playback.get()?.status),
    /** @param {Partial<Playback>} change */
    update(change) {
      const last = playback.get();
      const keys = /** @type {(keyof Playback)[]} */ (Object.keys(change));
      if (last && keys.some((key) => change[key] !== last[key])) playback.set({ ...last, ...change });
    },
  };
}

/** @param {Playback['status'] | undefined} status */
export const wantsSound = (status) => status === 'loading' || status === 'playing';

/** @type {(status: Playback['status'] | undefined) => status is 'failed' | 'dead' | 'offline'} */
export const hasFailed = (status) => status === 'failed' || status === 'dead' || status === 'offline';
