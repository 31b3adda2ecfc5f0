import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/**
 * Serves a browser build on loopback. Paths without a file get the app, which routes them.
 * @param {string} folder
 * @param {number} [port] 0 takes a free one.
 */
export async function serveWeb(folder, port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  return { url: `http://localhost:${address.port}`, close: () => server.close() };
}
