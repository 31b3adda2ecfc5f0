import { migrate } from '../migrations/index.js';
import { inTransaction } from '../sql/database.js';
import { selectJson } from '../sql/select.js';
import { BackupRefused } from './rules/file.js';

/** @typedef {import('../sql/database.js').Database} Database */
/** @typedef {Record<string, Record<string, import('../sql/database.js').SqlValue>[]>} Tables */

/** These describe files on this device, which a backup does not carry. */
const LEFT_OUT = 'download%';

const ROWS_PER_STATEMENT = 10_000;
/** Random ids reach every page of an index in turn, so with SQLite's usual 2 MB each row costs a read and a write. */
const IMPORT_CACHE_KB = 64_000;

/** @type {(db: Database) => Promise<[table: string, columns: string[]][]>} */
const listTables = (db) =>
  selectJson(
    db,
    `SELECT json_group_array(json_array(name, json((SELECT json_group_array(name) FROM pragma_table_info(master.name))))
     ORDER BY master.rowid) FROM sqlite_master AS master WHERE type = 'table' AND name NOT LIKE ?`,
    [LEFT_OUT],
  );

/** @param {Database} db */
export async function readTables(db) {
  /** @type {Tables} */
  const tables = {};
  for (const [name] of await listTables(db)) tables[name] = await db.getAllAsync(`SELECT * FROM "${name}"`, []);
  return tables;
}

/**
 * Stores rows, each in place of any with its key. Table and column names come from the database, never from the file.
 * @type {(db: Database, tables: Tables) => Promise<void>}
 */
export async function putRows(db, tables) {
  /** @type {{ cache_size: number }[]} */
  const [{ cache_size: usual }] = await db.getAllAsync('PRAGMA cache_size', []);
  await db.execAsync(`PRAGMA cache_size = -${IMPORT_CACHE_KB}`);
  try {
    for (const [name, columns] of await listTables(db)) {
      const rows = tables[name] ?? [];
      const values = columns.map((column) => `value ->> '${column}'`);
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        await db.runAsync(`INSERT OR REPLACE INTO "${name}" SELECT ${values} FROM json_each(?)`, [
          JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT)),
        ]);
      }
    }
  } finally {
    await db.execAsync(`PRAGMA cache_size = ${usual}`);
  }
}

/**
 * A backup's tables in the newest format. They take the same steps as a database of their own format would.
 * @param {Database} scratch An empty database.
 * @param {Pick<import('./rules/file.js').Backup, 'format' | 'tables'>} backup
 * @param {string[]} migrations
 */
export async function upgradeTables(scratch, { format, tables }, migrations) {
  await migrate(scratch, migrations.slice(0, format));
  const known = new Map(await listTables(scratch));
  // Nothing in a file may be passed over in silence.
  if (Object.keys(tables).some((name) => !known.has(name))) throw new BackupRefused('damaged');
  if (format === migrations.length) return tables;
  await inTransaction(scratch, () => putRows(scratch, tables));
  await migrate(scratch, migrations);
  return readTables(scratch);
}
