/** @typedef {'connection' | 'notFound' | 'server' | 'wrongFile' | 'blocked' | 'oldBrowser' | 'space' | 'unexpected'} TransferProblem */

/**
 * The start of a server's reply.
 * @typedef {object} Head
 * @property {number} status
 * @property {string[]} addresses Each one visited. A browser tells only the last.
 * @property {Record<string, string | undefined>} headers By lower-case name.
 */

/**
 * What tells one version of a file from another. Without both, it cannot be resumed.
 * @typedef {{ version: string | null, totalBytes: number | null }} FileVersion
 */

export class TransferError extends Error {
  /** @param {TransferProblem} problem */
  constructor(problem) {
    super(`Transfer failed: ${problem}`);
    this.problem = problem;
  }
}

/** @param {string} url An address on our backend has no host. */
export function splitAddress(url) {
  const [, host = '', path = ''] = /^(?:\w+:\/\/([^/?#]*))?([^?#]*)/.exec(url) ?? [];
  const steps = path.split('/').filter(Boolean).map(decode);
  return { host: host.toLowerCase(), path: steps.join('/'), name: steps.at(-1) };
}

/** @param {string} text */
function decode(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/**
 * mp3quran answers for a surah that it lacks with some other recording. A real move keeps the file's name, and
 * changes its folder only when the host changes too.
 * @type {(asked: string, reached: string) => boolean}
 */
export function isSameFile(asked, reached) {
  const [from, to] = [splitAddress(asked), splitAddress(reached)];
  return from.name === to.name && (from.host !== to.host || from.path === to.path);
}

/** iOS picks a decoder by a file's extension. */
export const extensionOf = (/** @type {string} */ url) =>
  /\.(mp3|m4a|mp4|aac|ogg|opus|wav|flac)$/i.exec(splitAddress(url).name ?? '')?.[1].toLowerCase() ?? 'mp3';

/**
 * The version that a reply's body belongs to, or null if a resumed file must start again. Throws on a bad reply.
 * @param {string} url
 * @param {Head} head
 * @param {FileVersion & { offset: number } | null} kept What is already on the disk.
 * @returns {FileVersion | null}
 */
export function checkReply(url, { status, addresses, headers }, kept) {
  if (status === 404 || status === 410) throw new TransferError('notFound');
  if (kept && status === 416) return null;
  if (status !== 200 && !(kept && status === 206)) throw new TransferError('server');
  const isAnotherFile = addresses.some((address, hop) => !isSameFile(addresses[hop - 1] ?? url, address));
  if (isAnotherFile || /html/i.test(headers['content-type'] ?? '')) throw new TransferError('wrongFile');

  // Compared here rather than sent as If-Range, which servers may ignore and which needs a CORS preflight.
  const version = [headers.etag, headers['last-modified']].filter(Boolean).join(' ') || null;
  const length = /^\d+$/.test(headers['content-length'] ?? '') ? Number(headers['content-length']) : null;
  if (!kept) return { version, totalBytes: length };

  // A browser hides Content-Range unless the host exposes it.
  const range = headers['content-range'];
  const isTheRest =
    status === 206 &&
    version === kept.version &&
    length !== null &&
    kept.offset + length === kept.totalBytes &&
    (!range || range.startsWith(`bytes ${kept.offset}-`));
  return isTheRest ? { version, totalBytes: kept.totalBytes } : null;
}

/** @param {FileVersion} fileVersion What If-Range accepts of it: a strong ETag, or else the date. */
export const ifRangeOf = ({ version }) => /^"[^"]*"|\w{3}, .* GMT$/.exec(version ?? '')?.[0];

/** Error pages and Wi-Fi sign-in pages also come labelled as audio. */
export const isMarkup = (/** @type {number[]} */ firstBytes) =>
  /^(\xef\xbb\xbf)?\s*</.test(String.fromCharCode(...firstBytes));

/** @typedef {'offline' | 'cellular'} Obstacle What holds up every transfer. */

/** @type {(network: { isOnline: boolean, isCellular: boolean }, wifiOnly: boolean) => Obstacle | null} */
export const obstacleOf = ({ isOnline, isCellular }, wifiOnly) =>
  !isOnline ? 'offline' : isCellular && wifiOnly ? 'cellular' : null;
