import { logError, logged } from '../../core/log';
import { isDiskFull } from '../../core/rules/diskFull';
import { partialFile } from './partialFile';
import { isMarkup, judgeReply, TransferError } from './rules';

export const SPARE_BYTES = 50_000_000;
const SILENCE_MS = 20_000;
// Catalogs round their sizes.
const LEAST_OF_EXPECTED = 0.98;

/**
 * @typedef {object} Job
 * @property {import('../../platform/folder').Folder} folder
 * @property {string} name Appears only once the file is whole. Until then, other files start with this name and a dot.
 * @property {string} url
 * @property {AbortSignal} signal
 * @property {number} [expectedBytes] An estimate, for until the server says.
 * @property {(bytes: number, totalBytes: number | null) => void} [onProgress]
 * @property {() => void} [onReply] The server has answered, however badly.
 * @property {number} [silenceMs]
 */

class CannotResume extends Error {}

/** @type {(error: unknown, folder: Job['folder']) => Promise<TransferError['problem']>} */
async function problemOf(error, folder) {
  if (isDiskFull(error)) return 'space';
  if (!(error instanceof TransferError)) {
    logError('transfer a file', error);
    return 'unexpected';
  }
  if (error.problem !== 'connection') return error.problem;
  // A phone reports a reply that it could not write as one that was cut.
  const free = await folder.freeBytes().catch(logged('measure the free space', Infinity));
  return free < SPARE_BYTES ? 'space' : 'connection';
}

/**
 * Gives the function that fetches one file to disk, resuming what an earlier call left. It resolves with the size, or
 * rejects with a TransferError. It is a service so that all transfers share one account of the free space.
 */
export function createTransfer() {
  /** @type {Map<Job, number>} The bytes that each running job has yet to write. */
  const claims = new Map();

  /** @type {(job: Job, bytes: number) => Promise<void>} */
  async function claim(job, bytes) {
    const free = await job.folder.freeBytes();
    claims.delete(job);
    const claimed = [...claims.values()].reduce((sum, other) => sum + other, 0);
    if (free - claimed < bytes + SPARE_BYTES) throw new TransferError('space');
    claims.set(job, bytes);
  }

  /**
   * @param {Job} job
   * @param {ReturnType<typeof partialFile>} part
   * @returns {Promise<number | null>} The size that the server promised.
   */
  async function request(job, part) {
    const { folder, url, signal, expectedBytes = 0, onProgress, onReply, silenceMs = SILENCE_MS } = job;
    const kept = await part.recover();
    const offset = kept?.offset ?? 0;
    let totalBytes = kept?.totalBytes ?? null;
    const remaining = (written = 0) => Math.max((totalBytes ?? expectedBytes) - offset - written, 0);
    await claim(job, remaining());
    if (kept) await part.markValid(kept, offset);
    onProgress?.(offset, totalBytes);

    const connection = new AbortController();
    const hangUp = () => connection.abort();
    let silence = setTimeout(hangUp, silenceMs);
    function keepWaiting() {
      clearTimeout(silence);
      silence = setTimeout(hangUp, silenceMs);
    }
    signal.addEventListener('abort', hangUp);
    if (signal.aborted) hangUp();
    try {
      await folder.fetchInto({
        url,
        name: part.name,
        offset,
        signal: connection.signal,
        async onHead(head) {
          keepWaiting();
          onReply?.();
          const fileVersion = judgeReply(url, head, kept);
          if (!fileVersion) throw new CannotResume();
          const claimed = remaining();
          totalBytes = fileVersion.totalBytes;
          onProgress?.(offset, totalBytes);
          if (remaining() > claimed) await claim(job, remaining());
          await part.markValid(fileVersion);
        },
        onBytes(written) {
          keepWaiting();
          if (claims.has(job)) claims.set(job, remaining(written));
          onProgress?.(offset + written, totalBytes);
        },
      });
      return totalBytes;
    } finally {
      clearTimeout(silence);
      signal.removeEventListener('abort', hangUp);
      claims.delete(job);
    }
  }

  /** @param {Job} job */
  return async function transfer(job) {
    const { folder, name, expectedBytes = 0, onProgress } = job;
    const part = partialFile(folder, name);
    try {
      const promised = await request(job, part).catch(async (error) => {
        if (!(error instanceof CannotResume)) throw error;
        await part.discard();
        return request(job, part);
      });
      // iOS reports success even when it could not write.
      const size = await part.size();
      if (size < (promised ?? expectedBytes * LEAST_OF_EXPECTED)) throw new TransferError('connection');
      if (size === 0 || size > (promised ?? size) || isMarkup(await folder.firstBytes(part.name, Math.min(size, 64)))) {
        await part.discard();
        throw new TransferError('wrongFile');
      }
      await part.finish();
      return size;
    } catch (error) {
      claims.delete(job);
      const problem = await problemOf(error, folder);
      const kept = await part.recover().catch(logged('keep the start of a file', null));
      onProgress?.(kept?.offset ?? 0, kept?.totalBytes ?? null);
      throw new TransferError(problem);
    }
  };
}
