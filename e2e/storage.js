import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import editions from '../content/editions.js';
import { chromiumOptions, PHONE_VIEWPORT } from '../scripts/lib/chromium.js';
import { writeBackup } from '../src/utils/storage/backup/rules/file.js';
import { serveMedia } from '../test/mediaServer.js';
import { addVideos, offerPack, packedDatabase, sha256 } from '../test/packs.js';
import { button, test as base } from './app.js';
import { nameBackend } from './backend.js';

/** A profile on disk. Playwright's usual one is private, and Chromium keeps its files in memory, with other code. */
export const test = base.extend({
  async diskPage({ baseURL }, provide) {
    const options = { ...chromiumOptions, baseURL, viewport: PHONE_VIEWPORT, serviceWorkers: 'block' };
    const context = await chromium.launchPersistentContext('', options);
    await provide(await context.newPage());
    await context.close();
  },
  /** Returns the function that gives the app a backend, whose pack has three videos. */
  async offerUpdate({ diskPage }, provide) {
    const backend = await serveMedia();
    const catalog = packedDatabase('catalog', 1, `${addVideos(3)}; UPDATE track SET title = title || '.'`);
    offerPack(backend, 1, [catalog, { name: 'library', edition: editions.library.version }]);
    await provide(() => nameBackend(diskPage.context(), backend.url));
    backend.close();
  },
});

export async function chooseFile(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'اختر ملف النسخة').click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Imports a file with the suggested choices. */
export async function importFile(page, text) {
  await chooseFile(page, text);
  await button(page, 'استعد هذه النسخة').click();
}

export async function exportFile(page) {
  const download = page.waitForEvent('download');
  await button(page, 'صدّر بياناتي').click();
  return readFileSync(await (await download).path(), 'utf8');
}

export const exportedData = async (page) => JSON.parse(await exportFile(page)).data;

/** A backup of this many tasbih sessions, whose rows all change with `count`. */
export function backupOf(sessions, count) {
  const row = { phrase: 'تسبيح', target: 33, count, updated_at: count };
  const rows = Array.from({ length: sessions }, (_, index) => ({ id: `session-${index}`, started_at: index, ...row }));
  const [settings, readingPlace] = [{}, { surah: 2, ayah: count, updatedAt: 2 ** 42 + count }];
  return writeBackup({ format: 4, exportedAt: 0, settings, readingPlace, tables: { tasbih_session: rows } }, sha256);
}
