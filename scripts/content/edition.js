import { sha256 } from './sha256.js';

/** @param {string | Uint8Array} content */
const shortHash = (content) => sha256(content).slice(0, 16);

/**
 * Ends a content database with its edition, and closes it.
 * @param {import('better-sqlite3').Database} db In memory.
 */
export function seal(db) {
  db.exec('DROP TABLE IF EXISTS edition');
  // Packs the indexes, which filled their pages unevenly.
  db.exec('VACUUM');
  const version = shortHash(db.serialize());
  const definitions = db.prepare("SELECT sql FROM sqlite_schema WHERE type = 'table' ORDER BY name").pluck().all();
  const schema = shortHash(definitions.join().replace(/\s+/g, ' '));
  // Written last, the edition is the file's final bytes, so a copy cut anywhere lacks it.
  db.exec('CREATE TABLE edition (version TEXT NOT NULL, schema TEXT NOT NULL, pack INTEGER NOT NULL)');
  db.prepare('INSERT INTO edition VALUES (?, ?, 0)').run(version, schema);
  const bytes = db.serialize();
  db.close();
  return { bytes, version, schema };
}
