import { createNowPlaying } from '../audio/nowPlaying';
import { mediaAddress } from '../core/backend';
import { logError } from '../core/log';
import { createNetwork } from '../core/network';
import { watchForeground } from '../platform/system';
import { startTimer } from '../platform/timer';
import { obstacleOf, splitAddress } from '../storage/transfer/rules';
import { createAttempts } from './attempt';
import { MAX_RUNNING } from './rules';

/** @typedef {import('./rules').Download} Download */

/** In milliseconds. */
const WAITS = {
  retries: [1000, 4000, 10_000],
  /** Before looking at the free space again. */
  space: 30_000,
  /** Before asking a host that gave no reply again. */
  unreachable: 10_000,
  /** Before asking for timings again, once the retries are spent. */
  timings: 300_000,
  /** For the system to report that the network has gone, which it does only after requests have failed. */
  networkReport: 1500,
};
/** @typedef {typeof WAITS & { silence?: number }} Waits */

const TIMINGS = 'timings';

/** @param {Download} download */
const hostOf = ({ track }) => splitAddress(mediaAddress(track.url)).host;

/**
 * Decides which queued downloads run, and when.
 * @param {import('../services').Services} services
 * @param {import('./list').DownloadList} list
 * @param {ReturnType<typeof import('./timings').createDownloadTimings>} timings
 * @param {Waits} [waits]
 */
export function createDownloadRunner(services, list, timings, waits = WAITS) {
  const { get, settings } = services;
  const network = get(createNetwork);
  const { playback, isOn: isAudioOn } = get(createNowPlaying);
  const attempts = createAttempts(services, list, waits);
  /** @type {Map<string, { stop: () => void, ended: Promise<void>, background?: { wifiOnly: boolean } }>} */
  const running = new Map();
  /** @type {Map<string, () => void>} What waits (a download's id, a host or `TIMINGS`), and how to cancel its timer. */
  const waiting = new Map();
  /** @type {Set<string>} */
  const needTimings = new Set();
  let isPaused = true;
  let isInFront = true;
  let timingsFailures = 0;

  const obstacle = () => obstacleOf(network.get(), settings.get().wifiOnly);
  /** iOS suspends an app that is neither in front nor playing. */
  const needsBackground = () => list.folder.fetchInBackground && !isInFront && !isAudioOn();

  function advance() {
    if (obstacle()) running.forEach(({ stop }) => stop());
    if (obstacle() || isPaused) return;
    for (const download of list.items.values()) {
      if (running.size === MAX_RUNNING) return;
      const { id, state, bytes } = download;
      if (state !== 'queued' || running.has(id) || waiting.has(id) || waiting.has(hostOf(download))) continue;
      const background = needsBackground() && bytes > 0 ? { wifiOnly: settings.get().wifiOnly } : undefined;
      start(id, (signal) => fetchTrack(download, { signal, background }), background);
    }
    for (const id of needTimings) {
      if (running.size === MAX_RUNNING || waiting.has(TIMINGS)) return;
      const download = list.items.get(id);
      if (download?.state === 'done' && !running.has(id)) start(id, (signal) => fetchTimings(download, signal));
    }
  }

  /** @type {(id: string, work: (signal: AbortSignal) => Promise<void>, background?: { wifiOnly: boolean }) => void} */
  function start(id, work, background) {
    const controller = new AbortController();
    const ended = work(controller.signal).then(() => {
      running.delete(id);
      advance();
    });
    running.set(id, { stop: () => controller.abort(), ended, background });
  }

  /** @type {(...args: Parameters<typeof attempts.attempt>) => Promise<void>} */
  async function fetchTrack(download, job) {
    const [{ change, waitMs, isHostUnreachable }] = await Promise.all([
      attempts.attempt(download, job),
      download.track.timingsUrl && fetchTimings(download, job.signal),
    ]);
    if (waitMs && !job.signal.aborted) wait(isHostUnreachable ? hostOf(download) : download.id, waitMs);
    await list.saveChange(download.id, change);
  }

  /** @type {(download: Download, signal: AbortSignal) => Promise<void>} A failure does not affect the recitation. */
  async function fetchTimings(download, signal) {
    needTimings.delete(download.id);
    try {
      await timings.fetch(download, { signal, silenceMs: waits.silence });
      timingsFailures = 0;
    } catch (error) {
      needTimings.add(download.id);
      if (signal.aborted) return;
      logError('download timings', error);
      wait(TIMINGS, waits.retries[timingsFailures++] ?? waits.timings);
    }
  }

  /** @type {(key: string, ms: number) => void} */
  function wait(key, ms) {
    waiting.get(key)?.();
    const cancel = startTimer(() => {
      waiting.delete(key);
      advance();
    }, ms);
    waiting.set(key, cancel);
  }

  function endWaits() {
    waiting.forEach((cancel) => cancel());
    waiting.clear();
    advance();
  }

  /** A stopped download starts again at once, which is how it moves to the system or takes up a new setting. */
  function updateBackground() {
    const { wifiOnly } = settings.get();
    running.forEach(
      ({ stop, background }) => (background ? background.wifiOnly !== wifiOnly : needsBackground()) && stop(),
    );
  }

  function onInterruption() {
    attempts.noteInterruption();
    endWaits();
  }
  network.subscribe(onInterruption);
  watchForeground((next) => {
    isInFront = next;
    onInterruption();
    updateBackground();
  });
  playback.subscribe(updateBackground);
  settings.subscribe(updateBackground);
  settings.subscribe(advance);

  return {
    obstacle,
    advance,
    /** @param {string} id A download whose timings have turned out to be missing. */
    wantTimings(id) {
      needTimings.add(id);
      advance();
    },
    /**
     * Stops these downloads, and starts no others until the task has ended.
     * @param {string[]} ids
     * @param {() => Promise<unknown>} task
     */
    async whileStopped(ids, task) {
      isPaused = true;
      const stopping = ids.flatMap((id) => running.get(id) ?? []);
      stopping.forEach(({ stop }) => stop());
      await Promise.all([network.known, ...stopping.map(({ ended }) => ended)]);
      await task().finally(() => {
        isPaused = false;
        endWaits();
      });
    },
  };
}
