// Gives each test a backend on loopback, which the app asks for packs.
import { runInThisContext } from 'node:vm';
import { config } from '../src/utils/platform/config';
import { serveMedia } from './mediaServer';

export let server;
beforeEach(async () => {
  server = await serveMedia();
  config.backendUrl = server.url;
  // Jest's `fetch` is a stub, and Node's lies outside the sandbox.
  globalThis.fetch = runInThisContext('fetch');
});
afterEach(() => server.close());
