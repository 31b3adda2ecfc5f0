import { createNetwork } from '../core/network';
import { createDownloads } from '../downloads/service';
import { isDeadAddress } from './deadAddress';
import { createNowPlaying } from './nowPlaying';

/** @typedef {import('./rules/track').Track} Track */

// Reports are at most half a second apart, so this long without one is a wait for bytes.
const SHOW_WAIT_AFTER_MS = 2000;
const FAIL_AFTER_MS = 20_000;
// A stream that breaks again this near to its last break would only loop if it were reconnected.
const SAME_PLACE_SEC = 1;
// After a longer silence the listener has turned to something else, and the sound would startle them.
const RESUME_WITHIN_MS = 5 * 60_000;

/**
 * Notices a stream that has stalled, and decides whether a failure reconnects, waits for the network or is shown.
 * @param {import('../services').Services} services
 * @param {object} output
 * @param {() => import('./playerOutput').Attempt} output.attempt
 * @param {() => number} output.requests How many starts have been asked for or cancelled.
 * @param {(track: Track, options: import('./playerOutput').StartOptions, isReconnecting: boolean) => void} output.abandon
 * @param {() => void} output.retry
 * @param {() => boolean} output.skipDeadAddress
 */
export function createRecovery({ get, now }, { attempt, requests, abandon, retry, skipDeadAddress }) {
  const { playback, progress, update, isOn } = get(createNowPlaying);
  const downloads = get(createDownloads);
  const network = get(createNetwork);
  /** @type {{ track: Track, position: number } | undefined} */
  let lastBreak;
  /** Until this time, a returning network or a finished download starts the sound again. */
  let resumeBy = 0;
  /** @type {ReturnType<typeof setTimeout>[]} */
  let stallTimers = [];

  const mayResume = () => now().getTime() < resumeBy;
  const cancelResume = () => void (resumeBy = 0);

  /** The track began as a stream, and has been downloaded since. */
  function canSwitchToFile() {
    const track = playback.get()?.track;
    const { isDownload, isOver, isReconnecting } = attempt();
    return Boolean(track && downloads.has(track)) && !isDownload && !isOver && !isReconnecting;
  }

  network.subscribe(() => network.get().isOnline && mayResume() && retry());
  downloads.subscribe(() => {
    if (!canSwitchToFile()) return;
    if (playback.get()?.status === 'loading') fail();
    else if (mayResume()) retry();
  });

  function fail() {
    const { track, sleepAt, savedPlace } = /** @type {import('./nowPlaying').Playback} */ (playback.get());
    const { position, duration } = progress.get();
    const { isOnline } = network.get();
    const isMidway = attempt().isReady && duration > 0;
    const isNewPlace = Math.abs(position - (lastBreak?.track === track ? lastBreak.position : 0)) >= SAME_PLACE_SEC;
    const isReconnecting = canSwitchToFile() || (isOn() && isOnline && isMidway && isNewPlace);
    if (isMidway) lastBreak = { track, position };
    if (isOn()) resumeBy = Math.min(now().getTime() + RESUME_WITHIN_MS, Number(sleepAt) || Infinity);
    const fromHere = { seconds: position, keepsPlace: Boolean(savedPlace) };
    abandon(track, isMidway ? fromHere : attempt().options, isReconnecting);
    if (isReconnecting) retry();
    else update({ status: isOnline || downloads.has(track) ? 'failed' : 'offline' });
  }

  return {
    fail,
    cancelResume,
    /** @param {Track} track A stream that never loaded may have a dead address. */
    async failAndCheckAddress(track) {
      const hasNotLoaded = !attempt().isDownload && progress.get().duration === 0;
      fail();
      if (!hasNotLoaded || playback.get()?.status !== 'failed') return;
      const [failed, request] = [attempt(), requests()];
      if (!(await isDeadAddress(track.url)) || attempt() !== failed || requests() !== request) return;
      const isWanted = mayResume();
      cancelResume();
      if (!isWanted || !skipDeadAddress()) update({ status: 'dead' });
    },
    /** Neither a browser nor iOS reports a stream that merely stops arriving. */
    watchForStall() {
      stallTimers.forEach(clearTimeout);
      stallTimers = [
        setTimeout(() => isOn() && (canSwitchToFile() ? fail() : update({ status: 'loading' })), SHOW_WAIT_AFTER_MS),
        setTimeout(() => isOn() && fail(), FAIL_AFTER_MS),
      ];
    },
    stop() {
      cancelResume();
      lastBreak = undefined;
      stallTimers.forEach(clearTimeout);
    },
  };
}
