import { createServer } from 'node:http';
import sirv from 'sirv';
import { listenOnLoopback } from '../../scripts/lib/webServer.js';

/** The build under a name that is not localhost. Only the proxy knows it. */
export const PLAIN_HTTP = 'http://companion.test';

/**
 * Serves the build for one test. The server is also the browser's proxy, and passes nothing on, so that the browser
 * reaches no other host.
 */
export async function serveSite(t, before = (_request, _response, next) => next()) {
  const build = sirv('dist', { single: true, etag: true, dev: true });
  const server = createServer((request, response) => {
    if (request.url.startsWith(`${PLAIN_HTTP}/`)) request.url = request.url.slice(PLAIN_HTTP.length);
    if (!request.url.startsWith('/')) return response.writeHead(403).end();
    return before(request, response, () => build(request, response));
  });
  t.after(() => server.close().closeAllConnections());
  return listenOnLoopback(server);
}
