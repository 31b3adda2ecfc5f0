import Database from 'better-sqlite3';
import { indexItems } from './searchIndex.js';
import { TEXT_TABLES } from './texts/tables.js';

/**
 * What each module in parts/ exports as `part`.
 * @typedef {object} Part
 * @property {'catalog' | 'library' | 'study'} database
 * @property {string[]} sources Paths in the mirror; one that ends in a slash means the whole folder.
 * @property {string} [tables] SQL that runs even when a source is missing, so that the app finds empty tables.
 * @property {(db: Database.Database, read: Read) => unknown} write Skipped when a source is missing.
 *
 * @typedef {(file: string) => string} Read
 */

/** In a browser, each page is a slow file read or write. */
const PAGE_SIZE = 32768;

/** @type {(write: (db: Database.Database) => void) => Database.Database} Open, and in memory. */
export function buildDatabase(write) {
  const db = new Database(':memory:');
  db.pragma(`page_size = ${PAGE_SIZE}`);
  db.transaction(write)(db);
  return db;
}

/**
 * @param {keyof typeof TEXT_TABLES} name
 * @param {Part[]} parts
 * @param {(part: Part) => boolean} hasSources
 * @param {Read} read
 */
export function buildFromParts(name, parts, hasSources, read) {
  return buildDatabase((db) => {
    db.exec(TEXT_TABLES[name]);
    for (const part of parts.filter(({ database }) => database === name)) {
      if (part.tables) db.exec(part.tables);
      if (hasSources(part)) part.write(db, read);
    }
    indexItems(db);
  });
}

/**
 * Builds the parts that read one file, and throws away the result.
 * @type {(parts: Part[], file: string, bytes: Buffer) => void} Throws whatever the real build would.
 */
export function tryParts(parts, file, bytes) {
  const read = () => new TextDecoder().decode(bytes);
  for (const part of parts.filter(({ sources }) => sources.includes(file))) {
    if (part.database !== 'study') buildFromParts(part.database, [part], () => true, read).close();
  }
}
