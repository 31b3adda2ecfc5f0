import { mediaAddress } from '../core/backend';
import { logError } from '../core/log';
import { createNetwork } from '../core/network';
import { watchForeground } from '../platform/system';
import { obstacleOf, splitAddress } from '../storage/transfer/rules';
import { createTransfer } from '../storage/transfer/service';
import { MAX_RETRIES, MAX_RUNNING } from './rules';

/** @typedef {import('./rules').Download} Download */

/**
 * In milliseconds.
 * @typedef {object} Waits
 * @property {number[]} retries Before each retry.
 * @property {number} space Before looking at the free space again.
 * @property {number} unreachable Before asking a host that gave no reply again.
 * @property {number} timings Before asking for timings again, once the retries are spent.
 * @property {number} explanation For the system to report that the network went, which it does after requests fail.
 * @property {number} [silence]
 */

/** @type {Waits} */
const WAITS = {
  retries: [1000, 4000, 10_000],
  space: 30_000,
  unreachable: 10_000,
  timings: 300_000,
  explanation: 1500,
};

const TIMINGS = 'timings';

/** @param {Download} download */
const hostOf = ({ track }) => splitAddress(mediaAddress(track.url)).host;

/**
 * Decides which queued downloads run, and what a failure costs.
 * @param {import('../services').Services} services
 * @param {object} queue
 * @param {import('../platform/folder').Folder} queue.folder
 * @param {Map<string, Download>} queue.items
 * @param {ReturnType<typeof import('./timings').createDownloadTimings>} queue.timings
 * @param {(id: string, change: Partial<Download>) => void} queue.show Changes a download in memory.
 * @param {(id: string, change: Partial<Download>) => Promise<void>} queue.settle Stores the outcome of an attempt.
 * @param {Waits} [waits]
 */
export function createDownloadRunner(services, { folder, items, timings, show, settle }, waits = WAITS) {
  const network = services.get(createNetwork);
  const transfer = services.get(createTransfer);
  /** @type {Map<string, { stop: () => void, ended: Promise<void> }>} */
  const running = new Map();
  /** @type {Map<string, ReturnType<typeof setTimeout>>} What waits: a download by its id, a host, or `TIMINGS`. */
  const resting = new Map();
  /** @type {Set<string>} The downloads whose timings are still to be fetched. */
  const untimed = new Set();
  /** @type {Map<string, number>} By file. A server that makes it start again must not earn retries without end. */
  const mostKept = new Map();
  let isHeld = true;
  let interruptions = 0;
  let arrivals = 0;
  let timingsFailures = 0;

  const obstacle = () => obstacleOf(network.get(), services.settings.get().wifiOnly);

  function advance() {
    if (obstacle()) running.forEach(({ stop }) => stop());
    if (obstacle() || isHeld) return;
    for (const download of items.values()) {
      if (running.size === MAX_RUNNING) return;
      const { id, state } = download;
      if (state !== 'queued' || running.has(id) || resting.has(id) || resting.has(hostOf(download))) continue;
      start(id, async (signal) => settle(id, await attempt(download, signal)));
    }
    for (const id of untimed) {
      if (running.size === MAX_RUNNING || resting.has(TIMINGS)) return;
      const download = items.get(id);
      if (download?.state === 'done' && !running.has(id)) start(id, (signal) => fetchTimings(download, signal));
    }
  }

  /** @type {(id: string, work: (signal: AbortSignal) => Promise<void>) => void} */
  function start(id, work) {
    const controller = new AbortController();
    const ended = work(controller.signal).then(() => {
      running.delete(id);
      advance();
    });
    running.set(id, { stop: () => controller.abort(), ended });
  }

  /** @type {(download: Download, signal: AbortSignal) => Promise<void>} A failure costs the recitation nothing. */
  async function fetchTimings(download, signal) {
    untimed.delete(download.id);
    try {
      await timings.fetch(download, { signal, silenceMs: waits.silence });
      timingsFailures = 0;
    } catch (error) {
      untimed.add(download.id);
      if (signal.aborted) return;
      logError('download timings', error);
      rest(TIMINGS, waits.retries[timingsFailures++] ?? waits.timings);
    }
  }

  /** @type {(download: Download, signal: AbortSignal) => Promise<Partial<Download>>} */
  async function attempt(download, signal) {
    const { id, track, file, totalBytes } = download;
    const before = { interruptions, arrivals, bytes: Math.max(download.bytes, mostKept.get(file) ?? 0) };
    const timed = track.timingsUrl && fetchTimings(download, signal);
    let kept = download.bytes;
    let wasAnswered = false;
    try {
      const size = await transfer({
        folder,
        signal,
        silenceMs: waits.silence,
        name: file,
        url: mediaAddress(track.url),
        expectedBytes: totalBytes ?? track.sizeBytes,
        onReply: () => (wasAnswered = true),
        onProgress(bytes, total) {
          if (wasAnswered && bytes > kept) arrivals += 1;
          kept = bytes;
          show(id, { state: 'downloading', bytes, ...(total && { totalBytes: total }) });
        },
      }).finally(() => timed);
      mostKept.delete(file);
      return { state: 'done', bytes: size, totalBytes: size, failures: 0, problem: null };
    } catch (error) {
      const { problem } = /** @type {import('../storage/transfer/rules').TransferError} */ (error);
      const failures = kept > before.bytes ? 0 : download.failures;
      mostKept.set(file, Math.max(kept, before.bytes));
      if (problem === 'connection') await pause(waits.explanation, signal);
      if (signal.aborted || (problem === 'connection' && interruptions !== before.interruptions)) {
        return { state: 'queued', problem: null, failures };
      }
      // Wi-Fi that leads nowhere is still reported as a connection. It shows in that nothing at all arrives.
      const isCutOff = problem === 'connection' && !wasAnswered && arrivals === before.arrivals;
      if (isCutOff) rest(hostOf(download), waits.unreachable);
      else if (problem === 'space') rest(id, waits.space);
      if (isCutOff || problem === 'space') return { state: 'queued', problem, failures };

      if (problem === 'blocked' || failures >= MAX_RETRIES) {
        mostKept.delete(file);
        return { state: 'failed', problem };
      }
      rest(id, waits.retries[failures]);
      return { state: 'queued', problem, failures: failures + 1 };
    }
  }

  /** @type {(key: string, ms: number) => void} */
  function rest(key, ms) {
    clearTimeout(resting.get(key));
    const timer = setTimeout(() => {
      resting.delete(key);
      advance();
    }, ms);
    resting.set(key, timer);
  }

  function wakeAll() {
    resting.forEach((timer) => clearTimeout(timer));
    resting.clear();
    advance();
  }

  // A change of network, or the system suspending the app, breaks connections through no fault of the server.
  function noteInterruption() {
    interruptions += 1;
    wakeAll();
  }
  network.subscribe(noteInterruption);
  watchForeground(noteInterruption);
  services.settings.subscribe(advance);

  return {
    obstacle,
    advance,
    /** @param {string} id A download whose timings have turned out to be missing. */
    wantTimings(id) {
      untimed.add(id);
      advance();
    },
    /**
     * Stops these downloads, and starts no others until the task has ended.
     * @param {string[]} ids
     * @param {() => Promise<unknown>} task
     */
    async without(ids, task) {
      isHeld = true;
      const stopping = ids.flatMap((id) => running.get(id) ?? []);
      stopping.forEach(({ stop }) => stop());
      await Promise.all([network.known, ...stopping.map(({ ended }) => ended)]);
      await task().finally(() => {
        isHeld = false;
        wakeAll();
      });
    },
  };
}

/** @type {(ms: number, signal: AbortSignal) => Promise<void>} */
const pause = (ms, signal) =>
  new Promise((resolve) => {
    const end = () => resolve(clearTimeout(timer));
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
  });
