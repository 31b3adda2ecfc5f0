import { serveWithMedia } from '../test/servedCatalog.js';
import { test as base } from './app.js';

/* eslint-disable import/export -- This module's `test` takes the place of the plain one. */
export * from './app.js';
export { recitationPath, timingsPath } from '../test/servedCatalog.js';

/** The app with a catalog whose audio and timings come from `media`, a server on loopback. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await serveWithMedia('dist');
    await provide(server);
    server.close();
  },
  media: ({ server }, provide) => provide(server.media),
});
