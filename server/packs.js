import { readFile } from 'node:fs/promises';
import Database from 'better-sqlite3';

/**
 * @typedef {import('../src/utils/storage/packs/rules.js').PackedName} DatabaseName
 * @typedef {import('../src/utils/storage/packs/rules.js').PackFile & { books?: string }} PackFile
 * @typedef {{ version: number, databases: PackFile[] }} Pack
 */

/** Names the current pack. Replacing it is what publishes one. */
export const PACK_KEY = 'catalog.json';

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
export const readBundled = (name) => readFile(new URL(`../content/${name}.db`, import.meta.url));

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
