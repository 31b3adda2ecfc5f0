/** @typedef {import('./database.js').Database} Database */
/** @typedef {Record<string, Record<string, import('./database.js').SqlValue>[]>} Tables */

/** These describe files on this device, which a backup does not carry. */
const LEFT_OUT = 'download%';

const ROWS_PER_STATEMENT = 10_000;
/** Random ids reach every page of an index in turn, so with SQLite's usual 2 MB each row costs a read and a write. */
const IMPORT_CACHE_KB = 64_000;

/**
 * @param {Database} db
 * @returns {Promise<{ name: string, columns: string[] }[]>} In the order that they were made, so parents come first.
 */
async function listTables(db) {
  /** @type {{ name: string, columns: string }[]} */
  const tables = await db.getAllAsync(
    `SELECT name, (SELECT group_concat(name) FROM pragma_table_info(master.name)) AS columns
     FROM sqlite_master AS master WHERE type = 'table' AND name NOT LIKE ? ORDER BY rowid`,
    [LEFT_OUT],
  );
  return tables.map(({ name, columns }) => ({ name, columns: columns.split(',') }));
}

/** @param {Database} db */
export async function readTables(db) {
  /** @type {Tables} */
  const tables = {};
  for (const { name } of await listTables(db)) tables[name] = await db.getAllAsync(`SELECT * FROM "${name}"`, []);
  return tables;
}

/**
 * Adds the rows that are missing. Of two versions of a row, the later stays, or else the device's.
 * @param {Database} db
 * @param {Tables} tables
 */
export async function mergeTables(db, tables) {
  /** @type {{ cache_size: number }[]} */
  const [{ cache_size: usual }] = await db.getAllAsync('PRAGMA cache_size', []);
  await db.execAsync(`PRAGMA cache_size = -${IMPORT_CACHE_KB}`);
  await insertRows(db, tables).finally(() => db.execAsync(`PRAGMA cache_size = ${usual}`));
}

/** @type {typeof mergeTables} Table and column names come from the database, never from the file. */
async function insertRows(db, tables) {
  for (const { name, columns } of await listTables(db)) {
    const rows = tables[name] ?? [];
    if (rows.length === 0) continue;
    // A column that is newer than the file takes its default.
    const given = columns.filter((column) => column in rows[0]);
    const each = (/** @type {(column: string) => string} */ write) => given.map(write).join(', ');
    const onConflict = given.includes('updated_at')
      ? `DO UPDATE SET ${each((column) => `"${column}" = excluded."${column}"`)} WHERE excluded.updated_at > "${name}".updated_at`
      : 'DO NOTHING';
    const insert = `INSERT INTO "${name}" (${each((column) => `"${column}"`)})
       SELECT ${each((column) => `value ->> '${column}'`)} FROM json_each(?) WHERE true ON CONFLICT ${onConflict}`;
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      await db.runAsync(insert, [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))]);
    }
  }
}
