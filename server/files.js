import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import send from 'send';
import { pump } from './pump.js';

/** What a request's key can cause. Any other failure is the server's, and must not be cached as a 404. */
const NO_SUCH_FILE = ['ENOENT', 'ENOTDIR', 'ENAMETOOLONG', 'ELOOP', 'EINVAL', 'ERR_INVALID_ARG_VALUE'];

/**
 * The file that a key names, unless it is hidden or, even by a link, outside the folder.
 * @param {string} folder
 * @param {string} key
 */
export async function findFile(folder, key) {
  if (key.split(/[/\\]/).some((step) => step === '' || step.startsWith('.'))) return null;
  try {
    const [root, file] = await Promise.all([realpath(folder), realpath(path.join(folder, key))]);
    return file.startsWith(path.join(root, path.sep)) && (await stat(file)).isFile() ? file : null;
  } catch (error) {
    if (NO_SUCH_FILE.includes(Reflect.get(Object(error), 'code'))) return null;
    throw error;
  }
}

/**
 * Answers with a file, or with what the request's Range and conditions ask for.
 * @param {import('fastify').FastifyReply} reply
 * @param {string} file
 */
export function sendFile(reply, file) {
  reply.hijack();
  const { raw } = reply;
  const headers = Object.entries(reply.getHeaders());
  const sender = send(reply.request.raw, encodeURIComponent(path.basename(file)), { root: path.dirname(file) });
  // The library decides what to send, and calls this to send it.
  const stream = (/** @type {string} */ _file, /** @type {{ start: number }} */ { start }) =>
    pump(file, start, Number(raw.getHeader('content-length')), raw).catch((error) => {
      console.error(`Sending a file failed: ${error.code ?? error.message}`);
      raw.destroy();
    });
  Object.assign(sender, { stream })
    .on('headers', (_response, _file, { mtimeMs, size }) => {
      headers.forEach(([name, value]) => raw.setHeader(name, value ?? ''));
      // The library's own tag is weak, and If-Range may use only a strong one.
      raw.setHeader('etag', `"${Math.floor(mtimeMs).toString(16)}-${size.toString(16)}"`);
    })
    .on('error', (/** @type {{ status: number }} */ { status }) => {
      if (raw.headersSent) return raw.destroy();
      raw.setHeader('cache-control', 'no-store');
      raw.removeHeader('content-type');
      return raw.writeHead(status).end();
    })
    .pipe(raw);
}
