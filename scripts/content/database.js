import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sha256 } from './sources.js';

/**
 * What each module in parts/ exports as `part`.
 * @typedef {object} Part
 * @property {'catalog' | 'library'} database
 * @property {string[]} sources Paths in the mirror; one that ends in a slash means the whole folder.
 * @property {(db: Database.Database, read: (file: string) => string) => unknown} write
 */

/**
 * @param {number} pageSize In a browser, each page is a slow file read.
 * @param {(db: Database.Database) => void} write
 */
export function buildDatabase(pageSize, write) {
  const db = new Database(':memory:');
  db.pragma(`page_size = ${pageSize}`);
  db.transaction(write)(db);
  const version = sha256(db.serialize()).slice(0, 16);
  // Written last, the version is the file's final bytes, so a copy cut anywhere lacks it.
  db.exec('CREATE TABLE edition (version TEXT NOT NULL)');
  db.prepare('INSERT INTO edition VALUES (?)').run(version);
  const bytes = db.serialize();
  db.close();
  return { bytes, version };
}

/** @param {Part['database']} name */
export async function buildFromParts(name) {
  const files = readdirSync('scripts/content/parts').filter((file) => /^\w+\.js$/.test(file));
  /** @type {Part[]} */
  const parts = await Promise.all(files.map(async (file) => (await import(`./parts/${file}`)).part));
  const read = (/** @type {string} */ file) => readFileSync(path.join('../shared/data/sources', file), 'utf8');
  return buildDatabase(8192, (db) => parts.forEach((part) => part.database === name && part.write(db, read)));
}
