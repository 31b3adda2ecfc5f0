import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { unzipSync } from 'fflate';
import lzma from 'lzma';

/** @param {Uint8Array} bytes */
function tablesAsJson(bytes) {
  const db = new Database(Buffer.from(bytes));
  const names = db.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  const tables = Object.fromEntries(names.map((name) => [name, db.prepare(`SELECT * FROM "${name}"`).all()]));
  db.close();
  return JSON.stringify(tables);
}

/**
 * A source file as text. That of a database is JSON, with each table's rows, and that of a zip is its one file.
 * @type {(file: string, bytes: Uint8Array) => string}
 */
export function decode(file, bytes) {
  if (file.endsWith('.db')) return tablesAsJson(bytes);
  if (file.endsWith('.zip')) return new TextDecoder().decode(Object.values(unzipSync(bytes))[0]);
  if (file.endsWith('.gz')) return gunzipSync(bytes).toString();
  return file.endsWith('.lzma') ? String(lzma.decompress(bytes)) : new TextDecoder().decode(bytes);
}
