import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/**
 * @param {import('node:http').Server} server
 * @param {number} [port] 0 takes a free one.
 */
export async function listenOnLoopback(server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://localhost:${/** @type {import('node:net').AddressInfo} */ (server.address()).port}`;
}

/**
 * Serves a browser build. Paths without a file get the app, which routes them.
 * @param {string} folder
 * @param {number} [port]
 */
export async function serveWeb(folder, port) {
  const server = createServer(sirv(folder, { single: true, etag: true, dev: true }));
  return { folder, url: await listenOnLoopback(server, port), close: () => server.close() };
}
