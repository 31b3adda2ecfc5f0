import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

/** An MP3 at 128 kbit/s whose frames are filled with one byte. */
export function mp3Of(seconds, filler = 0) {
  const frame = Buffer.alloc(384, filler);
  frame.set([0xff, 0xfb, 0x94, 0x00]);
  return Buffer.concat(Array(Math.round((seconds * 48_000) / 1152)).fill(frame));
}

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** An operator's disk for one node:test: `folder` holds these files, and `mediaDir` is not made yet. */
export function operator(t, files = {}) {
  const root = mkdtempSync(path.join(tmpdir(), 'backend-'));
  t.after(() => rmSync(root, { recursive: true }));
  const [folder, csv, mediaDir] = ['files', 'list.csv', 'media'].map((name) => path.join(root, name));
  function put(name, content) {
    const file = path.resolve(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    return file;
  }
  mkdirSync(folder);
  Object.entries(files).forEach(([name, content]) => put(name, content));
  const list = (...rows) => put(csv, ['file,title,section,speaker,series,thumbnail,photo', ...rows].join('\n'));
  return { root, folder, csv, mediaDir, put, list };
}

export function query(bytes, sql) {
  const db = new Database(bytes);
  const rows = db.prepare(sql).raw().all();
  db.close();
  return rows;
}

/** Redirects are never followed: they lead to publishers. */
export async function get(url, headers = {}, method = 'GET') {
  const response = await fetch(url, { method, headers, redirect: 'manual' });
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}
