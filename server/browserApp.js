import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findFile, sendFile } from './files.js';

const CONFIG = '<script>window.appConfig = { backendUrl: location.origin, ...window.appConfig };</script>';
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/**
 * Serves the browser build, and tells it that this server is its backend.
 * @param {import('fastify').FastifyInstance} server
 * @param {string} folder
 */
export function serveBrowserApp(server, folder) {
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8').replace('</title>', `$&${CONFIG}`);

  server.get('/*', async (request, reply) => {
    const key = /** @type {{ '*': string }} */ (request.params)['*'];
    const file = key !== 'index.html' && (await findFile(folder, key));
    reply.header('cache-control', file && HASHED_NAME.test(key) ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (file) return sendFile(reply, file);
    // The app routes any other path, except one that names a file.
    if (key !== 'index.html' && path.extname(key)) return reply.callNotFound();
    return reply.type('text/html; charset=utf-8').send(page);
  });
}
