import { logged } from '../../core/log';
import { watchForeground } from '../../platform/system';
import { idleTimeout } from './idleTimeout';
import { ifRangeOf } from './rules';

/**
 * Has iOS fetch the rest of a file whose start has passed our checks. The reply's headers cannot be seen, so it counts
 * only if the server agreed to If-Range and sent exactly the missing bytes.
 * @param {import('./service').Job} job
 * @param {ReturnType<typeof import('./partialFile').partialFile>} part
 * @param {import('./rules').FileVersion & { offset: number }} kept
 * @returns {Promise<boolean>} Whether the file is now whole.
 */
export async function finishInBackground(job, part, kept) {
  const { folder, url, background, onProgress } = job;
  const ifRange = ifRangeOf(kept);
  if (!folder.fetchInBackground || !background || !ifRange) return false;
  // A suspended app hears of no progress, so the time-out runs only while it is in front.
  const timeout = idleTimeout(job);
  let isInFront = false;
  const resetTimeout = () => (isInFront ? timeout.restart() : timeout.suspend());
  const stopWatching = watchForeground((next) => {
    isInFront = next;
    resetTimeout();
  });
  const status = await folder
    .fetchInBackground({
      ...background,
      url,
      ifRange,
      name: part.name,
      offset: kept.offset,
      signal: timeout.signal,
      onBytes(written) {
        resetTimeout();
        onProgress?.(kept.offset + written, kept.totalBytes);
      },
    })
    .catch((error) => job.signal.aborted || logged('download in the background')(error));
  stopWatching();
  timeout.end();
  return status === 206 && (await part.size()) === kept.totalBytes;
}
