import { logError, logged } from '../../core/log';
import { isDiskFull } from '../../core/rules/diskFull';
import { finishInBackground } from './background';
import { idleTimeout } from './idleTimeout';
import { partialFile } from './partialFile';
import { checkReply, isMarkup, TransferError } from './rules';

export const SPARE_BYTES = 50_000_000;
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
 * @property {() => void} [onReply] Called for any reply, even an error.
 * @property {number} [silenceMs]
 * @property {{ wifiOnly: boolean }} [background] The app is about to be suspended, so the system should finish the file.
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
 * rejects with a TransferError. It is a service so that two transfers never count the same free space.
 */
export function createTransfer() {
  /** @type {Map<Job, number>} The bytes that each running job has yet to write. */
  const reserved = new Map();

  /** @type {(job: Job, bytes: number) => Promise<void>} */
  async function reserve(job, bytes) {
    const free = await job.folder.freeBytes();
    reserved.delete(job);
    const others = [...reserved.values()].reduce((sum, other) => sum + other, 0);
    if (free - others < bytes + SPARE_BYTES) throw new TransferError('space');
    reserved.set(job, bytes);
  }

  /**
   * @param {Job} job
   * @param {ReturnType<typeof partialFile>} part
   * @returns {Promise<number | null>} The size that the server promised.
   */
  async function request(job, part, background = Boolean(job.background)) {
    const { folder, url, expectedBytes = 0, onProgress, onReply } = job;
    const kept = await part.recover();
    const offset = kept?.offset ?? 0;
    let totalBytes = kept?.totalBytes ?? null;
    const remaining = (written = 0) => Math.max((totalBytes ?? expectedBytes) - offset - written, 0);
    await reserve(job, remaining());
    if (kept) await part.markValid(kept, offset);
    onProgress?.(offset, totalBytes);
    if (kept && background) return (await finishInBackground(job, part, kept)) ? totalBytes : request(job, part, false);

    const timeout = idleTimeout(job);
    timeout.restart();
    try {
      await folder.fetchInto({
        url,
        name: part.name,
        offset,
        signal: timeout.signal,
        async onHead(head) {
          timeout.restart();
          onReply?.();
          const fileVersion = checkReply(url, head, kept);
          if (!fileVersion) throw new CannotResume();
          const expected = remaining();
          totalBytes = fileVersion.totalBytes;
          onProgress?.(offset, totalBytes);
          if (remaining() > expected) await reserve(job, remaining());
          await part.markValid(fileVersion);
        },
        onBytes(written) {
          timeout.restart();
          if (reserved.has(job)) reserved.set(job, remaining(written));
          onProgress?.(offset + written, totalBytes);
        },
      });
      return totalBytes;
    } finally {
      timeout.end();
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
      const problem = await problemOf(error, folder);
      const kept = await part.recover().catch(logged('keep the start of a file', null));
      onProgress?.(kept?.offset ?? 0, kept?.totalBytes ?? null);
      throw new TransferError(problem);
    } finally {
      reserved.delete(job);
    }
  };
}
