import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import Database from 'better-sqlite3';

/**
 * @typedef {import('../src/utils/storage/packs/rules.js').PackedName} DatabaseName
 * @typedef {import('../src/utils/storage/packs/rules.js').PackFile & { books?: string }} PackFile
 * @typedef {{ version: number, databases: PackFile[] }} Pack
 */

/** Names the current pack. Replacing it is what publishes one. */
export const PACK_KEY = 'catalog.json';

const BUILT_CONTENT = new URL('../content/', import.meta.url);
const APP_CONTENT = new URL('../dist/assets/content/', import.meta.url);

/** @type {(store: import('./store.js').Store) => Promise<Pack | null>} */
export async function readPack(store) {
  const json = await store.read(PACK_KEY);
  return json && JSON.parse(json.toString());
}

/** @type {<T>(bytes: Buffer, task: (db: Database.Database) => T) => T} */
export function withDatabase(bytes, task) {
  const db = new Database(bytes);
  try {
    return task(db);
  } finally {
    db.close();
  }
}

/** @param {DatabaseName | 'quran'} name */
export async function readBundled(name) {
  if (existsSync(BUILT_CONTENT)) return readFile(new URL(`${name}.db`, BUILT_CONTENT));
  // An installed package holds each database once, in the browser app, as NAME.HASH.db.
  const file = (await readdir(APP_CONTENT)).find((asset) => asset.startsWith(`${name}.`));
  return readFile(new URL(file ?? `${name}.db`, APP_CONTENT));
}

/**
 * @param {import('./store.js').Store} store
 * @param {Pack | null} pack
 * @returns {Promise<Buffer>} The bundled catalog until a pack is published.
 */
export async function readCatalog(store, pack) {
  const key = pack?.databases.find(({ name }) => name === 'catalog')?.key;
  const bytes = await (key ? store.read(key) : readBundled('catalog'));
  if (!bytes) throw new Error(`${PACK_KEY} names ${key}, which is missing.`);
  return bytes;
}
