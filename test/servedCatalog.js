import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { serveWeb } from '../scripts/lib/webServer.js';
import { serveMedia } from './mediaServer.js';

const DATA = '../shared/data';
const SURAHS_AT_HAND = [1, 108, 112];
const RECORDINGS_AT_HAND = { shuraim: 31, hudhaifi: 74 };

/** @param {string} file */
const read = (file) => readFileSync(path.join(DATA, file));

/** @type {(folder: string, surah: number) => string} */
export const recitationPath = (folder, surah) => `/${folder}/${String(surah).padStart(3, '0')}.mp3`;

/** @type {(moshafId: number, surah: number) => string} */
export const timingsPath = (moshafId, surah) => `/www.mp3quran.net/api/v3/ayat_timing?read=${moshafId}&surah=${surah}`;

/**
 * `https://host/file` becomes `/host/file` on the media server. The edition stays as it is.
 * @param {Database.Database} db
 * @param {Awaited<ReturnType<typeof serveMedia>>} media
 */
function moveToLoopback(db, media) {
  const moved = (/** @type {string} */ column) => `${column} = replace(${column}, 'https://', '${media.url}/')`;
  db.exec(`UPDATE collection SET ${moved('folder_url')}, ${moved('timings_url')}; UPDATE track SET ${moved('url')}`);

  for (const [folder, id] of Object.entries(RECORDINGS_AT_HAND)) {
    db.prepare('UPDATE collection SET folder_url = ? WHERE id = ?').run(`${media.url}/${folder}/`, `recitation:${id}`);
    for (const file of SURAHS_AT_HAND.map((surah) => recitationPath(folder, surah)))
      media.put(file, read(`media${file}`));
    for (const surah of JSON.parse(read(`reference/timings/read-${id}.json`).toString()).chapters) {
      media.put(timingsPath(id, surah.id), JSON.stringify(surah.aya_timing));
    }
  }

  // No tafsir or ruling is at hand, so one real supplication stands in for every other track.
  const standIn = read('media/supplications/10.mp3');
  const urls = /** @type {string[]} */ (db.prepare('SELECT url FROM track').pluck().all());
  urls.forEach((url) => media.put(new URL(url).pathname, standIn));

  db.exec(`UPDATE video SET ${moved('url')}, ${moved('thumb_url')}`);
  const [film, picture] = [read('media/flower.mp4'), readFileSync('assets/icon.png')];
  const videos = /** @type {string[][]} */ (db.prepare('SELECT url, thumb_url FROM video').raw().all());
  for (const [url, thumbUrl] of videos) {
    media.put(new URL(url).pathname, film);
    media.put(new URL(thumbUrl).pathname, picture);
  }
}

/**
 * Serves a browser build whose catalog streams from a media server on loopback. That has surahs 1, 108 and 112 by
 * Shuraim and Hudhaifi, all their timings, every video and every track that is not a recitation. Other surahs answer 404.
 * @param {string} dist
 */
export async function serveWithMedia(dist) {
  const media = await serveMedia();
  // A copy made of links: the service worker fetches the catalog by itself, so only a server can replace it.
  const folder = mkdtempSync(path.join(tmpdir(), 'dist-'));
  for (const entry of readdirSync(dist, { recursive: true, withFileTypes: true }).filter((found) => found.isFile())) {
    const source = path.resolve(entry.parentPath, entry.name);
    const copy = path.join(folder, path.relative(dist, source));
    mkdirSync(path.dirname(copy), { recursive: true });
    if (/^catalog\..*db$/.test(entry.name)) {
      const db = new Database(readFileSync(source));
      moveToLoopback(db, media);
      writeFileSync(copy, db.serialize());
      db.close();
    } else {
      symlinkSync(source, copy);
    }
  }

  const app = await serveWeb(folder);
  return {
    ...app,
    media,
    close() {
      app.close();
      media.close();
      rmSync(folder, { recursive: true });
    },
  };
}
