import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { publish } from '../server/publish/publish.js';
import { startServer } from '../server/server.js';
import { test as base } from './app.js';

/* eslint-disable import/export -- This module's `test` takes the place of the plain one. */
export * from './app.js';

const FILES = {
  'flower.mp4': '../shared/data/media/flower.mp4',
  'talk.mp3': '../shared/data/media/shuraim/001.mp3',
  'picture.png': 'assets/icon.png',
};

export const nameBackend = (context, backendUrl) =>
  context.addInitScript((appConfig) => Object.assign(window, { appConfig }), { backendUrl });

/** The app with the real backend, on another origin. `backend.publish` takes a sheet's rows. */
export const test = base.extend({
  async backend({ context }, provide) {
    const root = mkdtempSync(path.join(tmpdir(), 'backend-'));
    const [folder, mediaDir, csv] = ['files', 'media', 'sheet.csv'].map((name) => path.join(root, name));
    mkdirSync(folder);
    Object.entries(FILES).forEach(([name, source]) => copyFileSync(source, path.join(folder, name)));
    const server = await startServer({ mediaDir });
    const url = server.url.replace('127.0.0.1', 'localhost');
    await nameBackend(context, url);
    await provide({
      url,
      folder,
      publish(...rows) {
        writeFileSync(csv, ['file,title,section,speaker,thumbnail,photo', ...rows].join('\n'));
        return publish({ folder, csv, mediaDir });
      },
    });
    await server.close();
    rmSync(root, { recursive: true });
  },
});
