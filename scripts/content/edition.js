import { createHash } from 'node:crypto';
import { RECORDING_TABLES } from '../../src/utils/storage/rules.js';
import { sha256 } from './sha256.js';

/** @typedef {import('better-sqlite3').Database} Database */
/** @typedef {import('../../src/utils/storage/rules.js').ContentVersion} ContentVersion */
/** @typedef {Pick<ContentVersion, 'schema' | 'release' | 'books'>} Basis What a pack's copy shares with the bundled one. */

/** @param {string | Uint8Array} content */
const shortHash = (content) => sha256(content).slice(0, 16);

/**
 * @param {Database} db
 * @param {{ release: string, searchRules: string }} build
 * @returns {Basis}
 */
export function basisOf(db, { release, searchRules }) {
  const tables = /** @type {{ name: string, sql: string }[]} */ (
    db.prepare("SELECT name, sql FROM sqlite_schema WHERE type = 'table' ORDER BY name").all()
  );
  const books = createHash('sha256');
  for (const { name } of tables.filter((table) => !RECORDING_TABLES.includes(table.name))) {
    for (const row of db.prepare(`SELECT * FROM ${name}`).raw().iterate()) books.update(JSON.stringify(row));
  }
  const definitions = tables.map(({ sql }) => sql.replace(/\s+/g, ' '));
  return { schema: shortHash(definitions.join() + searchRules), release, books: shortHash(books.digest()) };
}

/** @type {(db: Database) => ContentVersion} */
export const editionOf = (db) => /** @type {ContentVersion} */ (db.prepare('SELECT * FROM edition').get());

/**
 * Ends a content database with its edition, and closes it.
 * @param {Database} db In memory.
 * @param {Basis} basis
 */
export function seal(db, { schema, release, books }) {
  db.exec('DROP TABLE IF EXISTS edition');
  // Packs the indexes, which filled their pages unevenly.
  db.exec('VACUUM');
  const edition = { version: shortHash(sha256(db.serialize()) + schema), schema, release, books };
  // Written last, the edition is the file's final bytes, so a copy cut anywhere lacks its schema.
  db.exec(`CREATE TABLE edition (
    version TEXT NOT NULL, pack INTEGER NOT NULL, release TEXT NOT NULL, books TEXT NOT NULL, schema TEXT NOT NULL
  )`);
  db.prepare('INSERT INTO edition VALUES (@version, 0, @release, @books, @schema)').run(edition);
  const bytes = db.serialize();
  db.close();
  return { bytes, edition };
}
