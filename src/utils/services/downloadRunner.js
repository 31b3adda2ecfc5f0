import { MAX_RETRIES, MAX_RUNNING, obstacleOf } from '../domain/download';
import { watchForeground } from '../platform/system';
import { mediaAddress } from './backend';
import { createNetwork } from './network';
import { createTransfer } from './transfer';

/** @typedef {import('../domain/download').Download} Download */

/**
 * In milliseconds.
 * @typedef {object} Waits
 * @property {number[]} retries Before each retry.
 * @property {number} space Before looking at the free space again.
 * @property {number} explanation For the system to report that the network went, which it does after requests fail.
 * @property {number} [silence]
 */

/** @type {Waits} */
const WAITS = { retries: [1000, 4000, 10_000], space: 30_000, explanation: 1500 };

/** @param {Download} download */
export const timingsFileOf = ({ file }) => `${file}.timings`;

/**
 * Decides which queued downloads run, and what a failure costs.
 * @param {import('./index').Services} services
 * @param {object} queue
 * @param {import('../platform/folder').Folder} queue.folder
 * @param {Map<string, Download>} queue.items
 * @param {(id: string, change: Partial<Download>) => void} queue.show Changes a download in memory.
 * @param {(id: string, change: Partial<Download>) => Promise<void>} queue.settle Stores the outcome of an attempt.
 * @param {Waits} [waits]
 */
export function createDownloadRunner(services, { folder, items, show, settle }, waits = WAITS) {
  const network = services.get(createNetwork);
  const transfer = services.get(createTransfer);
  /** @type {Map<string, { stop: () => void, ended: Promise<void> }>} */
  const running = new Map();
  /** @type {Map<string, ReturnType<typeof setTimeout>>} */
  const resting = new Map();
  let isHeld = true;
  let interruptions = 0;

  const obstacle = () => obstacleOf(network.get(), services.settings.get().wifiOnly);

  function advance() {
    if (obstacle()) running.forEach(({ stop }) => stop());
    if (obstacle() || isHeld) return;
    for (const download of items.values()) {
      if (running.size === MAX_RUNNING) return;
      if (download.state === 'queued' && !running.has(download.id) && !resting.has(download.id)) start(download);
    }
  }

  /** @param {Download} download */
  function start(download) {
    const controller = new AbortController();
    const ended = attempt(download, controller.signal)
      .then((outcome) => settle(download.id, outcome))
      .then(() => {
        running.delete(download.id);
        advance();
      });
    running.set(download.id, { stop: () => controller.abort(), ended });
  }

  /** @type {(download: Download, signal: AbortSignal) => Promise<Partial<Download>>} */
  async function attempt(download, signal) {
    const { id, track, file, totalBytes, failures } = download;
    const job = { folder, signal, silenceMs: waits.silence };
    const interruptionsBefore = interruptions;
    const timings =
      track.timingsUrl && transfer({ ...job, name: timingsFileOf(download), url: track.timingsUrl }).catch(() => {});
    try {
      const size = await transfer({
        ...job,
        name: file,
        url: mediaAddress(track.url),
        expectedBytes: totalBytes ?? track.sizeBytes,
        onProgress: (bytes, total) => show(id, { state: 'downloading', bytes, ...(total && { totalBytes: total }) }),
      }).finally(() => timings);
      return { state: 'done', bytes: size, totalBytes: size, failures: 0, problem: null };
    } catch (error) {
      const { problem } = /** @type {import('../domain/transfer').TransferError} */ (error);
      if (problem === 'connection') await pause(waits.explanation, signal);
      if (signal.aborted || (problem === 'connection' && interruptions !== interruptionsBefore)) {
        return { state: 'queued', problem: null };
      }
      if (problem === 'space') {
        rest(id, waits.space);
        return { state: 'queued', problem };
      }
      if (problem === 'blocked' || failures >= MAX_RETRIES) return { state: 'failed', problem };
      rest(id, waits.retries[failures]);
      return { state: 'queued', problem, failures: failures + 1 };
    }
  }

  /** @type {(id: string, ms: number) => void} */
  function rest(id, ms) {
    const timer = setTimeout(() => {
      resting.delete(id);
      advance();
    }, ms);
    resting.set(id, timer);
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
