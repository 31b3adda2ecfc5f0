import cors from '@fastify/cors';
import Fastify from 'fastify';
import { serveBrowserApp } from './browserApp.js';
import { findFile, sendFile } from './files.js';
import { readPack } from './packs.js';
import { createPublishers } from './publishers.js';
import { folderStore } from './store.js';

/** Publishing never gives one of these keys other bytes. */
const IMMUTABLE_KEY = /^(files|packs)\//;

const CATALOG_REQUEST = {
  querystring: { type: 'object', properties: { since: { type: 'string', pattern: '^\\d{1,15}$', default: '0' } } },
};

/**
 * @param {object} options
 * @param {string} [options.mediaDir]
 * @param {import('./store.js').Store} [options.store] Takes the place of `mediaDir`.
 * @param {string} [options.appDir] A browser build to serve too.
 * @param {number} [options.port] A free one by default.
 * @param {string} [options.host]
 */
export async function startServer({
  mediaDir = 'media',
  store = folderStore(mediaDir),
  appDir,
  port,
  host = '127.0.0.1',
}) {
  const publisherOf = createPublishers(store);
  // Fastify's logger stays off, since it records each client's address.
  const server = Fastify({ requestTimeout: 30_000, connectionTimeout: 120_000, forceCloseConnections: true });
  await server.register(cors, {
    methods: ['GET', 'HEAD'],
    exposedHeaders: ['Accept-Ranges', 'Content-Range', 'ETag'],
    maxAge: 86_400,
  });

  server.setErrorHandler((/** @type {import('fastify').FastifyError} */ error, request, reply) => {
    if (error.statusCode && error.statusCode < 500) return reply.send(error);
    console.error(`${request.routeOptions.url} failed: ${error.message}`);
    return reply.code(500).header('cache-control', 'no-store').send({ error: 'Internal Server Error' });
  });

  server.get('/catalog', { schema: CATALOG_REQUEST }, async (request, reply) => {
    const { since } = /** @type {{ since: string }} */ (request.query);
    const pack = await readPack(store);
    reply.header('cache-control', 'no-cache');
    return pack && pack.version > Number(since) ? pack : reply.code(204).send();
  });

  server.get('/media/*', async (request, reply) => {
    const key = /** @type {{ '*': string }} */ (request.params)['*'];
    const file = store.folder && (await findFile(store.folder, key));
    const address = !file && (await publisherOf(key));
    if (!file && !address) return reply.callNotFound();
    const lifetime = IMMUTABLE_KEY.test(key) ? 'max-age=31536000, immutable' : 'max-age=3600';
    reply.headers({ 'cache-control': `public, ${lifetime}`, 'x-content-type-options': 'nosniff' });
    return address ? reply.redirect(address) : sendFile(reply, /** @type {string} */ (file));
  });

  if (appDir) serveBrowserApp(server, appDir);
  return { url: await server.listen({ port, host }), close: () => server.close() };
}
