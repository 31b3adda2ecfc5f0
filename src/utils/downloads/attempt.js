import { mediaAddress } from '../core/backend';
import { startTimer } from '../platform/timer';
import { createTransfer } from '../storage/transfer/service';
import { MAX_RETRIES } from './rules';

/** @typedef {import('./rules').Download} Download */
/**
 * @typedef {object} Outcome
 * @property {Partial<Download>} change
 * @property {number} [waitMs] Before it may be tried again.
 * @property {boolean} [isHostUnreachable] The host's other downloads wait too.
 */

/**
 * Makes one attempt at a download, and decides what a failure costs.
 * @param {import('../services').Services} services
 * @param {import('./list').DownloadList} list
 * @param {import('./runner').Waits} waits
 */
export function createAttempts(services, { folder, show }, waits) {
  const transfer = services.get(createTransfer);
  /** @type {Map<string, number>} By file. Only bytes beyond this count as progress, or restarts would never end. */
  const mostKept = new Map();
  let interruptions = 0;
  /** How often any download has received bytes. */
  let arrivals = 0;

  /** @type {(download: Download, job: Pick<import('../storage/transfer/service').Job, 'signal' | 'background'>) => Promise<Outcome>} */
  async function attempt(download, { signal, background }) {
    const { id, track, file, totalBytes } = download;
    const before = { interruptions, arrivals, bytes: Math.max(download.bytes, mostKept.get(file) ?? 0) };
    let kept = download.bytes;
    let wasAnswered = false;
    try {
      const size = await transfer({
        folder,
        signal,
        background,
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
      });
      mostKept.delete(file);
      return { change: { state: 'done', bytes: size, totalBytes: size, failures: 0, problem: null } };
    } catch (error) {
      const { problem } = /** @type {import('../storage/transfer/rules').TransferError} */ (error);
      const failures = kept > before.bytes ? 0 : download.failures;
      const queued = /** @type {const} */ ({ state: 'queued', problem, failures });
      mostKept.set(file, Math.max(kept, before.bytes));
      if (problem === 'connection') await pause(waits.networkReport, signal);
      if (signal.aborted || (problem === 'connection' && interruptions !== before.interruptions)) {
        return { change: { ...queued, problem: null } };
      }
      // The system calls Wi-Fi with no internet a connection. It shows only in that nothing at all arrives.
      if (problem === 'connection' && !wasAnswered && arrivals === before.arrivals) {
        return { change: queued, waitMs: waits.unreachable, isHostUnreachable: true };
      }
      if (problem === 'space') return { change: queued, waitMs: waits.space };
      if (problem !== 'blocked' && problem !== 'oldBrowser' && failures < MAX_RETRIES) {
        return { change: { ...queued, failures: failures + 1 }, waitMs: waits.retries[failures] };
      }
      mostKept.delete(file);
      return { change: { state: 'failed', problem } };
    }
  }

  return {
    attempt,
    /** The network changed or the app left the front, so a connection that breaks now costs no retry. */
    noteInterruption: () => void (interruptions += 1),
  };
}

/** @type {(ms: number, signal: AbortSignal) => Promise<void>} */
const pause = (ms, signal) =>
  new Promise((resolve) => {
    const end = () => resolve(cancel());
    const cancel = startTimer(end, ms);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
  });
