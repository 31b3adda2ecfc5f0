/** @typedef {import('../storage/transfer/rules.js').TransferProblem | 'lost'} Problem */

/**
 * @typedef {object} Download
 * @property {string} id The track's.
 * @property {import('../audio/rules/track.js').Track} track
 * @property {string} file A name in the downloads folder.
 * @property {'queued' | 'downloading' | 'done' | 'failed'} state
 * @property {number} bytes On the disk.
 * @property {number | null} totalBytes
 * @property {number} failures
 * @property {Problem | null} problem Why it failed, or why it is waiting to try again.
 */

export const MAX_RUNNING = 3;
export const MAX_RETRIES = 3;

/** @param {Download} download */
export const fractionOf = ({ bytes, totalBytes }) => (totalBytes ? Math.min(bytes / totalBytes, 1) : 0);

/** @param {Download} download */
export const isPending = ({ state }) => state === 'queued' || state === 'downloading';

/** @param {Download[]} downloads */
export const summarise = (downloads) => ({
  count: downloads.length,
  done: downloads.filter(({ state }) => state === 'done').length,
  pending: downloads.filter(isPending).length,
  failed: downloads.filter(({ state }) => state === 'failed').length,
  bytes: downloads.reduce((sum, { bytes }) => sum + bytes, 0),
});
