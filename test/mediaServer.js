import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../scripts/lib/webServer.js';

/**
 * How a reply goes wrong. Byte positions count from the start of the file.
 * @typedef {object} Fault
 * @property {number} [times] How many requests it spoils. All of them by default.
 * @property {number} [status] Sends an error page with this status, which may be 200.
 * @property {string} [type] The Content-Type to claim.
 * @property {string} [redirect] An address or a path.
 * @property {number} [cutAt] Drops the connection at this byte.
 * @property {number} [cutAfter] Drops the connection a moment after this many bytes of the reply.
 * @property {boolean} [noReply] Drops the connection before any reply.
 * @property {number} [holdAt] Goes silent at this byte until `release()`.
 * @property {boolean} [ignoreRange]
 * @property {boolean} [noLength] Ends the body by closing the connection, so that a cut looks like the end.
 * @property {boolean} [noCors]
 */

const CUT_DELAY_MS = 500;
const ERROR_PAGE = '<!DOCTYPE html><html><body>Something went wrong</body></html>';

/** @type {WeakMap<Buffer, string>} One file stands in for thousands. */
const etags = new WeakMap();

/** @param {Buffer} body */
function etagOf(body) {
  const etag = etags.get(body) ?? `"${createHash('sha1').update(body).digest('hex')}"`;
  etags.set(body, etag);
  return etag;
}

/**
 * A media host on loopback, with Range, ETag, If-Range and CORS.
 * @param {Record<string, Buffer | string>} [initialFiles] By path, such as `/shuraim/001.mp3`. A path may have a query.
 */
export async function serveMedia(initialFiles = {}) {
  /** @type {Map<string, { body: Buffer, etag: string }>} */
  const files = new Map();
  /** @type {Map<string, Fault>} */
  const faults = new Map();
  /** @type {{ method?: string, path: string, range?: string }[]} */
  const requests = [];
  /** @type {Set<() => void>} */
  const held = new Set();

  /** @type {(path: string, content: Buffer | string) => void} */
  function put(path, content) {
    const body = typeof content === 'string' ? Buffer.from(content) : content;
    files.set(path, { body, etag: etagOf(body) });
  }
  Object.entries(initialFiles).forEach(([path, content]) => put(path, content));

  /** @param {string} path */
  function takeFault(path) {
    const fault = faults.get(path) ?? {};
    if (fault.times !== undefined && (fault.times -= 1) === 0) faults.delete(path);
    return fault;
  }

  const server = createServer(({ method, url: path = '', headers }, response) => {
    requests.push({ method, path, range: headers.range });
    const fault = takeFault(path);
    if (fault.noReply) return void response.destroy();
    const file = files.get(path);
    if (!fault.noCors) {
      for (const name of ['Allow-Origin', 'Allow-Headers', 'Expose-Headers']) {
        response.setHeader(`Access-Control-${name}`, '*');
      }
    }
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    if (method === 'OPTIONS') return void response.writeHead(204).end();
    if (fault.redirect) return void response.writeHead(302, { Location: fault.redirect }).end();
    if (fault.status || !file) {
      return void response
        .writeHead(fault.status ?? 404, { 'Content-Type': fault.type ?? 'text/html' })
        .end(ERROR_PAGE);
    }

    const { body, etag } = file;
    const honoursRange = !fault.ignoreRange && (headers['if-range'] ?? etag) === etag;
    const range = honoursRange ? /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '') : null;
    const start = Number(range?.[1] ?? 0);
    const end = Math.min(range?.[2] ? Number(range[2]) + 1 : Infinity, body.length);
    if (range && start >= end) return void response.writeHead(416, { 'Content-Range': `bytes */${body.length}` }).end();
    if (fault.noLength) response.removeHeader('Transfer-Encoding');
    response.writeHead(range ? 206 : 200, {
      'Content-Type': fault.type ?? (path.endsWith('.mp3') ? 'audio/mpeg' : 'application/json'),
      'Accept-Ranges': 'bytes',
      ETag: etag,
      ...(fault.noLength ? { Connection: 'close' } : { 'Content-Length': end - start }),
      ...(range && { 'Content-Range': `bytes ${start}-${end - 1}/${body.length}` }),
    });

    const stop = fault.cutAfter ? start + fault.cutAfter : Math.max(start, fault.cutAt ?? fault.holdAt ?? end);
    if (stop >= end) return void response.end(body.subarray(start, end));
    response.flushHeaders();
    response.write(body.subarray(start, stop));
    // Chromium hands a page none of a reply whose cut arrives together with its bytes.
    if (fault.cutAfter) return void setTimeout(() => response.socket?.end(), CUT_DELAY_MS);
    if (fault.cutAt !== undefined) return void response.socket?.end();
    return void held.add(() => response.end(body.subarray(stop, end)));
  });

  return {
    url: await listenOnLoopback(server),
    requests,
    /** Adds a file or replaces it. */
    put,
    /** @type {(path: string, fault: Fault) => void} An empty fault mends the path. */
    misbehave: (path, fault) => void faults.set(path, { ...fault }),
    /** Lets every held reply finish. */
    release() {
      held.forEach((finish) => finish());
      held.clear();
    },
    dropConnections: () => server.closeAllConnections(),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
